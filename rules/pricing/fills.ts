// What an order comes to at a NAV. One in dollars keeps its dollars exactly, and one in shares
// keeps its shares.

import Big from "big.js";
import { type Dollars, type Nav, type Shares, sharesFor, valueOf } from "../money";

/** Dollars or shares. A sale with neither is for all shares. */
export interface Quantity {
    amount: Dollars | null;
    shares: Shares | null;
}

export interface Fill {
    shares: Shares;
    amount: Dollars;
}

function inShares(shares: Shares, nav: Nav): Fill {
    return { shares, amount: valueOf(shares, nav) };
}

function inDollars(amount: Dollars, nav: Nav): Fill {
    return { shares: sharesFor(amount, nav), amount };
}

export function fillPurchase({ amount, shares }: Quantity, nav: Nav): Fill {
    if (amount !== null) return inDollars(amount, nav);
    if (shares !== null) return inShares(shares, nav);
    throw new Error("A purchase needs dollars or shares.");
}

/** Takes at most what is held. Selling the holding's rounded value leaves no sliver behind. */
export function fillSale({ amount, shares }: Quantity, held: Shares, nav: Nav): Fill {
    const everything = inShares(held, nav);
    if (amount !== null && new Big(amount).lt(everything.amount)) return inDollars(amount, nav);
    if (shares !== null && new Big(shares).lt(held)) return inShares(shares, nav);
    return everything;
}
