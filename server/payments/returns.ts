// What the bank sends back. A returned debit reverses its purchase; all else goes to staff.

import { sql } from "kysely";
import { formatCount, formatDollars, masked } from "../../rules/format";
import { reversePurchase } from "../corrections/reversePurchase";
import { addSummaries, type CorrectionSummary } from "../corrections/summary";
import { type PaymentPurpose } from "../db/tables";
import { inTransaction } from "../db/transaction";
import { type SourceFile } from "../files/sourceFile";
import { lockOwners } from "../ledger/locks";
import { recordEvents } from "../messages/events";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { type Services } from "../services";
import { describeCode } from "./nacha/codes";
import { type BankNotice, readNotices } from "./nacha/notices";
import { addStaffItem } from "./staffItems";

interface SentPayment {
    id: string;
    userId: string;
    orderId: string | null;
    direction: BankNotice["direction"];
    purpose: PaymentPurpose;
    amount: string;
    accountSealed: string;
    last4: string;
}

interface Handling {
    outcome: "reversed" | "returned_payment" | "bank_change" | "unmatched" | "already_read";
    /** What reversing a purchase changed. */
    correction?: CorrectionSummary;
}

export interface ReadNotice extends Handling {
    detail: string;
}

/** Trace numbers come round again, so the newest entry that also agrees in its figures is meant. */
async function paymentMeant(tx: Services, notice: BankNotice): Promise<SentPayment | undefined> {
    const { rows } = await sql<SentPayment>`
        select payments.id, payments.user_id, order_id, direction, purpose, bank_entries.amount, account_sealed, last4
        from bank_entries
        join payments on payments.id = payment_id
        join bank_links on bank_links.id = bank_link_id
        where trace_no = ${notice.originalTraceNo} order by sent_on desc
    `.execute(tx.db);
    return rows.find((payment) =>
        notice.kind === "change"
            ? tx.keys.open(payment.accountSealed) === notice.accountNumber
            : payment.amount === notice.amount && payment.direction === notice.direction,
    );
}

function describe(notice: BankNotice): string {
    const what =
        notice.kind === "change"
            ? "Notice of change"
            : `Returned ${notice.direction} of ${formatDollars(notice.amount)}`;
    return `${what} for ${notice.name}, ${masked(notice.accountNumber)}: ${describeCode(notice.code)}, trace ${notice.originalTraceNo}.`;
}

async function isFirstReading(
    tx: Services,
    notice: BankNotice,
    payment?: SentPayment,
): Promise<boolean> {
    // A payment comes back once, however often and under whatever code the bank reports it.
    const parts =
        payment && notice.kind === "return"
            ? [payment.id]
            : [notice.code, notice.originalTraceNo, notice.traceNo, notice.amount];
    const { numInsertedOrUpdatedRows } = await tx.db
        .insertInto("bankNotices")
        .values({ fingerprint: parts.join(" "), readAt: tx.clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 1n;
}

async function takeBack(tx: Services, notice: BankNotice, payment: SentPayment): Promise<Handling> {
    await tx.db
        .updateTable("payments")
        .set({ status: "returned", returnCode: notice.code })
        .where("id", "=", payment.id)
        .execute();
    const returned = `Your bank (${masked(payment.last4)}) returned`;
    if (payment.direction === "debit" && payment.purpose === "purchase" && payment.orderId) {
        const correction = await reversePurchase(
            tx,
            payment.orderId,
            `${returned} the payment: ${describeCode(notice.code)}.`,
        );
        return { outcome: "reversed", correction };
    }
    // The amounts of the deposits are the secret that verifies a bank.
    const what =
        payment.purpose === "verification"
            ? "a verification deposit"
            : `our payment of ${formatDollars(payment.amount)}`;
    await recordEvents(tx, [
        {
            userId: payment.userId,
            category: "transaction",
            detail: `${returned} ${what}: ${describeCode(notice.code)}. Check your banks in Settings, or call ${tx.company.supportPhone}.`,
            mailSubject: "Your bank returned a payment",
        },
    ]);
    return { outcome: "returned_payment" };
}

async function actOn(tx: Services, notice: BankNotice, payment?: SentPayment): Promise<Handling> {
    if (!(await isFirstReading(tx, notice, payment))) return { outcome: "already_read" };
    if (!payment) return { outcome: "unmatched" };
    return notice.kind === "change" ? { outcome: "bank_change" } : takeBack(tx, notice, payment);
}

/** Undefined when no purchase was reversed. */
export function totalCorrection(notices: readonly ReadNotice[]): CorrectionSummary | undefined {
    const corrections = notices.flatMap(({ correction }) => correction ?? []);
    return corrections.length > 0 ? corrections.reduce(addSummaries) : undefined;
}

/** All of the file or none of it. Entries that are neither returns nor notices are passed over. */
export async function readReturns(
    services: Services,
    file: SourceFile,
    by: StaffAction,
): Promise<ReadNotice[]> {
    const notices = await readNotices(file);
    return inTransaction(services, async (tx) => {
        const payments: (SentPayment | undefined)[] = [];
        for (const notice of notices) payments.push(await paymentMeant(tx, notice));
        await lockOwners(
            tx,
            payments.flatMap((payment) => payment?.userId ?? []),
        );

        const results: ReadNotice[] = [];
        for (const [index, notice] of notices.entries()) {
            const payment = payments[index];
            const { outcome, correction } = await actOn(tx, notice, payment);
            const detail = describe(notice);
            results.push({ outcome, correction, detail });
            if (outcome === "reversed" || outcome === "already_read") continue;
            const amount = notice.kind === "return" ? notice.amount : null;
            await addStaffItem(tx, {
                kind: outcome,
                detail,
                amount,
                userId: payment?.userId,
                paymentId: payment?.id,
            });
        }

        const newCount = results.filter(({ outcome }) => outcome !== "already_read").length;
        if (newCount > 0)
            await recordStaffAction(tx, by, {
                detail: `Read ${formatCount(newCount, "notice")} from the bank in ${file.name}.`,
            });
        return results;
    });
}
