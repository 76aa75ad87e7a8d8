// Calendar days are "YYYY-MM-DD" strings end to end, so they compare with < and never shift with a
// time zone. Arithmetic goes through UTC, where every day is the same length.

import { type Checked, invalid, valid } from "./refusal";

export type Day = string;

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function dayAt(utcMs: number): Day {
    return new Date(utcMs).toISOString().slice(0, 10);
}

/** `month` runs from 1. Overflow carries, so day 0 is the last day of the month before. */
export function dayOf(year: number, month: number, dayInMonth: number): Day {
    return dayAt(Date.UTC(year, month - 1, dayInMonth));
}

export function yearOf(day: Day): number {
    return Number(day.slice(0, 4));
}

export function monthOf(day: Day): number {
    return Number(day.slice(5, 7));
}

export function dayOfMonth(day: Day): number {
    return Number(day.slice(8, 10));
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
    return new Date(day).getUTCDay();
}

export function isDay(text: string): boolean {
    return (
        /^\d{4}-\d{2}-\d{2}$/.test(text) &&
        dayOf(yearOf(text), monthOf(text), dayOfMonth(text)) === text
    );
}

export function addDays(day: Day, count: number): Day {
    return dayAt(Date.parse(day) + count * DAY_MS);
}

/** Lands on `wantedDay` of the month, or on the month's last day when it is shorter. */
export function addMonths(day: Day, count: number, wantedDay: number = dayOfMonth(day)): Day {
    const monthEnd = dayOf(yearOf(day), monthOf(day) + count + 1, 0);
    return addDays(monthEnd, Math.min(0, wantedDay - dayOfMonth(monthEnd)));
}

export function daysBetween(from: Day, to: Day): number {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function laterOf(first: Day, second: Day): Day {
    return first > second ? first : second;
}

/** Reads 2027-01-31, or 1/31/2027 as Americans type it. */
export function checkDay(text: string): Checked<Day> {
    const day = text
        .trim()
        .replace(
            /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/,
            (_, month: string, date: string, year: string) =>
                `${year}-${month.padStart(2, "0")}-${date.padStart(2, "0")}`,
        );
    return isDay(day) ? valid(day) : invalid("Enter a real date, like 01/31/2027 or 2027-01-31.");
}
