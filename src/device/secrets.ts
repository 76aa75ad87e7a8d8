import * as SecureStore from "expo-secure-store";
import type { SecretName } from "../types";

// Never restored from a backup onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readSecret(name: SecretName): Promise<string | null> {
    return SecureStore.getItemAsync(name, OPTIONS);
}

export function writeSecret(name: SecretName, value: string): Promise<void> {
    return SecureStore.setItemAsync(name, value, OPTIONS);
}

export function removeSecret(name: SecretName): Promise<void> {
    return SecureStore.deleteItemAsync(name, OPTIONS);
}
