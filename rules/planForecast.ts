// The runs that plans will make if prices stay as they are. A plan pauses at the first run that its
// holding or its owner's IRA limit cannot bear, so that run and those after it are not counted.

import Big from "big.js";
import { type Day, yearOf } from "./days";
import { type Dollars } from "./money";
import { type PlanDates, scheduleOf, upcomingDates } from "./plans";
import { type PlanKind } from "./terms";

interface PlanTerms extends PlanDates {
    kind: PlanKind;
    accountId: string;
    fundId: string;
    amount: Dollars;
}

interface Means<Plan> {
    /** What the plan's holding is worth before the first run. */
    holdingValue: (plan: Plan) => Dollars;
    /** What is left of a year's IRA limit. Undefined for a plan that is not in an IRA. */
    contributionRoom?: (plan: Plan, year: number) => Dollars | undefined;
}

export interface Run<Plan> {
    plan: Plan;
    date: Day;
}

export interface Forecast<Plan> {
    /** Soonest first. */
    runs: Run<Plan>[];
    /** The run at which a plan would pause, for each plan that would. */
    pauses: Run<Plan>[];
}

/** A day's sales are priced before its purchases, so these cannot pay for them. */
function inPricingOrder(first: Run<PlanTerms>, second: Run<PlanTerms>): number {
    const buysLast = Number(first.plan.kind === "aip") - Number(second.plan.kind === "aip");
    return first.date.localeCompare(second.date) || buysLast;
}

/** Takes active plans newest first, as they are listed. On any one day the oldest runs first. */
export function forecastRuns<Plan extends PlanTerms>(
    plans: readonly Plan[],
    through: Day,
    means: Means<Plan>,
): Forecast<Plan> {
    const values = new Map<string, Big>();
    const contributed = new Map<number, Big>();

    function contribute({ plan, date }: Run<Plan>): boolean {
        const year = yearOf(date);
        const room = means.contributionRoom?.(plan, year);
        if (room === undefined) return true;
        const total = new Big(plan.amount).plus(contributed.get(year) ?? 0);
        if (total.gt(room)) return false;
        contributed.set(year, total);
        return true;
    }

    function make(run: Run<Plan>): boolean {
        const { kind, accountId, fundId, amount } = run.plan;
        const holding = `${accountId} ${fundId}`;
        const value = values.get(holding) ?? new Big(means.holdingValue(run.plan));
        const canRun = kind === "aip" ? contribute(run) : value.gte(amount);
        if (canRun) values.set(holding, kind === "aip" ? value.plus(amount) : value.minus(amount));
        return canRun;
    }

    const scheduled = [...plans]
        .reverse()
        .flatMap((plan) => upcomingDates(scheduleOf(plan), through).map((date) => ({ plan, date })))
        .sort(inPricingOrder);
    const forecast: Forecast<Plan> = { runs: [], pauses: [] };
    for (const run of scheduled) {
        const isPaused = forecast.pauses.some(({ plan }) => plan === run.plan);
        if (!isPaused) forecast[make(run) ? "runs" : "pauses"].push(run);
    }
    return forecast;
}
