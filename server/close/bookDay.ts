// One day's bookkeeping. Each chunk of owners is priced, settled and proved in one commit, so the
// books never hold half of an owner's day, nor one that does not prove.

import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { RESTATING_CHUNK_SIZE } from "../corrections/restate";
import { type CorrectionSummary, NOTHING_CORRECTED, addSummaries } from "../corrections/summary";
import { type Progress } from "../db/batches";
import { isClosedDay } from "../ledger/closedDays";
import { type OwnerWork, inOwnerChunks } from "../ledger/ownerChunks";
import { requireProof } from "../ledger/proof";
import { type Services } from "../services";
import { priceOwners } from "./priceOwners";
import { settleOwners } from "./settleOwners";

export interface DaySummary {
    day: Day;
    dividendsPaid: number;
    ordersSettled: number;
    /** What had to be restated, because it was booked after later days. */
    corrected: CorrectionSummary;
}

async function ownersWithWork(services: Services, day: Day): Promise<OwnerWork[]> {
    const { rows } = await sql<OwnerWork>`
        select user_id, count(*)::integer as items
        from (
            select user_id from orders where trade_date = ${day} and status in ('submitted', 'priced')
            union all
            select user_id from dividends_owed where ex_date = ${day}
        ) item
        group by user_id order by user_id
    `.execute(services.db);
    return rows;
}

export async function bookDay(
    services: Services,
    day: Day,
    { onProgress, chunkSize }: { onProgress?: Progress; chunkSize?: number },
): Promise<DaySummary> {
    const summary: DaySummary = {
        day,
        dividendsPaid: 0,
        ordersSettled: 0,
        corrected: NOTHING_CORRECTED,
    };

    async function bookOwners(tx: Services, userIds: string[]): Promise<void> {
        const { filled, dividendsPaid, corrected } = await priceOwners(tx, userIds, day);
        const ordersSettled = await settleOwners(tx, userIds, day, filled);
        await requireProof(tx, userIds, day);
        summary.dividendsPaid += dividendsPaid;
        summary.ordersSettled += ordersSettled;
        summary.corrected = addSummaries(summary.corrected, corrected);
    }

    await inOwnerChunks(services, await ownersWithWork(services, day), bookOwners, {
        chunkSize: (await isClosedDay(services, day)) ? RESTATING_CHUNK_SIZE : chunkSize,
        onProgress: (done, total) => onProgress?.(`Closing ${day}`, done, total),
    });
    return summary;
}
