// Turns due plans into orders. A run counts as placed on the morning of its date, or at the plan's
// last change if that is later, whenever it is actually made. So a run made late still gets its own
// day's price, and no plan can be timed to a price that is already known.

import { type RawBuilder, type Selectable, sql } from "kysely";
import { previousBusinessDay } from "../../rules/calendar";
import { groupBy, mustGet, unique } from "../../rules/collections";
import { addDays, type Day } from "../../rules/days";
import { judgeOrder } from "../../rules/orders/judge";
import { followingDate, scheduleOf } from "../../rules/plans";
import { loadClosures } from "../calendar/calendar";
import { cutoffOn, tradeDateAt } from "../calendar/cutoff";
import { easternDay, easternInstant } from "../clock";
import { type Progress, updateMany } from "../db/batches";
import { type Plans } from "../db/tables";
import { inOwnerChunks, type OwnerWork } from "../ledger/ownerChunks";
import { type AcceptedOrder, gatherCases, type OrderIntent } from "../orders/intents";
import { saveOrders } from "../orders/saveOrders";
import { type Services } from "../services";
import { pausePlans, type PlanPause } from "./pausePlans";
import { planIntent } from "./planRows";

const MORNING_HOUR = 8;

type DuePlan = Selectable<Plans>;

/** Which runs are due: those scheduled through a day, of plans last changed before an instant. */
interface Horizon {
    through: Day;
    changedBefore: Date | "infinity";
}

function tradingBy(tradeDate: Day): Horizon {
    return { through: tradeDate, changedBefore: cutoffOn(tradeDate) };
}

function isDue({ through, changedBefore }: Horizon): RawBuilder<boolean> {
    return sql`status = 'active' and next_date <= ${through} and changed_at < ${changedBefore}`;
}

function runIntents(plans: readonly DuePlan[]): OrderIntent[] {
    const dates = unique(plans.map((plan) => plan.nextDate));
    const mornings = new Map(dates.map((date) => [date, easternInstant(date, MORNING_HOUR)]));
    return plans.map((plan) => {
        const morning = mustGet(mornings, plan.nextDate);
        const intent = planIntent(plan, plan.changedAt > morning ? plan.changedAt : morning);
        return { ...intent, run: { planId: plan.id, planDate: plan.nextDate } };
    });
}

/** Makes the next run of each plan, or pauses it. Gives those that ran, with their new dates. */
async function runOnce(tx: Services, plans: readonly DuePlan[]): Promise<DuePlan[]> {
    const planOf = new Map(plans.map((plan) => [plan.userId, plan]));
    const orders: AcceptedOrder[] = [];
    const advanced: DuePlan[] = [];
    const pauses: PlanPause[] = [];
    for (const orderCase of await gatherCases(tx, runIntents(plans))) {
        const plan = mustGet(planOf, orderCase.intent.userId);
        const verdict = judgeOrder(orderCase.intent, orderCase.facts);
        if (verdict.ok) {
            orders.push({ ...orderCase, verdict });
            advanced.push({ ...plan, nextDate: followingDate(scheduleOf(plan)) });
        } else {
            pauses.push({ planId: plan.id, reason: verdict.refusal.message });
        }
    }
    await saveOrders(tx, orders);
    await updateMany(
        tx.db,
        "plans",
        advanced.map(({ id, nextDate }) => ({ id, nextDate })),
    );
    await pausePlans(tx, pauses);
    return advanced;
}

/**
 * The caller holds the owners' locks. Each round makes the oldest run of every owner, so that a run
 * is judged with their earlier ones on the books. Gives the number of orders made.
 */
async function runOwnersPlans(
    tx: Services,
    userIds: readonly string[],
    horizon: Horizon,
): Promise<number> {
    let { rows: waiting } = await sql<DuePlan>`
        select * from plans where user_id = any(${userIds}) and ${isDue(horizon)}
    `.execute(tx.db);
    let ordersMade = 0;
    while (waiting.length > 0) {
        const queues = [...groupBy(waiting.sort(oldestFirst), (plan) => plan.userId).values()];
        const advanced = await runOnce(
            tx,
            queues.map(([first]) => first),
        );
        ordersMade += advanced.length;
        waiting = [
            ...queues.flatMap((queue) => queue.slice(1)),
            ...advanced.filter((plan) => plan.nextDate <= horizon.through),
        ];
    }
    return ordersMade;
}

function oldestFirst(first: DuePlan, second: DuePlan): number {
    if (first.nextDate !== second.nextDate) return first.nextDate < second.nextDate ? -1 : 1;
    return Number(first.seq) - Number(second.seq);
}

async function runPlans(
    services: Services,
    horizon: Horizon,
    onProgress?: Progress,
    chunkSize?: number,
): Promise<number> {
    const { rows: owners } = await sql<OwnerWork>`
        select user_id, count(*)::integer as items from plans where ${isDue(horizon)}
        group by user_id order by user_id
    `.execute(services.db);
    let ordersMade = 0;
    await inOwnerChunks(
        services,
        owners,
        async (tx, userIds) => {
            const made = await runOwnersPlans(tx, userIds, horizon);
            ordersMade += made;
        },
        { chunkSize, onProgress: (done, total) => onProgress?.("Running plans", done, total) },
    );
    return ordersMade;
}

/** Makes every run that trades on or before a business day, about `chunkSize` to a commit. */
export function runDuePlans(
    services: Services,
    throughTradeDate: Day,
    onProgress?: Progress,
    chunkSize?: number,
): Promise<number> {
    return runPlans(services, tradingBy(throughTradeDate), onProgress, chunkSize);
}

/** Makes every run whose morning has come, so that owners can see and cancel it before its cutoff. */
export function runTodaysPlans(services: Services): Promise<number> {
    const now = services.clock.now();
    const day = easternDay(now);
    const through = now < easternInstant(day, MORNING_HOUR) ? addDays(day, -1) : day;
    return runPlans(services, { through, changedBefore: "infinity" });
}

/** Call it under the owner's lock before changing a plan: a run past its cutoff stands as it was. */
export async function makeMissedRuns(tx: Services, userId: string): Promise<void> {
    const closures = await loadClosures(tx);
    const lastCutoffDay = previousBusinessDay(tradeDateAt(tx.clock.now(), closures), closures);
    await runOwnersPlans(tx, [userId], tradingBy(lastCutoffDay));
}
