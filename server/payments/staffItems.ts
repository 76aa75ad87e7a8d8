// What staff must follow up by hand: returned credits, notices from the bank, cash owed either way.

import { type Insertable, type Selectable } from "kysely";
import { formatDollars, masked } from "../../rules/format";
import { LIMITS } from "../../rules/limits";
import { loadBankLink } from "../banks/links";
import { today } from "../clock";
import { type Payments, type StaffItems } from "../db/tables";
import { inTransaction } from "../db/transaction";
import { lockOwners } from "../ledger/locks";
import { recordEvents } from "../messages/events";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { notFound, refuse } from "../refusals";
import { type Services } from "../services";

export interface StaffItem extends Selectable<StaffItems> {
    ownerName: string | null;
    /** We owe this amount, and `payStaffItem` can send it. */
    isPayable: boolean;
}

type PaymentSource = Pick<Selectable<Payments>, "purpose" | "transactionId" | "orderId">;

export async function addStaffItem(
    tx: Services,
    item: Omit<Insertable<StaffItems>, "createdAt">,
): Promise<void> {
    await tx.db
        .insertInto("staffItems")
        .values({ ...item, createdAt: tx.clock.now() })
        .execute();
}

/** The oldest page of those not resolved, or the one with `id`. */
export async function listStaffItems(services: Services, id?: string): Promise<StaffItem[]> {
    const rows = await services.db
        .selectFrom("staffItems")
        .leftJoin("users", "users.id", "staffItems.userId")
        .leftJoin("payments", "payments.id", "staffItems.paymentId")
        .selectAll("staffItems")
        .select(["users.name as ownerName", "payments.purpose"])
        .where("resolvedAt", "is", null)
        .$call((query) => (id ? query.where("staffItems.id", "=", id) : query))
        .orderBy("staffItems.createdAt")
        .limit(LIMITS.rowsPerPage)
        .execute();
    return rows.map(({ purpose, ...item }) => ({
        ...item,
        isPayable:
            item.kind === "unpaid" ||
            (item.kind === "returned_payment" && purpose !== "verification"),
    }));
}

async function takeItem(tx: Services, id: string): Promise<StaffItem> {
    const [item] = await listStaffItems(tx, id);
    if (!item) notFound("open item");
    await lockOwners(tx, item.userId ? [item.userId] : []);
    const { numUpdatedRows } = await tx.db
        .updateTable("staffItems")
        .set({ resolvedAt: tx.clock.now() })
        .where("id", "=", id)
        .where("resolvedAt", "is", null)
        .executeTakeFirstOrThrow();
    return numUpdatedRows === 1n ? item : notFound("open item");
}

/** Marks it dealt with outside Fourbell. */
export function resolveStaffItem(services: Services, id: string, by: StaffAction): Promise<void> {
    return inTransaction(services, async (tx) => {
        const item = await takeItem(tx, id);
        await recordStaffAction(tx, by, {
            userId: item.userId ?? undefined,
            detail: `Resolved: ${item.detail}`,
        });
    });
}

/** Retires whatever has stood for the item's cash so far, since a new payment now does. */
async function releaseSource(tx: Services, item: StaffItem): Promise<PaymentSource> {
    if (item.paymentId) {
        return tx.db
            .updateTable("payments")
            .set({ status: "cancelled" })
            .where("id", "=", item.paymentId)
            .returning(["purpose", "transactionId", "orderId", "amount"])
            .executeTakeFirstOrThrow();
    }
    await tx.db
        .updateTable("staffItems")
        .set({ transactionId: null })
        .where("id", "=", item.id)
        .execute();
    const { orderId } = await tx.db
        .selectFrom("transactions")
        .select("orderId")
        .where("id", "=", item.transactionId)
        .executeTakeFirstOrThrow();
    return {
        purpose: orderId ? "correction" : "dividend",
        transactionId: item.transactionId,
        orderId,
    };
}

/** Sends what we owe to one of the owner's verified banks, in the next bank file. */
export function payStaffItem(
    services: Services,
    { id, bankLinkId }: { id: string; bankLinkId: string },
    by: StaffAction,
): Promise<void> {
    return inTransaction(services, async (tx) => {
        const item = await takeItem(tx, id);
        const { userId, amount } = item;
        if (!item.isPayable || !userId || !amount)
            refuse({ code: "nothing_owed", message: "This item has nothing to pay." });
        const bank = await loadBankLink(tx, userId, bankLinkId);
        if (!bank.verified)
            refuse({ code: "bank_unverified", message: "Money is paid only to a verified bank." });

        const source = await releaseSource(tx, item);
        await tx.db
            .insertInto("payments")
            .values({
                userId,
                bankLinkId,
                direction: "credit",
                amount,
                ...source,
                dueOn: today(tx.clock),
                createdAt: tx.clock.now(),
            })
            .execute();
        const sending = `${formatDollars(amount)} to ${bank.bankName} ${masked(bank.last4)}.`;
        await recordEvents(tx, [
            { userId, category: "transaction", detail: `We are sending ${sending}` },
        ]);
        await recordStaffAction(tx, by, { userId, detail: `Paid ${sending}` });
    });
}
