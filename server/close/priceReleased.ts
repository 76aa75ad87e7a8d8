import { type CorrectionSummary } from "../corrections/summary";
import { lockOwners } from "../ledger/locks";
import { saveFills } from "../ledger/orders";
import { type Services } from "../services";
import { priceOwners } from "./priceOwners";

/**
 * Prices an order just set back to submitted, with the rest of its owner's day. It stays submitted
 * while its NAV is not in, or an earlier order in its position is unpriced. A close settles it.
 */
export async function priceReleasedOrder(
    tx: Services,
    orderId: string,
): Promise<CorrectionSummary> {
    const { userId, tradeDate } = await tx.db
        .selectFrom("orders")
        .select(["userId", "tradeDate"])
        .where("id", "=", orderId)
        .executeTakeFirstOrThrow();
    await lockOwners(tx, [userId]);
    const { filled, corrected } = await priceOwners(tx, [userId], tradeDate);
    await saveFills(tx, filled);
    return corrected;
}
