// Prices a run of days, carrying each position's shares from one to the next. The close gives it
// one day, and a restatement every day since the mistake, so the two cannot disagree.

import Big from "big.js";
import { groupBy, keyBy, mustGet, unique } from "../collections";
import { type Day } from "../days";
import { type Dollars, type Nav, type Shares, toShares } from "../money";
import { type DayOrder, type PositionDay, priceDay } from "./day";
import { type DistributionRates } from "./distributions";
import { type Election, choicesOn } from "./elections";
import { type Entry } from "./entry";

export interface OpeningPosition {
    key: string;
    fundId: string;
    isTaxable: boolean;
    /** The first day to price, and the shares held when it began. */
    from: Day;
    shares: Shares;
    elections: readonly Election[];
}

export interface DatedOrder extends DayOrder {
    positionKey: string;
    tradeDate: Day;
}

export interface Distribution extends DistributionRates {
    id: string;
    fundId: string;
    exDate: Day;
}

export interface Fee {
    id: string;
    positionKey: string;
    date: Day;
    amount: Dollars;
}

export type NavLookup = (fundId: string, day: Day) => Nav | undefined;

export interface Activity {
    positions: readonly OpeningPosition[];
    orders: readonly DatedOrder[];
    distributions: readonly Distribution[];
    fees: readonly Fee[];
    navOf: NavLookup;
}

/** Sorts one day's activity by the positions that it touches. */
function positionDays(
    day: Day,
    positions: ReadonlyMap<string, OpeningPosition>,
    { orders, distributions, fees, navOf }: Omit<Activity, "positions">,
): PositionDay[] {
    const touched = new Map<string, PositionDay>();
    function touch(positionKey: string): PositionDay {
        if (!touched.has(positionKey)) {
            const { fundId, shares, isTaxable } = mustGet(positions, positionKey);
            const nav = navOf(fundId, day);
            if (!nav) throw new Error(`Fund ${fundId} has no NAV for ${day}`);
            touched.set(positionKey, { positionKey, shares, nav, isTaxable, orders: [], fees: [] });
        }
        return mustGet(touched, positionKey);
    }

    for (const order of orders) {
        touch(order.positionKey).orders.push(order);
        if (order.toPositionKey !== null) touch(order.toPositionKey);
    }
    for (const distribution of distributions) {
        for (const { key, fundId, from, elections } of positions.values()) {
            if (fundId !== distribution.fundId || day < from) continue;
            touch(key).distribution = { ...distribution, payout: choicesOn(day, elections).payout };
        }
    }
    for (const fee of fees) touch(fee.positionKey).fees.push(fee);
    return [...touched.values()];
}

export function priceActivity(activity: Activity): Entry[] {
    const positions = keyBy(activity.positions, (position) => position.key);
    const orders = groupBy(activity.orders, (order) => order.tradeDate);
    const distributions = groupBy(activity.distributions, (distribution) => distribution.exDate);
    const fees = groupBy(activity.fees, (fee) => fee.date);
    const days = unique([...orders.keys(), ...distributions.keys(), ...fees.keys()]).sort();

    return days.flatMap((day) => {
        const touched = positionDays(day, positions, {
            orders: orders.get(day) ?? [],
            distributions: distributions.get(day) ?? [],
            fees: fees.get(day) ?? [],
            navOf: activity.navOf,
        });
        const entries = priceDay(day, touched);
        for (const entry of entries) {
            const position = mustGet(positions, entry.positionKey);
            const shares = toShares(new Big(position.shares).plus(entry.shares));
            positions.set(position.key, { ...position, shares });
        }
        return entries;
    });
}
