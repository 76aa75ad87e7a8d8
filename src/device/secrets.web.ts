import type { SecretName } from "../types";

/** Only "Remember this browser" outlives the tab. */
function storageFor(name: SecretName): Storage {
    return name.startsWith("deviceToken.") ? localStorage : sessionStorage;
}

export async function readSecret(name: SecretName): Promise<string | null> {
    return storageFor(name).getItem(`fourbell.${name}`);
}

export async function writeSecret(name: SecretName, value: string): Promise<void> {
    storageFor(name).setItem(`fourbell.${name}`, value);
}

export async function removeSecret(name: SecretName): Promise<void> {
    storageFor(name).removeItem(`fourbell.${name}`);
}
