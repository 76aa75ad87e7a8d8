// US bank numbers as people copy them from a check. They are text: leading zeros count.

import { withoutSeparators } from "./contact";
import { type Checked, invalid, valid } from "./refusal";

/** Tries at naming the two small deposits. */
export const VERIFICATION_TRIES = 3;

/** An opening purchase waits this long for its bank to be verified, and is then reversed. */
export const DAYS_TO_VERIFY = 10;

const CHECK_DIGIT_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

export function checkRoutingNumber(text: string): Checked<string> {
    const digits = withoutSeparators(text);
    if (!/^\d{9}$/.test(digits)) {
        return invalid("Enter all 9 digits of the routing number, with any leading zeros.");
    }
    const sum = CHECK_DIGIT_WEIGHTS.reduce(
        (total, weight, place) => total + weight * Number(digits[place]),
        0,
    );
    return sum > 0 && sum % 10 === 0
        ? valid(digits)
        : invalid("That isn’t a valid routing number. It’s at the bottom left of a check.");
}

/** A bank file has room for 17 digits. */
export function checkBankAccountNumber(text: string): Checked<string> {
    const digits = withoutSeparators(text);
    return /^\d{4,17}$/.test(digits) && /[1-9]/.test(digits)
        ? valid(digits)
        : invalid("Enter an account number of 4 to 17 digits.");
}
