import { type RawBuilder, sql } from "kysely";
import { type Progress } from "../db/batches";
import { inOwnerChunks, type OwnerWork } from "../ledger/ownerChunks";
import { type Holding } from "../ledger/positions";
import { type Services } from "../services";
import { restate, type Restatement, RESTATING_CHUNK_SIZE } from "./restate";
import { addSummaries, type CorrectionSummary, NOTHING_CORRECTED } from "./summary";

/** Restates the positions that `selection` gives (user_id, account_id, fund_id), some owners at a time. */
export async function restateMany(
    services: Services,
    selection: RawBuilder<unknown>,
    restatement: Pick<Restatement, "from" | "reason">,
    onProgress?: Progress,
): Promise<CorrectionSummary> {
    const owners = await sql<OwnerWork>`
        select user_id, count(*)::integer as items from (${selection}) holding group by user_id
    `.execute(services.db);

    let summary = NOTHING_CORRECTED;
    async function restateOwners(tx: Services, userIds: string[]): Promise<void> {
        const { rows: holdings } = await sql<Holding & { userId: string }>`
            select * from (${selection}) holding where user_id = any(${userIds})
        `.execute(tx.db);
        const corrected = await restate(tx, { ...restatement, holdings });
        summary = addSummaries(summary, corrected);
    }
    await inOwnerChunks(services, owners.rows, restateOwners, {
        chunkSize: RESTATING_CHUNK_SIZE,
        onProgress: (done, total) => onProgress?.("Restating positions", done, total),
    });
    return summary;
}
