import { firstDateFrom, scheduleOf } from "../../rules/plans";
import { today } from "../clock";
import { notFound } from "../refusals";
import { type Services } from "../services";
import { FUND_NAME, type PlanRow } from "./planRows";

/** A paused plan's next date is the one that resuming it today would give. */
export function asOfToday({ clock }: Services, plan: PlanRow): PlanRow {
    if (plan.status !== "paused") return plan;
    return { ...plan, nextDate: firstDateFrom(scheduleOf(plan), today(clock)) };
}

/** Those not ended, newest first. */
export async function listPlans(services: Services, userId: string): Promise<PlanRow[]> {
    const plans = await services.db
        .selectFrom("plans")
        .selectAll()
        .select(FUND_NAME)
        .where("userId", "=", userId)
        .where("status", "<>", "ended")
        .orderBy("seq", "desc")
        .execute();
    return plans.map((plan) => asOfToday(services, plan));
}

export async function findPlan(
    services: Services,
    userId: string,
    planId: string,
): Promise<PlanRow> {
    const plans = await listPlans(services, userId);
    return plans.find(({ id }) => id === planId) ?? notFound("plan");
}
