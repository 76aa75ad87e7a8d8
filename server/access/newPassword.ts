// The two ways to a new password: a reset by code, and a change by someone who knows the old one.

import {
    type Challenge,
    type ForgotRequest,
    type PasswordChange,
    type ResetRequest,
} from "../../contract/access";
import { checkPassword, normalLoginId } from "../../rules/passwords";
import { fieldRefusal } from "../../rules/refusal";
import { inTransaction } from "../db/transaction";
import { recordEvents } from "../messages/events";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";
import { issueChallenge } from "./challenges";
import { holdLogin, lockoutName, tryPassword } from "./credentials";
import { clearLockout, setNeedsCode } from "./lockout";
import { hashPassword } from "./passwords";
import { redeemCode } from "./redeemCode";
import { revokeAccess } from "./revoke";
import { type Session } from "./sessions";
import { timingFloor } from "./timingFloor";

const WRONG_PASSWORD = fieldRefusal(
    "wrong_password",
    "currentPassword",
    "That isn’t your current password.",
);

async function savePassword(
    tx: Services,
    userId: string,
    password: string,
    how: "reset" | "changed",
): Promise<void> {
    const passwordHash = await hashPassword(password);
    await tx.db.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
    const mailSubject = `Your password was ${how}`;
    await recordEvents(tx, [
        { userId, category: "profile", detail: `${mailSubject}.`, mailSubject },
    ]);
}

/** Answers alike, in body and in time, whether or not anyone matches. */
export async function requestReset(services: Services, request: ForgotRequest): Promise<Challenge> {
    const floor = timingFloor();
    const loginId = normalLoginId(request.loginId);
    const user = await services.db
        .selectFrom("users")
        .select(["id", "email", "verifiedMobileE164"])
        .where("loginId", "=", loginId)
        .where("taxIdLast4", "=", request.taxIdLast4)
        .executeTakeFirst();
    const mobile = request.channel === "sms" ? user?.verifiedMobileE164 : null;

    return issueChallenge(services, {
        userId: user?.id ?? null,
        purpose: "reset",
        recipient: mobile ?? user?.email ?? null,
        action: "reset your password",
        subject: {},
        // Apart from the user's own, so that a thief with the password cannot block its reset.
        allowance: `reset ${loginId}`,
    }).finally(() => floor);
}

/** Clears the lock and ends every sign-in. It grants none, and the next one needs a code. */
export function resetPassword(
    services: Services,
    { newPassword, ...entered }: ResetRequest,
): Promise<void> {
    return redeemCode(services, { ...entered, purpose: "reset" }, async (tx, userId) => {
        const { loginId } = await holdLogin(tx, userId);
        const password = accepted(checkPassword(newPassword, loginId), "newPassword");
        await savePassword(tx, userId, password, "reset");
        await revokeAccess(tx, userId);
        await clearLockout(tx, lockoutName(loginId));
        await setNeedsCode(tx, lockoutName(loginId), true);
    });
}

/** A wrong current password counts toward the lockout, like any other guess. */
export async function changePassword(
    services: Services,
    session: Session,
    change: PasswordChange,
): Promise<void> {
    const login = await holdLogin(services, session.userId);
    const { userId, loginId } = login;
    const password = accepted(checkPassword(change.newPassword, loginId), "newPassword");
    if (password === change.currentPassword) {
        refuse(fieldRefusal("same_password", "newPassword", "Choose a different password."));
    }
    const attempt = await tryPassword(
        services,
        { loginId, password: change.currentPassword },
        login,
    );
    if (attempt.outcome === "wrong") refuse(WRONG_PASSWORD);

    await inTransaction(services, async (tx) => {
        const { passwordHash } = await holdLogin(tx, userId);
        if (passwordHash !== login.passwordHash) refuse(WRONG_PASSWORD);
        await savePassword(tx, userId, password, "changed");
        await revokeAccess(tx, userId, session);
    });
}
