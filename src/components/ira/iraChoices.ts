// Forms keep their IRA choices as text. These turn that text into what the server takes.

import type { Contribution } from "../../../contract/ira";
import { DEFAULT_WITHHOLDING_PERCENT } from "../../../rules/ira";
import type { Checked } from "../../../rules/refusal";
import { checkWholePercent } from "../../../rules/typedPercent";

export const USUAL_WITHHOLDING = String(DEFAULT_WITHHOLDING_PERCENT);

/** Undefined while nothing is chosen, which the server takes as this year. */
export function toContribution(choice: string): Contribution | undefined {
    if (choice === "") return undefined;
    return choice === "rollover" ? choice : Number(choice);
}

export function checkWithholding(text: string): Checked<number> {
    return checkWholePercent(text, 0);
}
