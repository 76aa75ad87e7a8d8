import { describe, expect, test } from "vitest";
import { requiredDistribution } from "../../rules/requiredDistribution";

// 73 in 2027, so $10,000 is due for 2027 by 1 April 2028, and $12,000 for 2028.
const FACTS = {
    birthDate: "1954-06-01",
    openingValues: { 2026: "250000.00", 2027: "265000.00", 2028: "306000.00" },
    taken: [{ date: "2027-11-01", amount: "4000.00" }],
    scheduled: [],
    onBooksSince: "2020-01-02",
    closures: new Set(),
};

test("nothing is required before the owner is of age", () => {
    expect(requiredDistribution(FACTS, "2026-12-31")).toBeNull();
});

test("an unmet first distribution stays in view until 1 April", () => {
    expect(requiredDistribution(FACTS, "2028-04-01")).toMatchObject({
        year: 2027,
        deadline: "2028-04-01",
        due: "10000.00",
        remaining: "6000.00",
    });
    expect(requiredDistribution(FACTS, "2028-04-02")).toMatchObject({
        year: 2028,
        due: "12000.00",
        missedLastYear: "6000.00",
        taken: "0.00",
        remaining: "18000.00",
    });
});

test("a withdrawal that completes the first year's does not count again for the second", () => {
    const taken = [...FACTS.taken, { date: "2028-02-01", amount: "7000.00" }];
    expect(requiredDistribution({ ...FACTS, taken }, "2028-02-02")).toMatchObject({
        year: 2028,
        taken: "1000.00",
        remaining: "11000.00",
    });
});

test("taking more than was due earns no credit for the next year", () => {
    const taken = [{ date: "2027-11-01", amount: "30000.00" }];
    expect(requiredDistribution({ ...FACTS, taken }, "2028-02-02")).toMatchObject({
        year: 2028,
        remaining: "12000.00",
    });
});

test("a deadline on a weekend must be met on the Friday before", () => {
    expect(requiredDistribution(FACTS, "2028-01-03").lastTradeDate).toBe("2028-03-31");
    expect(requiredDistribution(FACTS, "2028-06-01").lastTradeDate).toBe("2028-12-29");
});

describe("in the third year, with $10,000 due", () => {
    const openingValues = { ...FACTS.openingValues, 2029: "246000.00" };
    // $6,000 of this went toward 2027, which leaves 2028 short by $1,000.
    const taken = [...FACTS.taken, { date: "2028-02-01", amount: "17000.00" }];
    const standingWith = (facts) =>
        requiredDistribution({ ...FACTS, openingValues, taken, ...facts }, "2029-01-02");

    test("what last year fell short is owed on top", () => {
        expect(standingWith({})).toMatchObject({
            missedLastYear: "1000.00",
            remaining: "11000.00",
        });
    });

    test("a sale of last year that is not priced yet is not missed", () => {
        const scheduled = [{ date: "2028-12-29", amount: "1000.00" }];
        expect(standingWith({ scheduled })).toMatchObject({
            missedLastYear: "0.00",
            remaining: "10000.00",
        });
    });

    test("nothing is called missed in the year of an import", () => {
        expect(standingWith({ onBooksSince: "2028-01-20" }).missedLastYear).toBe("0.00");
    });
});
