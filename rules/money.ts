// Exact numbers. They travel as strings and are computed with big.js, which rounds half up.

import Big, { type BigSource } from "big.js";

/** Two places: "2500.00". */
export type Dollars = string;
/** Four places: "43.0145". */
export type Shares = string;
/** Dollars a share, to four places: "58.1200". */
export type Nav = string;

export const ZERO = new Big(0);

// Rounding before formatting keeps a tiny negative from printing as "-0.00".
function toPlaces(value: BigSource, places: number): string {
    return new Big(value).round(places).toFixed(places);
}

export function toDollars(value: BigSource): Dollars {
    return toPlaces(value, 2);
}

export function toShares(value: BigSource): Shares {
    return toPlaces(value, 4);
}

export function toNav(value: BigSource): Nav {
    return toPlaces(value, 4);
}

// A constructor of its own, so that its places are no one else's.
const Dividing = Big();

/** Works out only the places wanted, where a plain division would work out twenty. */
export function quotient(dividend: BigSource, divisor: BigSource, places: number): Big {
    Dividing.DP = places;
    return new Big(new Dividing(dividend).div(divisor));
}

export function sharesFor(amount: BigSource, nav: BigSource): Shares {
    return toShares(quotient(amount, nav, 4));
}

export function valueOf(shares: BigSource, nav: BigSource): Dollars {
    return toDollars(new Big(shares).times(nav));
}

export function sum(values: readonly BigSource[]): Big {
    return values.reduce<Big>((total, value) => total.plus(value), ZERO);
}

export function least(first: BigSource, second: BigSource): Big {
    const value = new Big(first);
    return value.lte(second) ? value : new Big(second);
}

export function atLeastZero(value: Big): Big {
    return value.lt(ZERO) ? ZERO : value;
}
