import { type Services } from "../services";

/** Who is acting, and why. */
export interface StaffAction {
    actor: string;
    reason: string;
    /** The second person, where the console asked for one. */
    approver?: string;
}

export async function recordStaffAction(
    tx: Services,
    by: StaffAction,
    action: { detail: string; userId?: string },
): Promise<void> {
    await tx.db
        .insertInto("staffActions")
        .values({
            actor: by.actor,
            reason: by.reason,
            approver: by.approver ?? null,
            detail: action.detail,
            userId: action.userId ?? null,
            createdAt: tx.clock.now(),
        })
        .execute();
}
