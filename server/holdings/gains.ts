// Realized gains, read alike for the screen and for Form 1099-B.

import { sql } from "kysely";
import { type Gains } from "../../contract/holdings";
import { allowedGain, totalGains } from "../../rules/basis/gainTotals";
import { type Term } from "../../rules/basis/holdingPeriod";
import { type Day, dayOf } from "../../rules/days";
import { type Dollars, type Shares } from "../../rules/money";
import { type Scope, accountsInScope } from "../history/scope";
import { type Services } from "../services";
import { loadFundLookup } from "./fundLookup";

/** Funds report the basis of shares bought from this day on. */
const FIRST_COVERED_DAY = "2012-01-01";

/** A sale or exchange, split as the IRS wants it: by term, and by covered and noncovered shares. */
export interface Sale {
    accountId: string;
    fundId: string;
    date: Day;
    /** Null when the shares were bought on various days. */
    acquired: Day | null;
    term: Term;
    isCovered: boolean;
    shares: Shares;
    proceeds: Dollars;
    basis: Dollars;
    washDisallowed: Dollars;
}

/** Oldest first. */
export async function salesOfYear(
    services: Services,
    accountIds: readonly string[],
    year: number,
): Promise<Sale[]> {
    const { rows } = await sql<Sale>`
        select account_id, fund_id, date, term, acquired >= ${FIRST_COVERED_DAY} as is_covered,
            case when min(acquired) = max(acquired) then min(acquired) end as acquired,
            sum(shares) as shares, sum(proceeds) as proceeds, sum(basis) as basis,
            sum(wash_disallowed) as wash_disallowed
        from gains
        where account_id = any(${accountIds})
            and date between ${dayOf(year, 1, 1)} and ${dayOf(year, 12, 31)}
        group by transaction_id, account_id, fund_id, date, term, is_covered
        order by date, fund_id, min(id)
    `.execute(services.db);
    return rows;
}

export async function listGains(
    services: Services,
    scope: Required<Scope>,
    year: number,
): Promise<Gains> {
    await accountsInScope(services, scope);
    const [sales, fundOf, years] = await Promise.all([
        salesOfYear(services, [scope.accountId], year),
        loadFundLookup(services),
        sql<{ year: number }>`
            select distinct extract(year from date)::integer as year
            from gains where account_id = ${scope.accountId} order by year desc
        `.execute(services.db),
    ]);
    const { shortTerm, longTerm } = totalGains(sales);
    return {
        years: years.rows.map((row) => row.year),
        shortGain: shortTerm,
        longGain: longTerm,
        items: sales.toReversed().map((sale) => ({
            ...sale,
            fundName: fundOf(sale.fundId).name,
            gain: allowedGain(sale),
        })),
    };
}
