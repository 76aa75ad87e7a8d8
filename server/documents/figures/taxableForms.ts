// The tax forms of individual and joint accounts: 1099-DIV and 1099-B.

import { sql } from "kysely";
import { type Day, dayOf, yearOf } from "../../../rules/days";
import { type Dollars, sum } from "../../../rules/money";
import { type Sale, salesOfYear } from "../../holdings/gains";
import { type Services } from "../../services";
import { type Draft, REPORTING_FLOOR, type ReportedAccount, byAccount } from "./draft";

export interface FundDividends {
    accountId: string;
    fundId: string;
    /** Income and short-term gains, which are taxed alike. */
    ordinary: Dollars;
    capitalGain: Dollars;
}

/** A distribution counts in the year of its ex-date, even when it is paid in January. */
export async function draftDividendForms(
    tx: Services,
    accounts: readonly ReportedAccount[],
    yearEnd: Day,
): Promise<Draft<FundDividends[]>[]> {
    const { rows } = await sql<FundDividends>`
        select account_id, fund_id, sum(amount - long_gain) as ordinary,
            sum(long_gain) as capital_gain
        from standing_transactions
        where account_id = any(${accounts.map(({ id }) => id)}) and kind = 'dividend'
            and date between ${dayOf(yearOf(yearEnd), 1, 1)} and ${yearEnd}
        group by account_id, fund_id order by fund_id
    `.execute(tx.db);
    const dividends = byAccount(rows);
    return accounts.map(({ id }) => {
        const total = sum(dividends(id).flatMap((fund) => [fund.ordinary, fund.capitalGain]));
        return { accountId: id, figures: dividends(id), isRequired: total.gte(REPORTING_FLOOR) };
    });
}

export async function draftSaleForms(
    tx: Services,
    accounts: readonly ReportedAccount[],
    yearEnd: Day,
): Promise<Draft<Sale[]>[]> {
    const ids = accounts.map(({ id }) => id);
    const sales = byAccount(await salesOfYear(tx, ids, yearOf(yearEnd)));
    return ids.map((id) => ({
        accountId: id,
        figures: sales(id),
        isRequired: sales(id).length > 0,
    }));
}
