// Biometric unlock keeps a secret of this device's, never the password. The server exchanges the
// secret for a new sign-in, and can revoke it.

import type { SignedIn } from "../../contract/access";
import type { Api } from "../api/api";
import { hasStatus } from "../api/apiError";
import { discardUnlockSecret, keepUnlockSecret, releaseUnlockSecret } from "../device/biometrics";
import { DeviceError } from "../device/deviceError";
import { readSecret, removeSecret, writeSecret } from "../device/secrets";
import { ignoreFailure } from "../utils/ignoreFailure";

/** Who has turned it on here. Unlike the secret, this is read with no prompt. */
export function unlockOwner(): Promise<string | null> {
    return readSecret("unlockOwner");
}

export async function forgetUnlock(): Promise<void> {
    await Promise.all([removeSecret("unlockOwner"), discardUnlockSecret()]);
}

export async function turnUnlockOn(api: Api, userId: string): Promise<void> {
    const { unlockSecret } = await api.issueUnlockSecret();
    try {
        await keepUnlockSecret(unlockSecret);
    } catch (error) {
        // Android asks for a fingerprint here, and the owner may say no.
        await api.revokeUnlockSecret().catch(ignoreFailure);
        throw error;
    }
    await writeSecret("unlockOwner", userId);
}

export async function turnUnlockOff(api: Api): Promise<void> {
    await api.revokeUnlockSecret();
    await forgetUnlock();
}

export async function unlockWithBiometrics(api: Api): Promise<SignedIn> {
    const unlockSecret = await releaseUnlockSecret();
    if (!unlockSecret) {
        await forgetUnlock();
        throw new DeviceError("This phone’s biometrics have changed. Sign in with your password.");
    }
    try {
        return await api.unlock({ unlockSecret });
    } catch (error) {
        if (hasStatus(error, 401)) await forgetUnlock();
        throw error;
    }
}
