// A quarter's statement: opening value + additions − withdrawals + earnings = closing value.

import { sql } from "kysely";
import { type Day, addMonths } from "../../../rules/days";
import { type Dollars, type Nav, type Shares, sum, toDollars } from "../../../rules/money";
import { type TransactionFacts, transactionTitle } from "../../../rules/transactionNames";
import { MONEY_IN, type PastHolding, holdingsOn } from "../../performance/valuation";
import { type Services } from "../../services";
import { type Draft, type ReportedAccount, byAccount } from "./draft";

export interface StatementLine {
    date: Day;
    title: string;
    fundId: string;
    shares: Shares;
    price: Nav;
    amount: Dollars;
}

export interface StatementFigures {
    openingValue: Dollars;
    additions: Dollars;
    withdrawals: Dollars;
    earnings: Dollars;
    closingValue: Dollars;
    /** The next two are part of earnings, and tax withheld is part of withdrawals. */
    distributions: Dollars;
    fees: Dollars;
    withheld: Dollars;
    holdings: Omit<PastHolding, "accountId">[];
    activity: StatementLine[];
}

interface Entry extends TransactionFacts, Omit<StatementLine, "title"> {
    accountId: string;
    withheld: Dollars;
    moneyIn: Dollars;
}

export function previousQuarterEnd(quarterEnd: Day): Day {
    return addMonths(quarterEnd, -3, 31);
}

async function entriesOfQuarter(tx: Services, accountIds: string[], end: Day): Promise<Entry[]> {
    // An exchange that stays in the account neither adds nor withdraws.
    const { rows } = await sql<Entry>`
        select entry.account_id, entry.date, entry.kind, entry.fund_id, entry.shares, entry.price,
            entry.amount, entry.withheld, entry.short_gain + entry.long_gain as capital_gain,
            entry.order_id, orders.plan_id is not null as is_plan_run,
            case when orders.to_account_id = orders.account_id then 0 else ${MONEY_IN} end as money_in
        from standing_transactions entry left join orders on orders.id = entry.order_id
        where entry.account_id = any(${accountIds})
            and entry.date > ${previousQuarterEnd(end)} and entry.date <= ${end}
        order by entry.date, entry.seq
    `.execute(tx.db);
    return rows;
}

function statementOf(
    opening: PastHolding[],
    entries: Entry[],
    closing: PastHolding[],
): StatementFigures {
    const openingValue = sum(opening.map(({ value }) => value));
    const closingValue = sum(closing.map(({ value }) => value));
    const flows = entries.map(({ moneyIn }) => moneyIn);
    const additions = sum(flows.filter((flow) => Number(flow) > 0));
    const withdrawals = sum(flows.filter((flow) => Number(flow) < 0)).abs();
    const totalOfKind = (kind: Entry["kind"]): Dollars =>
        toDollars(sum(entries.filter((entry) => entry.kind === kind).map(({ amount }) => amount)));
    return {
        openingValue: toDollars(openingValue),
        additions: toDollars(additions),
        withdrawals: toDollars(withdrawals),
        earnings: toDollars(closingValue.minus(openingValue).minus(additions).plus(withdrawals)),
        closingValue: toDollars(closingValue),
        distributions: totalOfKind("dividend"),
        fees: totalOfKind("fee"),
        withheld: toDollars(sum(entries.map(({ withheld }) => withheld))),
        holdings: closing.map(({ fundId, shares, nav, value }) => ({ fundId, shares, nav, value })),
        activity: entries.map((entry) => {
            const { date, fundId, shares, price, amount } = entry;
            return { date, title: transactionTitle(entry), fundId, shares, price, amount };
        }),
    };
}

export async function draftStatements(
    tx: Services,
    accounts: readonly ReportedAccount[],
    quarterEnd: Day,
): Promise<Draft<StatementFigures>[]> {
    const ids = accounts.map(({ id }) => id);
    const opening = byAccount(await holdingsOn(tx, ids, previousQuarterEnd(quarterEnd)));
    const entries = byAccount(await entriesOfQuarter(tx, ids, quarterEnd));
    const closing = byAccount(await holdingsOn(tx, ids, quarterEnd));
    return ids.map((id) => ({
        accountId: id,
        figures: statementOf(opening(id), entries(id), closing(id)),
        isRequired: entries(id).length > 0 || closing(id).length > 0,
    }));
}
