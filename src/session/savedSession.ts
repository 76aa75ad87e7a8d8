// What a sign-in leaves on the device, and how it is taken away again.

import type { SignedIn } from "../../contract/access";
import { eraseDownloads } from "../device/files";
import { hasScreenLock } from "../device/screenLock";
import { readSecret, removeSecret, writeSecret } from "../device/secrets";
import type { Ending } from "../types";
import { forgetUnlock, unlockOwner } from "./biometricUnlock";
import { inTurn } from "./inTurn";
import { eraseOfflineCache } from "./offlineCache";
import { eraseUserNotes } from "./userNotes";

interface SavedSignIn {
    userId: string;
    token: string;
    activeAt: number;
}

function writeSignIn({ userId, token }: SignedIn): Promise<void> {
    const saved: SavedSignIn = { userId, token, activeAt: Date.now() };
    return writeSecret("signIn", JSON.stringify(saved));
}

async function eraseFigures(): Promise<void> {
    await Promise.all([removeSecret("owner"), eraseOfflineCache()]);
    eraseDownloads();
}

export function savedSignIn(): Promise<SavedSignIn | undefined> {
    return inTurn(async () => {
        const saved = await readSecret("signIn");
        return saved ? (JSON.parse(saved) as SavedSignIn) : undefined;
    });
}

/** Whatever another user left goes first. */
export function keepSignIn(signedIn: SignedIn): Promise<void> {
    const { userId } = signedIn;
    return inTurn(async () => {
        if ((await readSecret("owner")) !== userId) await eraseFigures();
        if ((await unlockOwner()) !== userId) await forgetUnlock();
        await eraseUserNotes({ except: userId });
        await writeSecret("owner", userId);
        await writeSignIn(signedIn);
    });
}

export function renewSignIn(signedIn: SignedIn): Promise<void> {
    return inTurn(() => writeSignIn(signedIn));
}

/**
 * Forgets the token. Saved figures stay only when a sign-in merely lapsed and the device's own lock
 * can guard them. Notes stay unless the user chose to leave.
 */
export function forgetSignIn(ending: Ending): Promise<void> {
    const hasLapsed = ending === "idle" || ending === "reconnected";
    return inTurn(async () => {
        await removeSecret("signIn");
        if (!hasLapsed || !(await hasScreenLock())) await eraseFigures();
        if (ending === "signedOut") await eraseUserNotes();
    });
}

/** The user whose saved figures the device's own lock may open. */
export function offlineOwner(): Promise<string | null | undefined> {
    return inTurn(async () => ((await hasScreenLock()) ? readSecret("owner") : null));
}

/** For after anything that makes the server revoke this device's unlock secret. */
export function dropRevokedUnlock(): Promise<void> {
    return inTurn(forgetUnlock);
}
