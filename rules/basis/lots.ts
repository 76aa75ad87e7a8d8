import Big from "big.js";
import { type Dollars, type Shares, least, toDollars, toShares } from "../money";
import { apportion, portionOf } from "./apportion";
import { type BasisBook, type Lot } from "./book";

/** The lot's first `shares`, then what remains of it, if anything. */
export function splitLot(lot: Lot, shares: Big): [Lot] | [Lot, Lot] {
    if (shares.eq(lot.shares)) return [lot];
    const basis = portionOf(lot.basis, shares, lot.shares);
    return [
        { ...lot, shares: toShares(shares), basis },
        {
            ...lot,
            shares: toShares(new Big(lot.shares).minus(shares)),
            basis: toDollars(new Big(lot.basis).minus(basis)),
        },
    ];
}

/** Removes `shares` from the oldest lots, and returns what it took from each. */
export function takeOldest(lots: Lot[], shares: Shares): Lot[] {
    const taken: Lot[] = [];
    let remainder: Lot[] = [];
    let wanted = new Big(shares);
    while (wanted.gt(0)) {
        const lot = lots[taken.length];
        if (!lot) throw new Error(`The lots are ${toShares(wanted)} shares short of a sale.`);
        const [part, ...rest] = splitLot(lot, least(wanted, lot.shares));
        taken.push(part);
        remainder = rest;
        wanted = wanted.minus(part.shares);
    }
    lots.splice(0, taken.length, ...remainder);
    return taken;
}

/** The same lots, every share carrying an equal part of `basis`. */
export function spreadBasis(basis: Dollars, lots: readonly Lot[]): Lot[] {
    return apportion(basis, lots).map(([lot, portion]) => ({ ...lot, basis: portion }));
}

/** What `shares` of the holding cost, at its average. */
export function averageBasis(
    holding: Pick<BasisBook, "shares" | "costBasis">,
    shares: Shares,
): Dollars {
    return portionOf(holding.costBasis, shares, holding.shares);
}
