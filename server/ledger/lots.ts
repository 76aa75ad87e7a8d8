// Open lots. A day's trades read and rewrite only the lots that they can touch.

import { sql } from "kysely";
import { type Lot } from "../../rules/basis/book";
import { washWindowStart } from "../../rules/basis/washSales";
import { type Day } from "../../rules/days";
import { type Shares } from "../../rules/money";
import { insertMany } from "../db/batches";
import { type Services } from "../services";

export interface StoredLot extends Lot {
    id: string;
    positionId: string;
}

/**
 * For each position, the oldest lots that add up to `shares`, and those recent enough to wash a
 * loss on `day`. A day's lots come all or none, so that rewriting them keeps their order.
 */
export async function loadLots(
    services: Services,
    day: Day,
    wanted: readonly { positionId: string; shares: Shares }[],
): Promise<StoredLot[]> {
    if (wanted.length === 0) return [];
    const { rows } = await sql<StoredLot>`
        with recursive walk (position_id, shares_left, acquired, id) as (
            select *, date '-infinity', bigint '0'
            from unnest(
                ${wanted.map((each) => each.positionId)}::uuid[],
                ${wanted.map((each) => each.shares)}::numeric[])
            union all
            select walk.position_id, shares_left - next.shares, next.acquired, next.id
            from walk cross join lateral (
                select shares, acquired, id from lots
                where position_id = walk.position_id and (acquired, id) > (walk.acquired, walk.id)
                order by acquired, id limit 1
            ) next
            where shares_left > 0
        )
        select lot.*
        from (select position_id, max(acquired) as acquired from walk group by position_id) reach
        cross join lateral (
            select * from lots where position_id = reach.position_id and acquired <= reach.acquired
            union all
            select * from lots where position_id = reach.position_id
                and acquired >= greatest(reach.acquired + 1, ${washWindowStart(day)})
        ) lot
        order by lot.acquired, lot.id
    `.execute(services.db);
    return rows;
}

export async function insertLots(
    tx: Services,
    holdings: readonly { positionId: string; lots: readonly Lot[] }[],
): Promise<void> {
    const rows = holdings.flatMap(({ positionId, lots }) =>
        lots.map((lot) => ({
            positionId,
            purchaseId: lot.purchaseId,
            acquired: lot.acquired,
            holdingFrom: lot.holdingFrom,
            isReplacement: lot.isReplacement,
            shares: lot.shares,
            basis: lot.basis,
        })),
    );
    await insertMany(tx.db, "lots", rows);
}

export async function removeLots(tx: Services, lots: readonly StoredLot[]): Promise<void> {
    if (lots.length === 0) return;
    await sql`
        delete from lots where (position_id, acquired, id) in (
            select * from unnest(
                ${lots.map((lot) => lot.positionId)}::uuid[],
                ${lots.map((lot) => lot.acquired)}::date[],
                ${lots.map((lot) => lot.id)}::bigint[]))
    `.execute(tx.db);
}

export async function removeAllLots(tx: Services, positionIds: readonly string[]): Promise<void> {
    await sql`delete from lots where position_id = any(${positionIds})`.execute(tx.db);
}
