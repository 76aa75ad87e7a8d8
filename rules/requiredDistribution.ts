// How an IRA's owner stands against their required distribution: due, taken, scheduled, remaining.
// The first year's may wait until 1 April, and until then withdrawals count toward it first. What
// was left untaken at last year's deadline is still owed, on top of this year's.

import Big from "big.js";
import { businessDayThrough, type Closures } from "./calendar";
import { type Day, dayOf, yearOf } from "./days";
import { distributionDeadline, distributionDue, firstDistributionYear } from "./ira";
import { atLeastZero, type Dollars, least, sum, toDollars, ZERO } from "./money";

/** This year depends on last year, and last year on a first distribution that was taken late. */
export const YEARS_LOOKED_BACK = 2;

export interface Withdrawal {
    date: Day;
    amount: Dollars;
}

export interface DistributionFacts {
    birthDate: Day;
    /** The IRAs' first trade here, or their import. Earlier withdrawals are unknown. */
    onBooksSince: Day;
    /** What the owner's IRAs were worth going into this year and each year looked back on. */
    openingValues: Record<number, Dollars>;
    taken: Withdrawal[];
    scheduled: Withdrawal[];
    closures: Closures;
}

export interface RequiredDistribution {
    year: number;
    deadline: Day;
    /** A sale placed after this day's cutoff would trade past the deadline. */
    lastTradeDate: Day;
    due: Dollars;
    missedLastYear: Dollars;
    taken: Dollars;
    scheduled: Dollars;
    remaining: Dollars;
}

function totalBetween(withdrawals: readonly Withdrawal[], from: Day, through: Day): Big {
    const within = withdrawals.filter(({ date }) => date >= from && date <= through);
    return sum(within.map(({ amount }) => amount));
}

function yearBeforeIfFirst(facts: DistributionFacts, year: number): RequiredDistribution | null {
    const wasFirst = year - 1 === firstDistributionYear(facts.birthDate);
    return wasFirst ? standingFor(facts, year - 1) : null;
}

/** The part of a year's withdrawals that went toward the first year's distribution. */
function takenForYearBefore(facts: DistributionFacts, year: number): Big {
    const first = yearBeforeIfFirst(facts, year);
    if (!first) return ZERO;
    const inItsOwnYear = totalBetween(facts.taken, dayOf(year - 1, 1, 1), dayOf(year - 1, 12, 31));
    return atLeastZero(least(first.taken, first.due).minus(inItsOwnYear));
}

function standingFor(
    facts: DistributionFacts,
    year: number,
    missed: Dollars = "0.00",
): RequiredDistribution | null {
    const due = distributionDue(facts.birthDate, year, facts.openingValues[year] ?? ZERO);
    if (due === null || ZERO.eq(due)) return null;
    const newYear = dayOf(year, 1, 1);
    const deadline = distributionDeadline(facts.birthDate, year);
    const taken = totalBetween(facts.taken, newYear, deadline).minus(
        takenForYearBefore(facts, year),
    );
    const scheduled = totalBetween(facts.scheduled, newYear, deadline);
    return {
        year,
        deadline,
        lastTradeDate: businessDayThrough(deadline, facts.closures),
        due,
        missedLastYear: missed,
        taken: toDollars(taken),
        scheduled: toDollars(scheduled),
        remaining: toDollars(atLeastZero(new Big(due).plus(missed).minus(taken).minus(scheduled))),
    };
}

/** The one to see to next. Null if the owner is not of age, or had nothing at the year's start. */
export function requiredDistribution(
    facts: DistributionFacts,
    today: Day,
): RequiredDistribution | null {
    const year = yearOf(today);
    const first = yearBeforeIfFirst(facts, year);
    if (first && today <= first.deadline && new Big(first.taken).lt(first.due)) return first;

    const isLastYearKnown = facts.onBooksSince <= dayOf(year - 1, 1, 1);
    const lastYear = isLastYearKnown ? standingFor(facts, year - 1) : null;
    return standingFor(facts, year, lastYear?.remaining);
}
