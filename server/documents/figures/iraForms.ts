// The tax forms of an IRA: 1099-R for what came out, 5498 for what went in and what it was worth.
// Exchanges and reinvested dividends stay inside it, and appear on neither.

import { sql } from "kysely";
import { type Day, dayOf, yearOf } from "../../../rules/days";
import { distributionDeadline, distributionDue, isEarlyWithdrawal } from "../../../rules/ira";
import { type Dollars, sum, toDollars } from "../../../rules/money";
import { MONEY_IN, holdingsOn } from "../../performance/valuation";
import { type Services } from "../../services";
import { type Draft, REPORTING_FLOOR, type ReportedAccount, byAccount } from "./draft";

export interface WithdrawalFigures {
    /** Two in the year that the owner turns 59½, since each code is reported apart. */
    parts: { isEarly: boolean; gross: Dollars; withheld: Dollars }[];
    emptiedAccount: boolean;
}

export interface ContributionFigures {
    contributions: Dollars;
    rollovers: Dollars;
    yearEndValue: Dollars;
    requiredNextYear: { amount: Dollars; deadline: Day } | null;
}

interface Withdrawal {
    accountId: string;
    date: Day;
    gross: Dollars;
    withheld: Dollars;
}

function partsByAge(withdrawals: Withdrawal[], birthDate: Day): WithdrawalFigures["parts"] {
    return [true, false].flatMap((isEarly) => {
        const part = withdrawals.filter(
            ({ date }) => isEarlyWithdrawal(birthDate, date) === isEarly,
        );
        if (part.length === 0) return [];
        return {
            isEarly,
            gross: toDollars(sum(part.map(({ gross }) => gross))),
            withheld: toDollars(sum(part.map(({ withheld }) => withheld))),
        };
    });
}

export async function draftWithdrawalForms(
    tx: Services,
    accounts: readonly ReportedAccount[],
    yearEnd: Day,
): Promise<Draft<WithdrawalFigures>[]> {
    const ids = accounts.map(({ id }) => id);
    const { rows } = await sql<Withdrawal>`
        select account_id, date, -${MONEY_IN} as gross, withheld
        from standing_transactions entry
        where account_id = any(${ids}) and kind in ('redemption', 'dividend') and ${MONEY_IN} < 0
            and date between ${dayOf(yearOf(yearEnd), 1, 1)} and ${yearEnd}
    `.execute(tx.db);
    const withdrawals = byAccount(rows);
    const holdings = byAccount(await holdingsOn(tx, ids, yearEnd));
    return accounts.map(({ id, birthDate }) => {
        const parts = partsByAge(withdrawals(id), birthDate);
        const isRequired =
            sum(parts.map(({ gross }) => gross)).gte(REPORTING_FLOOR) ||
            sum(parts.map(({ withheld }) => withheld)).gt(0);
        const emptiedAccount = holdings(id).length === 0;
        return { accountId: id, figures: { parts, emptiedAccount }, isRequired };
    });
}

export function requiredAfter(
    yearEnd: Day,
    birthDate: Day,
    yearEndValue: Dollars,
): ContributionFigures["requiredNextYear"] {
    const nextYear = yearOf(yearEnd) + 1;
    const amount = distributionDue(birthDate, nextYear, yearEndValue);
    return amount === null ? null : { amount, deadline: distributionDeadline(birthDate, nextYear) };
}

/** A contribution counts for the year that its owner named, and a rollover when it arrives. */
export async function draftContributionForms(
    tx: Services,
    accounts: readonly ReportedAccount[],
    yearEnd: Day,
): Promise<Draft<ContributionFigures>[]> {
    const ids = accounts.map(({ id }) => id);
    const year = yearOf(yearEnd);
    const { rows } = await sql<{ accountId: string; isRollover: boolean; total: Dollars }>`
        select entry.account_id, is_rollover, sum(entry.amount) as total
        from standing_transactions entry join orders on orders.id = entry.order_id
        where entry.account_id = any(${ids}) and kind = 'purchase' and date >= ${dayOf(year, 1, 1)}
            and coalesce(contribution_year, extract(year from date)) = ${year}
        group by entry.account_id, is_rollover
    `.execute(tx.db);
    const deposits = byAccount(rows);
    const holdings = byAccount(await holdingsOn(tx, ids, yearEnd));
    return accounts.map(({ id, birthDate, openedOn }) => {
        const yearEndValue = toDollars(sum(holdings(id).map(({ value }) => value)));
        const figures = {
            contributions: deposits(id).find((deposit) => !deposit.isRollover)?.total ?? "0.00",
            rollovers: deposits(id).find((deposit) => deposit.isRollover)?.total ?? "0.00",
            yearEndValue,
            requiredNextYear: requiredAfter(yearEnd, birthDate, yearEndValue),
        };
        const wasHeldHere = openedOn <= yearEnd && holdings(id).length > 0;
        const isRequired = wasHeldHere || deposits(id).length > 0;
        return { accountId: id, figures, isRequired };
    });
}
