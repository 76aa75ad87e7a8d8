// Writes accepted orders, each with its audit event.

import { type Insertable, sql } from "kysely";
import { type Order } from "../../contract/orders";
import { keyBy, mustGet } from "../../rules/collections";
import { formatShortDay, masked } from "../../rules/format";
import { describeOrder } from "../../rules/orders/describe";
import { bulkInsert } from "../db/batches";
import { type Orders } from "../db/tables";
import { type AuditEntry, eventClauses, recordEvents } from "../messages/events";
import { type Services } from "../services";
import { type AcceptedOrder } from "./intents";
import { ORDER_COLUMNS, type OrderRow, viewOrder } from "./orderView";

export const HOLD_MAIL_SUBJECT = "An order is on hold for review";

function rowOf({ intent, facts, verdict }: AcceptedOrder): Insertable<Orders> {
    return {
        userId: intent.userId,
        clientId: intent.clientId,
        planId: intent.run?.planId,
        planDate: intent.run?.planDate,
        accountId: intent.accountId,
        type: intent.type,
        fundId: intent.fundId,
        toAccountId: intent.toAccountId,
        toFundId: intent.toFundId,
        amount: intent.amount,
        shares: intent.shares,
        allShares: intent.allShares ?? false,
        estimatedAmount: verdict.estimate.amount,
        estimatedShares: verdict.estimate.shares,
        bankLinkId: intent.type === "exchange" ? null : intent.bankLinkId,
        ...verdict.ira,
        status: verdict.holdReason ? "held" : "submitted",
        holdReason: verdict.holdReason,
        tradeDate: facts.tradeDate,
        createdAt: intent.placedAt,
    };
}

function placementEvent({ intent, facts, verdict }: AcceptedOrder, orderNo: string): AuditEntry {
    const { userId, type, amount, shares } = intent;
    const { account, fund } = facts.holding;
    const what = describeOrder({
        type,
        amount,
        shares,
        fundName: fund.name,
        toFundName: facts.target?.fund.name,
    });
    const where = account.accountNo ? `account ${masked(account.accountNo)}` : "your new account";
    const detail =
        `${intent.run ? "Your plan" : "You"} placed order ${orderNo} to ${what} in ${where}, ` +
        `at the ${formatShortDay(facts.tradeDate)} price.`;
    if (!verdict.holdReason) return { userId, category: "transaction", detail };
    return {
        userId,
        category: "transaction",
        detail: `${detail} It is held for review because ${verdict.holdReason}.`,
        mailSubject: HOLD_MAIL_SUBJECT,
    };
}

export async function saveOrder(
    tx: Services,
    order: AcceptedOrder,
    requestHash: string,
): Promise<Order> {
    if (!order.forSaving) throw new Error("An order was placed without a client id");
    const { orderNo, contact } = order.forSaving;
    const row = { orderNo, requestHash, ...rowOf(order) };
    const { rows } = await sql<OrderRow>`
        with placed as (${bulkInsert("orders", [row])} returning *),
            ${eventClauses(tx, placementEvent(order, orderNo), contact)}
        select ${ORDER_COLUMNS} from placed orders
    `.execute(tx.db);
    const [saved] = rows;
    if (!saved) throw new Error("An order was not written");
    return viewOrder(saved, tx.clock.now());
}

/** For plan runs: at most one order of each owner. */
export async function saveOrders(tx: Services, orders: readonly AcceptedOrder[]): Promise<void> {
    if (orders.length === 0) return;
    const { rows } = await sql<{ userId: string; orderNo: string }>`
        ${bulkInsert("orders", orders.map(rowOf))} returning user_id, order_no
    `.execute(tx.db);
    const saved = keyBy(rows, (row) => row.userId);
    await recordEvents(
        tx,
        orders.map((order) => placementEvent(order, mustGet(saved, order.intent.userId).orderNo)),
    );
}
