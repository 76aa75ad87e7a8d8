// Sending what is in the outbox. A row stays locked while it is sent and is removed once taken, so
// two workers never send it together, and one that dies leaves it for the next.

import { type RawBuilder, type Selectable, sql } from "kysely";
import { updateMany } from "../db/batches";
import { type Outbox } from "../db/tables";
import { inChunkTransaction } from "../db/transaction";
import { type Services } from "../services";
import { MESSAGES_PER_JOB } from "./outbox";

type Queued = Selectable<Outbox>;

interface Outcome {
    message: Queued;
    wasSent: boolean;
    error?: string;
}

async function trySending(services: Services, message: Queued): Promise<Outcome> {
    if (message.expiresAt && message.expiresAt < services.clock.now()) {
        return { message, wasSent: false };
    }
    try {
        const text = { to: message.recipient, body: services.keys.open(message.bodySealed) };
        if (message.channel === "sms") await services.sms.send(text);
        else await services.mail.send({ ...text, subject: message.subject ?? "" });
        return { message, wasSent: true };
    } catch (error) {
        return { message, wasSent: false, error: causeOf(error) };
    }
}

function causeOf(error: unknown): string {
    if (!(error instanceof Error)) return String(error);
    return error.cause ? causeOf(error.cause) : error.message;
}

async function recordOutcomes(tx: Services, outcomes: readonly Outcome[]): Promise<void> {
    const finishedIds = outcomes
        .filter(({ error }) => error === undefined)
        .map(({ message }) => message.id);
    const textedEventIds = outcomes
        .filter(({ wasSent }) => wasSent)
        .map(({ message }) => message.auditEventId);
    await sql`
        with finished as (delete from outbox where id = any(${finishedIds}))
        update audit_events set sms_sent = true where id = any(${textedEventIds})
    `.execute(tx.db);

    const failures = outcomes
        .filter(({ error }) => error !== undefined)
        .map(({ message, error }) => ({
            id: message.id,
            attempts: message.attempts + 1,
            lastError: error,
        }));
    await updateMany(tx.db, "outbox", failures);
}

function deliverWhere(services: Services, selection: RawBuilder<unknown>): Promise<Outcome[]> {
    return inChunkTransaction(services, async (tx) => {
        const { rows } = await sql<Queued>`
            select * from outbox where ${selection} for update skip locked
        `.execute(tx.db);
        const outcomes = await Promise.all(rows.map((message) => trySending(services, message)));
        if (outcomes.length > 0) await recordOutcomes(tx, outcomes);
        return outcomes;
    });
}

/** The `deliver` job. It fails while any message is unsent, so that the queue tries it again. */
export async function deliverMessages(services: Services, ids: readonly string[]): Promise<void> {
    const outcomes = await deliverWhere(services, sql`id = any(${ids}) order by seq`);
    const failure = outcomes.find(({ error }) => error !== undefined);
    if (failure) throw new Error(failure.error);
}

/** Sends whatever waits, such as the messages of a worker that died. Stops at a dead gateway. */
export async function deliverWaiting(services: Services): Promise<void> {
    for (const channel of ["sms", "email"]) {
        const leastTried = sql`channel = ${channel} order by attempts, seq limit ${MESSAGES_PER_JOB}`;
        let outcomes: Outcome[];
        do outcomes = await deliverWhere(services, leastTried);
        while (outcomes.some(({ error }) => error === undefined));
    }
}
