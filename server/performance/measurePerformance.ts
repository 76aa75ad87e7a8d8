// "Did I make money?": value against net money in, worked out from the ledger at each request, so
// it is right the moment a close or a correction commits.

import Big from "big.js";
import { sql } from "kysely";
import { type ChartRange, type Performance } from "../../contract/performance";
import { type Day } from "../../rules/days";
import { toDollars } from "../../rules/money";
import { type CashFlow, personalReturn } from "../../rules/returns";
import { today } from "../clock";
import { type Scope, accountsInScope, inScope } from "../history/scope";
import { type Services } from "../services";
import { chartDays, openingDay } from "./chartDays";
import { MONEY_IN, priceOn } from "./valuation";

interface Series {
    points: Performance["points"];
    flows: CashFlow[];
}

const NOTHING = { value: "0.00", netMoneyIn: "0.00" };

/** From the first transaction to the newest price of any fund ever held. */
async function lifespan(
    services: Services,
    { userId, accountId }: Scope,
): Promise<{ firstDay: Day; lastDay: Day } | undefined> {
    const owned = inScope({ userId, accountId });
    const { rows } = await sql<{ firstDay: Day; lastDay: Day }>`
        select date as first_day, greatest(
            (select max(date) from transactions entry where ${owned}),
            (select max(nav_date) from (
                select user_id, account_id, nav_date from accounts
                join positions on account_id = accounts.id join funds on funds.id = fund_id
            ) entry where ${owned})
        ) as last_day
        from standing_transactions entry where ${owned} order by date limit 1
    `.execute(services.db);
    return rows[0];
}

// One statement, so that a close committing meanwhile is seen by all of it or none. Transactions
// are summed into the steps between chart days, and only those days are priced.
async function loadSeries(services: Services, scope: Scope, days: Day[]): Promise<Series> {
    const { rows } = await sql<Series>`
        with moves as materialized (
            select date, account_id, fund_id, shares, ${MONEY_IN} as money_in
            from transactions entry where ${inScope(scope)} and date <= ${days.at(-1)}
        ), steps as (
            select width_bucket(date - 1, ${days}::date[]) + 1 as step, account_id, fund_id,
                sum(shares) as shares, sum(money_in) as money_in
            from moves group by 1, 2, 3
        ), held as (
            select account_id, fund_id, step as first_step,
                lead(step - 1, 1, ${days.length}::integer) over so_far as last_step,
                sum(shares) over so_far as shares, sum(money_in) over so_far as money_in
            from steps window so_far as (partition by account_id, fund_id order by step)
        ), points as (
            select day as date, sum(money_in)::text as "netMoneyIn",
                sum(round(shares * ${priceOn(sql`day`)}, 2))::text as value
            from held, unnest((${days}::date[])[first_step : last_step]) as day
            group by day
        ), flows as (
            select date, -sum(money_in) as amount from moves
            where date >= ${days[0]} and money_in <> 0 group by date
        )
        select (select json_agg(points order by date) from points) as points,
            (select coalesce(json_agg(flows), '[]') from flows) as flows
    `.execute(services.db);
    return rows[0] ?? { points: [], flows: [] };
}

/** With `opensHolding`, the first point is a balance brought forward and not the first purchase. */
function summarize({ points, flows }: Series, opensHolding: boolean): Performance {
    const opening = opensHolding ? points[0] : undefined;
    const closing = points.at(-1);
    const flowsInRange = flows.filter((flow) => flow.date !== opening?.date);
    if (opening) flowsInRange.push({ date: opening.date, amount: -Number(opening.value) });
    if (closing) flowsInRange.push({ date: closing.date, amount: Number(closing.value) });

    const [start, end] = [opening ?? NOTHING, closing ?? NOTHING];
    const netMoneyIn = new Big(end.netMoneyIn).minus(start.netMoneyIn);
    return {
        openingValue: start.value,
        value: end.value,
        netMoneyIn: toDollars(netMoneyIn),
        earnings: toDollars(new Big(end.value).minus(start.value).minus(netMoneyIn)),
        ...personalReturn(flowsInRange),
        points,
    };
}

export async function measurePerformance(
    services: Services,
    scope: Scope,
    range: ChartRange,
): Promise<Performance> {
    const span = await lifespan(services, scope);
    if (!span) {
        await accountsInScope(services, scope);
        return summarize({ points: [], flows: [] }, false);
    }
    const opensOn = openingDay(range, span.lastDay, today(services.clock));
    const opensHolding = opensOn !== null && opensOn >= span.firstDay;
    const days = chartDays(opensHolding ? opensOn : span.firstDay, span.lastDay);
    return summarize(await loadSeries(services, scope, days), opensHolding);
}
