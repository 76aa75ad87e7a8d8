// The fake SMS gateway and mail server: both drop their messages in one table.

import { sql } from "kysely";
import { type Database } from "../../server/db/connect";
import { type MailSender, type SmsSender } from "../../server/messages/senders";

export interface InboxMessage {
    channel: "sms" | "email";
    to: string;
    subject?: string | null;
    body: string;
}

export type InboxListener = (message: InboxMessage) => void;

export const INBOX_TABLE = `create table dev.inbox (
    seq bigint primary key generated always as identity, channel text, "to" text, subject text, body text
)`;

const MOST_LISTED = 500;

export function fakeSender(
    db: Database,
    channel: InboxMessage["channel"],
    listener?: InboxListener,
): SmsSender & MailSender {
    return {
        async send({ to, subject, body }: Omit<InboxMessage, "channel">): Promise<void> {
            await sql`
                insert into dev.inbox (channel, "to", subject, body) values (${channel}, ${to}, ${subject}, ${body})
            `.execute(db);
            listener?.({ channel, to, subject, body });
        },
    };
}

/** Newest first. */
export async function readInbox(db: Database, to?: string): Promise<InboxMessage[]> {
    const { rows } = await sql<InboxMessage>`
        select channel, "to", subject, body from dev.inbox
        where "to" = coalesce(${to}, "to") order by seq desc limit ${MOST_LISTED}
    `.execute(db);
    return rows;
}
