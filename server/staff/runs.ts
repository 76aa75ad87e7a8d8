// The console's long jobs. Progress and outcome are kept in PostgreSQL, so any server can show them.
// A run holds a lock for as long as it lives, so one whose server died is known at once.

import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { type CloseSummary, closeThrough } from "../close/closeDays";
import { type Progress } from "../db/batches";
import { type RunKind } from "../db/tables";
import { preview } from "../db/transaction";
import { type Proof, proveBooks } from "../ledger/proof";
import { refuse, Refused } from "../refusals";
import { type Services } from "../services";
import { type ConsoleAction } from "./approvals";
import { type FundDay, listFundDays } from "./fundDays";

export type RunRequest = { kind: "preview" | "close"; through: Day } | { kind: "proof" };

export type RunOutcome =
    { close: CloseSummary; funds: FundDay[] } | { proof: Proof } | { failure: string };

export interface Run {
    id: string;
    kind: RunKind;
    through: Day | null;
    starterName: string;
    startedAt: Date;
    progress: { step: string; done: number; total?: number } | null;
    /** Null while it runs. */
    outcome: RunOutcome | null;
}

const RUN_LOCK = sql`hashtextextended('console run', 0)`;
const CUT_SHORT = "This run was cut short. What it finished is kept, and it is safe to run again.";

async function perform(
    services: Services,
    request: RunRequest,
    by: ConsoleAction,
    onProgress: Progress,
): Promise<RunOutcome> {
    if (request.kind === "proof") return { proof: await proveBooks(services, onProgress) };
    const { through } = request;
    async function close(books: Services): Promise<RunOutcome> {
        const summary = await closeThrough(books, through, by, onProgress);
        return { close: summary, funds: await listFundDays(books, through) };
    }
    return request.kind === "preview" ? preview(services, close) : close(services);
}

async function performAndRecord(
    services: Services,
    id: string,
    request: RunRequest,
    by: ConsoleAction,
): Promise<void> {
    const thisRun = services.db.updateTable("runs").where("id", "=", id);
    let isSaving = false;

    // News that comes while the last is being saved is dropped; more will follow.
    const onProgress: Progress = (step, done, total) => {
        if (isSaving) return;
        isSaving = true;
        const saving = thisRun.set({ progress: JSON.stringify({ step, done, total }) }).execute();
        void Promise.allSettled([saving]).then(() => (isSaving = false));
    };
    const outcome = await perform(services, request, by, onProgress).catch((error: unknown) => {
        if (error instanceof Refused) return { failure: error.message };
        throw error;
    });
    await thisRun.set({ outcome: JSON.stringify(outcome) }).execute();
}

/** Starts a run, unless another is going. `finished` never rejects. */
export async function startRun(
    services: Services,
    request: RunRequest,
    by: ConsoleAction,
): Promise<{ id: string; finished: Promise<void> }> {
    const id = randomUUID();
    const lease = await services.db.startTransaction().execute();
    try {
        const { isOurs, leaseId } = await lease
            .selectNoFrom([
                sql<boolean>`pg_try_advisory_xact_lock(${RUN_LOCK})`.as("isOurs"),
                sql<number>`pg_backend_pid()`.as("leaseId"),
            ])
            .executeTakeFirstOrThrow();
        if (!isOurs)
            refuse(
                { code: "run_going", message: "Another run is going. Wait for it to finish." },
                409,
            );
        await services.db
            .insertInto("runs")
            .values({
                id,
                ...request,
                leaseId,
                startedBy: by.staffId,
                startedAt: services.clock.now(),
            })
            .execute();
    } catch (error) {
        await lease.rollback().execute();
        throw error;
    }
    const finished = performAndRecord(services, id, request, by)
        .finally(() => lease.rollback().execute())
        .catch((error: unknown) => services.log.error({ err: error }, "run failed"));
    return { id, finished };
}

async function endAbandonedRuns(services: Services): Promise<void> {
    await sql`
        update runs set outcome = ${JSON.stringify({ failure: CUT_SHORT })}
        where outcome is null and not exists (
            select from pg_locks where locktype = 'advisory' and pid = lease_id
                and (classid::bigint << 32 | objid::bigint) = ${RUN_LOCK})
    `.execute(services.db);
}

/** Newest first. */
export async function listRuns(
    services: Services,
    only: { id?: string; kind?: RunKind },
    limit: number,
): Promise<Run[]> {
    await endAbandonedRuns(services);
    return services.db
        .selectFrom("runs")
        .innerJoin("staff", "staff.id", "startedBy")
        .select(["runs.id", "kind", "through", "startedAt", "name as starterName"])
        .select([
            sql<Run["progress"]>`progress`.as("progress"),
            sql<Run["outcome"]>`outcome`.as("outcome"),
        ])
        .where((where) => where.and({ "runs.id": only.id, kind: only.kind }))
        .orderBy("seq", "desc")
        .limit(limit)
        .execute();
}
