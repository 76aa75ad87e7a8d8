// When statements and tax forms are issued. Each form for each period is one run over all accounts.

import { type Day, dayOf, yearOf } from "../../rules/days";
import { filingDay } from "../../rules/ira";
import { type Edition, type PeriodicForm, TAX_FORMS } from "./forms";

export type Run = Edition<PeriodicForm>;

/** The last day whose trades can change the run's figures. */
export function finalAfter({ form, date }: Run): Day {
    // A purchase 30 days later can still wash a loss of 31 December.
    if (form === "1099-B") return dayOf(yearOf(date) + 1, 1, 30);
    return form === "5498" ? filingDay(yearOf(date)) : date;
}

function dueOn(run: Run): Day {
    // Owed by 31 January: this leaves a fortnight for late distributions, and one for the mail.
    const isMidJanuaryForm = run.form === "1099-DIV" || run.form === "1099-R";
    return isMidJanuaryForm ? dayOf(yearOf(run.date) + 1, 1, 15) : finalAfter(run);
}

function runsOfYear(year: number): Run[] {
    const quarterEnds = [3, 6, 9, 12].map((month) => dayOf(year, month + 1, 0));
    return [
        ...quarterEnds.map((date): Run => ({ form: "statement", date })),
        ...TAX_FORMS.map((form) => ({ form, date: dayOf(year, 12, 31) })),
    ];
}

/** Every run due by `throughDay` on books that began on `firstDay`, earliest period first. */
export function runsDue(firstDay: Day, throughDay: Day): Run[] {
    const runs: Run[] = [];
    for (let year = yearOf(firstDay) - 1; year <= yearOf(throughDay); year += 1) {
        runs.push(...runsOfYear(year));
    }
    return runs.filter((run) => finalAfter(run) >= firstDay && dueOn(run) <= throughDay);
}
