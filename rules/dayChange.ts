// What the latest prices did to a shareholder's money. Only shares held going into the day count,
// so a purchase is no gain; and a distribution counts, so the drop in NAV that it causes is no loss.

import { type Day, laterOf } from "./days";
import { type Dollars, type Nav, quotient, type Shares, toDollars, valueOf, ZERO } from "./money";

export interface PricedHolding {
    navDate: Day;
    nav: Nav;
    previousNav: Nav | null;
    /** Held before the trades of `navDate`. */
    openingShares: Shares;
    /** Dollars a share, if `navDate` is an ex-date. */
    distributed: string | null;
}

interface DayChange {
    asOf: Day | null;
    dayChange: Dollars;
    dayReturn: number | null;
}

const RETURN_PLACES = 6;

/** A fund whose NAV for the newest day is not in yet has not moved. */
export function dayChangeOf(holdings: readonly PricedHolding[]): DayChange {
    const asOf =
        holdings.length > 0 ? holdings.map(({ navDate }) => navDate).reduce(laterOf) : null;
    let before = ZERO;
    let after = ZERO;
    for (const { navDate, nav, previousNav, openingShares, distributed } of holdings) {
        const hasMoved = navDate === asOf && previousNav !== null;
        before = before.plus(valueOf(openingShares, hasMoved ? previousNav : nav));
        after = after.plus(valueOf(openingShares, nav));
        if (hasMoved && distributed) after = after.plus(valueOf(openingShares, distributed));
    }
    const change = after.minus(before);
    const dayReturn = before.gt(0) ? quotient(change, before, RETURN_PLACES).toNumber() : null;
    return { asOf, dayChange: toDollars(change), dayReturn };
}
