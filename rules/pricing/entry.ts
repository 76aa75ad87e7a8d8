import { type Day } from "../days";
import { type Dollars, type Nav, type Shares } from "../money";
import { type TransactionKind } from "../terms";

/** The order of a position's day. Within a turn, orders go as they were placed. */
export const TURNS = {
    distribution: 1,
    saleInShares: 2,
    saleInDollars: 3,
    saleOfAll: 4,
    purchase: 5,
    fee: 6,
} as const;

/** A transaction as pricing works it out. Shares and amount are negative going out. */
export interface Entry {
    positionKey: string;
    /** The order, distribution or fee behind it. */
    sourceId: string;
    kind: TransactionKind;
    date: Day;
    turn: number;
    /** Zero for a dividend paid in cash. */
    shares: Shares;
    amount: Dollars;
    price: Nav;
    /** Income tax kept back from a redemption's amount. */
    withheld: Dollars;
    /** The parts of a dividend's amount that are capital gains. The rest is income. */
    shortGain: Dollars;
    longGain: Dollars;
}
