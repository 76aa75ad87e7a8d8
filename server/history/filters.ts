import { type RawBuilder, sql } from "kysely";
import { type HistoryFilter } from "../../contract/history";
import { fieldRefusal } from "../../rules/refusal";
import { TRANSACTION_KINDS } from "../../rules/terms";
import { TRANSACTION_KIND_NAMES } from "../../rules/transactionNames";
import { checkDollars } from "../../rules/typedAmounts";
import { refuse } from "../refusals";

function matchesSearch(search: string): RawBuilder<boolean> {
    const words = search.toLowerCase();
    const kinds = TRANSACTION_KINDS.filter((kind) =>
        TRANSACTION_KIND_NAMES[kind].toLowerCase().startsWith(words),
    );
    const amount = checkDollars(search.replace(/^[-−+]/, ""));
    return sql`(
        strpos(lower(fund.name), lower(${search})) > 0
        or starts_with(fund.ticker, upper(${search}))
        or entry.kind = any(${kinds})
        or abs(entry.amount) = ${amount.ok ? amount.value : null}
        or orders.order_no::text = ${search.replace(/^#\s*/, "")}
    )`;
}

export function refuseBackwardRange({ from, to }: HistoryFilter): void {
    if (from && to && from > to) {
        refuse(
            fieldRefusal("invalid_input", "to", "Choose an end date on or after the start."),
            400,
        );
    }
}

/** Conditions on a transaction named `entry`, joined to its `fund` and to `orders`. */
export function filterConditions(filter: HistoryFilter): RawBuilder<boolean>[] {
    const { from, to, type, fundId, search } = filter;
    refuseBackwardRange(filter);
    const kinds = type === "exchange" ? ["exchange_in", "exchange_out"] : [type];
    const conditions: RawBuilder<boolean>[] = [];
    if (from) conditions.push(sql`entry.date >= ${from}`);
    if (to) conditions.push(sql`entry.date <= ${to}`);
    if (type) conditions.push(sql`entry.kind = any(${kinds})`);
    if (fundId) conditions.push(sql`entry.fund_id = ${fundId}`);
    if (search) conditions.push(matchesSearch(search));
    return conditions;
}
