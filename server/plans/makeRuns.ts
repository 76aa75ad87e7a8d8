// Turns due plans into orders. A run counts as placed on the morning of its date, or at the plan's
// last change if that is later, whenever it is actually made. So a run made late still gets its own
// day's price, and no plan can be timed to a price that is already known.

import { type Selectable } from "kysely";
import { groupBy, keyBy, mustGet, unique } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { judgeOrder } from "../../rules/orders/judge";
import { followingDate, scheduleOf } from "../../rules/plans";
import { easternInstant } from "../clock";
import { updateMany } from "../db/batches";
import { type Plans } from "../db/tables";
import { type AcceptedOrder, gatherCases, type OrderIntent } from "../orders/intents";
import { saveOrders } from "../orders/saveOrders";
import { type Services } from "../services";
import { pausePlans, type PlanPause } from "./pausePlans";
import { planIntent } from "./planRows";

const MORNING_HOUR = 8;

export type DuePlan = Selectable<Plans>;

export function morningOf(day: Day): Date {
    return easternInstant(day, MORNING_HOUR);
}

function oldestFirst(first: DuePlan, second: DuePlan): number {
    if (first.nextDate !== second.nextDate) return first.nextDate < second.nextDate ? -1 : 1;
    return Number(first.seq) - Number(second.seq);
}

function runIntents(plans: readonly DuePlan[]): OrderIntent[] {
    const dates = unique(plans.map((plan) => plan.nextDate));
    const mornings = new Map(dates.map((date) => [date, morningOf(date)]));
    return plans.map((plan) => {
        const morning = mustGet(mornings, plan.nextDate);
        const intent = planIntent(plan, plan.changedAt > morning ? plan.changedAt : morning);
        return { ...intent, run: { planId: plan.id, planDate: plan.nextDate } };
    });
}

/** Makes the next run of each plan, or pauses it. Gives those that ran, with their new dates. */
async function runOnce(tx: Services, plans: readonly DuePlan[]): Promise<DuePlan[]> {
    const planOf = keyBy(plans, (plan) => plan.userId);
    const orders: AcceptedOrder[] = [];
    const advanced: DuePlan[] = [];
    const pauses: PlanPause[] = [];
    for (const orderCase of await gatherCases(tx, runIntents(plans))) {
        const plan = mustGet(planOf, orderCase.intent.userId);
        const verdict = judgeOrder(orderCase.intent, orderCase.facts);
        if (verdict.ok) {
            orders.push({ verdict, ...orderCase });
            advanced.push({ ...plan, nextDate: followingDate(scheduleOf(plan)) });
        } else {
            pauses.push({ planId: plan.id, reason: verdict.refusal.message });
        }
    }

    const nextDates = advanced.map(({ id, nextDate }) => ({ id, nextDate }));
    await saveOrders(tx, orders);
    await updateMany(tx.db, "plans", nextDates);
    await pausePlans(tx, pauses);
    return advanced;
}

/**
 * Makes these plans' runs scheduled through a day, and gives the number of orders. The caller holds
 * the owners' locks. Each round takes one run of every owner, so each is judged after those before.
 */
export async function makeRuns(
    tx: Services,
    plans: readonly DuePlan[],
    through: Day,
): Promise<number> {
    let waiting = plans;
    let ordersMade = 0;
    while (waiting.length > 0) {
        const queues = [...groupBy(waiting.toSorted(oldestFirst), (plan) => plan.userId).values()];
        const round = queues.map(([first]) => first);
        const advanced = await runOnce(tx, round);
        ordersMade += advanced.length;
        waiting = [
            ...queues.flatMap((queue) => queue.slice(1)),
            ...advanced.filter((plan) => plan.nextDate <= through),
        ];
    }
    return ordersMade;
}
