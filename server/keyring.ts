// Encryption and keyed hashing under versioned keys. The highest version seals; any version opens.

import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";

export interface Keyring {
    /** The version that `seal` writes, which leads every sealed text. */
    version: number;
    seal(text: string): string;
    open(sealed: string): string;
    /** For short-lived secrets such as codes: a new key voids the old hashes. */
    keyedHash(text: string): string;
}

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function createKeyring(keys: ReadonlyMap<number, Buffer>): Keyring {
    function keyOf(version: number): Buffer {
        const key = keys.get(version);
        if (!key) throw new Error(`ENCRYPTION_KEYS has no key ${version}, which stored data needs`);
        return key;
    }

    const version = Math.max(...keys.keys());
    const hashingKey = Buffer.from(hkdfSync("sha256", keyOf(version), "", "keyed hash", 32));

    return {
        version,
        seal(text: string): string {
            const nonce = randomBytes(NONCE_BYTES);
            const cipher = createCipheriv(CIPHER, keyOf(version), nonce);
            const parts = [nonce, cipher.update(text, "utf8"), cipher.final(), cipher.getAuthTag()];
            return `${version}:${Buffer.concat(parts).toString("base64")}`;
        },
        open(sealed: string): string {
            const [sealedVersion, encoded = ""] = sealed.split(":");
            const bytes = Buffer.from(encoded, "base64");
            const nonce = bytes.subarray(0, NONCE_BYTES);
            const decipher = createDecipheriv(CIPHER, keyOf(Number(sealedVersion)), nonce, {
                authTagLength: TAG_BYTES,
            });
            decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
            const text = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
            return Buffer.concat([text, decipher.final()]).toString("utf8");
        },
        keyedHash(text: string): string {
            return createHmac("sha256", hashingKey).update(text).digest("base64");
        },
    };
}
