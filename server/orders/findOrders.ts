import { type RawBuilder, sql } from "kysely";
import { type z } from "zod";
import { type List } from "../../contract/common";
import { type Order, type orderQuery } from "../../contract/orders";
import { ownAccount } from "../accounts/ownAccount";
import { pageOf, sequenceCursor } from "../db/paging";
import { notFound } from "../refusals";
import { type Services } from "../services";
import { IS_ENDED, IS_OPEN } from "./openOrders";
import { ORDER_COLUMNS, type OrderRow, viewOrder } from "./orderView";

type OrderFilter = z.output<typeof orderQuery>;

export async function findOrder(
    services: Services,
    userId: string,
    orderId: string,
): Promise<Order> {
    const { rows } = await sql<OrderRow>`
        select ${ORDER_COLUMNS} from orders where id = ${orderId} and user_id = ${userId}
    `.execute(services.db);
    return viewOrder(rows[0] ?? notFound("order"), services.clock.now());
}

async function requireOwnPlan(services: Services, userId: string, planId: string): Promise<void> {
    const plan = await services.db
        .selectFrom("plans")
        .select("id")
        .where("id", "=", planId)
        .where("userId", "=", userId)
        .executeTakeFirst();
    if (!plan) notFound("plan");
}

/** The app polls for open orders, so those are found by their own index and not among all the rest. */
function ordersOf(userId: string, state: OrderFilter["state"]): RawBuilder<boolean> {
    if (state === "open") {
        return sql`account_id = any(array(select id from accounts where user_id = ${userId})) and ${IS_OPEN}`;
    }
    const theirs = sql<boolean>`user_id = ${userId}`;
    return state === "ended" ? sql`${theirs} and ${IS_ENDED}` : theirs;
}

export async function listOrders(
    services: Services,
    userId: string,
    filter: OrderFilter,
): Promise<List<Order>> {
    const { clientId, accountId, planId, state, cursor, limit } = filter;
    if (accountId) await ownAccount(services, userId, accountId);
    if (planId) await requireOwnPlan(services, userId, planId);

    const conditions = [
        ordersOf(userId, state),
        sql`order_no < ${sequenceCursor(cursor)}`,
        clientId && sql`client_id = ${clientId}`,
        accountId && sql`${accountId} in (account_id, to_account_id)`,
        planId && sql`plan_id = ${planId}`,
    ].filter(Boolean);
    const { rows } = await sql<OrderRow>`
        select ${ORDER_COLUMNS} from orders where ${sql.join(conditions, sql` and `)}
        order by order_no desc limit ${limit + 1}
    `.execute(services.db);

    const now = services.clock.now();
    return pageOf(
        rows.map((row) => viewOrder(row, now)),
        limit,
        (order) => order.orderNo,
    );
}
