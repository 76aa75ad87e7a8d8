// What the active plans will do over the coming year.

import type { IraStanding } from "../../../contract/ira";
import type { Plan } from "../../../contract/plans";
import { addMonths, type Day } from "../../../rules/days";
import { type Dollars, sum, toDollars } from "../../../rules/money";
import { type Forecast, forecastRuns, type Run } from "../../../rules/planForecast";
import { PLAN_KINDS, type PlanKind } from "../../../rules/terms";
import { accountOf, type Holdings, valueToCome } from "./planHoldings";

const MONTH_COUNT = 12;

export interface OutlookFacts extends Holdings {
    standing: IraStanding | undefined;
    today: Day;
}

interface Outlook {
    /** The first day of each month. */
    months: Day[];
    /** Only the kinds of plan that run in those months. */
    flows: { kind: PlanKind; amounts: Dollars[]; total: Dollars }[];
}

function monthStart(day: Day): Day {
    return addMonths(day, 0, 1);
}

/** To the end of this month next year. */
export function forecastYear(plans: readonly Plan[], facts: OutlookFacts): Forecast<Plan> {
    const thisYear = facts.standing?.contributionYears[0];

    // This year's limit stands in for next year's.
    function contributionRoom(plan: Plan, year: number): Dollars | undefined {
        if (accountOf(plan, facts)?.registration !== "ira") return undefined;
        return year === thisYear?.year ? thisYear.remaining : thisYear?.limit;
    }

    return forecastRuns(
        plans.filter(({ status }) => status === "active"),
        addMonths(facts.today, MONTH_COUNT, 31),
        { holdingValue: (plan) => valueToCome(plan, facts), contributionRoom },
    );
}

/** Twelve months that start with this one, or with the next once this one's runs are all made. */
export function planOutlook(runs: readonly Run<Plan>[], today: Day): Outlook {
    const skipped = runs.some(({ date }) => monthStart(date) === monthStart(today)) ? 0 : 1;
    const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
        addMonths(today, skipped + index, 1),
    );

    const flows = PLAN_KINDS.map((kind) => {
        const amounts = months.map((month) => {
            const due = runs.filter(
                ({ plan, date }) => plan.kind === kind && monthStart(date) === month,
            );
            return toDollars(sum(due.map(({ plan }) => plan.amount)));
        });
        return { kind, amounts, total: toDollars(sum(amounts)) };
    });
    return { months, flows: flows.filter(({ amounts }) => sum(amounts).gt(0)) };
}
