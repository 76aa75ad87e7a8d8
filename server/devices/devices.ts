// Where a shareholder has signed in. A trusted device holds a secret that spares it the sign-in
// code, and may hold a second one for biometric unlock. Only their hashes are stored.

import { type Device } from "../../contract/access";
import { RISKY_ABSENCE_MS } from "../../rules/signIn";
import { LIMITS } from "../../rules/limits";
import { hashToken, newToken } from "../access/tokens";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { recordEvents } from "../messages/events";
import { notFound } from "../refusals";
import { type Services } from "../services";

export interface KnownDevice {
    id: string;
    userId: string;
    label: string;
    wasLongAway: boolean;
}

/** Adds a device, or renews the one with this `id`. A trusted one gets a new token. */
export async function saveDevice(
    tx: Services,
    userId: string,
    { id, label, trusted }: { id?: string; label: string; trusted: boolean },
): Promise<{ deviceId: string; deviceToken?: string }> {
    const deviceToken = trusted ? newToken() : undefined;
    const secrets = deviceToken
        ? { tokenHash: hashToken(deviceToken) }
        : { tokenHash: null, unlockHash: null };
    const values = { ...secrets, label, trusted, lastSeen: tx.clock.now() };
    const saved = await tx.db
        .insertInto("devices")
        .values({ ...values, id, userId })
        .onConflict((conflict) => conflict.column("id").doUpdateSet(values))
        .returning("id")
        .executeTakeFirstOrThrow();
    return { deviceId: saved.id, deviceToken };
}

function findBySecret(
    services: Services,
    column: "tokenHash" | "unlockHash",
    secret: string,
): Promise<KnownDevice | undefined> {
    const longAgo = new Date(services.clock.now().getTime() - RISKY_ABSENCE_MS);
    return services.db
        .selectFrom("devices")
        .select(["id", "userId", "label"])
        .select((row) => row("lastSeen", "<=", longAgo).$castTo<boolean>().as("wasLongAway"))
        .where(column, "=", hashToken(secret))
        .executeTakeFirst();
}

export async function findTrustedDevice(
    services: Services,
    userId: string,
    deviceToken: string | null | undefined,
): Promise<KnownDevice | undefined> {
    const device = deviceToken ? await findBySecret(services, "tokenHash", deviceToken) : undefined;
    return device?.userId === userId ? device : undefined;
}

export function findUnlockableDevice(
    services: Services,
    unlockSecret: string,
): Promise<KnownDevice | undefined> {
    return findBySecret(services, "unlockHash", unlockSecret);
}

export async function touchDevice(tx: Services, deviceId: string): Promise<void> {
    await tx.db
        .updateTable("devices")
        .set({ lastSeen: tx.clock.now() })
        .where("id", "=", deviceId)
        .execute();
}

/** Gives nothing, and changes nothing, if the device is not trusted. */
export function setUnlockSecret(
    tx: Services,
    deviceId: string,
    secret: string | null,
): Promise<{ label: string } | undefined> {
    return tx.db
        .updateTable("devices")
        .set({ unlockHash: secret === null ? null : hashToken(secret) })
        .where("id", "=", deviceId)
        .where("trusted", "=", true)
        .returning("label")
        .executeTakeFirst();
}

export async function revokeUnlockSecrets(tx: Services, userId: string): Promise<void> {
    await tx.db
        .updateTable("devices")
        .set({ unlockHash: null })
        .where("userId", "=", userId)
        .execute();
}

export async function untrustDevices(
    tx: Services,
    userId: string,
    keptDeviceId?: string,
): Promise<void> {
    await tx.db
        .updateTable("devices")
        .set({ trusted: false, tokenHash: null, unlockHash: null })
        .where("userId", "=", userId)
        .where("id", "is distinct from", keptDeviceId ?? null)
        .execute();
}

export async function listDevices(
    services: Services,
    userId: string,
    currentDeviceId?: string,
): Promise<Device[]> {
    const devices = await services.db
        .selectFrom("devices")
        .select(["id", "label", "trusted", "lastSeen"])
        .where("userId", "=", userId)
        .orderBy("lastSeen", "desc")
        .limit(LIMITS.rowsPerPage)
        .execute();
    return devices.map((device) => ({
        ...device,
        lastSeen: device.lastSeen.toISOString(),
        current: device.id === currentDeviceId,
    }));
}

/** Its sessions and secrets go with it. */
export function removeDevice(services: Services, userId: string, deviceId: string): Promise<void> {
    return inTransaction(services, async (tx) => {
        await lockUser(tx, userId);
        const device = await tx.db
            .deleteFrom("devices")
            .where("id", "=", deviceId)
            .where("userId", "=", userId)
            .returning("label")
            .executeTakeFirst();
        if (!device) notFound("device");
        await recordEvents(tx, [
            { userId, category: "security", detail: `A device was removed: ${device.label}.` },
        ]);
    });
}
