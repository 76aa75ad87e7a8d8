// Messages are queued in the commit of the change they report, and sent later by the worker. So a
// gateway that is down fails no order, and a crash loses no alert.

import { type Insertable, sql } from "kysely";
import { CHUNK_SIZE, chunksOf, insertMany } from "../db/batches";
import { orderedId } from "../db/ids";
import { type Outbox } from "../db/tables";
import { inChunkTransaction } from "../db/transaction";
import { type Services } from "../services";

export interface Message {
    channel: "sms" | "email";
    to: string;
    /** For e-mail. */
    subject?: string;
    body: string;
    /** For a code: it goes ahead of alerts, and is dropped if it cannot be sent in time. */
    expiresAt?: Date;
    /** The event whose `sms_sent` this text turns true. */
    auditEventId?: string;
}

export const MESSAGES_PER_JOB = 20;
const CODE_PRIORITY = 0;
const ALERT_PRIORITY = 10;

async function addDeliveryJobs(
    tx: Services,
    rows: readonly Pick<Insertable<Outbox>, "id" | "expiresAt">[],
): Promise<void> {
    const jobs = chunksOf(rows, MESSAGES_PER_JOB).map((chunk) => ({
        identifier: "deliver",
        payload: { ids: chunk.map((row) => row.id) },
        priority: chunk.some((row) => row.expiresAt) ? CODE_PRIORITY : ALERT_PRIORITY,
    }));
    await sql`
        select from graphile_worker.add_jobs(array(
            select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobs)})
        ))
    `.execute(tx.db);
}

export function outboxRows(
    { clock, keys }: Services,
    messages: readonly Message[],
    hasJob: boolean = false,
): Insertable<Outbox>[] {
    const createdAt = clock.now().toISOString();
    return messages.map((message) => ({
        id: orderedId(),
        channel: message.channel,
        recipient: message.to,
        subject: message.subject ?? null,
        bodySealed: keys.seal(message.body),
        auditEventId: message.auditEventId ?? null,
        expiresAt: message.expiresAt ?? null,
        hasJob,
        createdAt,
    }));
}

/**
 * Commits that add a job take turns at the disk, because the queue notifies its workers. So alerts
 * too few to fill a job wait for `gatherMessages`. A code does not wait.
 */
export async function sendMessages(tx: Services, messages: readonly Message[]): Promise<void> {
    const hasJob = messages.length >= MESSAGES_PER_JOB || messages.some((each) => each.expiresAt);
    const rows = outboxRows(tx, messages, hasJob);
    await insertMany(tx.db, "outbox", rows);
    if (hasJob) await addDeliveryJobs(tx, rows);
}

/** Puts the messages that have no job yet into jobs that they share. */
export function gatherMessages(services: Services): Promise<void> {
    return inChunkTransaction(services, async (tx) => {
        const { rows } = await sql<{ id: string }>`
            with gathered as (
                update outbox set has_job = true
                where id = any(array(
                    select id from outbox where not has_job
                    order by seq limit ${CHUNK_SIZE} for update skip locked
                ))
                returning id, seq
            )
            select id from gathered order by seq
        `.execute(tx.db);
        if (rows.length > 0) await addDeliveryJobs(tx, rows);
    });
}
