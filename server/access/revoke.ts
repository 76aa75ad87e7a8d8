import { revokeUnlockSecrets } from "../devices/devices";
import { type Services } from "../services";
import { voidChallenges } from "./challenges";
import { endSessions, type Session } from "./sessions";

/** Ends every way in that does not start with the password: sessions but `kept`, codes, biometrics. */
export async function revokeAccess(tx: Services, userId: string, kept?: Session): Promise<void> {
    await endSessions(tx, userId, kept);
    await voidChallenges(tx, userId);
    await revokeUnlockSecrets(tx, userId);
}
