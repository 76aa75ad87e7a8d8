import { type Insertable } from "kysely";
import { keyBy } from "../../rules/collections";
import { type Registration } from "../../rules/terms";
import { easternInstant } from "../clock";
import { anyOf, insertMany } from "../db/batches";
import { orderedId } from "../db/ids";
import { type Accounts } from "../db/tables";
import { type SourceFile } from "../files/sourceFile";
import { type AccountChoices } from "../ledger/elections";
import { type Services } from "../services";
import {
    ACCOUNT_COLUMNS,
    type AccountDetails,
    accountIn,
    checkReference,
    choicesIn,
} from "./formats";
import { type ImportRun, type Tally } from "./importRun";
import { type ImportedPeople } from "./people";

export interface ImportedAccounts extends Tally {
    /** By the previous system's number. One is bad if its own line is, or its owner's. */
    byReference: Map<string, "new" | "repeated" | "bad">;
    /** Of the new accounts that are not on the defaults. */
    choices: AccountChoices[];
}

function accountRow(
    tx: Services,
    { id, userId }: { id: string; userId: string },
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

export async function findImportedAccounts(
    tx: Services,
    references: readonly string[],
): Promise<Map<string, { id: string; userId: string; registration: Registration }>> {
    const stored = await tx.db
        .selectFrom("accounts")
        .select(["id", "userId", "importRef", "registration"])
        .where("importRef", "=", anyOf(references))
        .$narrowType<{ importRef: string }>()
        .execute();
    return keyBy(stored, (account) => account.importRef);
}

export async function importAccounts(
    run: ImportRun,
    file: SourceFile,
    people: ImportedPeople,
): Promise<ImportedAccounts> {
    const { tx } = run;
    const accounts: ImportedAccounts = {
        added: 0,
        alreadyImported: 0,
        byReference: new Map(),
        choices: [],
    };
    const chunks = run.chunksOf(file, {
        columns: ACCOUNT_COLUMNS,
        read(row) {
            const importRef = row.get("accountNo", checkReference);
            if (accounts.byReference.has(importRef))
                row.reject(`Account ${importRef} is listed twice.`);
            accounts.byReference.set(importRef, "bad");
            const owner = row.get("shareholderId", checkReference);
            if (!people.userIds.has(owner))
                row.reject(`Shareholder ${owner} is not in the shareholders file.`);
            const details = accountIn(row, run.today);
            return {
                importRef,
                userId: people.userIds.get(owner),
                place: row.place,
                details,
                choices: choicesIn(row, details.registration),
            };
        },
    });

    for await (const chunk of chunks) {
        const storedByRef = await findImportedAccounts(
            tx,
            chunk.map(({ importRef }) => importRef),
        );

        const rows: Insertable<Accounts>[] = [];
        for (const { importRef, userId, place, details, choices } of chunk) {
            if (!userId) continue;
            const known = storedByRef.get(importRef);
            accounts.byReference.set(importRef, known ? "repeated" : "new");
            const id = orderedId();
            if (!known && choices) accounts.choices.push({ accountId: id, ...choices });
            if (!known) rows.push(accountRow(tx, { id, userId }, importRef, details));
            else if (known.userId !== userId || known.registration !== details.registration) {
                run.addFault(
                    `${place}: Account ${importRef} was imported before with another owner or registration.`,
                );
            }
        }
        if (run.faultCount === 0) await insertMany(tx.db, "accounts", rows);
        accounts.added += rows.length;
        accounts.alreadyImported += storedByRef.size;
    }
    return accounts;
}
