// Bank links as they are stored: numbers sealed, four digits shown, and never deleted, since orders
// and payments name them.

import { sql } from "kysely";
import { type BankLink } from "../../contract/banks";
import { VERIFICATION_TRIES } from "../../rules/banks";
import { masked } from "../../rules/format";
import { countOf } from "../db/countOf";
import { notFound } from "../refusals";
import { type Services } from "../services";

export interface BankDetails extends Pick<BankLink, "bankName" | "accountType"> {
    routingNumber: string;
    accountNumber: string;
}

/** “checking account •••• 0042”. The bank's name is left out of alerts, since a thief could pick it. */
export function bankAccountName({
    accountType,
    last4,
}: Pick<BankLink, "accountType" | "last4">): string {
    return `${accountType} account ${masked(last4)}`;
}

export function listBankLinks(services: Services, userId: string): Promise<BankLink[]> {
    return services.db
        .selectFrom("bankLinks")
        .select([
            "id",
            "bankName",
            "last4",
            "accountType",
            "verified",
            sql<number>`${VERIFICATION_TRIES} - failed_verifications`.as("triesLeft"),
            countOf(sql`plans
                where plans.user_id = ${userId} and bank_link_id = bank_links.id and status <> 'ended'
            `).as("planCount"),
        ])
        .where("userId", "=", userId)
        .where("removedAt", "is", null)
        .orderBy("createdAt", "desc")
        .orderBy("id")
        .execute();
}

export async function loadBankLink(
    services: Services,
    userId: string,
    id: string,
): Promise<BankLink> {
    const links = await listBankLinks(services, userId);
    return links.find((link) => link.id === id) ?? notFound("bank");
}

/** Gives the id of the new link, which is not yet verified. */
export async function insertBankLink(
    tx: Services,
    userId: string,
    bank: BankDetails,
): Promise<string> {
    const { id } = await tx.db
        .insertInto("bankLinks")
        .values({
            userId,
            bankName: bank.bankName,
            routingSealed: tx.keys.seal(bank.routingNumber),
            accountSealed: tx.keys.seal(bank.accountNumber),
            last4: bank.accountNumber.slice(-4),
            accountType: bank.accountType,
            createdAt: tx.clock.now(),
        })
        .returning("id")
        .executeTakeFirstOrThrow();
    return id;
}

export async function markBankVerified(tx: Services, id: string): Promise<void> {
    await tx.db.updateTable("bankLinks").set({ verified: true }).where("id", "=", id).execute();
}
