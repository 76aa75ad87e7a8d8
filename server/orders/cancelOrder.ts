import { type Order } from "../../contract/orders";
import { formatCutoff } from "../../rules/calendar";
import { formatShortDay } from "../../rules/format";
import { describeOrder } from "../../rules/orders/describe";
import { closeUnfundedAccounts } from "../accounts/lifecycle";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { recordEvents } from "../messages/events";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { findOrder } from "./findOrders";

const CANCELLED = { status: "cancelled", endReason: "You cancelled it." } as const;

function whyNotCancellable({ company }: Services, { status, tradeDate }: Order): string {
    if (status === "held") {
        return `This order is being reviewed. To stop it, call us at ${company.supportPhone}.`;
    }
    if (status === "submitted") {
        return `It is too late to cancel: the cutoff was ${formatCutoff(tradeDate)} on ${formatShortDay(tradeDate)}.`;
    }
    return `This order was already ${status}.`;
}

export function cancelOrder(services: Services, userId: string, orderId: string): Promise<Order> {
    return inTransaction(services, async (tx) => {
        // Pricing takes this lock too, so the order cannot be priced between the look and the update.
        await lockUser(tx, userId);
        const order = await findOrder(tx, userId, orderId);
        if (!order.cancellableUntil) {
            refuse({ code: "not_cancellable", message: whyNotCancellable(tx, order) }, 409);
        }

        await tx.db.updateTable("orders").set(CANCELLED).where("id", "=", orderId).execute();
        const detail = `You cancelled order ${order.orderNo} to ${describeOrder(order)}.`;
        await recordEvents(tx, [{ userId, category: "transaction", detail }]);
        await closeUnfundedAccounts(tx, [order.toAccountId ?? order.accountId]);
        return { ...order, ...CANCELLED, cancellableUntil: null };
    });
}
