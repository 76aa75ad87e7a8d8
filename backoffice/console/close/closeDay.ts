// Everything that the daily close's page shows about one business day.

import {
    businessDayThrough,
    type Closures,
    nextBusinessDay,
    previousBusinessDay,
} from "../../../rules/calendar";
import { type Day } from "../../../rules/days";
import { type Nav, toNav } from "../../../rules/money";
import { loadClosures } from "../../../server/calendar/calendar";
import { today } from "../../../server/clock";
import { type CloseStatus, closeStatus } from "../../../server/close/closeStatus";
import { type Services } from "../../../server/services";
import { listApprovals } from "../../../server/staff/approvals";
import { type FundDay, listFundDays } from "../../../server/staff/fundDays";

export interface PricedFund extends FundDay {
    /** A NAV that waits for a second person. */
    askedNav?: Nav;
}

export interface CloseDay {
    day: Day;
    previousDay: Day;
    /** Absent for the day that is still taking orders. */
    nextDay?: Day;
    isPastCutoff: boolean;
    isClosed: boolean;
    /** Orders released after the last close, when no open day is left to take them along. */
    lateOrders: number;
    status: CloseStatus;
    funds: PricedFund[];
}

/** The oldest day that lacks a NAV, else the latest to close, else the one taking orders. */
function dayNeedingStaff(services: Services, status: CloseStatus, closures: Closures): Day {
    const { nextDay, closableThrough, waiting } = status;
    const hasWork = nextDay <= closableThrough || closableThrough === today(services.clock);
    return (
        waiting[0]?.day ?? (hasWork ? closableThrough : nextBusinessDay(closableThrough, closures))
    );
}

async function withAskedNavs(
    services: Services,
    day: Day,
    funds: FundDay[],
): Promise<PricedFund[]> {
    const approvals = await listApprovals(services, { status: "waiting" });
    const asked = approvals.flatMap(({ request }) =>
        request.kind === "navs" ? request.entries : [],
    );
    return funds.map((fund) => {
        const entry = asked.find((each) => each.day === day && each.ticker === fund.ticker);
        return fund.nav ? fund : { ...fund, askedNav: entry && toNav(entry.nav) };
    });
}

export async function loadCloseDay(services: Services, wanted?: Day): Promise<CloseDay> {
    const [status, closures] = await Promise.all([closeStatus(services), loadClosures(services)]);
    const day = wanted
        ? businessDayThrough(wanted, closures)
        : dayNeedingStaff(services, status, closures);
    const isPastCutoff = day <= status.closableThrough;
    const isUpToDate = status.nextDay > status.closableThrough && status.waiting.length === 0;
    return {
        day,
        previousDay: previousBusinessDay(day, closures),
        nextDay: isPastCutoff ? nextBusinessDay(day, closures) : undefined,
        isPastCutoff,
        isClosed: status.lastClosed !== undefined && day <= status.lastClosed,
        lateOrders: isUpToDate ? status.submitted + status.priced : 0,
        status,
        funds: await withAskedNavs(services, day, await listFundDays(services, day)),
    };
}

export function countOrders(funds: readonly FundDay[], which: "orders" | "ready"): number {
    return funds.reduce((count, fund) => count + fund[which], 0);
}
