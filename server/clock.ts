// Business time. Everything reads the clock that was handed in, and days turn over in New York.

import { TZDate, tzOffset } from "@date-fns/tz";
import { format } from "date-fns/format";
import { type Day, dayOfMonth, HOUR_MS, MINUTE_MS, monthOf, yearOf } from "../rules/days";

export interface Clock {
    now(): Date;
}

const EASTERN = "America/New_York";

export const systemClock: Clock = { now: () => new Date() };

// Converting is slow, and nearly every call asks about the same hour as the one before.
let lastAsked = { hour: NaN, day: "" };

export function easternDay(instant: Date): Day {
    const hour = Math.floor(instant.getTime() / HOUR_MS);
    if (hour !== lastAsked.hour) {
        const wallClockMs = instant.getTime() + tzOffset(EASTERN, instant) * MINUTE_MS;
        lastAsked = { hour, day: new Date(wallClockMs).toISOString().slice(0, 10) };
    }
    return lastAsked.day;
}

export function easternInstant(day: Day, hour: number, minute: number = 0): Date {
    const zoned = new TZDate(yearOf(day), monthOf(day) - 1, dayOfMonth(day), hour, minute, EASTERN);
    return new Date(zoned.getTime());
}

export function today(clock: Clock): Day {
    return easternDay(clock.now());
}

/** Jan 7, 2027, 4:05 pm ET, or any other date-fns pattern. */
export function formatEastern(
    instant: Date,
    pattern: string = "MMM d, yyyy, h:mm aaa 'ET'",
): string {
    return format(new TZDate(instant, EASTERN), pattern);
}
