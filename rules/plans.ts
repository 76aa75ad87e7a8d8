// A plan's schedule. It keeps the day of the month first chosen, so a plan for the 31st falls on
// 28 February and then on 31 March. These are scheduled dates: a run on a day when the exchange is
// shut trades on the next business day.

import Big from "big.js";
import { addMonths, type Day, dayOfMonth } from "./days";
import { formatRoundDollars } from "./format";
import { type Dollars } from "./money";
import { type Checked, invalid, valid } from "./refusal";
import { type Frequency, type PlanKind } from "./terms";
import { checkDollars } from "./typedAmounts";

export const SMALLEST_PLAN_AMOUNT = "50.00";

export const PLAN_NAMES: Record<PlanKind, string> = {
    aip: "automatic investment plan",
    swp: "withdrawal plan",
};

const MONTHS_BETWEEN_RUNS: Record<Frequency, number> = { monthly: 1, quarterly: 3, annually: 12 };
const FURTHEST_START_YEARS = 10;

interface Schedule {
    frequency: Frequency;
    dayOfMonth: number;
    nextDate: Day;
}

export interface PlanDates {
    frequency: Frequency;
    startDate: Day;
    nextDate: Day;
}

export function scheduleOf({ frequency, startDate, nextDate }: PlanDates): Schedule {
    return { frequency, dayOfMonth: dayOfMonth(startDate), nextDate };
}

export function checkPlanAmount(text: string): Checked<Dollars> {
    const amount = checkDollars(text);
    return amount.ok && new Big(amount.value).lt(SMALLEST_PLAN_AMOUNT)
        ? invalid(`A plan’s amount must be at least ${formatRoundDollars(SMALLEST_PLAN_AMOUNT)}.`)
        : amount;
}

export function checkStartDate(day: Day, today: Day): Checked<Day> {
    if (day < today) return invalid("Choose today or a later date.");
    if (day > addMonths(today, 12 * FURTHEST_START_YEARS)) {
        return invalid(`Choose a date within the next ${FURTHEST_START_YEARS} years.`);
    }
    return valid(day);
}

/** The scheduled date that follows `nextDate`. */
export function followingDate(schedule: Schedule): Day {
    const months = MONTHS_BETWEEN_RUNS[schedule.frequency];
    return addMonths(schedule.nextDate, months, schedule.dayOfMonth);
}

/** The first scheduled date on or after `day`: where a plan resumed on that day picks up. */
export function firstDateFrom(schedule: Schedule, day: Day): Day {
    let { nextDate } = schedule;
    while (nextDate < day) nextDate = followingDate({ ...schedule, nextDate });
    return nextDate;
}

/** Every scheduled date from `nextDate` up to and including `through`. */
export function upcomingDates(schedule: Schedule, through: Day): Day[] {
    const dates: Day[] = [];
    let { nextDate } = schedule;
    while (nextDate <= through) {
        dates.push(nextDate);
        nextDate = followingDate({ ...schedule, nextDate });
    }
    return dates;
}
