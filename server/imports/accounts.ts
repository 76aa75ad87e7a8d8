import { randomUUID } from "node:crypto";
import { type Insertable } from "kysely";
import { keyBy } from "../../rules/collections";
import { easternInstant } from "../clock";
import { anyOf, insertMany } from "../db/batches";
import { type Accounts } from "../db/tables";
import { type SourceFile } from "../files/sourceFile";
import { type Services } from "../services";
import { ACCOUNT_COLUMNS, type AccountDetails, accountIn, checkReference } from "./formats";
import { type ImportRun, type Tally } from "./importRun";
import { type ImportedPeople } from "./people";

export interface ImportedAccount {
    id: string;
    userId: string;
    isNew: boolean;
}

export interface ImportedAccounts extends Tally {
    /** By the previous system's number. Null where its own line, or its owner's, is bad. */
    byReference: Map<string, ImportedAccount | null>;
}

function accountRow(
    tx: Services,
    { id, userId }: ImportedAccount,
    importRef: string,
    details: AccountDetails,
): Insertable<Accounts> {
    const { registration, opened, coOwner } = details;
    return {
        id,
        userId,
        importRef,
        registration,
        status: "active",
        coOwnerName: coOwner?.name ?? null,
        coOwnerBirthDate: coOwner?.birthDate ?? null,
        coOwnerTaxIdSealed: coOwner ? tx.keys.seal(coOwner.taxId) : null,
        openedAt: easternInstant(opened, 0),
    };
}

export async function importAccounts(
    run: ImportRun,
    file: SourceFile,
    people: ImportedPeople,
): Promise<ImportedAccounts> {
    const { tx } = run;
    const accounts: ImportedAccounts = { added: 0, alreadyImported: 0, byReference: new Map() };
    const chunks = run.chunksOf(file, {
        columns: ACCOUNT_COLUMNS,
        read(row) {
            const importRef = row.get("accountNo", checkReference);
            if (accounts.byReference.has(importRef))
                row.reject(`Account ${importRef} is listed twice.`);
            accounts.byReference.set(importRef, null);
            const owner = row.get("shareholderId", checkReference);
            if (!people.userIds.has(owner))
                row.reject(`Shareholder ${owner} is not in the shareholders file.`);
            return {
                importRef,
                userId: people.userIds.get(owner),
                place: row.place,
                details: accountIn(row, run.today),
            };
        },
    });

    for await (const chunk of chunks) {
        const stored = await tx.db
            .selectFrom("accounts")
            .select(["id", "userId", "importRef", "registration"])
            .where("importRef", "=", anyOf(chunk.map(({ importRef }) => importRef)))
            .execute();
        const storedByRef = keyBy(stored, (account) => account.importRef);

        const rows: Insertable<Accounts>[] = [];
        for (const { importRef, userId, place, details } of chunk) {
            if (!userId) continue;
            const known = storedByRef.get(importRef);
            const account = { id: known?.id ?? randomUUID(), userId, isNew: !known };
            accounts.byReference.set(importRef, account);
            if (!known) rows.push(accountRow(tx, account, importRef, details));
            else if (known.userId !== userId || known.registration !== details.registration) {
                run.addFault(
                    `${place}: Account ${importRef} was imported before with another owner or registration.`,
                );
            }
        }
        if (run.faultCount === 0) await insertMany(tx.db, "accounts", rows);
        accounts.added += rows.length;
        accounts.alreadyImported += stored.length;
    }
    return accounts;
}
