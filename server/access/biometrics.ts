// Biometric unlock. The phone keeps a secret behind its owner's face or fingerprint, and exchanges
// it here for a new sign-in.

import { type SignedIn, type UnlockSecret } from "../../contract/access";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { findUnlockableDevice, setUnlockSecret } from "../devices/devices";
import { recordEvents } from "../messages/events";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { holdLogin, requireUnlocked } from "./credentials";
import { isLive, type Session } from "./sessions";
import { admitDevice } from "./signIn";
import { newToken } from "./tokens";

function reportUnlock(
    tx: Services,
    userId: string,
    state: "on" | "off",
    label: string,
): Promise<void> {
    const detail = `Biometric unlock was turned ${state} for ${label}.`;
    return recordEvents(tx, [{ userId, category: "security", detail }]);
}

export function enableUnlock(services: Services, session: Session): Promise<UnlockSecret> {
    return inTransaction(services, async (tx) => {
        // A secret must not outlive a reset that is ending this very session.
        await lockUser(tx, session.userId);
        const unlockSecret = newToken();
        const device =
            (await isLive(tx, session)) &&
            (await setUnlockSecret(tx, session.deviceId, unlockSecret));
        if (!device) {
            const message = "Biometric unlock needs a remembered device. Sign in again first.";
            refuse({ code: "device_not_trusted", message });
        }
        await reportUnlock(tx, session.userId, "on", device.label);
        return { unlockSecret };
    });
}

export function disableUnlock(services: Services, session: Session): Promise<void> {
    return inTransaction(services, async (tx) => {
        const device = await setUnlockSecret(tx, session.deviceId, null);
        if (device) await reportUnlock(tx, session.userId, "off", device.label);
    });
}

function refuseUnlock(): never {
    const message = "Biometric unlock has ended on this device. Sign in with your password.";
    refuse({ code: "unlock_revoked", message }, 401);
}

export async function signInByUnlock(services: Services, unlockSecret: string): Promise<SignedIn> {
    const { userId } = (await findUnlockableDevice(services, unlockSecret)) ?? refuseUnlock();
    return inTransaction(services, async (tx) => {
        const { loginId } = await holdLogin(tx, userId);
        // Read again under the user's lock, in case a reset has just revoked it.
        const device = await findUnlockableDevice(tx, unlockSecret);
        if (!device || device.wasLongAway) refuseUnlock();
        await requireUnlocked(tx, loginId);
        return admitDevice(tx, device);
    });
}
