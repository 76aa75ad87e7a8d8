// What the active plans will do over the coming year.

import type { Plan } from "../../../contract/plans";
import { addMonths, type Day } from "../../../rules/days";
import { type Dollars, sum, toDollars } from "../../../rules/money";
import { scheduleOf, upcomingDates } from "../../../rules/plans";
import { PLAN_KINDS, type PlanKind } from "../../../rules/terms";

const MONTH_COUNT = 12;

export interface UpcomingRun {
    plan: Plan;
    date: Day;
}

export interface Outlook {
    /** The first day of each month. */
    months: Day[];
    /** Only the kinds of plan that run in those months. */
    flows: { kind: PlanKind; amounts: Dollars[]; total: Dollars }[];
}

function monthStart(day: Day): Day {
    return addMonths(day, 0, 1);
}

/** Soonest first, to the end of this month next year. */
export function upcomingRuns(plans: readonly Plan[], today: Day): UpcomingRun[] {
    const through = addMonths(today, MONTH_COUNT, 31);
    return plans
        .filter(({ status }) => status === "active")
        .flatMap((plan) => upcomingDates(scheduleOf(plan), through).map((date) => ({ plan, date })))
        .sort((first, second) => first.date.localeCompare(second.date));
}

/** Twelve months that start with this one, or with the next once this one's runs are all made. */
export function planOutlook(plans: readonly Plan[], today: Day): Outlook {
    const runs = upcomingRuns(plans, today).map(({ plan, date }) => ({
        plan,
        month: monthStart(date),
    }));
    const skipped = runs.some(({ month }) => month === monthStart(today)) ? 0 : 1;
    const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
        addMonths(today, skipped + index, 1),
    );

    const flows = PLAN_KINDS.map((kind) => {
        const amounts = months.map((month) => {
            const due = runs.filter((run) => run.month === month && run.plan.kind === kind);
            return toDollars(sum(due.map(({ plan }) => plan.amount)));
        });
        return { kind, amounts, total: toDollars(sum(amounts)) };
    });
    return { months, flows: flows.filter(({ amounts }) => sum(amounts).gt(0)) };
}
