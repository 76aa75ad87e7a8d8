// A shareholder's audit events, and the alerts that report them.

import { sql } from "kysely";
import { type AuditCategory } from "../../rules/terms";
import { bulkInsert } from "../db/batches";
import { orderedId } from "../db/ids";
import { type Services } from "../services";
import { type CompanySettings } from "../settings";
import { type Message, sendMessages } from "./outbox";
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
type Contact = { id: string; email: string; mobile: string | null } & Record<
    AuditCategory,
    boolean
>;

function alertsFor(
    auditEventId: string,
    event: AuditEntry,
    contact: Contact,
    company: CompanySettings,
): Message[] {
    const alerts: Message[] = [];
    if (contact.mobile && (event.text ?? contact[event.category])) {
        const body = textBody(event.detail);
        alerts.push({ channel: "sms", to: contact.mobile, body, auditEventId });
    }
    if (event.mailSubject) {
        const body = alertMailBody(company, event.detail);
        for (const to of new Set([contact.email, event.replacedEmail ?? contact.email])) {
            alerts.push({ channel: "email", to, subject: event.mailSubject, body });
        }
    }
    return alerts;
}

/** Call it in the transaction of the change itself. Security events have no toggle and no text. */
export async function recordEvents(tx: Services, entries: readonly AuditEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const createdAt = tx.clock.now().toISOString();
    const events = entries.map((entry) => ({ id: orderedId(), entry }));
    const rows = events.map(({ id, entry: { userId, category, detail } }) => ({
        id,
        userId,
        category,
        detail,
        createdAt,
    }));

    const contacts = await sql<Contact>`
        with recorded as (${bulkInsert("auditEvents", rows)} returning user_id)
        select users.id, email, verified_mobile_e164 as mobile, sms_transactions as transaction,
            sms_maintenance as maintenance, sms_profile as profile, false as security
        from users join preferences on preferences.user_id = users.id
        where users.id = any(array(select user_id from recorded))
    `.execute(tx.db);

    const contactOf = new Map(contacts.rows.map((contact) => [contact.id, contact]));
    const alerts = events.flatMap(({ id, entry }) => {
        const contact = contactOf.get(entry.userId);
        if (!contact) throw new Error(`User ${entry.userId} has no preferences`);
        return alertsFor(id, entry, contact, tx.company);
    });
    await sendMessages(tx, alerts);
}
