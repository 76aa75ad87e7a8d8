// Realised gains. A loss can still change for 30 days, while a purchase may wash it.

import { sql } from "kysely";
import { type Gain } from "../../rules/basis/book";
import { washWindowStart } from "../../rules/basis/washSales";
import { type Day } from "../../rules/days";
import { insertMany } from "../db/batches";
import { type Services } from "../services";
import { type Holding, type PositionChange, holdingTable } from "./positions";

export interface StoredGain extends Gain, Holding {
    id: string;
}

/** The losses that a purchase on `day` could wash. */
export async function loadOpenLosses(
    services: Services,
    day: Day,
    holdings: readonly Holding[],
): Promise<StoredGain[]> {
    if (holdings.length === 0) return [];
    const { rows } = await sql<StoredGain>`
        select loss.* from ${holdingTable(holdings)} cross join lateral (
            select * from gains where account_id = holding.account_id and fund_id = holding.fund_id
                and date >= ${washWindowStart(day)} and washable_shares > 0
            order by date
        ) loss
        order by date, id
    `.execute(services.db);
    return rows;
}

export async function insertGains(tx: Services, changes: readonly PositionChange[]): Promise<void> {
    const rows = changes.flatMap(({ position, book }) =>
        book.gains.map((gain) => ({
            accountId: position.accountId,
            fundId: position.fundId,
            transactionId: gain.transactionId,
            date: gain.date,
            acquired: gain.acquired,
            holdingFrom: gain.holdingFrom,
            term: gain.term,
            shares: gain.shares,
            proceeds: gain.proceeds,
            basis: gain.basis,
            washDisallowed: gain.washDisallowed,
            washableShares: gain.washableShares,
        })),
    );
    await insertMany(tx.db, "gains", rows);
}

export async function removeGains(tx: Services, gains: readonly StoredGain[]): Promise<void> {
    if (gains.length === 0) return;
    await sql`delete from gains where id = any(${gains.map((gain) => gain.id)})`.execute(tx.db);
}

export async function removeAllGains(tx: Services, holdings: readonly Holding[]): Promise<void> {
    await sql`
        delete from gains where (account_id, fund_id) in (select * from ${holdingTable(holdings)})
    `.execute(tx.db);
}
