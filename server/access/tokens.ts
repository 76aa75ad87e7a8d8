import { createHash, randomBytes } from "node:crypto";

const TOKEN_BYTES = 32;

export function newToken(): string {
    return randomBytes(TOKEN_BYTES).toString("base64url");
}

/** What is stored in a token's place. It needs no key or salt, since tokens cannot be guessed. */
export function hashToken(token: string): Buffer {
    return createHash("sha256").update(token).digest();
}
