// A stored plan, and the two things made from it: its description and the order for a run.

import { type Selectable, sql } from "kysely";
import { formatDollars } from "../../rules/format";
import { type Dollars } from "../../rules/money";
import { PLAN_NAMES } from "../../rules/plans";
import { type Plans } from "../db/tables";
import { type OrderIntent } from "../orders/intents";

export interface PlanRow extends Selectable<Plans> {
    fundName: string;
}

export type PlanTerms = Pick<
    PlanRow,
    "userId" | "accountId" | "kind" | "fundId" | "amount" | "bankLinkId"
> & {
    withholdingPercent?: number | null;
};

/** With all the columns of `plans`, makes a `PlanRow`. */
export const FUND_NAME = sql<string>`(select name from funds where id = plans.fund_id)`.as(
    "fundName",
);

/** "automatic investment plan for Core Bond ($100.00 monthly)" */
export function describePlan({ kind, fundName, amount, frequency }: PlanRow): string {
    return `${PLAN_NAMES[kind]} for ${fundName} (${formatDollars(amount)} ${frequency})`;
}

/** A plan that has no withholding ignores any that is sent. */
export function wouldChange(plan: PlanRow, sent: Partial<PlanRow>): boolean {
    return Object.entries(sent).some(([field, value]) => {
        const stored = plan[field as keyof PlanRow];
        return value !== undefined && stored !== null && value !== stored;
    });
}

export function planIntent(plan: PlanTerms, placedAt: Date): OrderIntent & { amount: Dollars } {
    return {
        userId: plan.userId,
        placedAt,
        isPlanned: true,
        type: plan.kind === "aip" ? "buy" : "sell",
        accountId: plan.accountId,
        fundId: plan.fundId,
        amount: plan.amount,
        bankLinkId: plan.bankLinkId,
        withholdingPercent: plan.withholdingPercent ?? undefined,
    };
}
