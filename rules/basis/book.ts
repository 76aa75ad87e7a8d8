// A basis book is what one account paid for one fund: its open lots and the gains it has realized.
// It depends only on the position's transactions and elections, so it can always be rebuilt.

import { type Day } from "../days";
import { type Dollars, type Shares } from "../money";
import { type BasisMethod } from "../terms";
import { type Term } from "./holdingPeriod";

export interface Lot {
    /** The transaction that bought it. A wash sale may split one purchase into several lots. */
    purchaseId: string;
    acquired: Day;
    /** Earlier than `acquired` once a wash sale has added the sold shares' holding period. */
    holdingFrom: Day;
    shares: Shares;
    /** The lot's own cost. Average cost ignores it and divides the book's `costBasis` instead. */
    basis: Dollars;
    /** It has taken on a wash sale's loss, and cannot take another. */
    isReplacement: boolean;
}

/** The part of a sale that came out of one lot. */
export interface Gain {
    transactionId: string;
    date: Day;
    acquired: Day;
    holdingFrom: Day;
    term: Term;
    shares: Shares;
    proceeds: Dollars;
    basis: Dollars;
    washDisallowed: Dollars;
    /** Shares sold at a loss that no purchase has replaced yet. */
    washableShares: Shares;
}

/** Lots and gains are oldest first. Either list may leave out what a day's trades cannot touch. */
export interface BasisBook {
    /** An IRA keeps a cost basis, but has no gains and no wash sales. */
    isTaxable: boolean;
    method: BasisMethod;
    shares: Shares;
    costBasis: Dollars;
    lots: Lot[];
    gains: Gain[];
}

/** Shares changing hands for dollars. Both are negative going out. */
export interface Movement {
    id: string;
    date: Day;
    shares: Shares;
    amount: Dollars;
}

export function emptyBook(isTaxable: boolean): BasisBook {
    return {
        isTaxable,
        method: "average",
        shares: "0.0000",
        costBasis: "0.00",
        lots: [],
        gains: [],
    };
}
