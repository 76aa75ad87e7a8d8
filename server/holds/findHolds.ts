// Held orders as staff see them.

import Big from "big.js";
import { type RawBuilder, sql } from "kysely";
import { type Day } from "../../rules/days";
import { type Dollars } from "../../rules/money";
import { describeOrder } from "../../rules/orders/describe";
import { LARGEST_UNHELD_AMOUNT, paymentDeadline } from "../../rules/orders/holds";
import { easternDay } from "../clock";
import { IS_ENDED, ORDER_VALUE } from "../orders/openOrders";
import { ORDER_COLUMNS, type OrderRow } from "../orders/orderView";
import { notFound, refuse } from "../refusals";
import { type Services } from "../services";

interface HoldRow extends OrderRow {
    userId: string;
    ownerName: string;
    accountNo: string;
    isDisputed: boolean;
    /** A release would still use this bank, though its owner has since removed it. */
    isBankRemoved: boolean;
    /** For a sale or exchange, all its owner's for the trade date; a purchase stands alone. */
    amountAtStake: Dollars;
}

export interface Hold extends HoldRow {
    /** "sell $60,000.00 of Core Bond" */
    description: string;
    /** When a sale must be paid by; null for other orders. */
    deadline: Day | null;
    /** Over $50,000 is at stake, so the console asks a second person to approve its release. */
    isLarge: boolean;
}

const AMOUNT_AT_STAKE = sql`greatest(orders.estimated_amount, ${ORDER_VALUE}, (
    select sum(${ORDER_VALUE}) from orders
    where user_id = held.user_id and trade_date = held.trade_date
        and 'buy' not in (type, held.type) and not ${IS_ENDED}
))`;

async function selectHolds(services: Services, which: RawBuilder<unknown>): Promise<Hold[]> {
    const { rows } = await sql<HoldRow>`
        select held.*, users.name as owner_name, disputed_at is not null as is_disputed, account_no,
            removed_at is not null as is_bank_removed, ${AMOUNT_AT_STAKE} as amount_at_stake
        from (select ${ORDER_COLUMNS}, user_id from orders where ${which}) held
        join orders on orders.id = held.id
        join users on users.id = held.user_id
        join accounts on accounts.id = held.account_id
        left join bank_links on bank_links.id = held.bank_link_id
        order by held.type <> 'sell', held.created_at, held.order_no
    `.execute(services.db);
    return rows.map((row) => ({
        ...row,
        description: describeOrder(row),
        deadline: row.type === "sell" ? paymentDeadline(easternDay(row.createdAt)) : null,
        isLarge: new Big(row.amountAtStake).gt(LARGEST_UNHELD_AMOUNT),
    }));
}

/** Sales first, the nearest deadline at the top; then the rest, oldest first. */
export function listHolds(services: Services): Promise<Hold[]> {
    return selectHolds(services, sql`status = 'held'`);
}

export async function findHold(services: Services, orderNo: string): Promise<Hold> {
    if (!/^\d{1,18}$/.test(orderNo)) notFound("order");
    const [order] = await selectHolds(services, sql`order_no = ${orderNo}`);
    if (!order) notFound("order");
    if (order.status !== "held") {
        refuse(
            { code: "not_held", message: `Order ${orderNo} is ${order.status}, not held.` },
            409,
        );
    }
    return order;
}
