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
    const page = sql`
        select entry.id, entry.seq::text, entry.account_id as "accountId", entry.date, entry.kind,
            entry.fund_id as "fundId", fund.name as "fundName", entry.shares::text,
            entry.amount::text, entry.price::text, entry.withheld::text, entry.note,
            (short_gain + long_gain)::text as "capitalGain", long_gain::text as "longGain",
            order_id as "orderId", order_no::text as "orderNo", plan_id is not null as "isPlanRun",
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
        limit (select ${query.limit + 1}::integer)`;
    // One JSON value is read much faster than a thousand fields.
    const { rows } = await sql<{ found: Omit<HistoryEntry, "title">[] | null }>`
        select json_agg(page) as found from (${page}) page
    `.execute(services.db);

    const found = rows[0]?.found ?? [];
    if (found.length === 0) await accountsInScope(services, scope);
    const entries = found.map((row) => Object.assign(row, { title: transactionTitle(row) }));
    return pageOf(entries, query.limit, datedCursorOf);
}
