// Home: every account with its holdings at the latest NAVs. It is one query, which reads positions
// and the newest day's transactions, so a long history costs it nothing.

import Big from "big.js";
import { sql } from "kysely";
import { type Account, type Portfolio, type Position } from "../../contract/accounts";
import { dayChangeOf, type PricedHolding } from "../../rules/dayChange";
import { type Dollars, type Shares, sum, toDollars, valueOf } from "../../rules/money";
import { availableShares } from "../../rules/orders/size";
import { IS_OPEN, RESERVED_SHARES } from "../orders/openOrders";
import { type Services } from "../services";

interface HoldingRow extends PricedHolding {
    fundId: string;
    fundName: string;
    ticker: string;
    shares: Shares;
    reservedShares: Shares;
    costBasis: Dollars;
}

interface AccountRow extends Omit<Account, "value" | "costBasis" | "positions"> {
    holdings: HoldingRow[];
}

// A holding sold out on the newest day is still part of that day's change.
const HOLDINGS = sql`(
    select coalesce(json_agg(json_build_object(
        'fundId', funds.id, 'fundName', name, 'ticker', ticker,
        'nav', nav::text, 'navDate', nav_date, 'previousNav', previous_nav::text,
        'shares', shares::text, 'openingShares', (shares - traded)::text,
        'reservedShares', ${RESERVED_SHARES}::text, 'costBasis', cost_basis::text,
        'distributed', (
            select (income + short_gain + long_gain)::text from distributions
            where fund_id = funds.id and ex_date = nav_date
        )
    ) order by shares * nav desc, name), '[]')
    from positions
    join funds on funds.id = fund_id
    cross join lateral (
        select coalesce(sum(shares), 0) as traded from transactions
        where account_id = positions.account_id and date = nav_date and fund_id = funds.id
    ) newest_day
    where account_id = accounts.id and (shares > 0 or traded <> 0)
)`;

const OPEN_ORDER_COUNT = sql`(
    (select count(*) from orders where account_id = accounts.id and ${IS_OPEN})
    + (select count(*) filter (where to_account_id = accounts.id and account_id <> accounts.id)
        from orders where user_id = accounts.user_id and type <> 'buy' and ${IS_OPEN})
)::integer`;

function positionOf(holding: HoldingRow): Position {
    const { fundId, fundName, ticker, shares, nav, navDate, costBasis } = holding;
    const available = availableShares(shares, holding.reservedShares);
    const value = valueOf(shares, nav);
    const availableValue = available === shares ? value : valueOf(available, nav);
    return {
        fundId,
        fundName,
        ticker,
        shares,
        availableShares: available,
        nav,
        navDate,
        value,
        availableValue,
        costBasis,
    };
}

function accountOf({ holdings, ...account }: AccountRow): Account {
    const positions = holdings.filter(({ shares }) => new Big(shares).gt(0)).map(positionOf);
    return {
        value: toDollars(sum(positions.map(({ value }) => value))),
        costBasis: toDollars(sum(positions.map(({ costBasis }) => costBasis))),
        positions,
        ...account,
    };
}

export async function loadPortfolio(services: Services, userId: string): Promise<Portfolio> {
    const { rows } = await sql<AccountRow>`
        select id, account_no, registration, co_owner_name, status,
            ${OPEN_ORDER_COUNT} as open_order_count, ${HOLDINGS} as holdings
        from accounts where user_id = ${userId}
        order by status = 'closed', opened_at desc, account_no desc
    `.execute(services.db);
    const items = rows.map(accountOf);
    return {
        totalValue: toDollars(sum(items.map(({ value }) => value))),
        ...dayChangeOf(rows.flatMap(({ holdings }) => holdings)),
        items,
    };
}
