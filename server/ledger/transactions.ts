// Entries as rows of the transactions table, which the database lets only grow.

import Big from "big.js";
import { type Insertable, sql } from "kysely";
import { groupBy, keyBy, mustGet } from "../../rules/collections";
import { toDollars, toShares } from "../../rules/money";
import { type Entry } from "../../rules/pricing/entry";
import { insertMany } from "../db/batches";
import { orderedId } from "../db/ids";
import { type DB } from "../db/tables";
import { type Services } from "../services";
import { type Holding, type Position, holdingTable, positionKey } from "./positions";

export interface BookedEntry extends Entry {
    id: string;
    reversesId?: string;
    replacesId?: string;
    note?: string;
}

export interface StandingEntry extends BookedEntry {
    /** A lot brought over from a previous system, which no order or price stands behind. */
    isOpening: boolean;
}

export type TransactionRow = Insertable<DB["transactions"]>;

export function withId(entry: Entry): BookedEntry {
    return { ...entry, id: orderedId() };
}

export function reversalOf(entry: BookedEntry): BookedEntry {
    return {
        ...withId(entry),
        reversesId: entry.id,
        shares: toShares(new Big(entry.shares).neg()),
        amount: toDollars(new Big(entry.amount).neg()),
        withheld: toDollars(new Big(entry.withheld).neg()),
        shortGain: toDollars(new Big(entry.shortGain).neg()),
        longGain: toDollars(new Big(entry.longGain).neg()),
    };
}

function transactionRow(position: Position, entry: BookedEntry, createdAt: string): TransactionRow {
    const { kind, sourceId } = entry;
    return {
        id: entry.id,
        userId: position.userId,
        accountId: position.accountId,
        fundId: position.fundId,
        kind,
        date: entry.date,
        turn: entry.turn,
        shares: entry.shares,
        amount: entry.amount,
        price: entry.price,
        withheld: entry.withheld,
        shortGain: entry.shortGain,
        longGain: entry.longGain,
        orderId: kind === "dividend" || kind === "fee" ? null : sourceId,
        distributionId: kind === "dividend" ? sourceId : null,
        feeId: kind === "fee" ? sourceId : null,
        reversesId: entry.reversesId,
        replacesId: entry.replacesId,
        note: entry.note,
        createdAt,
    };
}

export async function appendTransactions(
    tx: Services,
    positions: readonly Position[],
    entries: readonly BookedEntry[],
): Promise<void> {
    const createdAt = tx.clock.now().toISOString();
    const positionOf = keyBy(positions, (position) => position.key);
    const rows = entries.map((entry) =>
        transactionRow(mustGet(positionOf, entry.positionKey), entry, createdAt),
    );
    await insertMany(tx.db, "transactions", rows);
}

/** Each position's whole history less what was reversed, in the order that pricing gives. */
export async function loadStandingEntries(
    services: Services,
    positions: readonly Position[],
): Promise<Map<string, StandingEntry[]>> {
    const { rows } = await sql<Omit<StandingEntry, "positionKey"> & Holding>`
        select entry.id, entry.account_id, entry.fund_id, kind, date, turn,
            entry.shares, entry.amount, entry.price, entry.withheld, short_gain, long_gain,
            coalesce(order_id, distribution_id, fee_id, entry.id) as source_id,
            num_nonnulls(order_id, distribution_id, fee_id) = 0 as is_opening
        from ${holdingTable(positions)}
        join standing_transactions entry using (account_id, fund_id)
        order by date, turn, (select order_no from orders where id = order_id), seq
    `.execute(services.db);
    const entries = rows.map((row) => ({ ...row, positionKey: positionKey(row) }));
    return groupBy(entries, (entry) => entry.positionKey);
}
