import { expect, test } from "vitest";
import { sendBankFile } from "../../support/bank";
import { givenNavs } from "../../support/fixtures";
import {
    countOrders,
    countRows,
    expectDayToEndWith,
    expectPurchases,
    givenPlans,
    startFirm,
    TODAY,
} from "./support/firm";
import { countBlocked, eventually, holdLock, startOutage } from "./support/obstacles";
import { asMinutesPass, runCommand, startCommand, startServer } from "./support/processes";

/** With more plans due than a job puts in one commit. */
async function startBusyFirm() {
    const world = await startFirm(13);
    return { world, planCount: await givenPlans(world, 40) };
}

/** Stops a job in the commit that has one owner, and lets its other commits through. */
function holdOneOwners(world, table) {
    const { accountId } = world.owners[0];
    return holdLock(
        world,
        `select from ${table} where account_id = '${accountId}' for no key update`,
    );
}

async function waitUntilPartlyClosed(world) {
    await eventually(() => countBlocked(world)).toBeGreaterThan(0);
    await eventually(() => countOrders(world, "settled")).toBeGreaterThan(0);
}

test("a plan run killed part-way is finished by the next worker, with one order a plan", async () => {
    const { world, planCount } = await startBusyFirm();
    const release = await holdOneOwners(world, "plans");
    const killed = await startServer(world);
    await asMinutesPass(world, [killed], () => countBlocked(world)).toBeGreaterThan(0);
    await eventually(() => countOrders(world, "submitted")).toBeGreaterThan(0);
    await killed.kill();
    await release();
    expect(await countOrders(world, "submitted")).toBeLessThan(planCount);

    const server = await startServer(world);
    await asMinutesPass(world, [server], () =>
        countRows(world, "plans where next_date = '2025-04-30'"),
    ).toBe(planCount);
    await eventually(() => new Set(world.gateways.texts.map(({ text }) => text)).size).toBe(
        planCount,
    );
    expect(await server.kill("SIGTERM")).toBe(0);
    await expectDayToEndWith(world, planCount);
});

test("a close that is killed part-way, and then loses its connections, is finished by a rerun", async () => {
    const { world, planCount } = await startBusyFirm();
    world.at(TODAY, 18);
    await givenNavs(world, TODAY, { GROW: "25.00" });
    const close = ["close", "--through", TODAY];

    const release = await holdOneOwners(world, "positions");
    const killed = startCommand(world, ...close);
    await waitUntilPartlyClosed(world);
    await killed.kill();
    await release();
    await eventually(() => countBlocked(world)).toBe(0);

    // This time it gets as far as the payments.
    await holdLock(world, "lock payments in share mode");
    const cutOff = startCommand(world, ...close);
    await waitUntilPartlyClosed(world);
    expect(await countOrders(world, "settled")).toBeLessThan(planCount);
    expect(await countRows(world, `closed_days where date = '${TODAY}'`)).toBe(0);
    const outage = await startOutage(world);
    expect(await cutOff.ended).toBe(1);
    await outage.end();

    expect(await runCommand(world, ...close)).toEqual({
        code: 0,
        output: expect.stringContaining(`Closed through ${TODAY}.`),
    });
    await expectPurchases(world, planCount, (await sendBankFile(world.services)).entries);
    expect(await countRows(world, `documents where date = '${TODAY}'`)).toBe(planCount);
    // A text when each order was made, and one when it settled.
    expect(await countRows(world, "outbox where channel = 'sms'")).toBe(2 * planCount);
});
