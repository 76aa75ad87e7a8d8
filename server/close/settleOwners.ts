// Settling turns a priced order into its payment and its confirmation, and tells its owner.

import Big from "big.js";
import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { formatDollars, formatNav, formatShares } from "../../rules/format";
import { type OrderType } from "../../rules/terms";
import { issueConfirmations } from "../documents/confirmations";
import { type FundNames, loadFundNames } from "../ledger/fundNames";
import { squareCash } from "../ledger/cash";
import { type FilledOrder, openOrdersOf, saveFills } from "../ledger/orders";
import { recordEvents } from "../messages/events";
import { type Services } from "../services";

const VERBS: Record<OrderType, string> = { buy: "bought", sell: "sold", exchange: "exchanged" };

function settlementNotice(order: FilledOrder, fundName: FundNames): string {
    const shares = `${formatShares(order.pricedShares)} shares of ${fundName(order.fundId)}`;
    const target = order.toFundId ? ` of ${fundName(order.toFundId)}` : "";
    const tax = new Big(order.withheld).gt(0)
        ? `, less ${formatDollars(order.withheld)} withheld`
        : "";
    return (
        `Order ${order.orderNo} settled. You ${VERBS[order.type]} ${shares} ` +
        `at ${formatNav(order.price)} for ${formatDollars(order.pricedAmount)}${target}${tax}.`
    );
}

/** Those that a release or a restatement priced. */
async function ordersPricedEarlier(
    tx: Services,
    userIds: readonly string[],
    day: Day,
): Promise<FilledOrder[]> {
    const { rows } = await sql<FilledOrder & { tradeDate: Day }>`
        select id, order_no, user_id, type, status, account_id, fund_id, to_account_id, to_fund_id,
            trade_date, price, priced_amount, priced_shares, withheld
        from orders where ${openOrdersOf(userIds, "priced")} order by order_no
    `.execute(tx.db);
    return rows.filter(({ tradeDate }) => tradeDate === day);
}

/** The caller holds the owners' locks. Returns how many orders settled. */
export async function settleOwners(
    tx: Services,
    userIds: readonly string[],
    day: Day,
    justFilled: readonly FilledOrder[],
): Promise<number> {
    const orders = [...(await ordersPricedEarlier(tx, userIds, day)), ...justFilled];
    if (orders.length === 0) return 0;
    await saveFills(
        tx,
        orders.map((order) => ({ ...order, status: "settled" })),
    );

    const fundedAccountIds = orders.map((order) => order.toAccountId ?? order.accountId);
    await sql`
        update accounts set status = 'active' where id = any(${fundedAccountIds}) and status <> 'active'
    `.execute(tx.db);
    await squareCash(
        tx,
        orders.map(({ accountId }) => ({ accountId, date: day })),
    );
    await issueConfirmations(
        tx,
        orders.map((order) => order.id),
    );

    const fundName = await loadFundNames(tx);
    await recordEvents(
        tx,
        orders.map((order) => ({
            userId: order.userId,
            category: "transaction",
            detail: settlementNotice(order, fundName),
        })),
    );
    return orders.length;
}
