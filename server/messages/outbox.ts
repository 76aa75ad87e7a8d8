// Messages are queued in the commit of the change they report, and sent later by the worker. So a
// gateway that is down fails no order, and a crash loses no alert.

import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { bulkInsert, chunksOf } from "../db/batches";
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

export async function sendMessages(tx: Services, messages: readonly Message[]): Promise<void> {
    if (messages.length === 0) return;
    const createdAt = tx.clock.now();
    const rows = messages.map((message) => ({
        id: randomUUID(),
        channel: message.channel,
        recipient: message.to,
        subject: message.subject ?? null,
        bodySealed: tx.keys.seal(message.body),
        auditEventId: message.auditEventId ?? null,
        expiresAt: message.expiresAt ?? null,
        createdAt,
    }));
    const jobs = chunksOf(rows, MESSAGES_PER_JOB).map((chunk) => ({
        identifier: "deliver",
        payload: { ids: chunk.map((row) => row.id) },
        priority: chunk.some((row) => row.expiresAt) ? CODE_PRIORITY : ALERT_PRIORITY,
    }));
    await sql`
        with queued as (${bulkInsert("outbox", rows)})
        select from graphile_worker.add_jobs(array(
            select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobs)})
        ))
    `.execute(tx.db);
}
