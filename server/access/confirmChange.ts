// A sensitive change takes two calls. The first sends a code that names the change; the second
// brings the same change with that code, and commits it.

import { type Challenge, type CodeProof } from "../../contract/access";
import { checkCode } from "../../rules/signIn";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";
import { codeRecipient, issueChallenge } from "./challenges";
import { redeemCode } from "./redeemCode";

export interface SensitiveChange {
    userId: string;
    proof: CodeProof;
    /** Completes “your code to …”. */
    action: string;
    details: object;
    /** Where the code goes, when that is not the user's usual place. */
    recipient?: string;
}

export async function confirmChange<Result>(
    services: Services,
    { userId, proof, action, details, recipient }: SensitiveChange,
    commit: (tx: Services) => Promise<Result>,
): Promise<Challenge | Result> {
    const subject = { action, details };
    if (proof.challengeId === undefined) {
        recipient ??= await codeRecipient(services, userId);
        return issueChallenge(services, { userId, purpose: "change", recipient, action, subject });
    }

    const code = accepted(checkCode(proof.code ?? ""), "code");
    const entered = { challengeId: proof.challengeId, code, purpose: "change", userId } as const;
    return redeemCode(services, entered, (tx, _userId, approved) => {
        if (JSON.stringify(approved) !== JSON.stringify(subject)) {
            const message = "That code was sent for a different change. Go back and start again.";
            refuse({ code: "code_mismatch", message });
        }
        return commit(tx);
    });
}

/** 202 while the change waits for its code. */
export function changeStatus(outcome: object): 200 | 202 {
    return "challengeId" in outcome ? 202 : 200;
}
