// Five wrong tries lock a login for fifteen minutes. Tries at one login take turns on its row, so
// the count is exact however many arrive at once, at however many servers.

import pLimit from "p-limit";
import { LOCKOUT_MS, PASSWORD_TRIES, RISKY_FAILURES } from "../../rules/signIn";
import { inTransaction } from "../db/transaction";
import { refuse } from "../refusals";
import { type Services } from "../services";

export type Attempt =
    | { outcome: "right"; needsCode: boolean }
    | { outcome: "wrong" }
    | { outcome: "locked"; until: Date };

interface Lockout {
    failedLogins: number;
    lockedUntil: Date | null;
    needsCode: boolean;
}

/** A try holds a database connection while it is hashed, so the rest wait without one. */
const TRIES_IN_FLIGHT = 4;
const inTurn = pLimit(TRIES_IN_FLIGHT);

/** Any more would be answered only after the app had given up. */
const MOST_TRIES_WAITING = 500;

/** Locks the login's row, which is made if need be, and gives it with the changes applied. */
function saveLockout(
    tx: Services,
    login: string,
    changes: Partial<Lockout> = {},
): Promise<Lockout> {
    const values = { ...changes, updatedAt: tx.clock.now() };
    return tx.db
        .insertInto("lockouts")
        .values({ ...values, loginKey: tx.keys.keyedHash(login) })
        .onConflict((conflict) => conflict.column("loginKey").doUpdateSet(values))
        .returning(["failedLogins", "lockedUntil", "needsCode"])
        .executeTakeFirstOrThrow();
}

async function countFailure(tx: Services, login: string, before: Lockout): Promise<Attempt> {
    const failedLogins = before.failedLogins + 1;
    const needsCode = before.needsCode || failedLogins >= RISKY_FAILURES;
    if (failedLogins < PASSWORD_TRIES) {
        await saveLockout(tx, login, { failedLogins, needsCode });
        return { outcome: "wrong" };
    }
    const until = new Date(tx.clock.now().getTime() + LOCKOUT_MS);
    await saveLockout(tx, login, { failedLogins: 0, lockedUntil: until, needsCode });
    return { outcome: "locked", until };
}

/**
 * Asks `isRight` unless the login is locked; `onLock` runs in the commit that locks it.
 * Call it outside any transaction, or a refusal would undo the count.
 */
export async function tryUnderLockout(
    services: Services,
    login: string,
    isRight: (tx: Services) => Promise<boolean>,
    onLock?: (tx: Services, until: Date) => Promise<void>,
): Promise<Attempt> {
    if (inTurn.pendingCount >= MOST_TRIES_WAITING) {
        refuse({ code: "busy", message: "Signing in is busy. Try again in a moment." }, 429);
    }
    return inTurn(() =>
        inTransaction<Attempt>(services, async (tx) => {
            const before = await saveLockout(tx, login);
            if (before.lockedUntil && before.lockedUntil > tx.clock.now()) {
                return { outcome: "locked", until: before.lockedUntil };
            }
            if (await isRight(tx)) {
                if (before.failedLogins > 0) await clearLockout(tx, login);
                return { outcome: "right", needsCode: before.needsCode };
            }
            const attempt = await countFailure(tx, login, before);
            if (attempt.outcome === "locked") await onLock?.(tx, attempt.until);
            return attempt;
        }),
    );
}

/** When the login's lock ends, if it is locked now. */
export async function lockedUntil(services: Services, login: string): Promise<Date | null> {
    const lock = await services.db
        .selectFrom("lockouts")
        .select("lockedUntil")
        .where("loginKey", "=", services.keys.keyedHash(login))
        .where("lockedUntil", ">", services.clock.now())
        .executeTakeFirst();
    return lock?.lockedUntil ?? null;
}

export async function clearLockout(tx: Services, login: string): Promise<void> {
    await saveLockout(tx, login, { failedLogins: 0, lockedUntil: null });
}

/** Whether the next sign-in needs a code even on a trusted device. */
export async function setNeedsCode(tx: Services, login: string, needsCode: boolean): Promise<void> {
    await saveLockout(tx, login, { needsCode });
}
