// The documents of everyone who has not chosen e-delivery, as PDF files for the printer. Each is
// given its file before any is written, so a batch that is killed and run again rewrites at most
// one file, under the same name, and nothing is printed twice.

import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { formatCount } from "../../rules/format";
import { type Progress } from "../db/batches";
import { takeTurn } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { type StaffAction, recordStaffAction } from "../messages/staffActions";
import { type Services } from "../services";
import { drawDocuments } from "./pdf/drawDocuments";
import { lockDocuments } from "./store";

interface PrintBatch {
    documentCount: number;
    files: string[];
}

const DOCUMENTS_PER_FILE = 250;
const OWNER_ONLY = 0o600;
const UNPRINTED = sql`delivery = 'paper' and delivered_at is null and not replaced`;

/** A file is numbered after its oldest document. */
async function assignFiles(tx: Services): Promise<void> {
    await lockDocuments(tx);
    await sql`
        with queued as (
            select id, seq, (row_number() over (order by user_id, seq) - 1) / ${DOCUMENTS_PER_FILE} as place
            from documents where ${UNPRINTED} and print_file_no is null
        )
        update documents set print_file_no = filed.file_no
        from (select id, min(seq) over (partition by place) as file_no from queued) filed
        where documents.id = filed.id
    `.execute(tx.db);
}

async function writeNextFile(
    tx: Services,
    directory: string,
    by: StaffAction,
): Promise<{ path: string; documentCount: number } | undefined> {
    await takeTurn(tx, "print batch");
    const { rows } = await sql<{ id: string; printFileNo: string }>`
        select id, print_file_no from documents where ${UNPRINTED}
            and print_file_no = (select min(print_file_no) from documents where ${UNPRINTED})
    `.execute(tx.db);
    if (!rows[0]) return undefined;

    const ids = rows.map(({ id }) => id);
    const fileName = `print-${rows[0].printFileNo.padStart(9, "0")}.pdf`;
    const path = join(directory, fileName);
    const pdf = await drawDocuments(tx, ids, "Documents to print");
    await writeFile(path, pdf, { mode: OWNER_ONLY, flush: true });

    await lockDocuments(tx);
    await sql`update documents set delivered_at = ${tx.clock.now()} where id = any(${ids})`.execute(
        tx.db,
    );
    const detail = `Wrote ${formatCount(ids.length, "document")} to ${fileName} for printing.`;
    await recordStaffAction(tx, by, { detail });
    return { path, documentCount: ids.length };
}

export async function writePrintBatch(
    services: Services,
    directory: string,
    by: StaffAction,
    onProgress?: Progress,
): Promise<PrintBatch> {
    await mkdir(directory, { recursive: true });
    await inTransaction(services, assignFiles);
    const batch: PrintBatch = { documentCount: 0, files: [] };
    for (;;) {
        const file = await inTransaction(services, (tx) => writeNextFile(tx, directory, by));
        if (!file) return batch;
        batch.files.push(file.path);
        batch.documentCount += file.documentCount;
        onProgress?.("Documents to print", batch.documentCount);
    }
}
