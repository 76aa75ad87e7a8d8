// Fragments of SQL about orders that are still under way. Statuses are written out and not passed
// as parameters, since only then can a prepared statement use the indexes of open orders.

import { type RawBuilder, sql } from "kysely";
import { type Dollars, type Shares } from "../../rules/money";

export const IS_OPEN = sql<boolean>`orders.status in ('submitted', 'held', 'priced')`;

export const IS_UNPRICED = sql<boolean>`orders.status in ('submitted', 'held')`;

export const IS_ENDED = sql<boolean>`orders.status in ('cancelled', 'rejected')`;

/** An order's worth at its own price if it has one, or else at the latest NAV. */
export const ORDER_VALUE = sql<Dollars>`coalesce(
    orders.priced_amount,
    orders.amount,
    round(orders.shares * (select nav from funds where id = orders.fund_id), 2),
    orders.estimated_amount
)`;

/** What open sales and exchanges claim of a row of `positions`, joined to its row of `funds`. */
export const RESERVED_SHARES = sql<Shares>`(
    select coalesce(sum(coalesce(orders.shares, round(amount / funds.nav, 4), positions.shares)), 0)
    from orders
    where account_id = positions.account_id and fund_id = positions.fund_id
        and type in ('sell', 'exchange') and ${IS_UNPRICED}
)`;

/** The ids of the funds that open purchases and exchanges will add to an account. */
export function fundsOnOrder(
    userId: RawBuilder<unknown>,
    accountId: RawBuilder<unknown>,
): RawBuilder<string> {
    return sql`(
        select fund_id from orders where account_id = ${accountId} and type = 'buy' and ${IS_OPEN}
        union all
        select to_fund_id from orders
        where user_id = ${userId} and type <> 'buy' and to_account_id = ${accountId} and ${IS_OPEN}
    )`;
}
