// A distribution loaded after its ex-date was closed. Going over that day again pays it, and
// restates what followed; the next close would do the same.

import { bookDay } from "../close/bookDay";
import { markPaidDistributions } from "../close/markClosed";
import { type Progress } from "../db/batches";
import { lastClosedDay } from "../ledger/closedDays";
import { lockAllBooksIfInTransaction } from "../ledger/locks";
import { type Services } from "../services";
import { type CorrectionSummary, NOTHING_CORRECTED, addSummaries } from "./summary";

export async function payLateDistributions(
    services: Services,
    fundId: string,
    onProgress?: Progress,
): Promise<CorrectionSummary> {
    await lockAllBooksIfInTransaction(services);
    const lastClosed = await lastClosedDay(services);
    if (!lastClosed) return NOTHING_CORRECTED;
    const late = await services.db
        .selectFrom("distributions")
        .select("exDate")
        .where("fundId", "=", fundId)
        .where("paidAt", "is", null)
        .where("exDate", "<=", lastClosed)
        .orderBy("exDate")
        .execute();

    let summary = NOTHING_CORRECTED;
    for (const { exDate } of late) {
        const { corrected } = await bookDay(services, exDate, { onProgress });
        summary = addSummaries(summary, corrected);
    }
    await markPaidDistributions(services, lastClosed);
    return summary;
}
