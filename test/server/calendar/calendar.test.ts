import { sql } from "kysely";
import { describe, expect, test, vi } from "vitest";
import { declareClosure, listClosures, removeClosure } from "../../../server/calendar/closures";
import { tradeDateAt } from "../../../server/calendar/cutoff";
import { inTransaction } from "../../../server/db/transaction";
import { loadDistributions } from "../../../server/funds/distributions";
import { placeOrder } from "../../../server/orders/placeOrder";
import { closeDay } from "../../support/trading";
import { STAFF } from "../../support/world";
import { givenInvestor } from "../orders/investor";

test.each([
    ["2027-01-05T20:59:59.999Z", "2027-01-05", "just before 4 pm"],
    ["2027-01-05T21:00:00Z", "2027-01-06", "4 pm exactly"],
    ["2027-01-06T04:30:00Z", "2027-01-06", "late on Tuesday in New York"],
    ["2027-01-15T21:05:00Z", "2027-01-19", "the Friday evening before a holiday"],
    ["2027-03-12T20:30:00Z", "2027-03-12", "3:30 pm in standard time"],
    ["2027-03-15T20:30:00Z", "2027-03-16", "4:30 pm in daylight time"],
    ["2027-11-26T17:59:00Z", "2027-11-26", "before an early close"],
    ["2027-11-26T18:00:00Z", "2027-11-29", "at an early close"],
])("an order at %s trades on %s (%s)", (instant, tradeDate) => {
    expect(tradeDateAt(new Date(instant), new Set())).toBe(tradeDate);
});

test("the app is told the real cutoff", async () => {
    const { world, owner } = await givenInvestor();
    world.at("2027-11-25", 22);

    expect((await owner.get("/market")).body).toEqual({
        now: "2027-11-26T03:00:00.000Z",
        today: "2027-11-25",
        tradeDate: "2027-11-26",
        cutoff: "2027-11-26T18:00:00.000Z",
        cutoffTime: "1:00 pm ET",
    });
});

describe("a one-off closure", () => {
    const declare = (world, date) =>
        declareClosure(world.services, { date, reason: "Blizzard" }, STAFF);
    const tradeDates = async (list) =>
        (await list("/orders?state=open")).map(({ tradeDate }) => tradeDate);

    test("moves the day's open orders and distributions, and tells the owners", async () => {
        const { world, buy, list, events } = await givenInvestor();
        const dividend = {
            place: "GROW",
            ticker: "GROW",
            exDate: "2027-01-05",
            payDate: "2027-01-05",
            income: "0.1",
            shortGain: "0",
            longGain: "0",
        };
        await loadDistributions(world.services, [dividend], STAFF);
        await buy({ amount: "60000" });
        const { body: order } = await buy({ amount: "100" });

        expect(await declare(world, "1/5/2027")).toMatchObject({
            ordersMoved: 2,
            movedTo: "2027-01-06",
        });

        expect(await events()).toContain(
            `The stock exchange is closed on Jan 5, so order ${order.orderNo} will get the Jan 6 price.`,
        );
        await buy({ amount: "100" });
        expect(await tradeDates(list)).toEqual(Array(3).fill("2027-01-06"));
        expect(await world.db.selectFrom("distributions").selectAll().execute()).toMatchObject([
            { exDate: "2027-01-06", payDate: "2027-01-06" },
        ]);
        expect((await listClosures(world.services))[0]).toEqual({
            date: "2027-01-05",
            reason: "Blizzard",
        });
    });

    test("strands no order that is placed while it is being declared", async () => {
        const { world, owner, account, grow, list } = await givenInvestor();
        const { bankLinkId } = owner;
        const order = {
            clientId: "slow",
            type: "buy",
            accountId: account.id,
            fundId: grow.id,
            amount: "100.00",
            bankLinkId,
        } as const;
        const waiting = sql`
            select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

        let declaring;
        await inTransaction(world.services, async (tx) => {
            await placeOrder(tx, owner.id, order);
            declaring = declare(world, "2027-01-05");
            await vi.waitUntil(
                async () => (await waiting.execute(world.db)).rows.length > 0,
                30_000,
            );
        });
        await declaring;

        expect(await tradeDates(list)).toEqual(["2027-01-06"]);
    });

    test("taken back, returns only the orders that were in time for the day", async () => {
        const { world, buy, list } = await givenInvestor();
        await declare(world, "2027-01-05");
        await buy({ amount: "100" });
        world.at("2027-01-05", 16);
        await buy({ amount: "100" });

        await removeClosure(world.services, "2027-01-05", STAFF);

        expect(await tradeDates(list)).toEqual(["2027-01-06", "2027-01-05"]);
    });

    test("cannot rewrite days that are already priced", async () => {
        const { world } = await givenInvestor();
        await expect(declare(world, "2027-01-04")).rejects.toThrow("has NAVs");
        await expect(declare(world, "2027-01-18")).rejects.toThrow("already closed");

        await declare(world, "2027-01-05");
        await closeDay(world, "2027-01-06", { GROW: "25.00" });
        await expect(removeClosure(world.services, "2027-01-05", STAFF)).rejects.toThrow(
            "stays closed",
        );
    });
});
