// Held orders wait for staff, who release or reject them. A held sale keeps its shares reserved,
// and a released order keeps its own trade date's price.

import { sql } from "kysely";
import { type Order } from "../../contract/orders";
import { formatShortDay } from "../../rules/format";
import { describeOrder } from "../../rules/orders/describe";
import { DISPUTE_REASON } from "../../rules/orders/holds";
import { type Refusal } from "../../rules/refusal";
import { closeUnfundedAccounts } from "../accounts/lifecycle";
import { priceReleasedOrder } from "../close/priceReleased";
import { type CorrectionSummary } from "../corrections/summary";
import { inTransaction } from "../db/transaction";
import { lockOwners } from "../ledger/locks";
import { recordEvents } from "../messages/events";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { findOrder } from "../orders/findOrders";
import { ORDER_COLUMNS, type OrderRow } from "../orders/orderView";
import { HOLD_MAIL_SUBJECT } from "../orders/saveOrders";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { findHold, type Hold } from "./findHolds";

export interface Release {
    /** Priced if its NAV is in, and otherwise submitted. */
    order: Order;
    corrected: CorrectionSummary;
}

async function lockHold(tx: Services, orderNo: string): Promise<Hold> {
    const { userId } = await findHold(tx, orderNo);
    await lockOwners(tx, [userId]);
    // Someone else may have decided it while we waited for the lock.
    return findHold(tx, orderNo);
}

async function recordDecision(
    tx: Services,
    hold: Hold,
    by: StaffAction,
    decision: { verb: string; outcome: string },
): Promise<void> {
    const { userId, orderNo, description } = hold;
    await recordStaffAction(tx, by, {
        userId,
        detail: `${decision.verb} order ${orderNo} to ${description}.`,
    });
    const detail = `We reviewed order ${orderNo} to ${description}. ${decision.outcome}`;
    await recordEvents(tx, [
        { userId, category: "transaction", detail, mailSubject: "We reviewed your order" },
    ]);
}

export function obstacleToRelease(hold: Hold): Refusal | undefined {
    if (hold.isBankRemoved) {
        const message = `${hold.ownerName} has removed this order’s bank, so it cannot be released. Reject it, and they can order again with another bank.`;
        return { code: "bank_removed", message };
    }
    if (hold.isDisputed && hold.type !== "buy") {
        const message = `${hold.ownerName} reported “This wasn’t me”. Clear that report before releasing a sale.`;
        return { code: "disputed", message };
    }
    return undefined;
}

export function releaseHold(
    services: Services,
    orderNo: string,
    by: StaffAction,
): Promise<Release> {
    return inTransaction(services, async (tx) => {
        const hold = await lockHold(tx, orderNo);
        const obstacle = obstacleToRelease(hold);
        if (obstacle) refuse(obstacle, 409);

        await tx.db
            .updateTable("orders")
            .set({ status: "submitted", releasedAt: tx.clock.now() })
            .where("id", "=", hold.id)
            .execute();
        const outcome = `It is released, at the ${formatShortDay(hold.tradeDate)} price.`;
        await recordDecision(tx, hold, by, { verb: "Released", outcome });
        const corrected = await priceReleasedOrder(tx, hold.id);
        return { order: await findOrder(tx, hold.userId, hold.id), corrected };
    });
}

/** The reason that staff give stays with staff: the person signed in may be the thief. */
export function rejectHold(services: Services, orderNo: string, by: StaffAction): Promise<void> {
    return inTransaction(services, async (tx) => {
        const hold = await lockHold(tx, orderNo);
        const endReason = `We could not approve it. Please call us at ${tx.company.supportPhone}.`;
        await tx.db
            .updateTable("orders")
            .set({ status: "rejected", endReason })
            .where("id", "=", hold.id)
            .execute();
        await recordDecision(tx, hold, by, {
            verb: "Rejected",
            outcome: `It was rejected. ${endReason}`,
        });
        await closeUnfundedAccounts(tx, [hold.toAccountId ?? hold.accountId]);
    });
}

/** For “This wasn’t me”: holds every sale and exchange not yet priced. The caller holds the owner's lock. */
export async function holdOpenSales(tx: Services, userId: string): Promise<void> {
    const { rows } = await sql<OrderRow>`
        update orders set status = 'held', hold_reason = ${DISPUTE_REASON}, released_at = null
        where user_id = ${userId} and type <> 'buy' and status = 'submitted'
        returning ${ORDER_COLUMNS}
    `.execute(tx.db);
    await recordEvents(
        tx,
        rows.map((order) => ({
            userId,
            category: "transaction",
            detail: `Order ${order.orderNo} to ${describeOrder(order)} is held for review because ${DISPUTE_REASON}.`,
            mailSubject: HOLD_MAIL_SUBJECT,
        })),
    );
}
