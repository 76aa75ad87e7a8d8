import { hashToken } from "../access/tokens";
import { inTransaction } from "../db/transaction";
import { type Services } from "../services";

/** For work that a double click would otherwise do twice: the same key again does nothing. */
export function onlyOnce(
    services: Services,
    key: string,
    work: (tx: Services) => Promise<unknown>,
): Promise<void> {
    return inTransaction(services, async (tx) => {
        const { numInsertedOrUpdatedRows } = await tx.db
            .insertInto("sentForms")
            .values({ fingerprint: hashToken(key) })
            .onConflict((conflict) => conflict.doNothing())
            .executeTakeFirstOrThrow();
        if (numInsertedOrUpdatedRows === 1n) await work(tx);
    });
}
