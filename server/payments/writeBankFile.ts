// A bank file and the marking of its payments are one commit, so each payment is in exactly one file.

import { sql } from "kysely";
import { nextBankDay } from "../../rules/calendar";
import { groupBy } from "../../rules/collections";
import { formatCount } from "../../rules/format";
import { toDollars } from "../../rules/money";
import { today } from "../clock";
import { insertMany, type Progress } from "../db/batches";
import { takeTurn } from "../db/locks";
import { inChunkTransaction } from "../db/transaction";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { appendRecords, type BankFile, findUncollectedFile } from "./bankFiles";
import { type DuePayment, duePayments } from "./duePayments";
import {
    batchRecords,
    type Entry,
    entryAmounts,
    FILE_IDS,
    fileEnding,
    fileHeader,
    grandTotals,
    type Totals,
    totalsOf,
    traceNumber,
} from "./nacha/records";

async function startFile(tx: Services): Promise<BankFile> {
    const writtenOn = today(tx.clock);
    const earlierToday = await tx.db
        .selectFrom("bankFiles")
        .select("id")
        .where("writtenOn", "=", writtenOn)
        .execute();
    const fileId = FILE_IDS[earlierToday.length];
    if (!fileId)
        refuse({
            code: "too_many_files",
            message: `A bank takes at most ${FILE_IDS.length} files a day.`,
        });

    const file = await tx.db
        .insertInto("bankFiles")
        .values({ writtenOn, effectiveOn: nextBankDay(writtenOn), createdAt: tx.clock.now() })
        .returningAll()
        .executeTakeFirstOrThrow();
    await appendRecords(tx, file, [fileHeader(tx.company, file.createdAt, fileId)]);
    return file;
}

/** Gives the payments their trace numbers and marks them sent. */
async function enter(
    tx: Services,
    file: BankFile,
    payments: readonly DuePayment[],
): Promise<Entry[]> {
    const parts = payments.flatMap((payment) =>
        entryAmounts(payment.amount).map((amount) => ({ ...payment, amount })),
    );
    const sequences = await sql<{ nextval: string }>`
        select nextval('trace_numbers') from generate_series(1, ${parts.length})
    `.execute(tx.db);
    const entries = parts.map((part, index) => ({
        ...part,
        reference: part.orderNo ?? "",
        routingNumber: tx.keys.open(part.routingSealed),
        accountNumber: tx.keys.open(part.accountSealed),
        traceNo: traceNumber(tx.company, sequences.rows[index]?.nextval ?? ""),
    }));

    await insertMany(
        tx.db,
        "bankEntries",
        entries.map(({ id, traceNo, amount }) => ({ paymentId: id, traceNo, amount })),
    );
    await sql`
        update payments set status = 'sent', bank_file_id = ${file.id}, sent_on = ${file.writtenOn}
        where id = any(${payments.map(({ id }) => id)})
    `.execute(tx.db);
    return entries;
}

async function finishFile(
    tx: Services,
    file: BankFile,
    batches: readonly Totals[],
): Promise<BankFile> {
    await appendRecords(tx, file, fileEnding(batches));
    const { entryCount, debits, credits } = grandTotals(batches);
    return tx.db
        .updateTable("bankFiles")
        .set({ entryCount, debitTotal: toDollars(debits), creditTotal: toDollars(credits) })
        .where("id", "=", file.id)
        .returningAll()
        .executeTakeFirstOrThrow();
}

async function fileDuePayments(tx: Services, onProgress?: Progress): Promise<BankFile | undefined> {
    let file: BankFile | undefined;
    const batches: Totals[] = [];
    for await (const chunk of duePayments(tx, nextBankDay(today(tx.clock)))) {
        for (const [kind, payments] of groupBy(chunk, (payment) => payment.kind)) {
            file ??= await startFile(tx);
            const entries = await enter(tx, file, payments);
            const batch = {
                kind,
                number: batches.length + 1,
                effectiveOn: file.effectiveOn,
                entries,
            };
            await appendRecords(tx, file, batchRecords(tx.company, batch));
            batches.push(totalsOf(batch));
        }
        onProgress?.("Payments written", grandTotals(batches).entryCount);
    }
    return file && finishFile(tx, file, batches);
}

/**
 * A file of every payment that is due, or undefined when none is. A file that never reached staff
 * (see `markCollected`) is given again first, since its payments already count as sent.
 */
export function writeBankFile(
    services: Services,
    by: StaffAction,
    onProgress?: Progress,
): Promise<BankFile | undefined> {
    return inChunkTransaction(services, async (tx) => {
        await takeTurn(tx, "bank file");
        const uncollected = await findUncollectedFile(tx);
        if (uncollected) return uncollected;

        const file = await fileDuePayments(tx, onProgress);
        if (!file) return undefined;
        await recordStaffAction(tx, by, {
            detail: `Wrote bank file ${file.fileNo} with ${formatCount(file.entryCount, "entry", "entries")}.`,
        });
        return file;
    });
}
