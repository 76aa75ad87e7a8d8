// Plan runs are orders that the server makes by itself. Each must be the next one on the auditor's
// own schedule before it enters the auditor's books.

import { agree, agreeOn, stored } from "./agree";
import { monthsAfter, tradeDateOf } from "./calendar";
import { dollarText } from "./numbers";

const MONTHS_APART = { monthly: 1, quarterly: 3, annually: 12 };

export function scheduledDate(plan) {
    return monthsAfter(plan.startDate, plan.datesPassed * MONTHS_APART[plan.frequency]);
}

function nextTradeDate(plan, closures) {
    const morning = `${scheduledDate(plan)} 08:00`;
    return tradeDateOf(morning > plan.changedAt ? morning : plan.changedAt, closures);
}

function acceptRun(sim, plan, [id, orderNo, status, ...terms]) {
    const { owner, account, fund, cents, withholdingPercent } = plan;
    const day = nextTradeDate(plan, sim.closures);
    agreeOn(`whether a plan of ${owner.name} may run`, plan.state, "active");
    agree(`a plan run of ${owner.name}`, [[scheduledDate(plan), day, dollarText(cents)]], [terms]);
    plan.datesPassed += 1;
    owner.orders.push({
        ...{ id, orderNo, plan, account, fund, cents, withholdingPercent, day },
        type: plan.kind === "aip" ? "buy" : "sell",
        state: status === "held" ? "held" : "accepted",
    });
}

/** For want of shares, at the IRA limit, or as too small a first purchase once sold out. */
function canFail({ kind, account, fund, cents }) {
    return kind === "swp" || account.registration === "ira" || cents < fund.leastFirstCents;
}

/** Call it after anything that can make runs for these owners. */
export async function followPlans(sim, owners = sim.owners) {
    const plans = new Map(owners.flatMap((owner) => owner.plans).map((plan) => [plan.id, plan]));
    const dates = [...plans.values()].map(scheduledDate);
    const runs = await stored(sim.world)`
        select plan_id, id, order_no, status, plan_date, trade_date, amount
        from unnest(${[...plans.keys()]}::uuid[], ${dates}::date[]) as plan (plan_id, next_date)
        join orders using (plan_id) where plan_date >= next_date order by order_no`;
    for (const [planId, ...run] of runs) acceptRun(sim, plans.get(planId), run);

    const mayPause = [...plans.values()].filter((plan) => plan.state === "active" && canFail(plan));
    const paused = await stored(sim.world)`
        select id from plans
        where id = any(${mayPause.map(({ id }) => id)}) and status = 'paused' and pause_reason is not null`;
    for (const [planId] of paused) plans.get(planId).state = "paused";
}

export async function auditPlans({ world, closures }, { owner, through }) {
    const missed = owner.plans.filter(
        (plan) => plan.state === "active" && nextTradeDate(plan, closures) <= through,
    );
    agree(
        `the runs owed to ${owner.name}`,
        missed.map((plan) => [plan.kind, scheduledDate(plan)]),
        [],
    );
    agree(
        `the plans of ${owner.name}`,
        owner.plans.map((plan) => [plan.id, plan.kind, dollarText(plan.cents), plan.state]),
        await stored(world)`select id, kind, amount, status from plans where user_id = ${owner.id}`,
    );
}
