// Signing in. The password is enough on a trusted device, unless the sign-in looks risky; otherwise
// a code must follow.

import { type Challenge, type LoginReply, type SignedIn } from "../../contract/access";
import { findTrustedDevice, type KnownDevice, saveDevice, touchDevice } from "../devices/devices";
import { inTransaction } from "../db/transaction";
import { type AuditEntry, recordEvents } from "../messages/events";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { codeRecipient, issueChallenge } from "./challenges";
import { findLogin, holdLogin, lockoutName, requireUnlocked, tryPassword } from "./credentials";
import { completeEnrollment, type PendingEnrollment } from "./enrollment";
import { setNeedsCode } from "./lockout";
import { redeemCode } from "./redeemCode";
import { startSession } from "./sessions";

interface PasswordSignIn {
    loginId: string;
    password: string;
    deviceLabel: string;
    deviceToken?: string | null;
}

/** What a sign-in code approves. An enrollment ends in the same step. */
interface PendingSignIn extends Partial<PendingEnrollment> {
    deviceLabel: string;
    deviceId?: string;
}

function refuseCredentials(): never {
    refuse({ code: "wrong_credentials", message: "That user ID or password isn’t right." }, 401);
}

function signInEvent(userId: string, deviceLabel: string, isNewDevice: boolean): AuditEntry {
    const event = { userId, category: "security" } as const;
    return isNewDevice
        ? {
              ...event,
              detail: `Signed in from a new device: ${deviceLabel}.`,
              mailSubject: "A new device signed in",
          }
        : { ...event, detail: `Signed in from ${deviceLabel}.` };
}

export async function admitDevice(
    tx: Services,
    { id, userId, label }: KnownDevice,
): Promise<SignedIn> {
    await touchDevice(tx, id);
    await recordEvents(tx, [signInEvent(userId, label, false)]);
    return { token: await startSession(tx, userId, id), userId };
}

async function askForCode(
    tx: Services,
    userId: string,
    subject: PendingSignIn,
): Promise<Challenge> {
    const recipient = await codeRecipient(tx, userId);
    return issueChallenge(tx, {
        userId,
        purpose: "sign_in",
        recipient,
        action: "sign in",
        subject,
    });
}

export async function signIn(services: Services, request: PasswordSignIn): Promise<LoginReply> {
    const login = await findLogin(services, request.loginId);
    const attempt = await tryPassword(services, request, login);
    if (!login || attempt.outcome === "wrong") refuseCredentials();

    const { userId } = login;
    return inTransaction(services, async (tx) => {
        // A reset may have committed while the old password was being hashed.
        const { passwordHash } = await holdLogin(tx, userId);
        if (passwordHash !== login.passwordHash) refuseCredentials();

        const device = await findTrustedDevice(tx, userId, request.deviceToken);
        if (device && !device.wasLongAway && !attempt.needsCode) return admitDevice(tx, device);
        const pending = { deviceId: device?.id, deviceLabel: request.deviceLabel };
        const challenge = await askForCode(tx, userId, pending);
        return { mfaRequired: true, remembered: device !== undefined, ...challenge };
    });
}

export function verifySignInCode(
    services: Services,
    { remember, ...entered }: { challengeId: string; code: string; remember: boolean },
): Promise<SignedIn> {
    return redeemCode(
        services,
        { ...entered, purpose: "sign_in" },
        async (tx, userId, pending: PendingSignIn) => {
            const { credentials, deviceLabel } = pending;
            if (credentials) await completeEnrollment(tx, userId, { credentials, deviceLabel });
            const { loginId } = await holdLogin(tx, userId);
            await requireUnlocked(tx, loginId);
            await setNeedsCode(tx, lockoutName(loginId), false);

            const device = { id: pending.deviceId, label: deviceLabel, trusted: remember };
            const { deviceId, deviceToken } = await saveDevice(tx, userId, device);
            // An enrollment's own e-mail names the device.
            const isNewDevice = device.id === undefined && !credentials;
            await recordEvents(tx, [signInEvent(userId, deviceLabel, isNewDevice)]);
            return { token: await startSession(tx, userId, deviceId), userId, deviceToken };
        },
    );
}
