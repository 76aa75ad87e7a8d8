// One simulated day: shareholders' visits around the cutoffs, mishaps, and the evening's work.

import pLimit from "p-limit";
import { clearStaffItems, sendPayments, takeReturns } from "./bank";
import {
    correctPastNav,
    declareDistribution,
    loadLateDistribution,
    publishNavs,
    shutExchange,
} from "./market";
import { chargeFee, reviewHolds, runClose, runPlans } from "./office";
import { changePlan, startPlan } from "./planning";
import { buy, cancel, elect, exchange, openAccount, repeatRequest, sell } from "./trading";

const OWNERS_AT_ONCE = 6;
export const ACTIONS_PER_VISIT = 4;

const VISIT_TIMES = [
    ["09:30", "12:59"],
    ["13:00", "15:59", "16:00", "16:05"],
];

const SHAREHOLDER_ACTIONS = [
    [30, buy],
    [22, sell],
    [18, exchange],
    [8, cancel],
    [5, repeatRequest],
    [5, elect],
    [4, openAccount],
    [4, startPlan],
    [4, changePlan],
];

/** With about how often each happens in a year. */
const STAFF_EVENTS = [
    [16, declareDistribution],
    [4, loadLateDistribution],
    [16, correctPastNav],
    [3, shutExchange],
    [40, chargeFee],
];

export function setTime(sim, time) {
    sim.now = `${sim.today} ${time}`;
    sim.world.at(sim.today, ...time.split(":").map(Number));
}

/** Lets all finish before it throws, so that a failure is always the same owner's. */
export async function forOwners(owners, work) {
    const limit = pLimit(OWNERS_AT_ONCE);
    const outcomes = await Promise.allSettled(owners.map((owner) => limit(work, owner)));
    const failure = outcomes.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;
    return outcomes.map(({ value }) => value);
}

function perform(sim, operation, owner) {
    sim.operationCount += 1;
    return operation(sim, owner);
}

async function sometimes(sim, probability, operation) {
    if (sim.random.chance(probability)) await perform(sim, operation);
}

/** Owners act at the same time. Each has random choices of their own, so a run still repeats. */
async function receiveVisits(sim) {
    const visitors = new Set(
        Array.from({ length: sim.pace.visitorsAtOnce }, () => sim.random.pick(sim.owners)),
    );
    await forOwners([...visitors], async (owner) => {
        for (let count = 0; count < ACTIONS_PER_VISIT; count += 1) {
            await perform(sim, owner.random.weighted(SHAREHOLDER_ACTIONS), owner);
        }
    });
}

/** Called twice a day, so that each can come before the close or after it. */
async function staffEvents(sim) {
    for (const [timesAYear, event] of STAFF_EVENTS) {
        await sometimes(sim, Math.min(0.25, timesAYear / sim.pace.daysAYear / 2), event);
    }
    await sometimes(sim, 0.4, takeReturns);
}

export async function liveDay(sim) {
    setTime(sim, "08:00");
    await sometimes(sim, 0.7, runPlans);
    for (const times of VISIT_TIMES) {
        setTime(sim, sim.random.pick(times));
        await receiveVisits(sim);
    }
    await sometimes(sim, 0.5, reviewHolds);
    await staffEvents(sim);

    setTime(sim, "18:00");
    await perform(sim, publishNavs);
    await sometimes(sim, 0.5, reviewHolds);
    const isClosing = sim.random.chance(0.85);
    if (isClosing) await perform(sim, runClose);
    await staffEvents(sim);
    await sometimes(sim, 0.8, sendPayments);
    await sometimes(sim, 0.1, clearStaffItems);
    return { isUpToDate: isClosing && sim.unloadedNavs.length === 0 };
}
