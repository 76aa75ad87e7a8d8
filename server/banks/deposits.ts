// A bank is verified by two small deposits, which go out in the next bank file. Only someone who can
// see the bank account can name them.

import { randomInt } from "node:crypto";
import { type BankLink, type BankVerification } from "../../contract/banks";
import { formatCount } from "../../rules/format";
import { type Dollars } from "../../rules/money";
import { type Refusal } from "../../rules/refusal";
import { today } from "../clock";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { recordEvents } from "../messages/events";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { bankAccountName, loadBankLink, markBankVerified } from "./links";

const OUT_OF_TRIES: Refusal = {
    code: "verification_ended",
    message: "We couldn’t verify this bank. Remove it and add it again to get new deposits.",
};

/** Two different amounts from $0.01 to $0.99. */
function pickAmounts(): Dollars[] {
    const amounts = new Set<Dollars>();
    while (amounts.size < 2) amounts.add(`0.${String(randomInt(1, 100)).padStart(2, "0")}`);
    return [...amounts];
}

export async function sendDeposits(
    tx: Services,
    userId: string,
    bankLinkId: string,
): Promise<void> {
    const deposit = {
        userId,
        bankLinkId,
        direction: "credit",
        purpose: "verification",
        dueOn: today(tx.clock),
        createdAt: tx.clock.now(),
    } as const;
    const deposits = pickAmounts().map((amount) => ({ ...deposit, amount }));
    await tx.db.insertInto("payments").values(deposits).execute();
}

export async function cancelUnsentDeposits(
    tx: Services,
    userId: string,
    bankLinkId: string,
): Promise<void> {
    await tx.db
        .updateTable("payments")
        .set({ status: "cancelled" })
        .where((where) => where.and({ userId, bankLinkId, purpose: "verification", status: "due" }))
        .execute();
}

async function matchesDeposits(
    tx: Services,
    userId: string,
    bankLinkId: string,
    { first, second }: BankVerification,
): Promise<boolean> {
    const named = await tx.db
        .selectFrom("payments")
        .select("id")
        .where((where) => where.and({ userId, bankLinkId, purpose: "verification" }))
        .where("amount", "in", [first, second])
        .execute();
    return named.length === 2;
}

async function countWrongAmounts(tx: Services, userId: string, link: BankLink): Promise<Refusal> {
    await tx.db
        .updateTable("bankLinks")
        .set((row) => ({ failedVerifications: row("failedVerifications", "+", 1) }))
        .where("id", "=", link.id)
        .execute();
    if (link.triesLeft > 1) {
        const left = formatCount(link.triesLeft - 1, "try", "tries");
        return {
            code: "wrong_deposits",
            message: `Those amounts don’t match the deposits. You have ${left} left.`,
        };
    }
    const detail = `Your bank’s ${bankAccountName(link)} could not be verified: the amounts entered were wrong.`;
    await recordEvents(tx, [
        { userId, category: "profile", detail, mailSubject: "A bank could not be verified" },
    ]);
    return OUT_OF_TRIES;
}

export async function verifyBankLink(
    services: Services,
    userId: string,
    id: string,
    amounts: BankVerification,
): Promise<BankLink> {
    // The refusal is raised after the commit, so that a wrong try stays counted.
    const refusal = await inTransaction(services, async (tx) => {
        await lockUser(tx, userId);
        const link = await loadBankLink(tx, userId, id);
        if (link.verified) return undefined;
        if (link.triesLeft === 0) return OUT_OF_TRIES;
        if (!(await matchesDeposits(tx, userId, id, amounts)))
            return countWrongAmounts(tx, userId, link);

        await markBankVerified(tx, id);
        const detail = `Your ${bankAccountName(link)} was verified and is ready to use.`;
        await recordEvents(tx, [
            { userId, category: "profile", detail, mailSubject: "A bank was verified" },
        ]);
        return undefined;
    });
    return refusal ? refuse(refusal) : loadBankLink(services, userId, id);
}
