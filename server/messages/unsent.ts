// Messages that could not be sent, for staff. The worker keeps trying them until one is discarded.

import { inTransaction } from "../db/transaction";
import { LIMITS } from "../../rules/limits";
import { notFound } from "../refusals";
import { type Services } from "../services";
import { recordStaffAction, type StaffAction } from "./staffActions";

export interface UnsentMessage {
    id: string;
    channel: "sms" | "email";
    recipient: string;
    subject: string | null;
    attempts: number;
    lastError: string | null;
    createdAt: Date;
}

/** The oldest page of them. */
export function listUnsentMessages(services: Services): Promise<UnsentMessage[]> {
    return services.db
        .selectFrom("outbox")
        .select(["id", "channel", "recipient", "subject", "attempts", "lastError", "createdAt"])
        .where("attempts", ">", 0)
        .orderBy("seq")
        .limit(LIMITS.rowsPerPage)
        .execute();
}

export function discardMessage(services: Services, id: string, by: StaffAction): Promise<void> {
    return inTransaction(services, async (tx) => {
        const discarded = await tx.db
            .deleteFrom("outbox")
            .where("id", "=", id)
            .where("attempts", ">", 0)
            .returning("recipient")
            .executeTakeFirst();
        if (!discarded) notFound("message");
        await recordStaffAction(tx, by, {
            detail: `Discarded an unsent message to ${discarded.recipient}.`,
        });
    });
}
