// Shareholders starting, editing, pausing, resuming and deleting plans.

import { agreeOn } from "./auditor/agree";
import { daysAfter } from "./auditor/calendar";
import { dollarText } from "./auditor/numbers";
import { followPlans, scheduledDate } from "./auditor/plans";
import { bodyIfAccepted, sendOnce } from "./network";
import { buy, pickPosition, pickWithholding } from "./trading";

const MOST_PLANS = 4;

const livePlans = (owner) => owner.plans.filter((plan) => plan.state !== "ended");
const planCents = (random) => BigInt(random.between(50_00, 1_500_00));

export async function startPlan(sim, owner) {
    if (livePlans(owner).length >= MOST_PLANS) return changePlan(sim, owner);
    const { account, fund } = (await pickPosition(sim, owner)) ?? {};
    if (!account) return buy(sim, owner);

    const { random } = owner;
    const cents = planCents(random);
    const terms = {
        kind: random.pick(["aip", "aip", "swp"]),
        frequency: random.pick(["monthly", "monthly", "monthly", "quarterly", "annually"]),
        startDate: daysAfter(sim.today, random.pick([0, random.between(1, 31)])),
        withholdingPercent: pickWithholding(random),
    };
    const body = {
        ...terms,
        clientId: `request-${(owner.requestCount += 1)}`,
        accountId: account.id,
        fundId: fund.id,
        amount: dollarText(cents),
        bankLinkId: owner.bankLinkId,
    };
    const send = async () => (await sendOnce(owner, { path: "/plans", body }))?.id;
    const id = await send();
    if (!id) return;
    if (random.chance(0.2)) agreeOn("a plan sent twice", id, await send());
    const start = { state: "active", datesPassed: 0, changedAt: sim.now };
    owner.plans.push({ id, owner, account, fund, cents, ...terms, ...start });
}

function pickChange(random, plan) {
    return random.weighted([
        [plan.state === "paused" ? 6 : 2, { state: plan.state === "paused" ? "active" : "paused" }],
        [3, { cents: planCents(random) }],
        [1, { state: "ended" }],
    ]);
}

export async function changePlan(sim, owner) {
    const plan = owner.random.pick(livePlans(owner));
    if (!plan) return startPlan(sim, owner);
    const change = pickChange(owner.random, plan);
    const { state, cents } = change;
    const reply = await (state === "ended"
        ? owner.delete(`/plans/${plan.id}`)
        : owner.patch(`/plans/${plan.id}`, { status: state, amount: cents && dollarText(cents) }));

    // Runs past their cutoff were made first, on the old terms.
    await followPlans(sim, [owner]);
    if (!bodyIfAccepted(reply)) return;
    Object.assign(plan, change, { changedAt: sim.now });
    while (state === "active" && scheduledDate(plan) < sim.today) plan.datesPassed += 1;
}
