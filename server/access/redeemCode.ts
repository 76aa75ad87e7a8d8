import { formatCount } from "../../rules/format";
import { fieldRefusal, type Refusal } from "../../rules/refusal";
import { CODE_LIFE_MS, CODE_TRIES } from "../../rules/signIn";
import { lockUser } from "../db/locks";
import { type ChallengePurpose } from "../db/tables";
import { inTransaction } from "../db/transaction";
import { notFound, refuse } from "../refusals";
import { type Services } from "../services";
import {
    type ChallengeRow,
    hashCode,
    holdChallenge,
    OUT_OF_TRIES,
    requireOpen,
} from "./challenges";

interface EnteredCode {
    challengeId: string;
    code: string;
    purpose: ChallengePurpose;
    /** Whose challenge it must be, when someone is signed in. */
    userId?: string;
}

const EXPIRED = fieldRefusal("code_expired", "code", "That code has expired. Ask for a new one.");

async function countWrongCode(tx: Services, challenge: ChallengeRow): Promise<Refusal> {
    const failedTries = challenge.failedTries + 1;
    await tx.db
        .updateTable("challenges")
        .set({ failedTries })
        .where("id", "=", challenge.id)
        .execute();
    if (failedTries >= CODE_TRIES) return OUT_OF_TRIES;
    const left = formatCount(CODE_TRIES - failedTries, "try", "tries");
    return fieldRefusal("wrong_code", "code", `That code isn’t right. You have ${left} left.`);
}

/**
 * Uses the code up and runs `approved` in one commit, with the user locked. If `approved` refuses,
 * the code stays good. Call it outside any transaction, or a refusal would give the try back.
 */
export async function redeemCode<Subject, Result>(
    services: Services,
    { challengeId: id, code, purpose, userId }: EnteredCode,
    approved: (tx: Services, userId: string, subject: Subject) => Promise<Result>,
): Promise<Result> {
    const owner = await services.db
        .selectFrom("challenges")
        .select("userId")
        .where((where) => where.and({ id, purpose, userId }))
        .executeTakeFirst();
    if (!owner) notFound("code");

    const outcome = await inTransaction(services, async (tx) => {
        // The user first, as everywhere else that locks both.
        if (owner.userId) await lockUser(tx, owner.userId);
        const challenge = await holdChallenge(tx, id);
        requireOpen(challenge);
        if (tx.clock.now().getTime() - challenge.sentAt.getTime() >= CODE_LIFE_MS) refuse(EXPIRED);
        if (challenge.codeHash !== hashCode(tx, id, code) || !owner.userId) {
            return { refusal: await countWrongCode(tx, challenge) };
        }
        await tx.db
            .updateTable("challenges")
            .set({ status: "used" })
            .where("id", "=", id)
            .execute();
        const subject: Subject = JSON.parse(tx.keys.open(challenge.subjectSealed));
        return { result: await approved(tx, owner.userId, subject) };
    });
    return outcome.refusal ? refuse(outcome.refusal) : outcome.result;
}
