// Works out what some positions' transactions should be from a date on, by pricing again every
// order, distribution and fee since, and following exchanges into the positions that they join.

import { sql } from "kysely";
import { groupBy, unique } from "../../rules/collections";
import { type Day, laterOf } from "../../rules/days";
import { sum, toShares } from "../../rules/money";
import {
    type Fee,
    type NavLookup,
    type OpeningPosition,
    priceActivity,
} from "../../rules/pricing/activity";
import { withLinkedPositions } from "../../rules/pricing/exchanges";
import { lastClosedDay } from "../ledger/closedDays";
import { type LedgerOrder, lockOrders } from "../ledger/orders";
import { type Holding, type Position, openPositions, positionKey } from "../ledger/positions";
import { loadPrices } from "../ledger/prices";
import { type Replay } from "../ledger/rebook";
import { type StandingEntry, loadStandingEntries } from "../ledger/transactions";
import { type Services } from "../services";

export interface ReplayScope {
    from: Day;
    holdings: readonly (Holding & { userId: string })[];
    /** Submitted orders to price for the first time, in their place. */
    lateOrderIds?: readonly string[];
}

interface History {
    position: Position;
    kept: StandingEntry[];
    standing: StandingEntry[];
}

async function loadHistories(tx: Services, positions: Position[], from: Day): Promise<History[]> {
    const entriesOf = await loadStandingEntries(tx, positions);
    const isKept = (entry: StandingEntry): boolean => entry.isOpening || entry.date < from;
    return positions.map((position) => {
        const entries = entriesOf.get(position.key) ?? [];
        const standing = entries.filter((entry) => !isKept(entry));
        return { position, kept: entries.filter(isKept), standing };
    });
}

async function loadFees(tx: Services, positions: Position[], from: Day): Promise<Fee[]> {
    const { rows } = await sql<Omit<Fee, "positionKey"> & Holding>`
        select fees.id, account_id, fund_id, date, amount
        from fees join positions on positions.id = position_id
        where position_id = any(${positions.map((position) => position.id)}) and date >= ${from}
        order by seq
    `.execute(tx.db);
    return rows.map((fee) => ({ ...fee, positionKey: positionKey(fee) }));
}

function openingOf({ position, kept }: History, from: Day): OpeningPosition {
    const importedOn = kept.some((entry) => entry.isOpening) ? position.openedOn : null;
    const shares = toShares(sum(kept.map((entry) => entry.shares)));
    return { ...position, from: laterOf(from, importedOn ?? from), shares };
}

/** How far the books have got for these positions. The close sees to any later day. */
async function lastDayBooked(
    tx: Services,
    positions: Position[],
    orders: LedgerOrder[],
    from: Day,
): Promise<Day> {
    const days = [
        await lastClosedDay(tx),
        ...positions.map((position) => position.pricedThrough),
        ...orders.map((order) => order.tradeDate),
    ];
    return days.reduce<Day>((latest, day) => laterOf(latest, day ?? from), from);
}

export async function replayPositions(
    tx: Services,
    { from, holdings, lateOrderIds = [] }: ReplayScope,
): Promise<{ replays: Replay[]; orders: LedgerOrder[]; navOf: NavLookup }> {
    const ownersOrders = await lockOrders(
        tx,
        sql`user_id = any(${unique(holdings.map((holding) => holding.userId))})
            and trade_date >= ${from} and (price is not null or id = any(${lateOrderIds}))`,
    );
    const keys = withLinkedPositions(holdings.map(positionKey), ownersOrders);
    const orders = ownersOrders.filter((order) => keys.has(order.positionKey));
    const positions = await openPositions(tx, keys);
    const histories = await loadHistories(tx, positions, from);
    const fundIds = unique(positions.map((position) => position.fundId));
    const prices = await loadPrices(
        tx,
        fundIds,
        from,
        await lastDayBooked(tx, positions, orders, from),
    );

    const entries = priceActivity({
        ...prices,
        positions: histories.map((history) => openingOf(history, from)),
        orders,
        fees: await loadFees(tx, positions, from),
    });
    const entriesOf = groupBy(entries, (entry) => entry.positionKey);
    const replays = histories.map((history) => ({
        ...history,
        replayed: entriesOf.get(history.position.key) ?? [],
    }));
    return { replays, orders, navOf: prices.navOf };
}
