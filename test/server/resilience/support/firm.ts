// A fund company for real processes to work on, and what must be true of it after any fault.

import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { expect } from "vitest";
import { proveBooks } from "../../../../server/ledger/proof";
import { sendBankFile } from "../../../support/bank";
import { repeat } from "../../../support/codes";
import { givenFund, givenShareholder, signInAs } from "../../../support/fixtures";
import { startGateways } from "../../../support/gateways";
import { closeDay, openAccountFor } from "../../../support/trading";
import { startWorld } from "../../../support/world";

/** In the past, since the queue holds a job until its minute has come by the database’s clock. */
export const TODAY = "2025-03-31";

/**
 * Each owner holds 100 shares at $25 and has asked for texts. It is the morning of a quarter's last
 * day, a moment before a new minute, so that a worker's timer for that minute is always about due.
 */
export async function startFirm(ownerCount) {
    const world = await startWorld();
    world.at("2025-03-03");
    const fund = await givenFund(world, "GROW", { navDate: "2025-02-28" });
    const people = await repeat(ownerCount, async () => {
        const person = await givenShareholder(world);
        await person.put("/preferences", { smsTransactions: true });
        const { account } = await openAccountFor(person, fund, "2500.00");
        return { ...person, accountId: account.id, fundId: fund.id };
    });
    await closeDay(world, "2025-03-03", { GROW: "25.00" });
    await sendBankFile(world.services);
    await world.messages();

    world.at(TODAY);
    world.advance(-50);
    const owners = await repeat(ownerCount, async (index) => ({
        ...people[index],
        token: await signInAs(world, people[index].id),
    }));
    return Object.assign(world, { owners, gateways: await startGateways() });
}

/** A request that can be sent again, to any server. */
export function orderBy({ token, accountId, fundId, bankLinkId }, terms = {}) {
    const order = { type: "buy", amount: "100.00", accountId, fundId, bankLinkId, ...terms };
    return { token, body: { clientId: randomUUID(), ...order } };
}

export function sendAll(server, requests) {
    return Promise.all(requests.map((request) => server.call("POST", "/orders", request)));
}

/** Gives each owner this many $100 plans that run today, and gives how many there are in all. */
export async function givenPlans(world, plansEach) {
    for (const { post, accountId, fundId, bankLinkId } of world.owners) {
        const terms = { kind: "aip", amount: "100.00", frequency: "monthly", startDate: TODAY };
        const reply = await post("/plans", { ...terms, accountId, fundId, bankLinkId });
        expect(reply.body).toHaveProperty("nextDate", TODAY);
    }
    const columns = sql`user_id, account_id, kind, fund_id, amount, frequency, start_date, next_date,
        bank_link_id, changed_at, created_at`;
    await sql`
        insert into plans (${columns}) select ${columns} from plans, generate_series(2, ${plansEach})
    `.execute(world.db);
    return plansEach * world.owners.length;
}

export async function countRows(world, source) {
    const { rows } = await sql`select count(*)::integer from ${sql.raw(source)}`.execute(world.db);
    return rows[0].count;
}

export function countOrders(world, status) {
    return countRows(world, `orders where trade_date = '${TODAY}' and status = '${status}'`);
}

export function orderNumbers(replies) {
    return replies.map(({ body }) => body.orderNo).sort();
}

/** The order that each text at the gateway names. */
export function ordersTexted({ gateways }) {
    return gateways.texts.map(({ text }) => /\b\d{8}\b/.exec(text)?.[0]).sort();
}

/** The books prove, and hold just this many of today's $100 purchases, each debited once. */
export async function expectPurchases(world, count, bankEntries) {
    expect(await proveBooks(world.services)).toMatchObject({ faults: [] });
    expect(await countOrders(world, "settled")).toBe(count);
    const { rows } = await sql`select sum(shares) from positions`.execute(world.db);
    expect(Number(rows[0].sum)).toBe(100 * world.owners.length + 4 * count);
    expect(bankEntries.map(({ cents }) => cents)).toEqual(Array(count).fill(100_00));
    expect(new Set(bankEntries.map(({ reference }) => reference)).size).toBe(count);
}

/** Closes the day and sends the bank its file, to see what the day's orders came to. */
export async function expectDayToEndWith(world, purchaseCount) {
    await closeDay(world, TODAY, { GROW: "25.00" });
    await expectPurchases(world, purchaseCount, (await sendBankFile(world.services)).entries);
}
