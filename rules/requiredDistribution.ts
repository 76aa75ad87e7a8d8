// How an IRA's owner stands against their required distribution: due, taken, scheduled, remaining.
// The first year's may wait until 1 April, and until then withdrawals count toward it first.

import Big from "big.js";
import { type Day, dayOf, yearOf } from "./days";
import { distributionDeadline, distributionDue, firstDistributionYear } from "./ira";
import { atLeastZero, type Dollars, least, sum, toDollars, ZERO } from "./money";

export interface Withdrawal {
    date: Day;
    amount: Dollars;
}

export interface DistributionFacts {
    birthDate: Day;
    /** What the owner's IRAs were worth going into this year, and into last year. */
    openingValues: Record<number, Dollars>;
    /** Since the start of last year. */
    taken: Withdrawal[];
    scheduled: Withdrawal[];
}

export interface RequiredDistribution {
    year: number;
    deadline: Day;
    due: Dollars;
    taken: Dollars;
    scheduled: Dollars;
    remaining: Dollars;
}

function totalBetween(withdrawals: readonly Withdrawal[], from: Day, through: Day): Big {
    const within = withdrawals.filter(({ date }) => date >= from && date <= through);
    return sum(within.map(({ amount }) => amount));
}

function standingFor(
    facts: DistributionFacts,
    year: number,
    alreadyCounted: Big = ZERO,
): RequiredDistribution | null {
    const due = distributionDue(facts.birthDate, year, facts.openingValues[year] ?? ZERO);
    if (due === null || new Big(due).eq(0)) return null;
    const newYear = dayOf(year, 1, 1);
    const deadline = distributionDeadline(facts.birthDate, year);
    const taken = toDollars(totalBetween(facts.taken, newYear, deadline).minus(alreadyCounted));
    const scheduled = toDollars(totalBetween(facts.scheduled, newYear, deadline));
    const remaining = toDollars(atLeastZero(new Big(due).minus(taken).minus(scheduled)));
    return { year, deadline, due, taken, scheduled, remaining };
}

/** The one to see to next. Null if the owner is not of age, or had nothing at the year's start. */
export function requiredDistribution(
    facts: DistributionFacts,
    today: Day,
): RequiredDistribution | null {
    const year = yearOf(today);
    const isSecondYear = year - 1 === firstDistributionYear(facts.birthDate);
    const first = isSecondYear ? standingFor(facts, year - 1) : null;
    if (!first) return standingFor(facts, year);
    if (today <= first.deadline && new Big(first.taken).lt(first.due)) return first;

    const takenInFirstYear = totalBetween(
        facts.taken,
        dayOf(year - 1, 1, 1),
        dayOf(year - 1, 12, 31),
    );
    const takenLate = atLeastZero(least(first.taken, first.due).minus(takenInFirstYear));
    return standingFor(facts, year, takenLate);
}
