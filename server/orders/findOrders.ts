import { sql } from "kysely";
import { type z } from "zod";
import { type List } from "../../contract/common";
import { type Order, type orderQuery } from "../../contract/orders";
import { pageOf, sequenceCursor } from "../db/paging";
import { notFound } from "../refusals";
import { type Services } from "../services";
import { IS_OPEN } from "./openOrders";
import { ORDER_COLUMNS, type OrderRow, viewOrder } from "./orderView";

type OrderFilter = z.output<typeof orderQuery>;

const STATES = { open: IS_OPEN, ended: sql`status in ('cancelled', 'rejected')` };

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

async function requireOwn(
    services: Services,
    userId: string,
    what: "account" | "plan",
    id: string,
): Promise<void> {
    const own = await services.db
        .selectFrom(`${what}s`)
        .select("id")
        .where("id", "=", id)
        .where("userId", "=", userId)
        .executeTakeFirst();
    if (!own) notFound(what);
}

export async function listOrders(
    services: Services,
    userId: string,
    filter: OrderFilter,
): Promise<List<Order>> {
    const { clientId, accountId, planId, state, cursor, limit } = filter;
    if (accountId) await requireOwn(services, userId, "account", accountId);
    if (planId) await requireOwn(services, userId, "plan", planId);

    const conditions = [
        sql`user_id = ${userId} and order_no < ${sequenceCursor(cursor)}`,
        clientId && sql`client_id = ${clientId}`,
        accountId && sql`${accountId} in (account_id, to_account_id)`,
        planId && sql`plan_id = ${planId}`,
        state && STATES[state],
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
