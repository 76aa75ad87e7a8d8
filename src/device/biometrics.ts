// The unlock secret is bound to the phone's biometrics by the system itself: it cannot be read
// without them, and it is lost when a face or a fingerprint is added.

import { AuthenticationType, supportedAuthenticationTypesAsync } from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import type { BiometricName } from "../types";
import { DeviceError } from "./deviceError";

const NAME = "unlockSecret";

const OPTIONS: SecureStore.SecureStoreOptions = {
    // A key that needs authentication cannot share a service with those that don't.
    keychainService: "fourbell.unlock",
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    requireAuthentication: true,
    authenticationPrompt: "Unlock Fourbell",
};

function notConfirmed(cause: unknown): never {
    throw new DeviceError("Your phone didn’t confirm that it’s you.", { cause });
}

/** Undefined when the phone has none set up. */
export async function biometricName(): Promise<BiometricName | undefined> {
    if (!SecureStore.canUseBiometricAuthentication()) return undefined;
    if (Platform.OS !== "ios") return "biometrics";
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? "Face ID" : "Touch ID";
}

export function keepUnlockSecret(secret: string): Promise<void> {
    return SecureStore.setItemAsync(NAME, secret, OPTIONS).catch(notConfirmed);
}

export function releaseUnlockSecret(): Promise<string | null> {
    return SecureStore.getItemAsync(NAME, OPTIONS).catch(notConfirmed);
}

export function discardUnlockSecret(): Promise<void> {
    return SecureStore.deleteItemAsync(NAME, OPTIONS);
}
