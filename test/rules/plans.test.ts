import { expect, test } from "vitest";
import { checkPlanAmount, checkStartDate, firstDateFrom, upcomingDates } from "../../rules/plans";

test("a plan for the 31st keeps its day through short months", () => {
    const schedule = { frequency: "monthly", dayOfMonth: 31, nextDate: "2027-01-31" } as const;
    expect(upcomingDates(schedule, "2027-04-30")).toEqual([
        "2027-01-31",
        "2027-02-28",
        "2027-03-31",
        "2027-04-30",
    ]);
});

test("a yearly plan for 29 February returns to it in leap years", () => {
    const schedule = { frequency: "annually", dayOfMonth: 29, nextDate: "2028-02-29" } as const;
    expect(upcomingDates(schedule, "2032-12-31")).toEqual([
        "2028-02-29",
        "2029-02-28",
        "2030-02-28",
        "2031-02-28",
        "2032-02-29",
    ]);
});

test("a resumed plan picks up on its own rhythm", () => {
    const schedule = { frequency: "quarterly", dayOfMonth: 30, nextDate: "2026-11-30" } as const;
    expect(firstDateFrom(schedule, "2027-03-01")).toBe("2027-05-30");
    expect(firstDateFrom(schedule, "2027-02-28")).toBe("2027-02-28");
    expect(firstDateFrom(schedule, "2026-01-01")).toBe("2026-11-30");
});

test("a plan is for $50 or more, starting today or later", () => {
    expect(checkPlanAmount("$50")).toEqual({ ok: true, value: "50.00" });
    expect(checkPlanAmount("49.99")).toEqual({
        ok: false,
        message: "A plan’s amount must be at least $50.",
    });
    expect(checkStartDate("2027-01-07", "2027-01-07").ok).toBe(true);
    expect(checkStartDate("2027-01-06", "2027-01-07").ok).toBe(false);
    expect(checkStartDate("2207-01-07", "2027-01-07").ok).toBe(false);
});
