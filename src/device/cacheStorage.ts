// A phone keeps its offline cache in AsyncStorage, under AES-256-GCM with a key from secure storage.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import { readSecret, removeSecret, writeSecret } from "./secrets";

const STORAGE_KEY = "fourbell.cache";

async function savedKey(): Promise<AESEncryptionKey | null> {
    const hex = await readSecret("cacheKey");
    return hex ? AESEncryptionKey.import(hex, "hex") : null;
}

async function newKey(): Promise<AESEncryptionKey> {
    const key = await AESEncryptionKey.generate();
    await writeSecret("cacheKey", await key.encoded("hex"));
    return key;
}

export async function readCache(): Promise<string | null> {
    const [base64, key] = await Promise.all([AsyncStorage.getItem(STORAGE_KEY), savedKey()]);
    if (!base64 || !key) return null;
    // Android's fromCombined takes only bytes, though its type allows base64.
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return new TextDecoder().decode(await aesDecryptAsync(AESSealedData.fromCombined(bytes), key));
}

export async function writeCache(text: string): Promise<void> {
    const key = (await savedKey()) ?? (await newKey());
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
    await AsyncStorage.setItem(STORAGE_KEY, await sealed.combined("base64"));
}

export async function eraseCache(): Promise<void> {
    await Promise.all([removeSecret("cacheKey"), AsyncStorage.removeItem(STORAGE_KEY)]);
}
