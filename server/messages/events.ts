// A shareholder's audit events, and the alerts that report them.

import { type RawBuilder, sql } from "kysely";
import { keyBy, mustGet } from "../../rules/collections";
import { type AuditCategory } from "../../rules/terms";
import { bulkInsert } from "../db/batches";
import { orderedId } from "../db/ids";
import { type Services } from "../services";
import { type CompanySettings } from "../settings";
import { type Message, outboxRows, sendMessages } from "./outbox";
import { alertMailBody, textBody } from "./wording";

export interface AuditEntry {
    userId: string;
    category: AuditCategory;
    /** Whole sentences for the shareholder, with no secret in them. */
    detail: string;
    /** Also report it by e-mail, whatever the toggles. */
    mailSubject?: string;
    /** An address that this change replaced, which gets the e-mail too. */
    replacedEmail?: string;
    /** Overrides the category's toggle, as for the last text when an alert is turned off. */
    text?: boolean;
}

/** Where a shareholder is reached, and which categories they want texted. */
export interface Contact extends Record<AuditCategory, boolean> {
    email: string;
    mobile: string | null;
}

/** The `Contact` of a row of `users`. Security events have no toggle and no text. */
export const CONTACT = sql<Contact>`(
    select json_build_object(
        'email', email, 'mobile', verified_mobile_e164, 'transaction', sms_transactions,
        'maintenance', sms_maintenance, 'profile', sms_profile, 'security', false)
    from preferences where user_id = users.id
)`;

interface AuditEvent {
    id: string;
    entry: AuditEntry;
}

function alertsFor(
    { id, entry }: AuditEvent,
    contact: Contact,
    company: CompanySettings,
): Message[] {
    const alerts: Message[] = [];
    if (contact.mobile && (entry.text ?? contact[entry.category])) {
        const body = textBody(entry.detail);
        alerts.push({ channel: "sms", to: contact.mobile, body, auditEventId: id });
    }
    if (entry.mailSubject) {
        const body = alertMailBody(company, entry.detail);
        for (const to of new Set([contact.email, entry.replacedEmail ?? contact.email])) {
            alerts.push({ channel: "email", to, subject: entry.mailSubject, body });
        }
    }
    return alerts;
}

function eventInsert(tx: Services, events: readonly AuditEvent[]): RawBuilder<unknown> {
    const createdAt = tx.clock.now().toISOString();
    const rows = events.map(({ id, entry: { userId, category, detail } }) => ({
        id,
        userId,
        category,
        detail,
        createdAt,
    }));
    return bulkInsert("auditEvents", rows);
}

/** Call it in the transaction of the change itself. */
export async function recordEvents(tx: Services, entries: readonly AuditEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const events = entries.map((entry) => ({ id: orderedId(), entry }));
    const { rows } = await sql<{ id: string; contact: Contact }>`
        with recorded as (${eventInsert(tx, events)} returning user_id)
        select id, ${CONTACT} as contact from users where id = any(array(select user_id from recorded))
    `.execute(tx.db);

    const users = keyBy(rows, (user) => user.id);
    const alerts = events.flatMap((event) =>
        alertsFor(event, mustGet(users, event.entry.userId).contact, tx.company),
    );
    await sendMessages(tx, alerts);
}

/** For a caller that has the contact in hand: `with` clauses that record an event in its statement. */
export function eventClauses(
    tx: Services,
    entry: AuditEntry,
    contact: Contact,
): RawBuilder<unknown> {
    const event = { id: orderedId(), entry };
    const recorded = sql`recorded as (${eventInsert(tx, [event])})`;
    const alerts = outboxRows(tx, alertsFor(event, contact, tx.company));
    if (alerts.length === 0) return recorded;
    return sql`${recorded}, queued as (${bulkInsert("outbox", alerts)})`;
}
