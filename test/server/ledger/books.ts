// Three funds and their investors, with the books read back in a form that two worlds can compare.

import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { expect } from "vitest";
import { openAccount } from "../../../server/accounts/openAccount";
import { inTransaction } from "../../../server/db/transaction";
import { loadDistributions } from "../../../server/funds/distributions";
import { electBasisMethod, electPayout } from "../../../server/ledger/elections";
import { proveBooks } from "../../../server/ledger/proof";
import { placeOrder } from "../../../server/orders/placeOrder";
import { givenFund, givenShareholder } from "../../support/fixtures";
import { closeDay } from "../../support/trading";
import { STAFF, startWorld } from "../../support/world";

export const FLAT = { GROW: "25.00", BOND: "10.00", INTL: "40.00" };

function readersFor(world, userId) {
    const rows = async (query) => (await query.execute(world.db)).rows.map(Object.values);
    const theirs = sql`account_id in (select id from accounts where user_id = ${userId})`;
    const readers = {
        positions: () =>
            rows(sql`
            select ticker, shares, cost_basis from positions join funds on funds.id = fund_id
            where ${theirs} order by ticker`),
        history: () =>
            rows(sql`
            select date, ticker, kind, shares, amount, price
            from standing_transactions join funds on funds.id = fund_id
            where ${theirs} order by date, ticker, turn, amount`),
        lots: () =>
            rows(sql`
            select ticker, acquired, holding_from, lots.shares, basis
            from lots join positions on positions.id = position_id join funds on funds.id = fund_id
            where ${theirs} order by ticker, acquired, lots.id`),
        gains: () =>
            rows(sql`
            select date, term, shares, proceeds, basis, wash_disallowed from gains
            where ${theirs} order by 1, 2, 3, 4, 5`),
    };
    return {
        ...readers,
        books: () => Promise.all(Object.values(readers).map((read) => read())),
        payments: () =>
            rows(sql`
            select direction, purpose, amount, status from payments
            where user_id = ${userId} order by due_on, purpose, status, amount`),
        staffItems: () =>
            rows(sql`
            select kind, amount from staff_items where user_id = ${userId} order by amount`),
        statuses: async () =>
            (await rows(sql`select status from orders where ${theirs} order by order_no`)).flat(),
        events: async () =>
            (
                await rows(
                    sql`select detail from audit_events where user_id = ${userId} order by seq`,
                )
            ).flat(),
    };
}

async function givenInvestor(world, funds, ticker, amount, details = {}) {
    const { services } = world;
    const { id, bankLinkId, email } = await givenShareholder(world);
    const { account, order } = await openAccount(services, id, {
        clientId: randomUUID(),
        registration: "individual",
        fundId: funds[ticker].id,
        amount,
        bankLinkId,
        consent: true,
        ...details,
    });
    const holding = (held) => ({ accountId: account.id, fundId: funds[held].id });
    const place = (type, held, rest) =>
        placeOrder(services, id, { clientId: randomUUID(), type, ...holding(held), ...rest });
    const elect = (operation) => (held, choice) =>
        inTransaction(services, (tx) => operation(tx, holding(held), choice));
    return {
        id,
        email,
        bankLinkId,
        account,
        openingOrder: order,
        holding,
        buy: (held, quantity) => place("buy", held, { bankLinkId, ...quantity }),
        sell: (held, quantity) => place("sell", held, { bankLinkId, ...quantity }),
        exchange: (from, to, quantity) =>
            place("exchange", from, { toFundId: funds[to].id, ...quantity }),
        electMethod: elect(electBasisMethod),
        electPayout: elect(electPayout),
        ...readersFor(world, id),
    };
}

/** The clock starts on Monday 2027-01-04, with each fund last priced as in FLAT. */
export async function startBooks() {
    const world = await startWorld();
    const funds = {};
    for (const [ticker, nav] of Object.entries(FLAT))
        funds[ticker] = await givenFund(world, ticker, { nav });

    return Object.assign(world, {
        funds,
        investor: (...opening) => givenInvestor(world, funds, ...opening),
        /** Closes `day` at these NAVs. Orders placed next take the following business day. */
        close: (day, navs = FLAT) => closeDay(world, day, navs),
        declare: (ticker, exDate, income, terms = {}) => {
            const entry = {
                place: ticker,
                ticker,
                exDate,
                payDate: exDate,
                income,
                shortGain: "0",
                longGain: "0",
            };
            return loadDistributions(world.services, [{ ...entry, ...terms }], STAFF);
        },
        sendPayments: () =>
            sql`update payments set status = 'sent' where status = 'due'`.execute(world.db),
        expectProof: async () => expect((await proveBooks(world.services)).faults).toEqual([]),
    });
}
