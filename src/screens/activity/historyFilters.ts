// What the search field and the chips over a history offer, and the query that they add up to.

import type { HistoryFilter } from "../../../contract/history";
import { addDays, type Day, dayOf, yearOf } from "../../../rules/days";
import { formatDay } from "../../../rules/format";
import type { Option } from "../../components/choices/option";

export type Period = "all" | "30" | "90" | "thisYear" | "lastYear" | "custom";

/** Both ends count. An end that is "" is open. */
export interface DayRange {
    from: Day;
    to: Day;
}

export interface HistoryChoices extends DayRange {
    period: Period;
    type: NonNullable<HistoryFilter["type"]> | "all";
    fundId: string;
}

export const NO_FILTERS: HistoryChoices = {
    period: "all",
    from: "",
    to: "",
    type: "all",
    fundId: "all",
};

export const PERIOD_OPTIONS: Option<Period>[] = [
    { value: "all", label: "All dates" },
    { value: "30", label: "Last 30 days" },
    { value: "90", label: "Last 90 days" },
    { value: "thisYear", label: "This year" },
    { value: "lastYear", label: "Last year" },
];

export const KIND_OPTIONS: Option<HistoryChoices["type"]>[] = [
    { value: "all", label: "All types" },
    { value: "purchase", label: "Purchases" },
    { value: "redemption", label: "Sales" },
    { value: "exchange", label: "Exchanges" },
    { value: "dividend", label: "Dividends" },
    { value: "fee", label: "Fees" },
];

export function daysOfPeriod(period: Period, today: Day): DayRange {
    const year = yearOf(today);
    switch (period) {
        case "30":
        case "90":
            return { from: addDays(today, -Number(period)), to: "" };
        case "thisYear":
            return { from: dayOf(year, 1, 1), to: "" };
        case "lastYear":
            return { from: dayOf(year - 1, 1, 1), to: dayOf(year - 1, 12, 31) };
        default:
            return { from: "", to: "" };
    }
}

export function rangeWords({ from, to }: DayRange): string {
    if (from && to) return `${formatDay(from)} to ${formatDay(to)}`;
    return from ? `From ${formatDay(from)}` : `Through ${formatDay(to)}`;
}

/** Holds only what narrows the history, so an unfiltered one is `{}`. */
export function toHistoryFilter(
    { from, to, type, fundId }: HistoryChoices,
    search: string,
): HistoryFilter {
    return {
        ...(from && { from }),
        ...(to && { to }),
        ...(type !== "all" && { type }),
        ...(fundId !== "all" && { fundId }),
        ...(search && { search }),
    };
}
