// One day's pricing. Each position takes its turns in order, and every position sells before any
// buys, so exchanges may run between them in any direction.

import Big from "big.js";
import { mustGet } from "../collections";
import { type Day } from "../days";
import { withholdingOn } from "../ira";
import { type Dollars, type Nav, type Shares, sharesFor, sum, toDollars, toShares } from "../money";
import { type OrderType, type Payout } from "../terms";
import { type DistributionRates, dividendOn } from "./distributions";
import { type Entry, TURNS } from "./entry";
import { type Fill, type Quantity, fillPurchase, fillSale } from "./fills";

export interface DayOrder extends Quantity {
    id: string;
    orderNo: string;
    type: OrderType;
    /** Where an exchange's dollars go. */
    toPositionKey: string | null;
    withholdingPercent: number | null;
}

export interface PositionDay {
    positionKey: string;
    /** Held when the day began, which are the shares that earn its distribution. */
    shares: Shares;
    nav: Nav;
    isTaxable: boolean;
    distribution?: DistributionRates & { id: string; payout: Payout };
    /** An exchange is listed under the position that it leaves. */
    orders: DayOrder[];
    fees: { id: string; amount: Dollars }[];
}

/** A position part-way through its day. */
interface Tally {
    date: Day;
    position: PositionDay;
    held: Shares;
    sales: DayOrder[];
    /** Its buys, joined by each exchange into it once that exchange's dollars are known. */
    purchases: DayOrder[];
    entries: Entry[];
}

type Posting = Fill & Pick<Entry, "sourceId" | "kind" | "turn"> & Partial<Entry>;

const NO_TAX_PARTS = { withheld: "0.00", shortGain: "0.00", longGain: "0.00" };

function post(tally: Tally, posting: Posting): void {
    const { positionKey, nav } = tally.position;
    tally.entries.push({ positionKey, date: tally.date, price: nav, ...NO_TAX_PARTS, ...posting });
    tally.held = toShares(new Big(tally.held).plus(posting.shares));
}

function outgoing(fill: Fill): Fill {
    return {
        shares: toShares(new Big(fill.shares).neg()),
        amount: toDollars(new Big(fill.amount).neg()),
    };
}

/** The turn that an order takes in the position that it names first. */
export function turnOf(order: DayOrder): number {
    if (order.type === "buy") return TURNS.purchase;
    if (order.shares !== null) return TURNS.saleInShares;
    return order.amount !== null ? TURNS.saleInDollars : TURNS.saleOfAll;
}

export function asPlaced(first: DayOrder, second: DayOrder): number {
    return Number(first.orderNo) - Number(second.orderNo);
}

function startTally(date: Day, position: PositionDay): Tally {
    const purchases = position.orders.filter((order) => order.type === "buy");
    const sales = position.orders
        .filter((order) => order.type !== "buy")
        .sort((first, second) => turnOf(first) - turnOf(second) || asPlaced(first, second));
    return { date, position, held: position.shares, sales, purchases, entries: [] };
}

/** Other kinds of sale sweep up reinvested shares; a count of shares would strand them. */
function isSoldOut(tally: Tally): boolean {
    return sum(tally.sales.map((sale) => sale.shares ?? 0)).gte(tally.position.shares);
}

function payDistribution(tally: Tally): void {
    const { distribution, nav, isTaxable } = tally.position;
    if (!distribution) return;
    const dividend = dividendOn(tally.held, distribution);
    if (new Big(dividend.amount).eq(0)) return;
    // Cash leaving an IRA would be a withdrawal that its owner never asked for.
    const isCash = isTaxable && (distribution.payout === "cash" || isSoldOut(tally));
    post(tally, {
        sourceId: distribution.id,
        kind: "dividend",
        turn: TURNS.distribution,
        shares: isCash ? toShares(0) : sharesFor(dividend.amount, nav),
        ...dividend,
    });
}

function sell(tally: Tally, sale: DayOrder, tallies: ReadonlyMap<string, Tally>): void {
    const fill = fillSale(sale, tally.held, tally.position.nav);
    if (new Big(fill.shares).eq(0)) return;
    const leg = { sourceId: sale.id, turn: turnOf(sale), ...outgoing(fill) };
    if (sale.toPositionKey === null) {
        const { withheld } = withholdingOn(fill.amount, sale.withholdingPercent ?? 0);
        post(tally, { ...leg, kind: "redemption", withheld });
    } else {
        post(tally, { ...leg, kind: "exchange_out" });
        const buyingLeg = { ...sale, amount: fill.amount, shares: null };
        mustGet(tallies, sale.toPositionKey).purchases.push(buyingLeg);
    }
}

function buy(tally: Tally, order: DayOrder): void {
    post(tally, {
        sourceId: order.id,
        kind: order.type === "buy" ? "purchase" : "exchange_in",
        turn: TURNS.purchase,
        ...fillPurchase(order, tally.position.nav),
    });
}

function chargeFees(tally: Tally): void {
    for (const { id, amount } of tally.position.fees) {
        const fill = fillSale({ amount, shares: null }, tally.held, tally.position.nav);
        if (new Big(fill.shares).eq(0)) continue;
        post(tally, { sourceId: id, kind: "fee", turn: TURNS.fee, ...outgoing(fill) });
    }
}

/** A sale or fee that finds no shares left yields no entry. */
export function priceDay(date: Day, positions: readonly PositionDay[]): Entry[] {
    const tallies = new Map(
        positions.map((position) => [position.positionKey, startTally(date, position)]),
    );
    for (const tally of tallies.values()) {
        payDistribution(tally);
        for (const sale of tally.sales) sell(tally, sale, tallies);
    }
    for (const tally of tallies.values()) {
        for (const order of tally.purchases.sort(asPlaced)) buy(tally, order);
        chargeFees(tally);
    }
    return [...tallies.values()].flatMap((tally) => tally.entries);
}
