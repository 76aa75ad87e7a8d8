// /dev: the inbox, the clock and test shareholders. Only the dev entry point mounts these.

import { setTimeout as sleep } from "node:timers/promises";
import formBody from "@fastify/formbody";
import { type FastifyInstance, type FastifyRequest } from "fastify";
import pLimit from "p-limit";
import { z } from "zod";
import { typedDay } from "../contract/common";
import { easternInstant } from "../server/clock";
import { deliverWaiting } from "../server/messages/deliver";
import { notFound, parsed } from "../server/refusals";
import { closeTheDay, goToNextTuesday, liveUntil, moveClock } from "./moveClock";
import { renderDevPage } from "./page/renderDevPage";
import { type DevServices } from "./services";
import { enrollShareholder } from "./shareholders";
import { readInbox } from "./standIns/inbox";

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.[\d.]+)$/;
const LOOPBACK_HOST = /^(localhost|127\.[\d.]+|\[::1\])(:\d+)?$/;
const DELIVERY_CHECKS = 50;

const clockChange = z.object({
    now: z.iso.datetime({ offset: true, error: "Send `now` as an ISO 8601 time with its offset." }),
    keepSignedIn: z.boolean().default(false),
});
// The plus of a phone number arrives as a space when it was not escaped.
const inboxQuery = z.object({
    to: z
        .string()
        .transform((to) => to.replace(/^ /, "+"))
        .optional(),
});

/** Neither another device nor another site open in this machine's browser may use these. */
async function requireThisMachine({ socket, host, headers }: FastifyRequest): Promise<void> {
    const isLocal = LOOPBACK_ADDRESS.test(socket.remoteAddress ?? "") && LOOPBACK_HOST.test(host);
    if (!isLocal || headers["sec-fetch-site"] === "cross-site") notFound("page");
}

/** So that a script which has just asked for a code finds it at its first look. */
async function awaitDeliveries(services: DevServices): Promise<void> {
    for (let check = 0; check < DELIVERY_CHECKS; check++) {
        await deliverWaiting(services);
        const untried = await services.db
            .selectFrom("outbox")
            .select("id")
            .where("attempts", "=", 0)
            .limit(1)
            .execute();
        if (untried.length === 0) return;
        await sleep(20);
    }
}

export function mountDevRoutes(
    server: FastifyInstance,
    services: DevServices,
    { reset, consolePort }: { reset: () => Promise<void>; consolePort: number },
): void {
    const buttons: Record<string, (body: unknown) => Promise<void>> = {
        "close-day": () => closeTheDay(services),
        "next-tuesday": () => goToNextTuesday(services),
        "live-until": (body) =>
            liveUntil(services, easternInstant(parsed(z.object({ day: typedDay }), body).day, 10)),
        reset,
    };
    // A second press must not drop the database that the first is filling.
    const inTurn = pLimit(1);

    server.register(
        async (dev) => {
            await dev.register(formBody);
            dev.addHook("onRequest", requireThisMachine);

            dev.get("/", async (_request, reply) => {
                await awaitDeliveries(services);
                return reply
                    .type("text/html; charset=utf-8")
                    .header("cache-control", "no-store")
                    .send(await renderDevPage(services, consolePort));
            });
            dev.get("/messages", async (request) => {
                await awaitDeliveries(services);
                return {
                    items: await readInbox(services.db, parsed(inboxQuery, request.query).to),
                };
            });
            dev.put("/clock", async (request) => {
                const { now, keepSignedIn } = parsed(clockChange, request.body);
                await moveClock(services, new Date(now), keepSignedIn);
                return { now: services.clock.now() };
            });
            dev.post("/shareholders", (request) => enrollShareholder(services, request.body));

            for (const [name, press] of Object.entries(buttons)) {
                dev.post(`/${name}`, async (request, reply) => {
                    await inTurn(press, request.body);
                    return reply.redirect("/dev", 303);
                });
            }
        },
        { prefix: "/dev" },
    );
}
