// A shareholder's user ID and password: setting them, and trying the password under the lockout.

import { normalLoginId } from "../../rules/passwords";
import { fieldRefusal } from "../../rules/refusal";
import { PASSWORD_TRIES } from "../../rules/signIn";
import { formatEastern } from "../clock";
import { takeTurn } from "../db/locks";
import { recordEvents } from "../messages/events";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { type Attempt, clearLockout, lockedUntil, tryUnderLockout } from "./lockout";
import { verifyPassword } from "./passwords";
import { timingFloor } from "./timingFloor";

export interface Login {
    userId: string;
    loginId: string;
    passwordHash: string;
}

export interface NewCredentials {
    loginId: string;
    passwordHash: string;
    /** A number that has just proved itself with a code. */
    mobile: string;
}

/** Staff logins share the lockout under another prefix. */
export function lockoutName(loginId: string): string {
    return `shareholder:${normalLoginId(loginId)}`;
}

export function findLogin(services: Services, loginId: string): Promise<Login | undefined> {
    return services.db
        .selectFrom("users")
        .select(["id as userId", "loginId", "passwordHash"])
        .where("loginId", "=", normalLoginId(loginId))
        .$narrowType<Login>()
        .executeTakeFirst();
}

/** In a transaction it also locks the user, so that the login stays as it was read. */
export function holdLogin(tx: Services, userId: string): Promise<Login> {
    return tx.db
        .selectFrom("users")
        .select(["id as userId", "loginId", "passwordHash"])
        .where("id", "=", userId)
        .forNoKeyUpdate()
        .$narrowType<Login>()
        .executeTakeFirstOrThrow();
}

export async function requireFreeLoginId(services: Services, loginId: string): Promise<void> {
    if (await findLogin(services, loginId)) {
        refuse(fieldRefusal("login_id_taken", "loginId", "That user ID is taken. Choose another."));
    }
}

export async function setCredentials(
    tx: Services,
    userId: string,
    credentials: NewCredentials,
): Promise<void> {
    const { passwordHash, mobile } = credentials;
    const loginId = normalLoginId(credentials.loginId);
    await takeTurn(tx, `choosing ${loginId}`);
    await requireFreeLoginId(tx, loginId);
    await tx.db
        .updateTable("users")
        .set({ loginId, passwordHash, mobileE164: mobile, verifiedMobileE164: mobile })
        .where("id", "=", userId)
        .execute();
    // Trying the ID before it existed may have locked it.
    await clearLockout(tx, lockoutName(loginId));
}

function refuseLocked(until: Date): never {
    const time = formatEastern(until, "h:mm aaa 'ET'");
    const message = `Too many wrong passwords. Your account is locked until ${time}, unless you reset your password.`;
    refuse({ code: "locked", message, locked_until: until.toISOString() }, 423);
}

export async function requireUnlocked(services: Services, loginId: string): Promise<void> {
    const until = await lockedUntil(services, lockoutName(loginId));
    if (until) refuseLocked(until);
}

function reportLock(tx: Services, userId: string, until: Date): Promise<void> {
    const detail = `After ${PASSWORD_TRIES} wrong passwords, signing in is locked until ${formatEastern(until)}.`;
    return recordEvents(tx, [
        { userId, category: "security", detail, mailSubject: "Your sign-in is locked" },
    ]);
}

/** Refuses while locked. With no `login`, the ID is unknown and behaves like any other. */
export async function tryPassword(
    services: Services,
    typed: { loginId: string; password: string },
    login: Login | undefined,
): Promise<Exclude<Attempt, { outcome: "locked" }>> {
    const floor = timingFloor();
    const attempt = await tryUnderLockout(
        services,
        lockoutName(typed.loginId),
        () => verifyPassword(login?.passwordHash, typed.password),
        login && ((tx, until) => reportLock(tx, login.userId, until)),
    );
    if (attempt.outcome !== "locked") return attempt;
    await floor;
    refuseLocked(attempt.until);
}
