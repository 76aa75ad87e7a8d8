import { expect, test } from "vitest";
import {
    countOrders,
    countRows,
    expectDayToEndWith,
    orderBy,
    orderNumbers,
    ordersTexted,
    sendAll,
    startFirm,
} from "./support/firm";
import { countBlocked, eventually, holdLock, startOutage } from "./support/obstacles";
import { asMinutesPass, startServer } from "./support/processes";

// An order needs it before its commit, and a text once the gateway has taken it.
const AUDIT_TRAIL = "lock audit_events in share mode";

function healthOf(server) {
    return server.call("GET", "/health").then(
        ({ status }) => status,
        () => "not listening",
    );
}

test("a server killed during orders loses none that it accepted, and a resend doubles none", async () => {
    const world = await startFirm(3);
    const [accepted, cutOff] = [0, 1].map(() => world.owners.map((owner) => orderBy(owner)));
    const killed = await startServer(world);

    // The kill finds the first orders' texts in the worker's hands, and the next orders half made.
    world.gateways.isSilent = true;
    const firstReplies = await sendAll(killed, accepted);
    await eventually(() => world.gateways.unanswered).toBeGreaterThanOrEqual(3);
    const release = await holdLock(world, AUDIT_TRAIL);
    const unanswered = expect(sendAll(killed, cutOff)).rejects.toThrow("fetch failed");
    await eventually(() => countBlocked(world)).toBeGreaterThanOrEqual(3);
    await killed.kill();
    await unanswered;
    await release();
    world.gateways.isSilent = false;

    const server = await startServer(world);
    const replies = await sendAll(server, [...accepted, ...cutOff]);
    expect(replies.slice(0, 3)).toEqual(firstReplies);
    await asMinutesPass(world, [server], () => countRows(world, "outbox")).toBe(0);
    expect(ordersTexted(world)).toEqual(orderNumbers(replies));
    await expectDayToEndWith(world, 6);
});

test("on SIGTERM a server takes nothing new, answers the order under way, and exits cleanly", async () => {
    const world = await startFirm(1);
    const server = await startServer(world);
    const release = await holdLock(world, AUDIT_TRAIL);
    const underWay = server.call("POST", "/orders", orderBy(world.owners[0]));
    await eventually(() => countBlocked(world)).toBe(1);

    const ended = server.kill("SIGTERM");
    await eventually(() => healthOf(server)).toBe("not listening");
    await release();

    expect((await underWay).body.status).toBe("submitted");
    expect(await ended).toBe(0);
    await expectDayToEndWith(world, 1);
});

test("a server and its worker outlive the loss of every database connection", async () => {
    const world = await startFirm(1);
    const [accepted, cutOff] = [orderBy(world.owners[0]), orderBy(world.owners[0])];
    const { body: earlier } = await world.call("POST", "/orders", accepted);

    await holdLock(world, AUDIT_TRAIL);
    const server = await startServer(world);
    const underWay = server.call("POST", "/orders", cutOff);
    await eventually(() => countBlocked(world)).toBe(2);
    const outage = await startOutage(world);
    expect(await underWay).toMatchObject({ status: 500, body: { code: "server_error" } });
    await eventually(() => server.output).toContain("Failed task");
    expect(await healthOf(server)).toBeGreaterThanOrEqual(500);
    await outage.end();

    await eventually(() => healthOf(server)).toBe(200);
    const { body: resent } = await server.call("POST", "/orders", cutOff);
    await asMinutesPass(world, [server], () => countRows(world, "outbox")).toBe(0);
    // The outage lost the note that the first text had gone, and twice is better than never.
    expect(ordersTexted(world)).toEqual([earlier.orderNo, earlier.orderNo, resent.orderNo]);
    await expectDayToEndWith(world, 2);
    expect(await server.kill("SIGTERM")).toBe(0);
});

test("orders go through while the SMS and mail servers are down, and their alerts follow", async () => {
    const world = await startFirm(1);
    const [owner] = world.owners;
    const server = await startServer(world);

    world.gateways.isDown = true;
    const replies = await sendAll(server, [orderBy(owner), orderBy(owner, { amount: "60000.00" })]);
    expect(replies.map(({ body }) => body.status)).toEqual(["submitted", "held"]);
    await eventually(() => countRows(world, "outbox where attempts > 0")).toBe(3);

    world.gateways.isDown = false;
    await asMinutesPass(world, [server], () => countRows(world, "outbox")).toBe(0);
    expect(ordersTexted(world)).toEqual(orderNumbers(replies));
    expect(world.gateways.mails.map(({ to }) => to)).toEqual([[owner.email]]);
    await expectDayToEndWith(world, 1);
    expect(await countOrders(world, "held")).toBe(1);
});
