// A process with the wrong keys would fail on every stored secret, and store new ones that no other
// process could read. So the database remembers which keys it has been used with.

import { inTransaction } from "./db/transaction";
import { type Keyring } from "./keyring";
import { refuse } from "./refusals";
import { type Services } from "./services";

function canOpen(keys: Keyring, sealed: string): boolean {
    try {
        keys.open(sealed);
        return true;
    } catch {
        return false;
    }
}

/** Refuses unless the settings hold every key in use, and notes that the newest now is. */
export function requireKeys(services: Services): Promise<void> {
    return inTransaction(services, async ({ db, keys }) => {
        await db
            .insertInto("keyVersions")
            .values({ version: keys.version, sample: keys.seal("sample") })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        const inUse = await db.selectFrom("keyVersions").selectAll().orderBy("version").execute();
        const lacking = inUse.find(({ sample }) => !canOpen(keys, sample));
        if (!lacking) return;
        refuse({
            code: "wrong_keys",
            message:
                `ENCRYPTION_KEYS lacks the key that this database knows as version ${lacking.version}. ` +
                "A key can go only after `npm run ops -- keys rotate` has moved its data to a newer one.",
        });
    });
}
