import { describe, expect, it } from "vitest";
import { devEnvironment } from "../../../dev/settings";
import { readProductionSettings } from "../../../server/settings";
import { givenShareholder, signInAs } from "../../support/fixtures";
import { startWorld } from "../../support/world";

async function statusesOf(calls) {
    return (await Promise.all(calls)).map(({ status }) => status).sort();
}

describe("the limit per address", () => {
    const from = (world, address) =>
        world.call("GET", "/company", { headers: { "x-forwarded-for": address } });

    it("is shared by two servers, and lifts with the minute", async () => {
        const first = await startWorld({ REQUESTS_PER_MINUTE: "5" });
        const second = await startWorld({
            REQUESTS_PER_MINUTE: "5",
            DATABASE_URL: first.settings.DATABASE_URL,
        });
        const calls = [first, second].flatMap((world) =>
            Array.from({ length: 4 }, () => world.call("GET", "/company")),
        );
        expect(await statusesOf(calls)).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);
        first.advance(60_000);
        expect((await first.call("GET", "/company")).status).toBe(200);
    });

    it("believes a forwarded address only from a configured proxy", async () => {
        const direct = await startWorld({ REQUESTS_PER_MINUTE: "1" });
        expect(await statusesOf([from(direct, "192.0.2.1"), from(direct, "192.0.2.2")])).toEqual([
            200, 429,
        ]);
        const proxied = await startWorld({
            REQUESTS_PER_MINUTE: "1",
            TRUSTED_PROXIES: "127.0.0.1",
        });
        expect(await statusesOf([from(proxied, "192.0.2.1"), from(proxied, "192.0.2.2")])).toEqual([
            200, 200,
        ]);
    });
});

describe("every reply", () => {
    it("is never stored, and carries a strict content policy and HSTS", async () => {
        const world = await startWorld();
        for (const path of ["/health", "/accounts"]) {
            expect((await world.call("GET", path)).headers).toMatchObject({
                "cache-control": "no-store",
                "content-security-policy": expect.stringMatching(
                    /^default-src 'none';.*;script-src 'self';connect-src 'self';/,
                ),
                "strict-transport-security": expect.stringContaining("max-age="),
            });
        }
    });

    it("to a bad request gives a code and the reason", async () => {
        const world = await startWorld();
        const token = await signInAs(world, (await givenShareholder(world)).id);
        const post = (body) =>
            world.call("POST", "/orders", {
                body,
                token,
                headers: { "content-type": "application/json" },
            });

        expect(await post({ note: "x".repeat(65_536) })).toMatchObject({
            status: 413,
            body: { message: "A request can be at most 64 KB." },
        });
        expect(await post("{oops")).toMatchObject({ status: 400, body: { code: "unreadable" } });
        expect((await post({ amount: "25,00" })).body.fields.amount).toMatch(
            /commas only between thousands/,
        );
        expect((await world.call("GET", "/orders?limit=201", { token })).body.message).toBe(
            "A page holds at most 200 rows.",
        );
        expect((await world.call("GET", "/orders/nonsense", { token })).status).toBe(404);
    });
});

describe("production", () => {
    it("will not start without its keys and real senders, and names what is missing", () => {
        const environment = devEnvironment({
            ENCRYPTION_KEYS: "1:short",
            SMTP_URL: "",
            SMS_URL: "",
        });
        expect(() => readProductionSettings(environment)).toThrow(
            /ENCRYPTION_KEYS: must be like[^]*SMTP_URL[^]*SMS_URL/,
        );
        expect(() => readProductionSettings({})).toThrow(/DATABASE_URL: is not set/);
    });
});
