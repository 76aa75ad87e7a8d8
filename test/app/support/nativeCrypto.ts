// expo-crypto's calls on Node's own ciphers, so that what is stored really is encrypted.

import { Buffer } from "node:buffer";
import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

export { randomUUID } from "node:crypto";

const IV_BYTES = 12;
const TAG_BYTES = 16;

export const CryptoDigestAlgorithm = { SHA256: "sha256" };

export async function digestStringAsync(algorithm, text) {
    return createHash(algorithm).update(text).digest("hex");
}

function keyOf(bytes) {
    return { bytes, encoded: async (encoding) => bytes.toString(encoding) };
}

export const AESEncryptionKey = {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = {
    fromCombined: (bytes) => ({
        bytes,
        combined: async (encoding) => Buffer.from(bytes).toString(encoding),
    }),
};

export async function aesEncryptAsync(plain, key) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv("aes-256-gcm", key.bytes, iv);
    return AESSealedData.fromCombined(
        Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
    );
}

export async function aesDecryptAsync({ bytes }, key) {
    const decipher = createDecipheriv("aes-256-gcm", key.bytes, bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
}
