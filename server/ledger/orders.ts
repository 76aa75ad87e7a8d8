// Orders as pricing reads them, and what pricing writes back to them.

import Big from "big.js";
import { type RawBuilder, sql } from "kysely";
import { keyBy } from "../../rules/collections";
import { type Dollars, type Nav, type Shares, toDollars, toShares } from "../../rules/money";
import { type DatedOrder, type NavLookup } from "../../rules/pricing/activity";
import { type Entry } from "../../rules/pricing/entry";
import { type OrderStatus } from "../../rules/terms";
import { closeUnfundedAccounts } from "../accounts/lifecycle";
import { updateMany } from "../db/batches";
import { recordEvents } from "../messages/events";
import { type Services } from "../services";
import { type Holding, positionKey } from "./positions";

const NO_SHARES_LEFT = "There were no shares left to sell.";

export const REJECTED = {
    status: "rejected",
    pricedAmount: null,
    pricedShares: null,
    withheld: null,
} as const;

export interface LedgerOrder extends DatedOrder, Holding {
    userId: string;
    status: OrderStatus;
    toAccountId: string | null;
    toFundId: string | null;
}

export interface FilledOrder extends Pick<
    LedgerOrder,
    | "id"
    | "orderNo"
    | "userId"
    | "type"
    | "status"
    | "accountId"
    | "fundId"
    | "toAccountId"
    | "toFundId"
> {
    price: Nav;
    pricedAmount: Dollars;
    pricedShares: Shares;
    withheld: Dollars;
}

/** Goes by account, whose index holds only open orders, so an owner's past ones cost nothing. */
export function openOrdersOf(
    userIds: readonly string[],
    status: "submitted" | "priced",
): RawBuilder<boolean> {
    return sql`status = ${sql.lit(status)}
        and account_id = any(array(select id from accounts where user_id = any(${userIds})))`;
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
        return { positionKey: positionKey(order), toPositionKey, ...order };
    });
}

/** What each order came to, if anything. An exchange shows its selling leg. */
export function outcomesOf(
    orders: readonly LedgerOrder[],
    entries: readonly Entry[],
): { filled: FilledOrder[]; unfilled: LedgerOrder[] } {
    const shownLegs = entries.filter((entry) => entry.kind !== "exchange_in");
    const legOf = keyBy(shownLegs, (entry) => entry.sourceId);
    const filled = orders.flatMap((order): FilledOrder | [] => {
        const leg = legOf.get(order.id);
        if (!leg) return [];
        return {
            ...order,
            status: order.status === "settled" ? "settled" : "priced",
            price: leg.price,
            pricedAmount: toDollars(new Big(leg.amount).abs()),
            pricedShares: toShares(new Big(leg.shares).abs()),
            withheld: leg.withheld,
        };
    });
    return { filled, unfilled: orders.filter((order) => !legOf.has(order.id)) };
}

export async function saveFills(tx: Services, orders: readonly FilledOrder[]): Promise<void> {
    const rows = orders.map(({ id, status, price, pricedAmount, pricedShares, withheld }) => ({
        id,
        status,
        price,
        pricedAmount,
        pricedShares,
        withheld,
        endReason: null,
    }));
    await updateMany(tx.db, "orders", rows);
}

/**
 * A sale that found no shares is rejected but keeps its price, so that it stays in every replay
 * and is filled if a correction brings the shares back.
 */
export async function rejectUnfilled(
    tx: Services,
    orders: readonly LedgerOrder[],
    navOf: NavLookup,
): Promise<void> {
    await updateMany(
        tx.db,
        "orders",
        orders.map(({ id, fundId, tradeDate }) => ({
            ...REJECTED,
            id,
            endReason: NO_SHARES_LEFT,
            price: navOf(fundId, tradeDate),
        })),
    );
    await recordEvents(
        tx,
        orders.map(({ userId, orderNo, status }) => ({
            userId,
            category: "transaction",
            detail: `Order ${orderNo} was ${status === "settled" ? "reversed" : "not carried out"}. ${NO_SHARES_LEFT}`,
        })),
    );
    await closeUnfundedAccounts(
        tx,
        orders.flatMap((order) => order.toAccountId ?? []),
    );
}
