import { keyBy } from "../../rules/collections";
import { anyOf } from "../db/batches";
import { type SourceFile } from "../files/sourceFile";
import {
    insertShareholderRows,
    shareholderRow,
    type ShareholderRow,
} from "../shareholders/records";
import { checkReference, SHAREHOLDER_COLUMNS, shareholderIn } from "./formats";
import { type ImportRun, type Tally } from "./importRun";

export interface ImportedPeople extends Tally {
    /** By the previous system's id. Null for one whose own line is bad. */
    userIds: Map<string, string | null>;
}

export async function importPeople(run: ImportRun, file: SourceFile): Promise<ImportedPeople> {
    const { tx } = run;
    const people: ImportedPeople = { added: 0, alreadyImported: 0, userIds: new Map() };
    const chunks = run.chunksOf(file, {
        columns: SHAREHOLDER_COLUMNS,
        read(row) {
            const importRef = row.get("shareholderId", checkReference);
            if (people.userIds.has(importRef))
                row.reject(`Shareholder ${importRef} is listed twice.`);
            people.userIds.set(importRef, null);
            return { importRef, place: row.place, details: shareholderIn(row, run.today) };
        },
    });

    for await (const chunk of chunks) {
        const stored = await tx.db
            .selectFrom("users")
            .select(["id", "importRef", "taxIdSealed"])
            .where("importRef", "=", anyOf(chunk.map(({ importRef }) => importRef)))
            .execute();
        const storedByRef = keyBy(stored, (user) => user.importRef);

        const rows: ShareholderRow[] = [];
        for (const { importRef, place, details } of chunk) {
            const known = storedByRef.get(importRef);
            if (!known) rows.push({ ...shareholderRow(tx, details), importRef });
            else if (tx.keys.open(known.taxIdSealed) !== details.taxId) {
                run.addFault(
                    `${place}: Shareholder ${importRef} was imported before with another tax ID.`,
                );
            }
        }
        for (const { id, importRef } of [...stored, ...rows])
            people.userIds.set(importRef ?? "", id);
        if (run.faultCount === 0) await insertShareholderRows(tx, rows);
        people.added += rows.length;
        people.alreadyImported += stored.length;
    }
    return people;
}
