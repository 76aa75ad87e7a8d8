import { Logger, parseCronItems, run, type Runner, type Task } from "graphile-worker";
import { z } from "zod";
import { deliverMessages } from "../messages/deliver";
import { type Services } from "../services";
import { CHORES } from "./chores";

const JOBS_AT_ONCE = 6;
const QUEUE_CONNECTIONS = 6;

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

/** Sends queued messages, and does every chore each minute. */
export function startWorker(services: Services, databaseUrl: string): Promise<Runner> {
    const chores = Object.entries(CHORES);
    return run({
        connectionString: databaseUrl,
        concurrency: JOBS_AT_ONCE,
        maxPoolSize: QUEUE_CONNECTIONS,
        noHandleSignals: true,
        logger: queueLogger(services),
        taskList: {
            deliver: (payload) => deliverMessages(services, deliverJob.parse(payload).ids),
            ...Object.fromEntries(
                chores.map(([name, chore]) => [name, oneAtATime(() => chore(services))]),
            ),
        },
        parsedCronItems: parseCronItems(
            chores.map(([task]) => ({ task, match: "* * * * *", options: { jobKey: task } })),
        ),
    });
}
