// What is kept, and sent, when an owner sets up or changes a plan.

import { CONSENTS } from "../../rules/consents";
import { formatDay, masked } from "../../rules/format";
import { recordEvents } from "../messages/events";
import { sendMessages } from "../messages/outbox";
import { mailBody } from "../messages/wording";
import { recordConsent } from "../profile/consents";
import { type Services } from "../services";
import { describePlan, type PlanRow } from "./planRows";

/** Recurring debits need a stored authorization, and by law its owner gets a copy. */
export async function authorizeDebits(tx: Services, plan: PlanRow): Promise<void> {
    if (plan.kind !== "aip") return;
    await recordConsent(tx, { userId: plan.userId, kind: "plan_debits", subjectId: plan.id });

    const { email, last4 } = await tx.db
        .selectFrom("bankLinks")
        .innerJoin("users", "users.id", "bankLinks.userId")
        .select(["email", "last4"])
        .where("bankLinks.id", "=", plan.bankLinkId)
        .executeTakeFirstOrThrow();
    const { title, paragraphs } = CONSENTS.plan_debits;
    const opening =
        `Keep this copy of what you agreed to for your ${describePlan(plan)}, ` +
        `paid from bank account ${masked(last4)}.`;
    const body = mailBody(tx.company, [opening, ...paragraphs]);
    await sendMessages(tx, [{ channel: "email", to: email, subject: title, body }]);
}

export async function recordPlanAction(tx: Services, verb: string, plan: PlanRow): Promise<void> {
    const nextRun = plan.status === "active" ? ` It next runs on ${formatDay(plan.nextDate)}.` : "";
    const detail = `You ${verb} your ${describePlan(plan)}.${nextRun}`;
    await recordEvents(tx, [{ userId: plan.userId, category: "maintenance", detail }]);
}
