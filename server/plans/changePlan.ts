// What an owner does to a plan once it exists: edit, pause, resume and delete.

import { type Updateable } from "kysely";
import { type z } from "zod";
import { type Plan, type planChange } from "../../contract/plans";
import { addDays, type Day } from "../../rules/days";
import { checkStartDate, firstDateFrom, scheduleOf } from "../../rules/plans";
import { today } from "../clock";
import { lockUser } from "../db/locks";
import { type Plans } from "../db/tables";
import { inTransaction } from "../db/transaction";
import { accepted } from "../refusals";
import { type Services } from "../services";
import { approvePlan, requireNextRunPossible } from "./approvePlan";
import { asOfToday, findPlan } from "./findPlans";
import { authorizeDebits, recordPlanAction } from "./planRecords";
import { FUND_NAME, type PlanRow, wouldChange } from "./planRows";
import { makeMissedRuns } from "./runPlans";

type Change = z.output<typeof planChange>;
type Edits = Omit<Change, "status">;

async function lockPlan(tx: Services, userId: string, planId: string): Promise<PlanRow> {
    await lockUser(tx, userId);
    await makeMissedRuns(tx, userId);
    return findPlan(tx, userId, planId);
}

/** Also stores the next date that `plan` shows, which skips the runs that fell in a pause. */
async function savePlan(tx: Services, plan: PlanRow, changes: Updateable<Plans>): Promise<PlanRow> {
    const saved = await tx.db
        .updateTable("plans")
        .set({ nextDate: plan.nextDate, ...changes, changedAt: tx.clock.now() })
        .where("id", "=", plan.id)
        .returningAll()
        .returning(FUND_NAME)
        .executeTakeFirstOrThrow();
    return asOfToday(tx, saved);
}

/** A form may send back the date it showed, and 28 February must not move a plan off the 31st. */
function withoutEchoedDate(plan: PlanRow, sent: Edits): Edits {
    const { startDate, ...others } = sent;
    const keepsDates = startDate === plan.startDate || startDate === plan.nextDate;
    return keepsDates ? others : sent;
}

/** The plan's new start date, unless it has already run for that date. */
async function firstRunDate(tx: Services, plan: PlanRow): Promise<Day> {
    const nextDate = accepted(checkStartDate(plan.startDate, today(tx.clock)), "startDate");
    const { lastRun } = await tx.db
        .selectFrom("orders")
        .select(({ fn }) => fn.max("planDate").as("lastRun"))
        .where("planId", "=", plan.id)
        .executeTakeFirstOrThrow();
    return lastRun
        ? firstDateFrom(scheduleOf({ ...plan, nextDate }), addDays(lastRun, 1))
        : nextDate;
}

async function editPlan(tx: Services, plan: PlanRow, edits: Edits): Promise<PlanRow> {
    const edited = { ...plan, ...edits };
    const approved = await approvePlan(tx, edited);
    const nextDate = edits.startDate ? await firstRunDate(tx, edited) : plan.nextDate;
    const saved = await savePlan(tx, plan, { ...edits, ...approved, nextDate });
    await authorizeDebits(tx, saved);
    await recordPlanAction(tx, "changed", saved);
    return saved;
}

async function pausePlan(tx: Services, plan: PlanRow): Promise<PlanRow> {
    const saved = await savePlan(tx, plan, { status: "paused", pausedOn: today(tx.clock) });
    await recordPlanAction(tx, "paused", saved);
    return saved;
}

async function resumePlan(tx: Services, plan: PlanRow): Promise<PlanRow> {
    await approvePlan(tx, plan);
    if (plan.pauseReason) await requireNextRunPossible(tx, plan);
    const saved = await savePlan(tx, plan, { status: "active", pausedOn: null, pauseReason: null });
    await recordPlanAction(tx, "resumed", saved);
    return saved;
}

export function changePlan(
    services: Services,
    userId: string,
    planId: string,
    { status, ...sent }: Change,
): Promise<Plan> {
    return inTransaction(services, async (tx) => {
        const stored = await lockPlan(tx, userId, planId);
        const edits = withoutEchoedDate(stored, sent);
        const plan = wouldChange(stored, edits) ? await editPlan(tx, stored, edits) : stored;
        if (!status || status === plan.status) return plan;
        return status === "paused" ? pausePlan(tx, plan) : resumePlan(tx, plan);
    });
}

/** A run that is already an order stays, and can be cancelled like any other. */
export function endPlan(services: Services, userId: string, planId: string): Promise<Plan> {
    return inTransaction(services, async (tx) => {
        const ended = await savePlan(tx, await lockPlan(tx, userId, planId), { status: "ended" });
        await recordPlanAction(tx, "deleted", ended);
        return ended;
    });
}
