import { sql } from "kysely";
import { describe, expect, it, onTestFinished } from "vitest";
import { startWorker } from "../../../server/jobs/worker";
import { deliverWaiting } from "../../../server/messages/deliver";
import { kannelSender } from "../../../server/messages/kannel";
import { gatherMessages, sendMessages } from "../../../server/messages/outbox";
import { smtpSender } from "../../../server/messages/smtp";
import { discardMessage, listUnsentMessages } from "../../../server/messages/unsent";
import { givenFund, givenShareholder } from "../../support/fixtures";
import { startGateways } from "../../support/gateways";
import { openAccountFor } from "../../support/trading";
import { STAFF, startWorld } from "../../support/world";

const PATIENTLY = { timeout: 60_000 };

describe("the SMS sender", () => {
    it("speaks sendsms, and asks for UCS-2 only when the text needs it", async () => {
        const { settings, texts } = await startGateways();
        await kannelSender(settings).send({ to: "+16085550142", body: "Buy $500 & more?" });
        await kannelSender(settings).send({ to: "+16085550142", body: "Łucja" });
        const common = {
            username: "fourbell",
            password: "gateway-secret",
            from: "+18005550104",
            to: "+16085550142",
            charset: "UTF-8",
        };
        expect(texts).toEqual([
            { ...common, text: "Buy $500 & more?" },
            { ...common, text: "Łucja", coding: "2" },
        ]);
    });

    it("fails on a refusal without repeating the password or the text", async () => {
        const { settings } = await startGateways();
        const sending = kannelSender({ ...settings, SMS_PASSWORD: "wrong" }).send({
            to: "+16085550142",
            body: "123456",
        });
        await expect(sending).rejects.toThrow(/^The SMS gateway answered 403$/);
    });
});

describe("the mail sender", () => {
    it("keeps a subject from becoming headers", async () => {
        const { settings, mails } = await startGateways();
        await smtpSender(settings).send({
            to: "dana@example.com",
            subject: "Hello\r\nBcc: other@example.com",
            body: "Your order settled.",
        });
        expect(mails).toEqual([
            { to: ["dana@example.com"], source: expect.stringContaining("Your order settled.") },
        ]);
        expect(mails[0].source).not.toMatch(/^Bcc:/m);
    });
});

describe("the outbox", () => {
    it("takes an order while the gateway is down, and the worker sends its text later", async () => {
        const gateways = await startGateways();
        const world = await startWorld();
        const owner = await givenShareholder(world);
        await owner.put("/preferences", { smsTransactions: true });
        const orderEvent = async () =>
            (await owner.get("/audit-events")).body.items.find(
                ({ category }) => category === "transaction",
            );

        gateways.isDown = true;
        const worker = startWorker(
            { ...world.services, sms: kannelSender(gateways.settings) },
            world.settings.DATABASE_URL,
        );
        onTestFinished(() => worker.stop());
        const { order } = await openAccountFor(owner, await givenFund(world, "GROW"), "2500");
        await expect.poll(() => listUnsentMessages(world.services), PATIENTLY).toHaveLength(1);
        expect((await orderEvent()).smsSent).toBe(false);

        gateways.isDown = false;
        await expect.poll(orderEvent, PATIENTLY).toMatchObject({ smsSent: true });
        expect(gateways.texts).toMatchObject([
            { to: owner.mobile, text: expect.stringContaining(order.orderNo) },
        ]);
    });

    it("sends each message once when two workers share it", async () => {
        const world = await startWorld();
        const bodies = Array.from({ length: 100 }, (_, index) => `Message ${index}`);
        await sendMessages(
            world.services,
            bodies.map((body) => ({ channel: "sms", to: "+16085550142", body })),
        );
        await Promise.all([deliverWaiting(world.services), deliverWaiting(world.services)]);
        expect((await world.messages()).map(({ body }) => body).sort()).toEqual(bodies.sort());
    });

    it("gives a code its job at once, and gathers single alerts into one", async () => {
        const { services, db } = await startWorld();
        const text = { channel: "sms", to: "+16085550142", body: "Hello" };
        const jobs = sql`
            select json_array_length(payload -> 'ids') as size
            from graphile_worker._private_jobs order by priority`;

        await sendMessages(services, [text]);
        await sendMessages(services, [{ ...text, expiresAt: services.clock.now() }]);
        await sendMessages(services, [text]);
        expect((await jobs.execute(db)).rows).toEqual([{ size: 1 }]);

        await Promise.all([gatherMessages(services), gatherMessages(services)]);
        expect((await jobs.execute(db)).rows).toEqual([{ size: 1 }, { size: 2 }]);
    });

    it("drops a code that expired unsent", async () => {
        const world = await startWorld();
        await sendMessages(world.services, [
            {
                channel: "sms",
                to: "+16085550142",
                body: "123456",
                expiresAt: world.services.clock.now(),
            },
        ]);
        world.advance(1);
        expect(await world.messages()).toEqual([]);
    });

    it("keeps a failing message for staff until they discard it", async () => {
        const { services } = await startWorld();
        await sendMessages(services, [
            { channel: "email", to: "gone@example.com", subject: "Hello", body: "Hello" },
        ]);
        await deliverWaiting({
            ...services,
            mail: { send: () => Promise.reject(new Error("550 No such user")) },
        });
        const [unsent] = await listUnsentMessages(services);
        expect(unsent).toMatchObject({
            recipient: "gone@example.com",
            attempts: 1,
            lastError: "550 No such user",
        });
        await discardMessage(services, unsent.id, STAFF);
        expect(await listUnsentMessages(services)).toEqual([]);
    });
});
