import { expect, test } from "vitest";
import { atOnce, logIn, repeat, statuses, verifyCode } from "../../support/codes";
import { signInAs } from "../../support/fixtures";
import { closeDay } from "../../support/trading";
import {
    countOrders,
    countRows,
    expectDayToEndWith,
    givenPlans,
    orderBy,
    orderNumbers,
    ordersTexted,
    startFirm,
    TODAY,
} from "./support/firm";
import { countBlocked, eventually, holdLock } from "./support/obstacles";
import { asMinutesPass, startServer } from "./support/processes";

function startBoth(world, settings) {
    return atOnce(2, () => startServer(world, settings));
}

/** Sends one order to each server, and lets neither go on until both have arrived. */
async function race(world, servers, requests) {
    const release = await holdLock(world, "select from users for no key update");
    const replies = atOnce(2, (index) => servers[index].call("POST", "/orders", requests[index]));
    await eventually(() => countBlocked(world)).toBe(2);
    await release();
    return replies;
}

/** Passes minutes until both workers are in the chore that needs `lock`, then lets them go. */
async function raceWorkers(world, servers, lock) {
    const release = await holdLock(world, lock);
    await asMinutesPass(world, servers, () => countBlocked(world)).toBe(2);
    await release();
}

test("two servers share an address's requests, sign-ins, an owner's shares and the lockout", async () => {
    const world = await startFirm(2);
    const [owner, lockedOut] = world.owners;
    const servers = await startBoth(world, { REQUESTS_PER_MINUTE: "40" });
    const { texts, mails } = world.gateways;

    const ask = async (count) =>
        statuses(await repeat(count, (index) => servers[index % 2].call("GET", "/company")));
    expect(await ask(44)).toEqual([...Array(40).fill(200), ...Array(4).fill(429)]);
    await asMinutesPass(world, servers, () => ask(2)).toEqual([200, 200]);

    const { challengeId } = (await logIn(servers[0], owner)).body;
    await eventually(() => texts).toHaveLength(1);
    const [code] = /\d{6}/.exec(texts[0].text);
    const uses = await atOnce(2, (index) => verifyCode(servers[index], { challengeId, code }));
    const tokens = uses.flatMap(({ body }) => body.token ?? []);
    expect(tokens).toHaveLength(1);

    const signedIn = { ...owner, token: tokens[0] };
    const purchase = orderBy(signedIn);
    const [first, second] = orderNumbers(await race(world, servers, [purchase, purchase]));
    expect(second).toBe(first);
    const sales = servers.map(() => orderBy(signedIn, { type: "sell", amount: "1500.00" }));
    expect(statuses(await race(world, servers, sales))).toContain(422);
    expect(await countOrders(world, "submitted")).toBe(2);

    const guess = { ...lockedOut, password: "not-the-password-1" };
    const guesses = await atOnce(20, (index) => logIn(servers[index % 2], guess));
    expect(statuses(guesses).sort()).toEqual([...Array(4).fill(401), ...Array(16).fill(423)]);
    expect(statuses(await atOnce(2, (index) => logIn(servers[index], lockedOut)))).toEqual([
        423, 423,
    ]);
    await eventually(() => countRows(world, "outbox")).toBe(0);
    expect(mails.filter(({ to }) => to.includes(lockedOut.email))).toHaveLength(1);
});

test("two workers in one plan run make each order and send each text once", async () => {
    const world = await startFirm(3);
    const planCount = await givenPlans(world, 2);
    const servers = await startBoth(world);

    await raceWorkers(world, servers, "select from plans for no key update");
    await eventually(() => new Set(ordersTexted(world)).size).toBe(planCount);
    expect(await Promise.all(servers.map((server) => server.kill("SIGTERM")))).toEqual([0, 0]);
    expect(ordersTexted(world)).toHaveLength(planCount);
    for (const { output } of servers) expect(output).not.toContain("Failed task");
    await expectDayToEndWith(world, planCount);
});

test("two workers issue each statement once, and both servers give the same file", async () => {
    const world = await startFirm(3);
    const [owner] = world.owners;
    await owner.put("/preferences", { edeliveryStatements: true });
    await closeDay(world, TODAY, { GROW: "25.00" });
    world.advance(-50);
    const servers = await startBoth(world);

    await raceWorkers(world, servers, "lock document_runs in share mode");
    await eventually(() => world.gateways.mails.length).toBeGreaterThan(0);
    const token = await signInAs(world, owner.id);
    const { items } = (await servers[0].call("GET", "/documents", { token })).body;
    const { id } = items.find(({ period }) => period === "2025-Q1");
    const [first, second] = await atOnce(2, (index) =>
        servers[index].call("GET", `/documents/${id}/file`, { token }),
    );
    expect(first.body.toString("latin1")).toMatch(/^%PDF/);
    expect(second.body.equals(first.body)).toBe(true);

    expect(await Promise.all(servers.map((server) => server.kill("SIGTERM")))).toEqual([0, 0]);
    for (const { output } of servers) expect(output).not.toContain("Failed task");
    expect(await countRows(world, "documents where form = 'statement'")).toBe(3);
    expect(world.gateways.mails.map(({ to }) => to)).toEqual([[owner.email]]);
});
