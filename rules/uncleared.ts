// Which sales were paid for by debits that could still bounce. A sale uses a holding's cleared
// shares first, and an exchange carries uncleared money with it into the other fund.

import Big from "big.js";
import { least, type Shares, sum, ZERO } from "./money";
import { type TransactionKind } from "./terms";

export const DAYS_TO_CLEAR = 7;

export interface Movement {
    /** Names an account's holding of one fund. */
    holding: string;
    orderId: string | null;
    kind: TransactionKind;
    /** Negative going out. */
    shares: Shares;
}

/** Shares bought with money that has not cleared, and the purchases that brought it in. */
interface Parcel {
    shares: Big;
    purchaseIds: string[];
}

function takeOldest(parcels: Parcel[], shares: Big): Parcel {
    const taken: Parcel = { shares: ZERO, purchaseIds: [] };
    for (const parcel of parcels) {
        const part = least(parcel.shares, shares.minus(taken.shares));
        if (part.lte(0)) continue;
        parcel.shares = parcel.shares.minus(part);
        taken.shares = taken.shares.plus(part);
        taken.purchaseIds.push(...parcel.purchaseIds);
    }
    return taken;
}

/** For each selling order that depends on any, the uncleared purchase orders behind it. */
export function purchasesBehind(
    openingShares: ReadonlyMap<string, Shares>,
    movements: readonly Movement[],
    unclearedIds: ReadonlySet<string>,
): Map<string, string[]> {
    const holdings = new Map<string, { shares: Big; parcels: Parcel[] }>();
    const behind = new Map<string, string[]>();
    const unclearedPart = new Map<string, Big>();

    for (const { holding: name, orderId, kind, shares } of movements) {
        const holding = holdings.get(name) ?? {
            shares: new Big(openingShares.get(name) ?? 0),
            parcels: [],
        };
        holdings.set(name, holding);
        holding.shares = holding.shares.plus(shares);
        if (!orderId) continue;

        if (unclearedIds.has(orderId)) {
            holding.parcels.push({ shares: new Big(shares), purchaseIds: [orderId] });
        } else if (kind === "exchange_in") {
            const carried = (unclearedPart.get(orderId) ?? ZERO).times(shares);
            holding.parcels.push({ shares: carried, purchaseIds: behind.get(orderId) ?? [] });
        } else if (new Big(shares).lt(0)) {
            const shortfall = sum(holding.parcels.map((parcel) => parcel.shares)).minus(
                holding.shares,
            );
            const taken = takeOldest(holding.parcels, shortfall);
            if (taken.shares.gt(0)) behind.set(orderId, taken.purchaseIds);
            unclearedPart.set(orderId, taken.shares.div(shares).abs());
        }
    }
    return behind;
}
