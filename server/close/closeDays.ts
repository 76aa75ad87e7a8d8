// The daily close. It keeps no note of how far it got: each step looks for the work that is left,
// oldest day first, so it can be repeated, killed, run from two places, or left for a month.

import { sql } from "kysely";
import {
    businessDayFrom,
    businessDayThrough,
    type Closures,
    formatCutoff,
} from "../../rules/calendar";
import { addDays, type Day } from "../../rules/days";
import { formatDay } from "../../rules/format";
import { fieldRefusal } from "../../rules/refusal";
import { loadClosures } from "../calendar/calendar";
import { cutoffOn } from "../calendar/cutoff";
import { type Progress } from "../db/batches";
import { lastClosedDay } from "../ledger/closedDays";
import { lockAllBooksIfInTransaction } from "../ledger/locks";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { reverseUnfundedPurchases } from "../payments/unfunded";
import { runDuePlans } from "../plans/runPlans";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { bookDay, type DaySummary } from "./bookDay";
import { type MissingNav, missingNavs } from "./closeStatus";
import { markClosed } from "./markClosed";

export interface CloseSummary {
    /** Earlier than the day asked for while a NAV is missing. */
    lastClosed: Day | undefined;
    /** The days on which this run booked anything. */
    days: DaySummary[];
    waiting: MissingNav[];
}

/**
 * The first day later than `after` with an order, a distribution or a plan to see to. The very
 * first close also stops on the day of an import, since statements start from the first closed day.
 */
async function nextDayWithWork(
    services: Services,
    closures: Closures,
    after?: Day,
): Promise<Day | undefined> {
    const from = after ? addDays(after, 1) : "-infinity";
    const { rows } = await sql<{ day: Day | null }>`
        select least(
            (select min(trade_date) from orders
                where status in ('submitted', 'priced') and trade_date >= ${from}),
            (select min(ex_date) from distributions where paid_at is null and ex_date >= ${from}),
            (select greatest(next_date, ${from}) from plans
                where status = 'active' order by next_date limit 1),
            (select min(opened_on) from positions
                where opened_on >= ${from} and not exists (select from closed_days))
        ) as day
    `.execute(services.db);
    const day = rows[0]?.day;
    return day ? businessDayFrom(day, closures) : undefined;
}

function lastDayToClose(services: Services, through: Day, closures: Closures): Day {
    const day = businessDayThrough(through, closures);
    if (services.clock.now() < cutoffOn(day)) {
        const message = `${formatDay(day)} cannot be closed before its cutoff, ${formatCutoff(day)}.`;
        refuse(fieldRefusal("before_cutoff", "through", message));
    }
    return day;
}

/** `chunkSize` is about how many orders and dividends share a commit. */
export async function closeThrough(
    services: Services,
    through: Day,
    by: StaffAction,
    onProgress?: Progress,
    chunkSize?: number,
): Promise<CloseSummary> {
    const closures = await loadClosures(services);
    const lastDay = lastDayToClose(services, through, closures);
    await lockAllBooksIfInTransaction(services);
    await recordStaffAction(services, by, { detail: `Ran the close through ${lastDay}.` });

    const days: DaySummary[] = [];
    let day = await nextDayWithWork(services, closures);
    while (day && day <= lastDay) {
        await runDuePlans(services, day, onProgress, chunkSize);
        days.push(await bookDay(services, day, { onProgress, chunkSize }));
        if (day < lastDay) await markClosed(services, day);
        day = await nextDayWithWork(services, closures, day);
    }
    await markClosed(services, lastDay);
    await reverseUnfundedPurchases(services);

    return {
        lastClosed: await lastClosedDay(services),
        days: days.filter((booked) => booked.ordersSettled + booked.dividendsPaid > 0),
        waiting: await missingNavs(services, lastDay),
    };
}
