// What setting up a plan and changing one have in common.

import { CONSENTS } from "../../rules/consents";
import { formatDay } from "../../rules/format";
import { iraTermsOf } from "../../rules/orders/iraTerms";
import { planRefusal } from "../../rules/orders/judge";
import { checkPlanAmount } from "../../rules/plans";
import { recordConsent } from "../profile/consents";
import { recordEvents } from "../messages/events";
import { sendMessages } from "../messages/outbox";
import { mailBody } from "../messages/wording";
import { gatherCase } from "../orders/intents";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";
import { describePlan, planIntent, type PlanRow, type PlanTerms } from "./planRows";

/** Refuses terms that could not run. Gives the withholding to store: none but on an IRA's sales. */
export async function approvePlan(
    tx: Services,
    terms: PlanTerms,
): Promise<{ withholdingPercent: number | null }> {
    const intent = planIntent(terms, tx.clock.now());
    const { facts } = await gatherCase(tx, intent);
    accepted(checkPlanAmount(terms.amount), "amount");
    const refusal = planRefusal(intent, facts);
    if (refusal) refuse(refusal);
    return { withholdingPercent: iraTermsOf(intent, facts).withholdingPercent };
}

/** Recurring debits need a stored authorization, and by law its owner gets a copy. */
export async function authorizeDebits(tx: Services, plan: PlanRow): Promise<void> {
    if (plan.kind !== "aip") return;
    await recordConsent(tx, { userId: plan.userId, kind: "plan_debits", subjectId: plan.id });
    const { email } = await tx.db
        .selectFrom("users")
        .select("email")
        .where("id", "=", plan.userId)
        .executeTakeFirstOrThrow();
    const { title, paragraphs } = CONSENTS.plan_debits;
    const opening = `Keep this copy of what you agreed to for your ${describePlan(plan)}.`;
    const body = mailBody(tx.company, [opening, ...paragraphs]);
    await sendMessages(tx, [{ channel: "email", to: email, subject: title, body }]);
}

export async function recordPlanAction(tx: Services, verb: string, plan: PlanRow): Promise<void> {
    const nextRun = plan.status === "active" ? ` It next runs on ${formatDay(plan.nextDate)}.` : "";
    const detail = `You ${verb} your ${describePlan(plan)}.${nextRun}`;
    await recordEvents(tx, [{ userId: plan.userId, category: "maintenance", detail }]);
}
