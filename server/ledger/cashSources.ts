// An order or a cash dividend is a source of cash. Its transactions say how much should move, and
// its payments, with any staff items, how much has moved or is about to.

import { sql } from "kysely";
import { groupBy } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { type Dollars } from "../../rules/money";
import { type Services } from "../services";

export interface AccountDay {
    accountId: string;
    date: Day;
}

/** A payment, or a staff item that stands for cash to be settled by hand. */
export interface CashRecord {
    id: string;
    transactionId: string;
    /** Positive going to the owner. */
    cash: Dollars;
    /** Not yet sent or resolved, so it can still be replaced. */
    isPending: boolean;
}

export interface CashSource {
    userId: string;
    kind: "purchase" | "redemption" | "dividend";
    date: Day;
    /** Oldest first, reversals included. */
    transactionIds: string[];
    /** Positive going to the owner. */
    cash: Dollars;
    orderId: string | null;
    orderNo: string | null;
    payDate: Day | null;
    bankLinkId: string | null;
    isBankRemoved: boolean;
    records: CashRecord[];
}

export const PAYMENT_CASH = sql<Dollars>`
    case when status = 'cancelled' then 0
        when direction = 'credit' then amount
        when status = 'returned' then 0
        else -amount end`;

export const STAFF_ITEM_CASH = sql<Dollars>`
    case kind when 'unpaid' then amount when 'overpaid' then -amount else 0 end`;

/** Locks them, so that the bank file cannot take a payment that is being replaced. */
async function lockRecords(tx: Services, transactionIds: string[]): Promise<CashRecord[]> {
    const { rows } = await sql<CashRecord>`
        with payment as (
            select id, transaction_id, ${PAYMENT_CASH} as cash, status = 'due' as is_pending
            from payments where transaction_id = any(${transactionIds}) and status <> 'cancelled'
            for no key update
        ), item as (
            select id, transaction_id, ${STAFF_ITEM_CASH}, resolved_at is null from staff_items
            where transaction_id = any(${transactionIds}) and kind in ('unpaid', 'overpaid')
            for update
        )
        select * from payment union all select * from item
    `.execute(tx.db);
    return rows;
}

/** A dividend has no order to name a bank, so it goes to the owner's longest-standing one. */
export async function loadCashSources(
    tx: Services,
    days: readonly AccountDay[],
): Promise<CashSource[]> {
    const { rows } = await sql<Omit<CashSource, "records">>`
        select source.*, order_no, bank.id as bank_link_id,
            bank.removed_at is not null as is_bank_removed,
            (select pay_date from distributions where id = distribution_id)
        from (
            select distinct * from unnest(
                ${days.map((day) => day.accountId)}::uuid[], ${days.map((day) => day.date)}::date[]
            ) as wanted (account_id, date)
        ) wanted
        cross join lateral (
            select user_id, kind, date, order_id, distribution_id, sum(cash) as cash,
                array_agg(id order by seq) as transaction_ids
            from cash_transactions where account_id = wanted.account_id and date = wanted.date
            group by user_id, kind, date, order_id, distribution_id
        ) source
        left join orders on orders.id = order_id
        left join bank_links bank on bank.id = coalesce(orders.bank_link_id, (
            select id from bank_links
            where user_id = source.user_id and verified and removed_at is null
            order by created_at, id limit 1))
        where orders.status is distinct from 'priced'
    `.execute(tx.db);

    const records = await lockRecords(
        tx,
        rows.flatMap((source) => source.transactionIds),
    );
    const recordsOf = groupBy(records, (record) => record.transactionId);
    return rows.map((source) => ({
        records: source.transactionIds.flatMap((id) => recordsOf.get(id) ?? []),
        ...source,
    }));
}
