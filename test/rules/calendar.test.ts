import { describe, expect, test } from "vitest";
import {
    businessDayFrom,
    cutoffHour,
    isBankDay,
    isBusinessDay,
    nextBankDay,
    nextBusinessDay,
    previousBusinessDay,
} from "../../rules/calendar";

const NONE = new Set<string>();

describe("the exchange and the banks", () => {
    test.each([
        ["2027-01-07", true, true, "an ordinary Thursday"],
        ["2027-01-09", false, false, "a Saturday"],
        ["2027-05-31", false, false, "Memorial Day on a fifth Monday"],
        ["2027-03-26", false, true, "Good Friday"],
        ["2008-03-21", false, true, "a very early Good Friday"],
        ["2019-04-19", false, true, "Good Friday after a late full moon"],
        ["2027-06-18", false, true, "the Friday before a Saturday Juneteenth"],
        ["2021-06-18", true, true, "that Friday before Juneteenth was kept"],
        ["2027-07-05", false, false, "the Monday after a Sunday 4 July"],
        ["2027-10-11", true, false, "Columbus Day"],
        ["2027-11-11", true, false, "Veterans Day"],
        ["2027-12-24", false, true, "the Friday before a Saturday Christmas"],
        ["2027-12-31", true, true, "the Friday before a Saturday New Year's Day"],
        ["2023-01-02", false, false, "the Monday after a Sunday New Year's Day"],
    ])("%s: exchange open %s, banks open %s (%s)", (day, exchangeOpen, banksOpen) => {
        expect([isBusinessDay(day, NONE), isBankDay(day)]).toEqual([exchangeOpen, banksOpen]);
    });

    test("steps pass over weekends, holidays and one-off closures", () => {
        const hurricane = new Set(["2012-10-29", "2012-10-30"]);
        expect(nextBusinessDay("2012-10-26", hurricane)).toBe("2012-10-31");
        expect(previousBusinessDay("2012-10-31", hurricane)).toBe("2012-10-26");
        expect(businessDayFrom("2012-10-26", hurricane)).toBe("2012-10-26");
        expect(nextBusinessDay("2027-03-25", NONE)).toBe("2027-03-29");
        expect(nextBankDay("2027-10-08")).toBe("2027-10-12");
    });

    test.each([
        ["2027-11-26", 13],
        ["2026-12-24", 13],
        ["2028-07-03", 13],
        ["2027-12-23", 16],
        ["2027-07-02", 16],
    ])("the cutoff on %s is at %i:00", (day, hour) => {
        expect(cutoffHour(day)).toBe(hour);
    });
});
