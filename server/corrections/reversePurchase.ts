// A purchase that was never paid for is taken out of history, with all that followed from it. It
// is no sale, so it realises no gain.

import { closeUnfundedAccounts } from "../accounts/lifecycle";
import { lockOwners } from "../ledger/locks";
import { REJECTED } from "../ledger/orders";
import { pausePlans } from "../plans/pausePlans";
import { type Services } from "../services";
import { restate } from "./restate";
import { type CorrectionSummary, NOTHING_CORRECTED } from "./summary";

/**
 * `reason` is a sentence for the owner. Mark a returned debit as such first: one that still
 * stands as sent counts as money received, and is paid back.
 */
export async function reversePurchase(
    tx: Services,
    orderId: string,
    reason: string,
): Promise<CorrectionSummary> {
    const order = await tx.db
        .selectFrom("orders")
        .select(["orderNo", "userId", "accountId", "fundId", "planId", "tradeDate"])
        .where("id", "=", orderId)
        .where("type", "=", "buy")
        .executeTakeFirstOrThrow();
    await lockOwners(tx, [order.userId]);

    const { numUpdatedRows } = await tx.db
        .updateTable("orders")
        .set({ ...REJECTED, endReason: reason, price: null })
        .where("id", "=", orderId)
        .where("status", "in", ["priced", "settled"])
        .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return NOTHING_CORRECTED;

    if (order.planId) await pausePlans(tx, [{ planId: order.planId, reason }]);
    await closeUnfundedAccounts(tx, [order.accountId]);
    return restate(tx, {
        from: order.tradeDate,
        holdings: [order],
        reason: `Order ${order.orderNo} was reversed. ${reason}`,
    });
}
