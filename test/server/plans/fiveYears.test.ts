import { expect, test } from "vitest";
import { nextBusinessDay, previousBusinessDay } from "../../../rules/calendar";
import { dayOf } from "../../../rules/days";
import { closeThrough } from "../../../server/close/closeDays";
import { loadNavs } from "../../../server/funds/navs";
import { proveBooks } from "../../../server/ledger/proof";
import { STAFF } from "../../support/world";
import { givenInvestor } from "../orders/investor";

const MONTHS = 60;
const NO_CLOSURES = new Set<string>();

/** Unlike every other day's that year, so a run's price shows which day it got. */
const navOn = (day) => `25.${day.slice(5, 7)}${day.slice(8)}`;

/** Loads every NAV after `from`, and closes through `through` that evening. */
async function closeUpTo(world, from, through, beforeClosing) {
    const entries = [];
    for (
        let day = nextBusinessDay(from, NO_CLOSURES);
        day <= through;
        day = nextBusinessDay(day, NO_CLOSURES)
    ) {
        entries.push({ place: day, ticker: "GROW", day, nav: navOn(day) });
        entries.push({ place: day, ticker: "BOND", day, nav: "10.0000" });
    }
    world.at(through, 18);
    await beforeClosing?.();
    await loadNavs(world.services, { entries }, STAFF);
    await closeThrough(world.services, through, STAFF);
}

test("five years of closes make exactly one order for each due date", async () => {
    const { world, owner, bond, buy, plan, list } = await givenInvestor();
    await buy({ fundId: bond.id, amount: "1000" });
    const { body: monthEnd } = await plan({ startDate: "2027-01-31" });
    const { body: leapDay } = await plan({ startDate: "2028-02-29", frequency: "annually" });
    const { body: quarterly } = await plan({ startDate: "2027-04-04", frequency: "quarterly" });
    const { body: income } = await plan({
        kind: "swp",
        fundId: bond.id,
        amount: "300",
        startDate: "2027-10-25",
    });
    const setQuarterly = (status) => owner.patch(`/plans/${quarterly.id}`, { status });
    const happenings = {
        "2028-02": () => setQuarterly("paused"),
        "2028-11": () => setQuarterly("active"),
    };
    const downtime = "2029-04";

    let closed = "2027-01-04";
    for (let month = 1; month <= MONTHS; month++) {
        const through = previousBusinessDay(dayOf(2027, month + 1, 1), NO_CLOSURES);
        if (through.startsWith(downtime)) continue;
        await closeUpTo(world, closed, through, happenings[through.slice(0, 7)]);
        closed = through;
    }

    const runs = await world.db
        .selectFrom("orders")
        .selectAll()
        .where("planId", "is not", null)
        .orderBy("planDate")
        .execute();
    const runsOf = ({ id }, field) =>
        runs.filter(({ planId }) => planId === id).map((run) => run[field]);

    expect(runsOf(monthEnd, "planDate")).toEqual(
        Array.from({ length: MONTHS }, (_, month) => dayOf(2027, month + 2, 0)),
    );
    expect(runsOf(monthEnd, "tradeDate").slice(0, 5)).toEqual([
        "2027-02-01",
        "2027-03-01",
        "2027-03-31",
        "2027-04-30",
        "2027-06-01",
    ]);
    expect(runsOf(monthEnd, "price")).toEqual(runsOf(monthEnd, "tradeDate").map(navOn));
    expect(runsOf(monthEnd, "tradeDate")).toContain(`${downtime}-30`);
    expect(runsOf(leapDay, "tradeDate")).toEqual([
        "2028-02-29",
        "2029-02-28",
        "2030-02-28",
        "2031-02-28",
    ]);
    expect(runsOf(quarterly, "tradeDate").slice(0, 5)).toEqual([
        "2027-04-05",
        "2027-07-06",
        "2027-10-04",
        "2028-01-04",
        "2029-01-04",
    ]);
    expect(runsOf(quarterly, "planDate")).toHaveLength(16);
    expect(runsOf(income, "tradeDate")).toEqual(["2027-10-25", "2027-11-26", "2027-12-27"]);
    expect((await list("/plans"))[0]).toMatchObject({
        status: "paused",
        pauseReason: "You have only $100.00 of BOND Fund available.",
    });
    expect(new Set(runs.map(({ status }) => status))).toEqual(new Set(["settled"]));
    expect((await proveBooks(world.services)).faults).toEqual([]);
});
