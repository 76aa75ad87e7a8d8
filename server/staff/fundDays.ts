import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { type Dollars, type Nav } from "../../rules/money";
import { type Services } from "../services";

/** One fund on one business day. Held orders are left out, and those not priced are estimates. */
export interface FundDay {
    ticker: string;
    name: string;
    nav: Nav | null;
    previousNav: Nav | null;
    /** An exchange counts for the fund that it leaves. */
    orders: number;
    unsettled: number;
    /** Unsettled orders that have every NAV they need. */
    ready: number;
    moneyIn: Dollars;
    moneyOut: Dollars;
}

export async function listFundDays(services: Services, day: Day): Promise<FundDay[]> {
    const { rows } = await sql<FundDay>`
        with prices as (select fund_id, nav from navs where date = ${day}),
        flows as (
            select fund_id, to_fund_id, type, count(*) as orders,
                count(*) filter (where status <> 'settled') as unsettled,
                sum(coalesce(priced_amount, estimated_amount)) as amount,
                array[fund_id, coalesce(to_fund_id, fund_id)] <@ array(select fund_id from prices) as is_ready
            from orders where trade_date = ${day} and status in ('submitted', 'priced', 'settled')
            group by fund_id, to_fund_id, type
        )
        select ticker, name, own.*,
            (select nav from prices where fund_id = funds.id) as nav,
            (select nav from navs where fund_id = funds.id and date < ${day}
                order by date desc limit 1) as previous_nav,
            (select coalesce(sum(amount), 0) from flows
                where to_fund_id = funds.id or type = 'buy' and fund_id = funds.id) as money_in
        from funds, lateral (
            select coalesce(sum(orders), 0)::int as orders,
                coalesce(sum(unsettled), 0)::int as unsettled,
                coalesce(sum(unsettled) filter (where is_ready), 0)::int as ready,
                coalesce(sum(amount) filter (where type <> 'buy'), 0) as money_out
            from flows where fund_id = funds.id
        ) own
        order by name
    `.execute(services.db);
    return rows;
}
