import { type z } from "zod";
import { type newPlan, type Plan } from "../../contract/plans";
import { LIMITS } from "../../rules/limits";
import { checkStartDate } from "../../rules/plans";
import { today } from "../clock";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";
import { approvePlan } from "./approvePlan";
import { listPlans } from "./findPlans";
import { authorizeDebits, recordPlanAction } from "./planRecords";
import { FUND_NAME, type PlanRow, wouldChange } from "./planRows";

type Request = z.output<typeof newPlan>;

/** The plan that this same request made before, if its reply was lost. */
function madeEarlier(plans: readonly PlanRow[], request: Request): PlanRow | undefined {
    const earlier = plans.find(({ clientId }) => clientId === request.clientId);
    if (earlier && wouldChange(earlier, request)) {
        const message = "You already set up this plan, with other details. Edit it from Plans.";
        refuse({ code: "client_id_reused", message }, 409);
    }
    return earlier;
}

export function createPlan(services: Services, userId: string, request: Request): Promise<Plan> {
    return inTransaction(services, async (tx) => {
        await lockUser(tx, userId);
        const plans = await listPlans(tx, userId);
        const earlier = madeEarlier(plans, request);
        if (earlier) return earlier;

        const approved = await approvePlan(tx, { ...request, userId });
        const nextDate = accepted(checkStartDate(request.startDate, today(tx.clock)), "startDate");
        if (plans.length >= LIMITS.plansPerUser) {
            const message = `You can have at most ${LIMITS.plansPerUser} plans. Delete one first.`;
            refuse({ code: "too_many_plans", message });
        }

        const now = tx.clock.now();
        const plan = await tx.db
            .insertInto("plans")
            .values({ ...request, ...approved, userId, nextDate, changedAt: now, createdAt: now })
            .returningAll()
            .returning(FUND_NAME)
            .executeTakeFirstOrThrow();
        await authorizeDebits(tx, plan);
        await recordPlanAction(tx, "set up", plan);
        return plan;
    });
}
