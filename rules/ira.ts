// The tax rules of a traditional IRA: how much may go in and for which year, what is withheld on
// the way out, and what must come out once the owner is of age.

import Big, { type BigSource } from "big.js";
import { addDays, addMonths, type Day, dayOf, yearOf } from "./days";
import { isWeekend, nearestWeekday } from "./holidays";
import { type Dollars, toDollars } from "./money";

export const DEFAULT_WITHHOLDING_PERCENT = 10;

const CATCH_UP_AGE = 50;

// The Uniform Lifetime Table of IRS Publication 590-B, from age 72 to 120 and over.
const FIRST_DIVISOR_AGE = 72;
const LIFETIME_DIVISORS = [
    27.4, 26.5, 25.5, 24.6, 23.7, 22.9, 22.0, 21.1, 20.2, 19.4, 18.5, 17.7, 16.8, 16.0, 15.2, 14.4,
    13.7, 12.9, 12.2, 11.5, 10.8, 10.1, 9.5, 8.9, 8.4, 7.8, 7.3, 6.8, 6.4, 6.0, 5.6, 5.2, 4.9, 4.6,
    4.3, 4.1, 3.9, 3.7, 3.5, 3.4, 3.3, 3.1, 3.0, 2.9, 2.8, 2.7, 2.5, 2.3,
];
const OLDEST_DIVISOR = 2.0;

export interface IraLimit {
    year: number;
    contribution: Dollars;
    /** Allowed on top to someone who is 50 by the end of the year. */
    catchUp: Dollars;
}

/** What one person may contribute for a year. The latest known year stands in for a missing one. */
export function contributionLimit(
    limits: readonly IraLimit[],
    year: number,
    birthDate: Day,
): Dollars {
    const newestFirst = [...limits].sort((first, second) => second.year - first.year);
    const limit = newestFirst.find((known) => known.year <= year) ?? newestFirst.at(-1);
    if (!limit) throw new Error("No IRA contribution limit is on record");
    const catchesUp = year - yearOf(birthDate) >= CATCH_UP_AGE;
    return toDollars(new Big(limit.contribution).plus(catchesUp ? limit.catchUp : 0));
}

/** 15 April of the year after, moved past a weekend and Washington's Emancipation Day. */
export function filingDay(taxYear: number): Day {
    const emancipationDay = nearestWeekday(dayOf(taxYear + 1, 4, 16));
    let day = dayOf(taxYear + 1, 4, 15);
    while (isWeekend(day) || day === emancipationDay) day = addDays(day, 1);
    return day;
}

/** The years that a contribution made on `day` may count for, the current one first. */
export function contributionYears(day: Day): number[] {
    const year = yearOf(day);
    return day <= filingDay(year - 1) ? [year, year - 1] : [year];
}

export function withholdingOn(
    gross: BigSource,
    percent: number,
): { withheld: Dollars; net: Dollars } {
    const withheld = toDollars(new Big(gross).times(percent).div(100));
    return { withheld, net: toDollars(new Big(gross).minus(withheld)) };
}

/** Before age 59½, which falls six months after the 59th birthday. */
export function isEarlyWithdrawal(birthDate: Day, day: Day): boolean {
    return day < addMonths(birthDate, 59 * 12 + 6);
}

/** The first year for which a distribution is required. */
export function firstDistributionYear(birthDate: Day): number {
    const birthYear = yearOf(birthDate);
    if (birthYear <= 1950) return birthYear + 72;
    return birthYear + (birthYear <= 1959 ? 73 : 75);
}

/** What must come out for `year`, given the value on the 31 December before; null if not of age. */
export function distributionDue(
    birthDate: Day,
    year: number,
    yearEndValue: BigSource,
): Dollars | null {
    if (year < firstDistributionYear(birthDate)) return null;
    const age = year - yearOf(birthDate);
    const divisor = LIFETIME_DIVISORS[age - FIRST_DIVISOR_AGE] ?? OLDEST_DIVISOR;
    return toDollars(new Big(yearEndValue).div(divisor));
}

/** 31 December, except that the first year's distribution may wait until the next 1 April. */
export function distributionDeadline(birthDate: Day, year: number): Day {
    return year === firstDistributionYear(birthDate) ? dayOf(year + 1, 4, 1) : dayOf(year, 12, 31);
}
