import { sql } from "kysely";
import { today } from "../clock";
import { recordEvents } from "../messages/events";
import { type Services } from "../services";
import { describePlan, FUND_NAME, type PlanRow } from "./planRows";

export interface PlanPause {
    planId: string;
    /** A sentence for the owner. */
    reason: string;
}

/** Pauses those that are active. Nobody is watching, so owners hear by e-mail whatever their toggles. */
export async function pausePlans(tx: Services, pauses: readonly PlanPause[]): Promise<void> {
    if (pauses.length === 0) return;
    const { rows } = await sql<PlanRow>`
        update plans set status = 'paused', paused_on = ${today(tx.clock)}, pause_reason = reason
        from json_to_recordset(${JSON.stringify(pauses)}) as pause ("planId" uuid, reason text)
        where id = pause."planId" and status = 'active'
        returning plans.*, ${FUND_NAME}
    `.execute(tx.db);
    await recordEvents(
        tx,
        rows.map((plan) => ({
            userId: plan.userId,
            category: "maintenance",
            detail: `We paused your ${describePlan(plan)}. ${plan.pauseReason}`,
            mailSubject: "We paused one of your plans",
        })),
    );
}
