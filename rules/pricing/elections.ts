import { type Day } from "../days";
import { type BasisMethod, type Payout } from "../terms";

export interface Choices {
    basisMethod: BasisMethod;
    payout: Payout;
}

/** An owner's choices for one position, from a trade date on. */
export interface Election extends Choices {
    effectiveOn: Day;
}

export const DEFAULT_CHOICES: Choices = { basisMethod: "average", payout: "reinvest" };

/** `elections` are oldest first. */
export function choicesOn(day: Day, elections: readonly Election[]): Choices {
    return elections.findLast((election) => election.effectiveOn <= day) ?? DEFAULT_CHOICES;
}
