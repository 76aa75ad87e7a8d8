// Held orders as staff see them.

import Big from "big.js";
import { type RawBuilder, sql } from "kysely";
import { type Day, laterOf } from "../../rules/days";
import { type Dollars } from "../../rules/money";
import { describeOrder } from "../../rules/orders/describe";
import { LARGEST_UNHELD_AMOUNT, paymentDeadline } from "../../rules/orders/holds";
import { DAYS_TO_CLEAR } from "../../rules/uncleared";
import { easternDay } from "../clock";
import { IS_ENDED, ORDER_VALUE } from "../orders/openOrders";
import { ORDER_COLUMNS, type OrderRow } from "../orders/orderView";
import { proceedsDate } from "../payments/clearing";
import { notFound, refuse } from "../refusals";
import { type Services } from "../services";

interface HoldRow extends OrderRow {
    userId: string;
    ownerName: string;
    accountNo: string;
    isDisputed: boolean;
    /** Removing a bank is how an owner shuts out a thief's. */
    isBankRemoved: boolean;
    /** For a sale or exchange, all its owner's for the trade date; a purchase stands alone. */
    amountAtStake: Dollars;
    /** The owner has a debit that had not cleared when this was placed. */
    hasRecentDebit: boolean;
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

const HAS_RECENT_DEBIT = sql`exists (
    select from payments
    where user_id = held.user_id and direction = 'debit'
        and sent_on >= held.created_at::date - ${sql.lit(DAYS_TO_CLEAR + 1)}
)`;

/** Proceeds that wait for a debit to clear are due on the later day that their owner was shown. */
async function deadlineOf(services: Services, hold: HoldRow): Promise<Day | null> {
    if (hold.type !== "sell") return null;
    const placedOn = easternDay(hold.createdAt);
    const deadline = paymentDeadline(placedOn);
    if (!hold.hasRecentDebit || !hold.estimatedShares) return deadline;
    const sale = { ...hold, shares: hold.estimatedShares, placedOn };
    const { paymentDate } = await proceedsDate(services, sale);
    return laterOf(deadline, paymentDate ?? deadline);
}

function nearestDeadlineFirst(first: Hold, second: Hold): number {
    if (first.deadline && second.deadline) return first.deadline.localeCompare(second.deadline);
    return Number(!first.deadline) - Number(!second.deadline);
}

async function selectHolds(services: Services, which: RawBuilder<unknown>): Promise<Hold[]> {
    const { rows } = await sql<HoldRow>`
        select held.*, users.name as owner_name, disputed_at is not null as is_disputed, account_no,
            removed_at is not null as is_bank_removed, ${AMOUNT_AT_STAKE} as amount_at_stake, ${HAS_RECENT_DEBIT} as has_recent_debit
        from (select ${ORDER_COLUMNS}, user_id from orders where ${which}) held
        join orders on orders.id = held.id
        join users on users.id = held.user_id
        join accounts on accounts.id = held.account_id
        left join bank_links on bank_links.id = held.bank_link_id
        order by held.created_at, held.order_no
    `.execute(services.db);
    const holds: Hold[] = [];
    for (const row of rows) {
        holds.push({
            ...row,
            description: describeOrder(row),
            deadline: await deadlineOf(services, row),
            isLarge: new Big(row.amountAtStake).gt(LARGEST_UNHELD_AMOUNT),
        });
    }
    return holds.sort(nearestDeadlineFirst);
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
