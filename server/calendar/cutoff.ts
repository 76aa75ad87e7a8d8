// An order gets the first price that is not yet fixed when it arrives: the next cutoff's.

import {
    type Closures,
    cutoffHour,
    isBusinessDay,
    nextBusinessDay,
    previousBusinessDay,
} from "../../rules/calendar";
import { type Day } from "../../rules/days";
import { easternDay, easternInstant } from "../clock";

// Converting from Eastern time is slow, and every order of a day asks for the same instant.
const knownCutoffsMs = new Map<Day, number>();

export function cutoffOn(day: Day): Date {
    const cutoffMs = knownCutoffsMs.get(day) ?? easternInstant(day, cutoffHour(day)).getTime();
    knownCutoffsMs.set(day, cutoffMs);
    return new Date(cutoffMs);
}

/** The cutoff itself is already late. */
export function tradeDateAt(now: Date, closures: Closures): Day {
    const day = easternDay(now);
    const isInTime = isBusinessDay(day, closures) && now < cutoffOn(day);
    return isInTime ? day : nextBusinessDay(day, closures);
}

/** The newest business day whose cutoff has passed. */
export function lastCutoffDay(now: Date, closures: Closures): Day {
    return previousBusinessDay(tradeDateAt(now, closures), closures);
}
