import { describe, expect, test } from "vitest";
import {
    contributionLimit,
    contributionYears,
    distributionDeadline,
    distributionDue,
    filingDay,
    isEarlyWithdrawal,
    withholdingOn,
} from "../../rules/ira";

const LIMITS = [
    { year: 2025, contribution: "7000.00", catchUp: "1000.00" },
    { year: 2026, contribution: "7500.00", catchUp: "1100.00" },
];

describe("contributions", () => {
    test("the catch-up starts in the year of the 50th birthday", () => {
        expect(contributionLimit(LIMITS, 2026, "1976-12-31")).toBe("8600.00");
        expect(contributionLimit(LIMITS, 2026, "1977-01-01")).toBe("7500.00");
    });

    test("each year has its limit, and the latest stands in for a missing one", () => {
        expect(contributionLimit(LIMITS, 2025, "1990-05-05")).toBe("7000.00");
        expect(contributionLimit(LIMITS, 2031, "1990-05-05")).toBe("7500.00");
    });

    test.each([
        [2026, "2027-04-15"],
        [2021, "2022-04-18"],
        [2022, "2023-04-18"],
        [2017, "2018-04-17"],
    ])("filing day for %i is %s", (year, day) => {
        expect(filingDay(year)).toBe(day);
    });

    test("last year stays open through filing day", () => {
        expect(contributionYears("2027-04-15")).toEqual([2027, 2026]);
        expect(contributionYears("2027-04-16")).toEqual([2027]);
    });
});

describe("withdrawals", () => {
    test("what is withheld and what is paid add up to the gross", () => {
        expect(withholdingOn("100.05", 10)).toEqual({ withheld: "10.01", net: "90.04" });
        expect(withholdingOn("100.05", 0)).toEqual({ withheld: "0.00", net: "100.05" });
    });

    test("59½ falls six months after the 59th birthday", () => {
        expect(isEarlyWithdrawal("1967-08-31", "2027-02-27")).toBe(true);
        expect(isEarlyWithdrawal("1967-08-31", "2027-02-28")).toBe(false);
    });
});

describe("the required distribution", () => {
    test.each([
        ["1952-03-01", 2027, "4065.04"],
        ["1954-12-31", 2027, "3773.58"],
        ["1955-01-01", 2027, null],
        ["1960-01-01", 2034, null],
        ["1960-01-01", 2035, "4065.04"],
        ["1908-01-01", 2027, "43478.26"],
        ["1900-01-01", 2027, "50000.00"],
    ])("born %s, for %i, on $100,000: %s", (birthDate, year, due) => {
        expect(distributionDue(birthDate, year, "100000")).toBe(due);
    });

    test("the first one may wait until the next 1 April", () => {
        expect(distributionDeadline("1954-12-31", 2027)).toBe("2028-04-01");
    });
});
