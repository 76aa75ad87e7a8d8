// Issuing the statements and tax forms that are due. A run keeps its place in the database, so it
// may be killed and resumed, or shared between workers.

import { nextBusinessDay } from "../../rules/calendar";
import { type Day, addMonths } from "../../rules/days";
import { formatDay } from "../../rules/format";
import { loadClosures } from "../calendar/calendar";
import { CHUNK_SIZE, type Progress } from "../db/batches";
import { inChunkTransaction } from "../db/transaction";
import { type Services } from "../services";
import { titleOf } from "./forms";
import { sendNotices } from "./notices";
import { runDrafts } from "./runDrafts";
import { type Run, finalAfter, runsDue } from "./schedule";
import { lockDocuments, storeNew } from "./store";

interface IssueResult {
    issued: number;
    /** A sentence for each run that is due, but whose books are not yet closed. */
    waiting: string[];
}

const BEFORE_EVERY_ID = "00000000-0000-0000-0000-000000000000";

/** Undefined once the run is finished. */
async function issueChunk(
    tx: Services,
    run: Run,
): Promise<{ issued: number; accountCount: number } | undefined> {
    await lockDocuments(tx);
    const place = await tx.db
        .selectFrom("documentRuns")
        .select(["lastAccountId", "finished"])
        .where("form", "=", run.form)
        .where("date", "=", run.date)
        .executeTakeFirst();
    if (place?.finished) return undefined;

    const accounts = await tx.db
        .selectFrom("accounts")
        .select("id")
        .where("id", ">", place?.lastAccountId ?? BEFORE_EVERY_ID)
        .orderBy("id")
        .limit(CHUNK_SIZE)
        .execute();
    const ids = accounts.map(({ id }) => id);
    const nextPlace = { lastAccountId: ids.at(-1), finished: ids.length < CHUNK_SIZE };
    await tx.db
        .insertInto("documentRuns")
        .values({ ...run, ...nextPlace })
        .onConflict((conflict) => conflict.columns(["form", "date"]).doUpdateSet(nextPlace))
        .execute();
    const { required } = await runDrafts(tx, run, ids);
    return { issued: await storeNew(tx, required), accountCount: ids.length };
}

async function issueRun(services: Services, run: Run, onProgress?: Progress): Promise<number> {
    const { total } = await services.db
        .selectFrom("accounts")
        .select(({ fn }) => fn.countAll().as("total"))
        .executeTakeFirstOrThrow();
    let issued = 0;
    let accountsDone = 0;
    for (;;) {
        const chunk = await inChunkTransaction(services, (tx) => issueChunk(tx, run));
        if (!chunk) return issued;
        issued += chunk.issued;
        accountsDone += chunk.accountCount;
        onProgress?.(titleOf(run), accountsDone, Number(total));
    }
}

async function unfinishedRuns(
    services: Services,
    throughDay: Day,
): Promise<{ ready: Run[]; blocked: Run[] }> {
    const { firstClosed, lastClosed } = await services.db
        .selectFrom("closedDays")
        .select(({ fn }) => [fn.min("date").as("firstClosed"), fn.max("date").as("lastClosed")])
        .executeTakeFirstOrThrow();
    if (!lastClosed) return { ready: [], blocked: [] };

    const finished = await services.db
        .selectFrom("documentRuns")
        .select(["form", "date"])
        .where("finished", "=", true)
        .execute();
    // Nothing a year past the books is worth naming, however far off a mistyped day is.
    const horizon = addMonths(lastClosed, 12);
    const runs = runsDue(firstClosed, throughDay < horizon ? throughDay : horizon).filter(
        (run) => !finished.some(({ form, date }) => form === run.form && date === run.date),
    );
    // A period that ends on a weekend is complete once its Friday is closed.
    const firstOpenDay = nextBusinessDay(lastClosed, await loadClosures(services));
    return {
        ready: runs.filter((run) => finalAfter(run) < firstOpenDay),
        blocked: runs.filter((run) => finalAfter(run) >= firstOpenDay),
    };
}

/** Also sends the e-delivery notices that are owed, for confirmations and corrections too. */
export async function issueDueDocuments(
    services: Services,
    throughDay: Day,
    onProgress?: Progress,
): Promise<IssueResult> {
    const { ready, blocked } = await unfinishedRuns(services, throughDay);
    let issued = 0;
    for (const run of ready) issued += await issueRun(services, run, onProgress);
    await sendNotices(services, onProgress);
    const waiting = blocked.map(
        (run) =>
            `${titleOf(run)} waits until the books are closed through ${formatDay(finalAfter(run))}.`,
    );
    return { issued, waiting };
}
