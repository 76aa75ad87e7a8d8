// Bank files are kept, encrypted, so that one can be given again byte for byte.

import { type Selectable } from "kysely";
import { LIMITS } from "../../rules/limits";
import { type BankFiles } from "../db/tables";
import { inTransaction } from "../db/transaction";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { notFound } from "../refusals";
import { type Services } from "../services";

export type BankFile = Selectable<BankFiles>;

/** The newest page of them. */
export function listBankFiles(services: Services): Promise<BankFile[]> {
    return services.db
        .selectFrom("bankFiles")
        .selectAll()
        .orderBy("fileNo", "desc")
        .limit(LIMITS.rowsPerPage)
        .execute();
}

export async function findBankFile(services: Services, fileNo: number): Promise<BankFile> {
    const file = await services.db
        .selectFrom("bankFiles")
        .selectAll()
        .where("fileNo", "=", fileNo)
        .executeTakeFirst();
    return file ?? notFound("bank file");
}

/** The file that was written but never reached staff. There is at most one. */
export function findUncollectedFile(services: Services): Promise<BankFile | undefined> {
    return services.db
        .selectFrom("bankFiles")
        .selectAll()
        .where("collectedAt", "is", null)
        .executeTakeFirst();
}

export async function appendRecords(
    tx: Services,
    file: BankFile,
    records: readonly string[],
): Promise<void> {
    const textSealed = tx.keys.seal(`${records.join("\n")}\n`);
    await tx.db.insertInto("bankFileParts").values({ bankFileId: file.id, textSealed }).execute();
}

/** The file's text, a batch at a time. */
export async function* bankFileText(services: Services, file: BankFile): AsyncGenerator<string> {
    const parts = services.db.selectFrom("bankFileParts").where("bankFileId", "=", file.id);
    for (const { id } of await parts.select("id").orderBy("seq").execute()) {
        const part = await parts
            .select("textSealed")
            .where("id", "=", id)
            .executeTakeFirstOrThrow();
        yield services.keys.open(part.textSealed);
    }
}

/** Call it each time the whole text has been saved or downloaded. */
export function markCollected(services: Services, file: BankFile, by: StaffAction): Promise<void> {
    return inTransaction(services, async (tx) => {
        await tx.db
            .updateTable("bankFiles")
            .set({ collectedAt: tx.clock.now() })
            .where("id", "=", file.id)
            .where("collectedAt", "is", null)
            .execute();
        await recordStaffAction(tx, by, { detail: `Took a copy of bank file ${file.fileNo}.` });
    });
}
