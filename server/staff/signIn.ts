// The password and the code are judged together, so a refusal does not tell which was wrong.

import { normalLoginId } from "../../rules/passwords";
import { tryUnderLockout } from "../access/lockout";
import { verifyPassword } from "../access/passwords";
import { formatEastern } from "../clock";
import { recordStaffAction } from "../messages/staffActions";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { stepOfCode } from "./authenticator";
import { startStaffSession } from "./sessions";

/** Three steps' codes are good at any moment, and each stays good for three steps. */
const STEPS_REMEMBERED = 5;

export interface StaffSignIn {
    loginId: string;
    password: string;
    code: string;
    address: string;
}

export function staffLockoutKey(loginId: string): string {
    return `staff:${normalLoginId(loginId)}`;
}

async function admit(tx: Services, attempt: StaffSignIn): Promise<string | undefined> {
    const member = await tx.db
        .selectFrom("staff")
        .select(["id", "loginId", "passwordHash", "secretSealed", "usedSteps"])
        .where("loginId", "=", normalLoginId(attempt.loginId))
        .where("active", "=", true)
        .forNoKeyUpdate()
        .executeTakeFirst();
    const isPasswordRight = await verifyPassword(member?.passwordHash, attempt.password);
    if (!member || !isPasswordRight) return undefined;

    const step = stepOfCode(tx.keys.open(member.secretSealed), attempt.code, tx.clock.now());
    if (step === undefined || member.usedSteps.includes(step)) return undefined;
    const usedSteps = [...member.usedSteps, step].slice(-STEPS_REMEMBERED);
    await tx.db.updateTable("staff").set({ usedSteps }).where("id", "=", member.id).execute();

    const by = { actor: member.loginId, reason: "Sign-in" };
    await recordStaffAction(tx, by, {
        detail: `Signed in to the console from ${attempt.address}.`,
    });
    return startStaffSession(tx, member.id);
}

/** What was typed is kept only if it is a real login, since it may be a password in the wrong box. */
async function recordLockout(tx: Services, { loginId, address }: StaffSignIn): Promise<void> {
    const actor = normalLoginId(loginId);
    const member = await tx.db
        .selectFrom("staff")
        .select("id")
        .where("loginId", "=", actor)
        .executeTakeFirst();
    const detail = `Was locked out of the console after wrong tries from ${address}.`;
    if (member) await recordStaffAction(tx, { actor, reason: "Sign-in" }, { detail });
}

/** Gives the token of the new sign-in. */
export async function signInStaff(services: Services, attempt: StaffSignIn): Promise<string> {
    let token: string | undefined;
    const result = await tryUnderLockout(
        services,
        staffLockoutKey(attempt.loginId),
        async (tx) => (token = await admit(tx, attempt)) !== undefined,
        (tx) => recordLockout(tx, attempt),
    );
    if (result.outcome === "locked") {
        const message = `Too many tries. This login is locked until ${formatEastern(result.until, "h:mm aaa 'ET'")}.`;
        refuse({ code: "locked", message }, 423);
    }
    if (token === undefined) {
        const message = "The login, password or code is wrong. Each code works only once.";
        refuse({ code: "wrong_credentials", message }, 401);
    }
    return token;
}
