// A challenge is a one-time code waiting to be entered, bound to a user, a purpose and exactly what
// it approves. This file sends codes; redeemCode.ts checks them.

import { randomInt, randomUUID } from "node:crypto";
import { type Selectable } from "kysely";
import { type Challenge } from "../../contract/access";
import { maskedContact } from "../../rules/contact";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../rules/days";
import { formatCount } from "../../rules/format";
import { fieldRefusal } from "../../rules/refusal";
import {
    CODE_DIGITS,
    CODE_LIFE_MS,
    CODE_TRIES,
    RESEND_WAIT_MS,
    UNUSED_CODES_PER_HOUR,
} from "../../rules/signIn";
import { takeTurn } from "../db/locks";
import { type ChallengePurpose, type Challenges } from "../db/tables";
import { inTransaction } from "../db/transaction";
import { type Message, sendMessages } from "../messages/outbox";
import { mailBody, textBody } from "../messages/wording";
import { notFound, refuse } from "../refusals";
import { type Services } from "../services";
import { timingFloor } from "./timingFloor";

export type ChallengeRow = Selectable<Challenges>;

interface NewChallenge {
    /** Null, like the recipient, for a reset that matched no one. It behaves as a real one does. */
    userId: string | null;
    recipient: string | null;
    purpose: ChallengePurpose;
    /** Completes “your code to …”. */
    action: string;
    /** What the code approves, as JSON can carry it. */
    subject: object;
    /** Whose hourly allowance of codes it draws on; the user's unless given. */
    allowance?: string;
}

type Addressed = Pick<ChallengeRow, "id" | "purpose" | "recipient" | "action">;

/** However often the code is sent again, what was proved to get it goes stale. */
const RESENDABLE_FOR_MS = 30 * MINUTE_MS;

export const OUT_OF_TRIES = fieldRefusal(
    "code_ended",
    "code",
    "Too many wrong codes. Go back and start again.",
);
const ENDED = fieldRefusal(
    "code_ended",
    "code",
    "This code can no longer be used. Go back and start again.",
);

export function hashCode(services: Services, challengeId: string, code: string): string {
    return services.keys.keyedHash(`${challengeId} ${code}`);
}

export function requireOpen(challenge: ChallengeRow): void {
    if (challenge.status !== "open") refuse(ENDED);
    if (challenge.failedTries >= CODE_TRIES) refuse(OUT_OF_TRIES);
}

/** The last verified mobile number, or the e-mail address if there has never been one. */
export async function codeRecipient(services: Services, userId: string): Promise<string> {
    const user = await services.db
        .selectFrom("users")
        .select(["verifiedMobileE164", "email"])
        .where("id", "=", userId)
        .executeTakeFirstOrThrow();
    return user.verifiedMobileE164 ?? user.email;
}

async function requireAllowance(tx: Services, allowanceKey: string): Promise<void> {
    await takeTurn(tx, allowanceKey);
    const recent = await tx.db
        .selectFrom("challenges")
        .select(["purpose", "status", "codesSent"])
        .where("allowanceKey", "=", allowanceKey)
        .where("sentAt", ">", new Date(tx.clock.now().getTime() - HOUR_MS))
        .execute();
    const sent = recent.reduce((total, { codesSent }) => total + codesSent, 0);
    // Resets count even when used, so that an ID that exists is limited just like one that doesn't.
    const used = recent.filter(({ status, purpose }) => status === "used" && purpose !== "reset");
    if (sent - used.length >= UNUSED_CODES_PER_HOUR) {
        const message = `Too many codes were asked for. Try again in an hour, or call ${tx.company.supportPhone}.`;
        refuse({ code: "too_many_codes", message }, 429);
    }
}

