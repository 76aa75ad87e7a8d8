// The history as it was booked: a correction shows as the original, its reversal and the new entry.

import { sql } from "kysely";
import { type List } from "../../contract/common";
import { type HistoryFilter, type Transaction } from "../../contract/history";
import { type Dollars } from "../../rules/money";
import { type TransactionFacts, transactionTitle } from "../../rules/transactionNames";
import { pageOf } from "../db/paging";
import { type Services } from "../services";
import { datedCursorOf, readDatedCursor } from "./datedCursor";
import { filterConditions } from "./filters";
import { type Scope, accountsInScope, inScope } from "./scope";

export interface HistoryEntry extends Transaction, TransactionFacts {
    seq: string;
    longGain: Dollars;
}

/** Newest first. */
export async function listTransactions(
    services: Services,
    scope: Scope,
    query: HistoryFilter & { cursor?: string; limit: number },
): Promise<List<HistoryEntry>> {
    const after = readDatedCursor(query.cursor);
    const conditions = [inScope(scope), ...filterConditions(query)];

    // The limit is hidden in a subquery. Seeing it exceed the average history, the planner would
    // fetch and sort all of a long one.
    const { rows } = await sql<Omit<HistoryEntry, "title">>`
        select entry.id, entry.seq, entry.account_id, entry.date, entry.kind, entry.fund_id,
            fund.name as fund_name, entry.shares, entry.amount, entry.price, entry.withheld,
            entry.short_gain + entry.long_gain as capital_gain, entry.long_gain, entry.note,
            entry.order_id, orders.order_no, orders.plan_id is not null as is_plan_run,
            case
                when entry.reverses_id is not null then 'reversal'
                when (select true from transactions where reverses_id = entry.id) then 'reversed'
                when entry.replaces_id is not null then 'rebooked'
            end as correction
        from transactions entry
        left join funds fund on fund.id = entry.fund_id
        left join orders on orders.id = entry.order_id
        where ${sql.join(conditions, sql` and `)}
            and (entry.date, entry.seq) < (${after.date}, ${after.seq})
        order by entry.date desc, entry.seq desc
        limit (select ${query.limit + 1}::integer)
    `.execute(services.db);

    if (rows.length === 0) await accountsInScope(services, scope);
    const entries = rows.map((row) => Object.assign(row, { title: transactionTitle(row) }));
    return pageOf(entries, query.limit, datedCursorOf);
}
