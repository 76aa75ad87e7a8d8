// The holidays of the New York Stock Exchange and of the Federal Reserve, by rule. The two differ:
// only the exchange keeps Good Friday, and only the banks keep Columbus Day and Veterans Day.

import { addDays, type Day, dayOf, weekdayOf } from "./days";

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;
const SATURDAY = 6;
const FIRST_JUNETEENTH_YEAR = 2022;

type DaysInYear = (year: number) => ReadonlySet<Day>;

export function isWeekend(day: Day): boolean {
    const weekday = weekdayOf(day);
    return weekday === SATURDAY || weekday === SUNDAY;
}

/** A Saturday's Friday, a Sunday's Monday, or the day itself. */
export function nearestWeekday(day: Day): Day {
    return weekdayOf(day) === SATURDAY ? addDays(day, -1) : mondayIfSunday(day);
}

function mondayIfSunday(day: Day): Day {
    return weekdayOf(day) === SUNDAY ? addDays(day, 1) : day;
}

function firstWeekdayFrom(day: Day, weekday: number): Day {
    return addDays(day, (weekday - weekdayOf(day) + 7) % 7);
}

function nthWeekday(year: number, month: number, weekday: number, nth: number): Day {
    return firstWeekdayFrom(dayOf(year, month, 1 + 7 * (nth - 1)), weekday);
}

function thanksgiving(year: number): Day {
    return nthWeekday(year, 11, THURSDAY, 4);
}

/** The Sunday after the paschal full moon, by the Gregorian tables. */
function easter(year: number): Day {
    const moonCycleYear = year % 19;
    const century = Math.floor(year / 100);
    const droppedLeapDays = century - Math.floor(century / 4);
    const moonDrift = Math.floor((8 * century + 13) / 25);
    const daysToFullMoon = (19 * moonCycleYear + 15 + droppedLeapDays - moonDrift) % 30;
    const isDayEarlier = daysToFullMoon === 29 || (daysToFullMoon === 28 && moonCycleYear > 10);
    const fullMoon = dayOf(year, 3, 21 + daysToFullMoon - (isDayEarlier ? 1 : 0));
    return firstWeekdayFrom(addDays(fullMoon, 1), SUNDAY);
}

/** Kept by the exchange and the banks alike, on their own dates. */
function commonHolidays(year: number): Day[] {
    const holidays = Object.values({
        newYear: dayOf(year, 1, 1),
        martinLutherKing: nthWeekday(year, 1, MONDAY, 3),
        washington: nthWeekday(year, 2, MONDAY, 3),
        memorial: firstWeekdayFrom(dayOf(year, 5, 25), MONDAY),
        independence: dayOf(year, 7, 4),
        labor: nthWeekday(year, 9, MONDAY, 1),
        thanksgiving: thanksgiving(year),
        christmas: dayOf(year, 12, 25),
    });
    return year >= FIRST_JUNETEENTH_YEAR ? [...holidays, dayOf(year, 6, 19)] : holidays;
}

function oncePerYear(listDays: (year: number) => Day[]): DaysInYear {
    const known = new Map<number, ReadonlySet<Day>>();
    return (year) => {
        const days = known.get(year) ?? new Set(listDays(year));
        known.set(year, days);
        return days;
    };
}

// Looking days up by their own year leaves the exchange open on the Friday before a Saturday New
// Year's Day, as its rules require.
export const exchangeHolidays = oncePerYear((year) => {
    const goodFriday = addDays(easter(year), -2);
    return [...commonHolidays(year), goodFriday].map(nearestWeekday);
});

export const bankHolidays = oncePerYear((year) => {
    const columbus = nthWeekday(year, 10, MONDAY, 2);
    const veterans = dayOf(year, 11, 11);
    return [...commonHolidays(year), columbus, veterans].map(mondayIfSunday);
});

export const earlyCloses = oncePerYear((year) =>
    [dayOf(year, 7, 3), addDays(thanksgiving(year), 1), dayOf(year, 12, 24)].filter(
        (day) => !isWeekend(day) && !exchangeHolidays(year).has(day),
    ),
);
