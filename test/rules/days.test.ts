import fc from "fast-check";
import { expect, it } from "vitest";
import {
    addDays,
    addMonths,
    checkDay,
    dayOfMonth,
    daysBetween,
    isDay,
    monthOf,
} from "../../rules/days";
import { easternDay, easternInstant } from "../../server/clock";

const anyDay = fc.integer({ min: 0, max: 30_000 }).map((count) => addDays("1970-01-01", count));
const check = (property) => fc.assert(property, { seed: 4, numRuns: 500 });

it("counts back the days that it added", () => {
    check(
        fc.property(anyDay, fc.integer({ min: -5000, max: 5000 }), (day, count) => {
            expect(daysBetween(day, addDays(day, count))).toBe(count);
        }),
    );
});

it("keeps the day of the month, or takes the last of a shorter month", () => {
    check(
        fc.property(anyDay, fc.nat(120), (day, count) => {
            const later = addMonths(day, count);
            expect(monthOf(later)).toBe(((monthOf(day) - 1 + count) % 12) + 1);
            expect(
                dayOfMonth(later) === dayOfMonth(day) || dayOfMonth(addDays(later, 1)) === 1,
            ).toBe(true);
        }),
    );
});

it("puts every Eastern hour in its own day, across daylight saving", () => {
    check(
        fc.property(anyDay, fc.nat(23), (day, hour) => {
            expect(easternDay(easternInstant(day, hour, 59))).toBe(day);
        }),
    );
    expect(easternInstant("2027-03-12", 16).toISOString()).toBe("2027-03-12T21:00:00.000Z");
    expect(easternInstant("2027-03-15", 16).toISOString()).toBe("2027-03-15T20:00:00.000Z");
});

it("knows which days exist", () => {
    expect(["2028-02-29", "2027-02-29", "2027-13-01", "0027-01-01"].map(isDay)).toEqual([
        true,
        false,
        false,
        false,
    ]);
    expect(checkDay("1/31/2027").value).toBe("2027-01-31");
    expect(checkDay("31/1/2027").ok).toBe(false);
});
