// Dividing dollars by shares. No per-share figure is ever rounded: only the dollars that result.

import Big, { type BigSource } from "big.js";
import { type Dollars, quotient, type Shares, ZERO, sum, toDollars } from "../money";

export function portionOf(dollars: BigSource, shares: BigSource, allShares: BigSource): Dollars {
    return toDollars(quotient(new Big(dollars).times(shares), allShares, 2));
}

/** Pairs each part with its dollars. Rounding the running total keeps their sum exact. */
export function apportion<Part extends { shares: Shares }>(
    dollars: Dollars,
    parts: readonly Part[],
): [Part, Dollars][] {
    const allShares = sum(parts.map((part) => part.shares));
    let sharesSoFar = ZERO;
    let dollarsSoFar = ZERO;
    return parts.map((part) => {
        sharesSoFar = sharesSoFar.plus(part.shares);
        const portion = new Big(portionOf(dollars, sharesSoFar, allShares)).minus(dollarsSoFar);
        dollarsSoFar = dollarsSoFar.plus(portion);
        return [part, toDollars(portion)];
    });
}
