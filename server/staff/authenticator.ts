// Time-based codes, as authenticator apps make them: six digits for each step of 30 seconds.

import { Secret, TOTP } from "otpauth";
import { checkCode } from "../../rules/signIn";

const ISSUER = "Fourbell Operations";

/** In base 32, as the apps take it. */
export function newAuthenticatorSecret(): string {
    return new Secret().base32;
}

/** The address that an app reads from a QR code. */
export function authenticatorUri(loginId: string, secret: string): string {
    return new TOTP({ issuer: ISSUER, label: loginId, secret }).toString();
}

export function authenticatorCode(secret: string, now: Date): string {
    return new TOTP({ secret }).generate({ timestamp: now.getTime() });
}

/** The step that a code belongs to. One step either side of now allows for a phone's clock. */
export function stepOfCode(secret: string, typedCode: string, now: Date): number | undefined {
    const code = checkCode(typedCode);
    if (!code.ok) return undefined;
    const authenticator = new TOTP({ secret });
    const timestamp = now.getTime();
    const drift = authenticator.validate({ token: code.value, timestamp, window: 1 });
    return drift === null ? undefined : authenticator.counter({ timestamp }) + drift;
}
