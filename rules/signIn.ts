// The time and try limits of signing in, shared by the app, the server and the staff console.

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./days";
import { type Checked, invalid, valid } from "./refusal";

export const PASSWORD_TRIES = 5;
export const LOCKOUT_MS = 15 * MINUTE_MS;

/** Past either of these, even a trusted device is asked for a code. */
export const RISKY_FAILURES = 3;
export const RISKY_ABSENCE_MS = 30 * DAY_MS;

export const CODE_DIGITS = 6;
export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const CODE_TRIES = 5;
export const RESEND_WAIT_MS = 30_000;
export const UNUSED_CODES_PER_HOUR = 5;

export const IDLE_LIMIT_MS = 10 * MINUTE_MS;
export const IDLE_WARNING_MS = 9 * MINUTE_MS;
export const SESSION_LIFE_MS = 8 * HOUR_MS;

export const INVITATION_LIFE_MS = 14 * DAY_MS;
export const INVITATION_TRIES = 5;

/** A one-time code, also when pasted as "123 456". */
export function checkCode(text: string): Checked<string> {
    const code = text.replace(/[\s-]/g, "");
    return code.length === CODE_DIGITS && /^\d+$/.test(code)
        ? valid(code)
        : invalid(`Enter the ${CODE_DIGITS}-digit code.`);
}
