import { z } from "zod";
import { checkTaxIdLast4 } from "../rules/contact";
import { checkMobile } from "../rules/mobile";
import { checkLoginId, LONGEST_LOGIN_ID } from "../rules/passwords";
import { checkCode } from "../rules/signIn";
import { id, instant, typed, typedLine } from "./common";

const loginId = typedLine(LONGEST_LOGIN_ID, "Enter your user ID.");
const password = z
    .string("Enter your password.")
    .min(1, "Enter your password.")
    .max(1024, "This is too long.");
const secret = z.string().max(200);
const deviceLabel = z.string().optional().describe("Read from the User-Agent unless given");
const taxIdLast4 = typed(checkTaxIdLast4);
const code = typed(checkCode);

/** A code is on its way. POST /auth/resend-code {challengeId} sends another under the same id. */
export const challenge = z.object({
    challengeId: id,
    sentTo: z
        .string()
        .optional()
        .describe("Masked; absent where it would reveal that a user exists"),
});
export type Challenge = z.infer<typeof challenge>;

/** A sensitive change answers 202 with a challenge; the same body plus these commits it. */
export const codeProof = z.object({ challengeId: id.optional(), code: code.optional() });
export type CodeProof = z.input<typeof codeProof>;

export const signedIn = z.object({
    token: z.string(),
    userId: id,
    deviceToken: z.string().optional(),
});
export type SignedIn = z.infer<typeof signedIn>;

/** POST /auth/login */
export const loginRequest = z.object({
    loginId,
    password,
    deviceToken: secret.nullish(),
    deviceLabel,
});
export type LoginRequest = z.input<typeof loginRequest>;

const signInChallenge = challenge.extend({
    mfaRequired: z.literal(true),
    remembered: z.boolean().describe("The device is trusted, but this sign-in looks risky"),
});
export type SignInChallenge = z.infer<typeof signInChallenge>;

export const loginReply = z.union([signedIn, signInChallenge]);
export type LoginReply = z.infer<typeof loginReply>;

/** POST /auth/verify-code gives `signedIn`. */
export const verifyCodeRequest = z.object({
    challengeId: id,
    code,
    remember: z.boolean().default(true),
});
export type VerifyCodeRequest = z.input<typeof verifyCodeRequest>;

export const resendCodeRequest = z.object({ challengeId: id });

/** POST /auth/forgot gives a `challenge`. */
export const forgotRequest = z.object({ loginId, taxIdLast4, channel: z.enum(["sms", "email"]) });
export type ForgotRequest = z.input<typeof forgotRequest>;

/** POST /auth/reset */
export const resetRequest = z.object({ challengeId: id, code, newPassword: password });
export type ResetRequest = z.input<typeof resetRequest>;

/** POST /auth/password, signed in. POST /auth/logout and POST /auth/activity take no body. */
export const passwordChange = z.object({ currentPassword: password, newPassword: password });
export type PasswordChange = z.input<typeof passwordChange>;

/**
 * POST /auth/enroll gives a `challenge` sent to the mobile; POST /auth/verify-code then verifies the
 * number and signs in. The invitation's link opens the app at /enroll?invitation=…
 */
export const enrollRequest = z.object({
    invitation: typedLine(200, "Enter the invitation code from your e-mail."),
    taxIdLast4,
    loginId: typed(checkLoginId),
    password,
    mobile: typed(checkMobile),
    deviceLabel,
});
export type EnrollRequest = z.input<typeof enrollRequest>;

/** POST /auth/unlock-secret gives one for this device; DELETE /auth/unlock-secret revokes it. */
export const unlockSecret = z.object({ unlockSecret: secret });
/** POST /auth/unlock takes it and gives `signedIn`. */
export type UnlockSecret = z.infer<typeof unlockSecret>;

/** GET /devices lists these; DELETE /devices/:id removes one. */
export const device = z.object({
    id,
    label: z.string(),
    trusted: z.boolean(),
    lastSeen: instant,
    current: z.boolean(),
});
export type Device = z.infer<typeof device>;
