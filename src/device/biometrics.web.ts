// A browser has no storage bound to biometrics, so it never offers biometric unlock.

import type { BiometricName } from "../types";
import { DeviceError } from "./deviceError";

export async function biometricName(): Promise<BiometricName | undefined> {
    return undefined;
}

export async function keepUnlockSecret(): Promise<void> {
    throw new DeviceError("Biometric unlock needs the phone app.");
}

export async function releaseUnlockSecret(): Promise<string | null> {
    return null;
}

export async function discardUnlockSecret(): Promise<void> {}