function codeMessage(services: Services, to: string, action: string, code: string): Message {
    const expiresAt = new Date(services.clock.now().getTime() + CODE_LIFE_MS);
    const text = `${code} is your code to ${action}. It lasts ${CODE_LIFE_MS / MINUTE_MS} minutes. Never share it, even with us.`;
    return to.includes("@")
        ? {
              channel: "email",
              to,
              subject: "Your Fourbell code",
              body: mailBody(services.company, [text]),
              expiresAt,
          }
        : { channel: "sms", to, body: textBody(text), expiresAt };
}

/** Gives the new code's hash. With no recipient, that is a hash which no code matches. */
async function sendCode(tx: Services, { id, recipient, action }: Addressed): Promise<string> {
    if (recipient === null) return hashCode(tx, id, "no code");
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
    await sendMessages(tx, [codeMessage(tx, recipient, action, code)]);
    return hashCode(tx, id, code);
}

function shown({ id, purpose, recipient }: Addressed): Challenge {
    const isDisclosed = recipient !== null && purpose !== "reset";
    return isDisclosed
        ? { challengeId: id, sentTo: maskedContact(recipient) }
        : { challengeId: id };
}

export function issueChallenge(services: Services, wanted: NewChallenge): Promise<Challenge> {
    const { subject, allowance = `user ${wanted.userId}`, ...fields } = wanted;
    const challenge = {
        ...fields,
        id: randomUUID(),
        allowanceKey: services.keys.keyedHash(allowance),
    };
    return inTransaction(services, async (tx) => {
        await requireAllowance(tx, challenge.allowanceKey);
        const now = tx.clock.now();
        const codeHash = await sendCode(tx, challenge);
        const subjectSealed = tx.keys.seal(JSON.stringify(subject));
        await tx.db
            .insertInto("challenges")
            .values({ ...challenge, codeHash, subjectSealed, sentAt: now, createdAt: now })
            .execute();
        return shown(challenge);
    });
}

function requireResendable(challenge: ChallengeRow, now: Date): void {
    requireOpen(challenge);
    if (now.getTime() - challenge.createdAt.getTime() >= RESENDABLE_FOR_MS) refuse(ENDED);
    const waitMs = challenge.sentAt.getTime() + RESEND_WAIT_MS - now.getTime();
    if (waitMs > 0) {
        const wait = formatCount(Math.ceil(waitMs / SECOND_MS), "second");
        refuse(
            { code: "resend_too_soon", message: `You can ask for another code in ${wait}.` },
            429,
        );
    }
}

/** In a transaction it also locks the challenge. */
export async function holdChallenge(tx: Services, challengeId: string): Promise<ChallengeRow> {
    const challenge = await tx.db
        .selectFrom("challenges")
        .selectAll()
        .where("id", "=", challengeId)
        .forUpdate()
        .executeTakeFirst();
    return challenge ?? notFound("code");
}

/** The new code voids the old one, and restores no tries. */
export function resendCode(services: Services, challengeId: string): Promise<Challenge> {
    const floor = timingFloor();
    return inTransaction(services, async (tx) => {
        const challenge = await holdChallenge(tx, challengeId);
        requireResendable(challenge, tx.clock.now());
        await requireAllowance(tx, challenge.allowanceKey);
        const codeHash = await sendCode(tx, challenge);
        await tx.db
            .updateTable("challenges")
            .set({ codeHash, codesSent: challenge.codesSent + 1, sentAt: tx.clock.now() })
            .where("id", "=", challengeId)
            .execute();
        return shown(challenge);
    }).finally(() => floor);
}

/** Voids the user's open challenges: all of them, or those sent to `recipient`. */
export async function voidChallenges(
    tx: Services,
    userId: string,
    recipient?: string,
): Promise<void> {
    await tx.db
        .updateTable("challenges")
        .set({ status: "void" })
        .where((where) => where.and({ userId, recipient, status: "open" }))
        .execute();
}

/** Voids the user's challenges, and gives back their hourly allowance. */
export async function forgetChallenges(tx: Services, userId: string): Promise<void> {
    await tx.db.deleteFrom("challenges").where("userId", "=", userId).execute();
}
