// “This wasn’t me”: shuts out every other device, and holds all sales until staff clear the report.

import { revokeAccess } from "../access/revoke";
import { type Session } from "../access/sessions";
import { formatEastern } from "../clock";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { untrustDevices } from "../devices/devices";
import { holdOpenSales } from "../holds/holds";
import { recordEvents } from "../messages/events";
import { notFound } from "../refusals";
import { type Services } from "../services";

/** The kind of staff item that a report raises. */
export const DISPUTE_ITEM = "dispute";

export function disputeEvent(services: Services, session: Session, eventId: string): Promise<void> {
    const { userId } = session;
    return inTransaction(services, async (tx) => {
        await lockUser(tx, userId);
        const event = await tx.db
            .selectFrom("auditEvents")
            .select(["detail", "createdAt"])
            .where("id", "=", eventId)
            .where("userId", "=", userId)
            .executeTakeFirst();
        if (!event) notFound("alert");

        const now = tx.clock.now();
        await tx.db
            .updateTable("users")
            .set({ disputedAt: now })
            .where("id", "=", userId)
            .execute();
        await revokeAccess(tx, userId, session);
        await untrustDevices(tx, userId, session.deviceId);
        await holdOpenSales(tx, userId);

        const when = formatEastern(event.createdAt);
        const forStaff = `“This wasn’t me” about ${when}: ${event.detail}`;
        await tx.db
            .insertInto("staffItems")
            .values({ kind: DISPUTE_ITEM, userId, detail: forStaff, createdAt: now })
            .execute();
        const detail =
            `You reported the activity of ${when} as not yours. Other devices are signed out, and sales are on hold. ` +
            `Change your password, then call us at ${tx.company.supportPhone}.`;
        await recordEvents(tx, [
            { userId, category: "security", detail, mailSubject: "We received your report" },
        ]);
    });
}
