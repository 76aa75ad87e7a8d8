// Which days a chart shows.

import { type ChartRange } from "../../contract/performance";
import { type Day, addDays, addMonths, dayOf, daysBetween, yearOf } from "../../rules/days";

/** About one for every three points of a phone's width. */
const MOST_POINTS = 130;

const MONTHS_IN_RANGE = { "1m": 1, "1y": 12, "5y": 60 };

/** The day whose close opens a range that ends on `lastDay`, or null for all time. */
export function openingDay(range: ChartRange, lastDay: Day, today: Day): Day | null {
    if (range === "all") return null;
    if (range !== "ytd") return addMonths(lastDay, -MONTHS_IN_RANGE[range]);
    const lastYearEnd = dayOf(yearOf(today), 1, 0);
    return lastYearEnd < lastDay ? lastYearEnd : lastDay;
}

/** Evenly spaced days, with both ends among them. */
export function chartDays(firstDay: Day, lastDay: Day): Day[] {
    const span = daysBetween(firstDay, lastDay);
    const steps = Math.min(span, MOST_POINTS - 1);
    const earlierDays = Array.from({ length: steps }, (_, step) =>
        addDays(firstDay, Math.round((step * span) / steps)),
    );
    return [...earlierDays, lastDay];
}
