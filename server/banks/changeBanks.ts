// Adding and removing banks. Each needs a code, and starts the days in which sales are held. Each is
// checked before the code is sent, and again in its commit.

import { type Challenge } from "../../contract/access";
import { type BankLink, type BankRemoval, type NewBankLink } from "../../contract/banks";
import { LIMITS } from "../../rules/limits";
import { fieldRefusal } from "../../rules/refusal";
import { confirmChange } from "../access/confirmChange";
import { recordEvents } from "../messages/events";
import { movePlansOffBank } from "../plans/planBanks";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { cancelUnsentDeposits, sendDeposits } from "./deposits";
import { bankAccountName, type BankDetails, insertBankLink, loadBankLink } from "./links";

async function recordBankChange(
    tx: Services,
    userId: string,
    link: BankLink,
    how: "added" | "removed",
): Promise<void> {
    await tx.db
        .updateTable("users")
        .set({ bankChangedAt: tx.clock.now() })
        .where("id", "=", userId)
        .execute();
    const mailSubject = `A bank was ${how}`;
    const detail = `${mailSubject}: ${bankAccountName(link)}.`;
    await recordEvents(tx, [{ userId, category: "profile", detail, mailSubject }]);
}

async function requireAddable(
    { db, keys }: Services,
    userId: string,
    bank: BankDetails,
): Promise<void> {
    const links = await db
        .selectFrom("bankLinks")
        .select(["routingSealed", "accountSealed", "accountType"])
        .where("userId", "=", userId)
        .where("removedAt", "is", null)
        .execute();
    if (links.length >= LIMITS.banksPerUser) {
        refuse({
            code: "too_many_banks",
            message: `You can link at most ${LIMITS.banksPerUser} banks. Remove one first.`,
        });
    }
    const isLinked = links.some(
        (link) =>
            link.accountType === bank.accountType &&
            keys.open(link.routingSealed) === bank.routingNumber &&
            keys.open(link.accountSealed) === bank.accountNumber,
    );
    if (isLinked)
        refuse(
            fieldRefusal("bank_already_linked", "accountNumber", "That account is already linked."),
        );
}

export async function addBankLink(
    services: Services,
    userId: string,
    { challengeId, code, ...bank }: NewBankLink,
): Promise<Challenge | BankLink> {
    if (!challengeId) await requireAddable(services, userId, bank);
    const name = bankAccountName({
        accountType: bank.accountType,
        last4: bank.accountNumber.slice(-4),
    });
    const change = {
        userId,
        proof: { challengeId, code },
        action: `add a bank (${name})`,
        details: bank,
    };

    return confirmChange(services, change, async (tx) => {
        await requireAddable(tx, userId, bank);
        const link = await loadBankLink(tx, userId, await insertBankLink(tx, userId, bank));
        await sendDeposits(tx, userId, link.id);
        await recordBankChange(tx, userId, link, "added");
        return link;
    });
}

async function loadRemovable(
    services: Services,
    userId: string,
    id: string,
    movePlansTo?: string,
): Promise<BankLink> {
    const link = await loadBankLink(services, userId, id);
    const successor = movePlansTo && (await loadBankLink(services, userId, movePlansTo));
    if (successor && (successor.id === id || !successor.verified)) {
        refuse(
            fieldRefusal(
                "bank_not_verified",
                "movePlansTo",
                "Choose another verified bank for your plans.",
            ),
        );
    }
    return link;
}

/** Orders already placed keep the bank that they named. */
export async function removeBankLink(
    services: Services,
    userId: string,
    id: string,
    { movePlansTo, ...proof }: BankRemoval,
): Promise<Challenge | Record<string, never>> {
    const link = await loadRemovable(services, userId, id, movePlansTo);
    const change = {
        userId,
        proof,
        action: `remove a bank (${bankAccountName(link)})`,
        details: { id, movePlansTo },
    };

    return confirmChange(services, change, async (tx) => {
        await loadRemovable(tx, userId, id, movePlansTo);
        await movePlansOffBank(tx, id, movePlansTo ?? null);
        await tx.db
            .updateTable("bankLinks")
            .set({ removedAt: tx.clock.now() })
            .where("id", "=", id)
            .execute();
        await cancelUnsentDeposits(tx, userId, id);
        await recordBankChange(tx, userId, link, "removed");
        return {};
    });
}
