// Orders as pricing reads them, and what pricing writes back to them.

import Big from "big.js";
import { type RawBuilder, sql } from "kysely";
import { keyBy } from "../../rules/collections";
import { toDollars, toShares } from "../../rules/money";
import { type DatedOrder, type NavLookup } from "../../rules/pricing/activity";
import { type Entry } from "../../rules/pricing/entry";
import { type OrderStatus } from "../../rules/terms";
import { closeUnfundedAccounts } from "../accounts/lifecycle";
import { updateMany } from "../db/batches";
import { recordEvents } from "../messages/events";
import { type Services } from "../services";
import { type Holding, positionKey } from "./positions";

const NO_SHARES_LEFT = "There were no shares left to sell.";

export interface LedgerOrder extends DatedOrder, Holding {
    userId: string;
    status: OrderStatus;
    toAccountId: string | null;
    toFundId: string | null;
}

/** Locks the rows, so an order is either cancelled before this or priced before a cancel sees it. */
export async function lockOrders(tx: Services, where: RawBuilder<boolean>): Promise<LedgerOrder[]> {
    const { rows } = await sql<Omit<LedgerOrder, "positionKey" | "toPositionKey">>`
        select id, order_no, user_id, type, status, trade_date, account_id, fund_id,
            to_account_id, to_fund_id, amount, shares, withholding_percent
        from orders where ${where} order by order_no for no key update
    `.execute(tx.db);
    return rows.map((order) => {
        const { toAccountId: accountId, toFundId: fundId } = order;
        const toPositionKey = accountId && fundId && positionKey({ accountId, fundId });
        return { ...order, positionKey: positionKey(order), toPositionKey };
    });
}

async function announceRejections(tx: Services, orders: readonly LedgerOrder[]): Promise<void> {
    if (orders.length === 0) return;
    await recordEvents(
        tx,
        orders.map(({ userId, orderNo }) => ({
            userId,
            category: "transaction",
            detail: `Order ${orderNo} was not carried out. ${NO_SHARES_LEFT}`,
        })),
    );
    await closeUnfundedAccounts(
        tx,
        orders.flatMap((order) => order.toAccountId ?? []),
    );
}

/**
 * Writes what each order came to. A sale that found no shares is rejected but keeps its price, so
 * that it stays in every replay and is filled if a correction brings the shares back.
 */
export async function recordOutcomes(
    tx: Services,
    orders: readonly LedgerOrder[],
    entries: readonly Entry[],
    navOf: NavLookup,
): Promise<void> {
    const shownLegs = entries.filter((entry) => entry.kind !== "exchange_in");
    const legOf = keyBy(shownLegs, (entry) => entry.sourceId);
    const rows = orders.map((order) => {
        const leg = legOf.get(order.id);
        const filledStatus: OrderStatus = order.status === "settled" ? "settled" : "priced";
        return {
            id: order.id,
            status: leg ? filledStatus : ("rejected" as const),
            endReason: leg ? null : NO_SHARES_LEFT,
            price: navOf(order.fundId, order.tradeDate),
            pricedAmount: leg ? toDollars(new Big(leg.amount).abs()) : null,
            pricedShares: leg ? toShares(new Big(leg.shares).abs()) : null,
            withheld: leg ? leg.withheld : null,
        };
    });
    await updateMany(tx.db, "orders", rows);
    await announceRejections(
        tx,
        orders.filter((order) => !legOf.has(order.id) && order.status !== "rejected"),
    );
}
