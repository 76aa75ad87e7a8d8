// What counts as money in, and what a holding was worth on a past day. Charts and statements both
// read here, so they cannot disagree.

import { type RawBuilder, sql } from "kysely";
import { type Day } from "../../rules/days";
import { type Dollars, type Nav, type Shares, valueOf } from "../../rules/money";
import { type Services } from "../services";

/**
 * What a transaction named `entry` put into its holding. A dividend taken in cash is money out;
 * one reinvested, like a fee, is part of earnings. An exchange's two legs cancel when summed.
 */
export const MONEY_IN = sql<Dollars>`
    case
        when entry.kind = 'dividend' and entry.shares = 0 then -entry.amount
        when entry.kind in ('dividend', 'fee') then 0.00
        else entry.amount
    end`;

/**
 * The last price by `day` for a row named `held`. An imported lot may be older than the fund's
 * first NAV, and until then its own cost is the only price there is.
 */
export function priceOn(day: Day | RawBuilder<Day>): RawBuilder<Nav> {
    return sql`coalesce(
        (select nav from navs
            where fund_id = held.fund_id and date <= ${day} order by date desc limit 1),
        (select price from transactions
            where account_id = held.account_id and fund_id = held.fund_id and date <= ${day}
            order by date desc, seq desc limit 1)
    )`;
}

export interface PastHolding {
    accountId: string;
    fundId: string;
    shares: Shares;
    nav: Nav;
    value: Dollars;
}

/** Works back from today's positions, so its cost does not grow with an account's age. */
export async function holdingsOn(
    services: Services,
    accountIds: readonly string[],
    day: Day,
): Promise<PastHolding[]> {
    const { rows } = await sql<Omit<PastHolding, "value">>`
        with held as materialized (
            select account_id, fund_id, shares - (
                select coalesce(sum(shares), 0) from transactions
                where account_id = positions.account_id and fund_id = positions.fund_id
                    and date > ${day}
            ) as shares
            from positions where account_id = any(${accountIds})
        )
        select held.*, ${priceOn(day)} as nav from held where shares > 0 order by fund_id
    `.execute(services.db);
    return rows.map((row) => ({ ...row, value: valueOf(row.shares, row.nav) }));
}
