// An order as its owner sees it.

import { sql } from "kysely";
import { type Order } from "../../contract/orders";
import { cutoffOn } from "../calendar/cutoff";

export interface OrderRow extends Omit<Order, "cancellableUntil" | "createdAt"> {
    createdAt: Date;
}

/** Makes an `OrderRow` of a row named `orders`. */
export const ORDER_COLUMNS = sql`
    id, order_no, client_id, plan_id, account_id, type, fund_id, to_account_id, to_fund_id,
    amount, shares, all_shares, bank_link_id, contribution_year, is_rollover, withholding_percent,
    status, hold_reason, end_reason, trade_date, estimated_amount, estimated_shares,
    price, priced_amount, priced_shares, withheld, created_at,
    case when status = 'rejected' then exists (select from transactions where order_id = orders.id)
        else false end as is_reversed,
    (select name from funds where id = orders.fund_id) as fund_name,
    (select name from funds where id = orders.to_fund_id) as to_fund_name,
    (select last4 from bank_links where id = orders.bank_link_id) as bank_last4`;

export function viewOrder(row: OrderRow, now: Date): Order {
    const cutoff = row.status === "submitted" ? cutoffOn(row.tradeDate) : null;
    return {
        cancellableUntil: cutoff && now < cutoff ? cutoff.toISOString() : null,
        ...row,
        createdAt: row.createdAt.toISOString(),
    };
}
