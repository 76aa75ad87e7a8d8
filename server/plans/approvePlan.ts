import { formatShortDay } from "../../rules/format";
import { iraTermsOf } from "../../rules/orders/iraTerms";
import { judgeOrder, planRefusal } from "../../rules/orders/judge";
import { checkPlanAmount } from "../../rules/plans";
import { gatherCase } from "../orders/intents";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";
import { morningOf } from "./makeRuns";
import { planIntent, type PlanRow, type PlanTerms } from "./planRows";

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

/** For a plan that paused itself: refuses while its next run would only pause it again. */
export async function requireNextRunPossible(tx: Services, plan: PlanRow): Promise<void> {
    const { intent, facts } = await gatherCase(tx, planIntent(plan, morningOf(plan.nextDate)));
    const verdict = judgeOrder(intent, facts);
    const awaitsMoney = plan.kind === "swp" && facts.isOnOrder;
    if (verdict.ok || awaitsMoney) return;
    const { code, message } = verdict.refusal;
    refuse({
        code,
        message: `This plan would pause again on ${formatShortDay(plan.nextDate)}. ${message} Edit it first.`,
    });
}
