// Which alerts are texted, and which documents are delivered electronically.

import { type Preferences } from "../../contract/alerts";
import { type ConsentKind } from "../../rules/consents";
import { formatList } from "../../rules/formatList";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { type AuditEntry, recordEvents } from "../messages/events";
import { recordConsent } from "../profile/consents";
import { loadProfile } from "../profile/profile";
import { refuse } from "../refusals";
import { type Services } from "../services";

interface Toggle {
    key: keyof Preferences;
    name: string;
}

const TEXT_ALERTS: Toggle[] = [
    { key: "smsTransactions", name: "transactions" },
    { key: "smsMaintenance", name: "account maintenance" },
    { key: "smsProfile", name: "profile changes" },
];

const DELIVERIES: (Toggle & { consent: ConsentKind })[] = [
    { key: "edeliveryStatements", name: "statements", consent: "edelivery_statements" },
    { key: "edeliveryTax", name: "tax forms", consent: "edelivery_tax" },
];

export function loadPreferences(services: Services, userId: string): Promise<Preferences> {
    return services.db
        .selectFrom("preferences")
        .select([...TEXT_ALERTS, ...DELIVERIES].map(({ key }) => key))
        .where("userId", "=", userId)
        .executeTakeFirstOrThrow();
}

async function requireVerifiedMobile(tx: Services, userId: string): Promise<void> {
    const { mobileVerified } = await loadProfile(tx, userId);
    if (!mobileVerified) {
        refuse({
            code: "mobile_not_verified",
            message: "Verify your mobile number to turn on text alerts.",
        });
    }
}

/** Turning an alert off sends one last text, so that a thief cannot do it quietly. */
function textAlertEvent(userId: string, toggles: Toggle[], isOn: boolean): AuditEntry {
    const names = formatList(toggles.map(({ name }) => name));
    return isOn
        ? { userId, category: "profile", detail: `Text alerts for ${names} were turned on.` }
        : {
              userId,
              category: "profile",
              detail: `Text alerts for ${names} were turned off.`,
              text: true,
          };
}

/** A withdrawal of consent must be confirmed in writing. */
function deliveryEvent(userId: string, { name }: Toggle, isOn: boolean): AuditEntry {
    const event = { userId, category: "maintenance" } as const;
    if (isOn) return { ...event, detail: `You agreed to receive ${name} electronically.` };
    return {
        ...event,
        detail: `You withdrew your consent to electronic ${name}. Those issued from now on come by mail.`,
        mailSubject: `Your ${name} will come by mail`,
    };
}

export function changePreferences(
    services: Services,
    userId: string,
    wanted: Partial<Preferences>,
): Promise<Preferences> {
    return inTransaction(services, async (tx) => {
        await lockUser(tx, userId);
        const before = await loadPreferences(tx, userId);
        const after = { ...before, ...wanted };
        const turnedOn = TEXT_ALERTS.filter(({ key }) => after[key] && !before[key]);
        const turnedOff = TEXT_ALERTS.filter(({ key }) => before[key] && !after[key]);
        const deliveries = DELIVERIES.filter(({ key }) => before[key] !== after[key]);
        if (turnedOn.length > 0) await requireVerifiedMobile(tx, userId);

        await tx.db.updateTable("preferences").set(after).where("userId", "=", userId).execute();
        for (const { key, consent } of deliveries) {
            await recordConsent(tx, { userId, kind: consent, given: after[key] });
        }

        const events = deliveries.map((toggle) => deliveryEvent(userId, toggle, after[toggle.key]));
        if (turnedOn.length > 0) events.push(textAlertEvent(userId, turnedOn, true));
        if (turnedOff.length > 0) events.push(textAlertEvent(userId, turnedOff, false));
        await recordEvents(tx, events);
        return after;
    });
}
