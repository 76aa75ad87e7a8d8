// The close reads only the lots that a day can touch, and work may reach it late and out of order.
// Whatever happened, its books must be those of one replay from the very beginning.

import fc from "fast-check";
import { expect, it } from "vitest";
import { nextBusinessDay } from "../../../rules/calendar";
import { addDays } from "../../../rules/days";
import { closeThrough } from "../../../server/close/closeDays";
import { replayPositions } from "../../../server/corrections/replay";
import { inTransaction } from "../../../server/db/transaction";
import { listHolds } from "../../../server/holds/findHolds";
import { holdOpenSales, releaseHold } from "../../../server/holds/holds";
import { rebook } from "../../../server/ledger/rebook";
import { Refused } from "../../../server/refusals";
import { givenNavs } from "../../support/fixtures";
import { STAFF } from "../../support/world";
import { startBooks } from "../ledger/books";

const FIRST_DAY = "2027-01-04";
const OTHER = { GROW: "BOND", BOND: "GROW" };

const ACTIONS = {
    buy: ({ owner, ticker, size }) => owner.buy(ticker, { amount: `${1000 + size}.37` }),
    sellShares: ({ owner, ticker, size }) => owner.sell(ticker, { shares: `${size}.1234` }),
    sellDollars: ({ owner, ticker, size }) => owner.sell(ticker, { amount: `${size * 20}.01` }),
    exchange: ({ owner, ticker, size }) =>
        owner.exchange(ticker, OTHER[ticker], { amount: `${size * 20}.00` }),
    exchangeAll: ({ owner, ticker }) => owner.exchange(ticker, OTHER[ticker], { allShares: true }),
    electMethod: ({ owner, ticker, size }) =>
        owner.electMethod(ticker, size % 2 ? "fifo" : "average"),
    electPayout: ({ owner, ticker, size }) =>
        owner.electPayout(ticker, size % 2 ? "cash" : "reinvest"),
    hold: ({ world, owner }) => inTransaction(world.services, (tx) => holdOpenSales(tx, owner.id)),
    release: async ({ world }) => {
        for (const { orderNo } of await listHolds(world.services)) {
            await releaseHold(world.services, orderNo, STAFF);
        }
    },
};

const ticker = fc.constantFrom("GROW", "BOND");
const nav = fc.integer({ min: 1800, max: 2200 }).map((cents) => (cents / 100).toFixed(2));
const action = fc.record({
    name: fc.constantFrom("buy", "buy", ...Object.keys(ACTIONS)),
    ticker,
    size: fc.integer({ min: 3, max: 60 }),
});
const tradingDay = fc.record({
    daysIdle: fc.nat(12),
    actions: fc.array(action, { minLength: 2, maxLength: 6 }),
    navs: fc.record({ GROW: nav, BOND: nav }),
    paying: ticker,
    arrivingLate: fc.constantFrom("nothing", "nothing", "nav", "distribution"),
});

function ignoreRefusal(error) {
    if (!(error instanceof Refused)) throw error;
}

async function tradeAtRandom(world, owner) {
    let day = FIRST_DAY;
    let deliverLate;
    await world.close(day);
    for (const plan of fc.sample(tradingDay, { seed: 1, numRuns: 20, unbiased: true })) {
        const today = (day = nextBusinessDay(addDays(day, plan.daysIdle), new Set()));
        world.at(today);
        for (const { name, ...details } of plan.actions) {
            await ACTIONS[name]({ world, owner, ...details }).catch(ignoreRefusal);
        }
        world.at(today, 17);
        const { [plan.arrivingLate]: late, ...onTime } = {
            nav: () => givenNavs(world, today, { GROW: plan.navs.GROW }),
            distribution: () => world.declare(plan.paying, today, "0.0713"),
        };
        for (const deliver of Object.values(onTime)) await deliver();
        await world.close(today, { BOND: plan.navs.BOND });
        await deliverLate?.();
        deliverLate = late;
    }
    await deliverLate?.();
    expect((await closeThrough(world.services, day, STAFF)).lastClosed).toBe(day);
}

it("books a disorderly history as one replay would", async () => {
    const world = await startBooks();
    const owner = await world.investor("GROW", "4000.00");
    await tradeAtRandom(world, owner);
    const booked = await owner.books();
    await world.expectProof();

    await inTransaction(world.services, async (tx) => {
        const holdings = Object.keys(OTHER).map((held) => ({
            userId: owner.id,
            ...owner.holding(held),
        }));
        const { replays } = await replayPositions(tx, { from: FIRST_DAY, holdings });
        await rebook(
            tx,
            replays.map((replay) => ({ ...replay, replayed: [] })),
            "Emptied.",
        );
        await rebook(
            tx,
            replays.map((replay) => ({ ...replay, standing: [] })),
            "Replayed.",
        );
    });
    expect(await owner.books()).toEqual(booked);
    expect((await owner.gains()).length).toBeGreaterThan(10);
});
