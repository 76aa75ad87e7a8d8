import { addAbortListener } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from "graphile-worker";
import pg from "pg";
import { z } from "zod";
import { outliveLostConnections } from "../db/connect";
import { type Running } from "../lifecycle";
import { deliverMessages } from "../messages/deliver";
import { gatherMessages } from "../messages/outbox";
import { type Services } from "../services";
import { CHORES } from "./chores";

const JOBS_AT_ONCE = 6;
const QUEUE_CONNECTIONS = 6;
const BATCH_MS = 20;
const GATHER_MS = 200;
const RESTART_MS = 1_000;

const deliverJob = z.object({ ids: z.array(z.string()) });

function queueLogger({ log }: Services): Logger {
    // The queue reports every job at "info", which would drown the request log.
    return new Logger(() => (level, message) => {
        if (["error", "warning"].includes(level)) log.warn(message);
        else log.debug(message);
    });
}

/** A long chore must not pile up on itself and crowd out the codes waiting to be sent. */
function oneAtATime(chore: () => Promise<unknown>): Task {
    let isRunning = false;
    return async () => {
        if (isRunning) return;
        isRunning = true;
        await chore().finally(() => (isRunning = false));
    };
}

function queueOptions(services: Services, pgPool: pg.Pool): RunnerOptions {
    const chores = Object.entries(CHORES);
    return {
        pgPool,
        concurrency: JOBS_AT_ONCE,
        noHandleSignals: true,
        logger: queueLogger(services),
        // Unbatched, an outcome that cannot be recorded is a rejection that ends the process.
        preset: { worker: { completeJobBatchDelay: BATCH_MS, failJobBatchDelay: BATCH_MS } },
        taskList: {
            deliver: (payload) => deliverMessages(services, deliverJob.parse(payload).ids),
            ...Object.fromEntries(
                chores.map(([name, chore]) => [name, oneAtATime(() => chore(services))]),
            ),
        },
        parsedCronItems: parseCronItems(
            chores.map(([task]) => ({ task, match: "* * * * *", options: { jobKey: task } })),
        ),
    };
}

/** Ends when told to stop, or by itself when the database fails it. */
async function runQueue(options: RunnerOptions, stopping: AbortSignal): Promise<void> {
    const runner = await run(options);
    // Stopping is refused only when the queue is already ending.
    addAbortListener(stopping, () => void runner.stop().catch(() => undefined));
    await runner.promise;
}

async function keepQueueRunning(
    services: Services,
    pool: pg.Pool,
    signal: AbortSignal,
): Promise<void> {
    while (!signal.aborted) {
        await runQueue(queueOptions(services, pool), signal).catch((error: unknown) =>
            services.log.error({ err: error }, "worker stopped"),
        );
        if (!signal.aborted) await sleep(RESTART_MS);
    }
}

async function keepGathering(services: Services, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
        await gatherMessages(services).catch((error: unknown) => {
            services.log.warn({ err: error }, "messages not gathered");
            return sleep(RESTART_MS);
        });
        await sleep(GATHER_MS);
    }
}

/** Sends queued messages, and does every chore each minute. Stopping lets jobs under way finish. */
export function startWorker(services: Services, databaseUrl: string): Running {
    const pool = new pg.Pool({ connectionString: databaseUrl, max: QUEUE_CONNECTIONS });
    outliveLostConnections(pool, services.log);
    const stopping = new AbortController();
    const stopped = Promise.all([
        keepQueueRunning(services, pool, stopping.signal),
        keepGathering(services, stopping.signal),
    ]).then(() => pool.end());
    return {
        stop(): Promise<void> {
            stopping.abort();
            return stopped;
        },
    };
}
