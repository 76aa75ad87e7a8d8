// How large an order is at the latest NAV, and whether the holding can bear it.

import Big from "big.js";
import { formatDollars, formatRoundDollars, formatShares } from "../format";
import { atLeastZero, type Dollars, type Shares, sharesFor, toShares, valueOf } from "../money";
import { fillPurchase, fillSale } from "../pricing/fills";
import { fieldRefusal, type Refusal } from "../refusal";
import { LARGEST_AMOUNT } from "../typedAmounts";
import { type OrderFacts, type OrderTerms } from "./facts";

export interface Estimate {
    amount: Dollars;
    /** Null while the fund has no NAV. */
    shares: Shares | null;
    /** What an exchange would buy. */
    toShares: Shares | null;
}

/** The field beside which a refusal of the order's size belongs. */
export function sizeField({ shares, allShares }: OrderTerms): string {
    if (allShares) return "allShares";
    return shares ? "shares" : "amount";
}

export function availableShares(held: Shares, reserved: Shares): Shares {
    return toShares(atLeastZero(new Big(held).minus(reserved)));
}

export function sizeRefusal(terms: OrderTerms, { holding }: OrderFacts): Refusal | undefined {
    if ([terms.amount, terms.shares, terms.allShares].filter(Boolean).length !== 1) {
        const message = "Give exactly one of an amount, a number of shares, or all shares.";
        return fieldRefusal("invalid_input", "amount", message);
    }
    if (terms.type !== "buy") return undefined;
    if (terms.allShares) {
        return fieldRefusal("invalid_input", "allShares", "Buy in dollars or in shares.");
    }
    if (terms.shares && !holding.fund.nav) {
        const message = `${holding.fund.name} has no price yet, so buy it in dollars.`;
        return fieldRefusal("no_price", "shares", message);
    }
    return undefined;
}

export function oversaleRefusal(
    terms: OrderTerms,
    { holding, reservedShares }: OrderFacts,
): Refusal | undefined {
    const { fund } = holding;
    const refusal = (message: string): Refusal =>
        fieldRefusal("not_enough_shares", sizeField(terms), message);
    if (!fund.nav || new Big(holding.shares).eq(0)) {
        return refusal(`This account holds no shares of ${fund.name}.`);
    }

    const shares = availableShares(holding.shares, reservedShares);
    if (new Big(shares).eq(0)) {
        return refusal(`Open orders already cover all your shares of ${fund.name}.`);
    }
    const value = valueOf(shares, fund.nav);
    const caveat = new Big(reservedShares).gt(0) ? " after your open orders" : "";
    if (terms.shares && new Big(terms.shares).gt(shares)) {
        return refusal(`You have only ${formatShares(shares)} shares available${caveat}.`);
    }
    if (terms.amount && new Big(terms.amount).gt(value)) {
        return refusal(`You have only ${formatDollars(value)} of ${fund.name} available${caveat}.`);
    }
    return undefined;
}

/** For an order that `sizeRefusal`, and `oversaleRefusal` if it sells, have passed. */
export function estimateOrder(
    terms: OrderTerms,
    { holding, reservedShares, target }: OrderFacts,
): Estimate {
    const { amount = null, shares = null } = terms;
    const { nav } = holding.fund;
    if (!nav) {
        if (!amount) throw new Error("An order in shares cannot be valued without a NAV");
        return { amount, shares: null, toShares: null };
    }
    const fill =
        terms.type === "buy"
            ? fillPurchase({ amount, shares }, nav)
            : fillSale({ amount, shares }, availableShares(holding.shares, reservedShares), nav);
    const toNav = target?.fund.nav;
    return { ...fill, toShares: toNav ? sharesFor(fill.amount, toNav) : null };
}

/** "All shares" may be any size, so that a holding can always be emptied. */
export function extremeSizeRefusal(terms: OrderTerms, estimate: Estimate): Refusal | undefined {
    if (terms.allShares) return undefined;
    const amount = new Big(estimate.amount);
    if (amount.gt(LARGEST_AMOUNT)) {
        const message = `An order can be worth ${formatRoundDollars(LARGEST_AMOUNT)} at most.`;
        return fieldRefusal("too_large", sizeField(terms), message);
    }
    if (amount.eq(0) || (estimate.shares && new Big(estimate.shares).eq(0))) {
        const message = "An order must come to at least one cent and 0.0001 shares.";
        return fieldRefusal("too_small", sizeField(terms), message);
    }
    return undefined;
}
