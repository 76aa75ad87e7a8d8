import { iraTermsOf } from "../../rules/orders/iraTerms";
import { planRefusal } from "../../rules/orders/judge";
import { checkPlanAmount } from "../../rules/plans";
import { gatherCase } from "../orders/intents";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";
import { planIntent, type PlanTerms } from "./planRows";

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
