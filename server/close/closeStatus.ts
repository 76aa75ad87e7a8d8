// Where the close stands, and what it is waiting for.

import { type RawBuilder, sql } from "kysely";
import { nextBusinessDay } from "../../rules/calendar";
import { type Day } from "../../rules/days";
import { type OrderStatus } from "../../rules/terms";
import { loadClosures } from "../calendar/calendar";
import { lastCutoffDay } from "../calendar/cutoff";
import { countOf } from "../db/countOf";
import { lastClosedDay } from "../ledger/closedDays";
import { type Services } from "../services";

/** A NAV that orders or a distribution cannot do without. */
export interface MissingNav {
    day: Day;
    fundId: string;
    ticker: string;
    orders: number;
    hasDistribution: boolean;
}

/** Counts of the orders dated through `closableThrough`. */
interface Unsettled {
    submitted: number;
    priced: number;
}

export interface CloseStatus extends Unsettled {
    lastClosed: Day | undefined;
    /** The first day not closed. Later than `closableThrough` when the close is up to date. */
    nextDay: Day;
    /** The latest business day whose cutoff has passed. */
    closableThrough: Day;
    waiting: MissingNav[];
}

export async function missingNavs(services: Services, through: Day): Promise<MissingNav[]> {
    const { rows } = await sql<MissingNav>`
        select day, fund_id, ticker, count(order_id)::integer as orders,
            bool_or(order_id is null) as has_distribution
        from (
            select trade_date as day, unnest(array[fund_id, to_fund_id]) as fund_id, id as order_id
            from orders where status = 'submitted' and trade_date <= ${through}
            union all
            select ex_date, fund_id, null from distributions
            where paid_at is null and ex_date <= ${through}
        ) need
        join funds on funds.id = fund_id
        where not exists (select from navs where fund_id = need.fund_id and date = day)
        group by day, fund_id, ticker
        having count(order_id) > 0
            or exists (select from dividends_owed where fund_id = need.fund_id and ex_date = day)
        order by day, ticker
    `.execute(services.db);
    return rows;
}

function countUnsettled(services: Services, through: Day): Promise<Unsettled> {
    const countOrders = (status: OrderStatus): RawBuilder<number> =>
        countOf(sql`orders where status = ${sql.lit(status)} and trade_date <= ${through}`);
    return services.db
        .selectNoFrom([
            countOrders("submitted").as("submitted"),
            countOrders("priced").as("priced"),
        ])
        .executeTakeFirstOrThrow();
}

export async function closeStatus(services: Services): Promise<CloseStatus> {
    const closures = await loadClosures(services);
    const closableThrough = lastCutoffDay(services.clock.now(), closures);
    const lastClosed = await lastClosedDay(services);
    return {
        lastClosed,
        nextDay: lastClosed ? nextBusinessDay(lastClosed, closures) : closableThrough,
        closableThrough,
        ...(await countUnsettled(services, closableThrough)),
        waiting: await missingNavs(services, closableThrough),
    };
}
