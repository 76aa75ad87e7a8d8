// Pays one day's distributions to some owners and prices their orders. A position whose books have
// already passed that day is restated; any other is simply posted to.

import { unique } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { priceActivity } from "../../rules/pricing/activity";
import { isPaidInCash } from "../../rules/pricing/distributions";
import { positionsOf, withLinkedPositions } from "../../rules/pricing/exchanges";
import { ordersFreeToPrice } from "../../rules/pricing/waiting";
import { restate } from "../corrections/restate";
import { type CorrectionSummary } from "../corrections/summary";
import { squareCash } from "../ledger/cash";
import { isClosedDay } from "../ledger/closedDays";
import { announceDividends, dividendsOwed } from "../ledger/dividends";
import {
    type FilledOrder,
    type LedgerOrder,
    lockOrders,
    openOrdersOf,
    outcomesOf,
    rejectUnfilled,
} from "../ledger/orders";
import { type Position, holdingOf, openPositions, positionKey } from "../ledger/positions";
import { postEntries } from "../ledger/post";
import { type Prices, loadPrices } from "../ledger/prices";
import { type Services } from "../services";

interface Pricing {
    /** For the caller to save, so that an order that settles at once is written only once. */
    filled: FilledOrder[];
    dividendsPaid: number;
    corrected: CorrectionSummary;
}

interface ReadyWork {
    orders: LedgerOrder[];
    /** The positions that are owed the day's distributions. */
    earningKeys: string[];
    prices: Prices;
}

/** The day's work, less what lacks a NAV or comes after something that does. */
async function findReadyWork(
    tx: Services,
    userIds: readonly string[],
    day: Day,
): Promise<ReadyWork> {
    const submitted = await lockOrders(tx, openOrdersOf(userIds, "submitted"));
    const owed = await dividendsOwed(tx, userIds, day);
    const orders = submitted.filter((order) => order.tradeDate === day);
    const earningKeys = owed.filter(({ exDate }) => exDate === day).map(positionKey);
    const keys = [...orders.flatMap(positionsOf), ...earningKeys];
    const prices = await loadPrices(tx, unique(keys.map((key) => holdingOf(key).fundId)), day, day);

    const behind = new Set([
        ...submitted.filter((order) => order.tradeDate < day).flatMap(positionsOf),
        ...owed.filter(({ exDate }) => exDate < day).map(positionKey),
    ]);
    const isStuck = (key: string): boolean =>
        behind.has(key) || !prices.navOf(holdingOf(key).fundId, day);
    return {
        orders: ordersFreeToPrice(orders, (order) => positionsOf(order).some(isStuck)),
        earningKeys: earningKeys.filter((key) => !isStuck(key)),
        prices,
    };
}

async function postDay(
    tx: Services,
    day: Day,
    positions: readonly Position[],
    orders: readonly LedgerOrder[],
    prices: Prices,
): Promise<FilledOrder[]> {
    const openings = positions.map((position) => ({ from: day, ...position }));
    const entries = priceActivity({ ...prices, positions: openings, orders, fees: [] });
    await postEntries(tx, day, positions, entries);

    const dividends = entries.filter((entry) => entry.kind === "dividend");
    const inCash = dividends.filter(isPaidInCash);
    await squareCash(
        tx,
        inCash.map((entry) => ({ ...holdingOf(entry.positionKey), date: day })),
    );
    await announceDividends(tx, positions, dividends);

    const { filled, unfilled } = outcomesOf(orders, entries);
    await rejectUnfilled(tx, unfilled, prices.navOf);
    return filled;
}

/** The caller holds the owners' locks. */
export async function priceOwners(
    tx: Services,
    userIds: readonly string[],
    day: Day,
): Promise<Pricing> {
    const { orders, earningKeys, prices } = await findReadyWork(tx, userIds, day);
    const positions = await openPositions(tx, [...orders.flatMap(positionsOf), ...earningKeys]);
    const isClosed = await isClosedDay(tx, day);
    const passed = positions.filter(
        ({ pricedThrough }) => isClosed || (pricedThrough && pricedThrough >= day),
    );
    const late = withLinkedPositions(
        passed.map((position) => position.key),
        orders,
    );

    const filled = await postDay(
        tx,
        day,
        positions.filter((position) => !late.has(position.key)),
        orders.filter((order) => !late.has(order.positionKey)),
        prices,
    );
    const lateOrderIds = orders.filter((order) => late.has(order.positionKey)).map(({ id }) => id);
    const corrected = await restate(tx, {
        from: day,
        holdings: positions.filter((position) => late.has(position.key)),
        lateOrderIds,
        reason: `${lateOrderIds.length > 0 ? "An order" : "A distribution"} was booked after its date.`,
    });
    return { filled, dividendsPaid: earningKeys.length, corrected };
}
