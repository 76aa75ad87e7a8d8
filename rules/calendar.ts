// Two calendars. Orders trade on business days, when the exchange is open: not on its holidays, nor
// on the one-off `closures` that staff declare. Payments move on bank days.

import { addDays, type Day, yearOf } from "./days";
import { bankHolidays, earlyCloses, exchangeHolidays, isWeekend } from "./holidays";

export type Closures = ReadonlySet<Day>;

const USUAL_CUTOFF_HOUR = 16;
const EARLY_CUTOFF_HOUR = 13;

function stepUntil(from: Day, step: 1 | -1, isWanted: (day: Day) => boolean): Day {
    let day = addDays(from, step);
    while (!isWanted(day)) day = addDays(day, step);
    return day;
}

export function isBusinessDay(day: Day, closures: Closures): boolean {
    return !isWeekend(day) && !exchangeHolidays(yearOf(day)).has(day) && !closures.has(day);
}

/** The first business day after `day`. */
export function nextBusinessDay(day: Day, closures: Closures): Day {
    return stepUntil(day, 1, (candidate) => isBusinessDay(candidate, closures));
}

/** The last business day before `day`. */
export function previousBusinessDay(day: Day, closures: Closures): Day {
    return stepUntil(day, -1, (candidate) => isBusinessDay(candidate, closures));
}

/** `day` itself if the exchange is open then, or else the next business day. */
export function businessDayFrom(day: Day, closures: Closures): Day {
    return isBusinessDay(day, closures) ? day : nextBusinessDay(day, closures);
}

/** `day` itself if the exchange is open then, or else the business day before. */
export function businessDayThrough(day: Day, closures: Closures): Day {
    return isBusinessDay(day, closures) ? day : previousBusinessDay(day, closures);
}

/** The hour, Eastern time, at which the exchange closes: 16, or 13 on an early close. */
export function cutoffHour(day: Day): number {
    return earlyCloses(yearOf(day)).has(day) ? EARLY_CUTOFF_HOUR : USUAL_CUTOFF_HOUR;
}

/** 4:00 pm ET */
export function formatCutoff(day: Day): string {
    return `${cutoffHour(day) - 12}:00 pm ET`;
}

export function isBankDay(day: Day): boolean {
    return !isWeekend(day) && !bankHolidays(yearOf(day)).has(day);
}

/** The first bank day after `day`. */
export function nextBankDay(day: Day): Day {
    return stepUntil(day, 1, isBankDay);
}
