import { type z } from "zod";
import { type Beneficiary, type beneficiarySet } from "../../contract/beneficiaries";
import { judgeBeneficiaries } from "../../rules/beneficiaries";
import { checkBirthDate } from "../../rules/contact";
import { masked } from "../../rules/format";
import { ownAccount } from "../accounts/ownAccount";
import { today } from "../clock";
import { insertMany } from "../db/batches";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { type AuditEntry, recordEvents } from "../messages/events";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";

type NewSet = z.output<typeof beneficiarySet>;

function currentSet(services: Services, accountId: string): Promise<Beneficiary[]> {
    return services.db
        .selectFrom("beneficiaries")
        .select(["id", "fullName", "relationship", "birthDate", "type", "percent"])
        .where("accountId", "=", accountId)
        .orderBy("place")
        .execute();
}

/** It spells the set out, so that the audit trail shows who was to inherit at any time. */
function changeEvent(userId: string, accountNo: string, items: NewSet["items"]): AuditEntry {
    const named = items.map(({ fullName, type, percent }) => `${fullName} (${type}, ${percent}%)`);
    const account = `account ${masked(accountNo)}`;
    return {
        userId,
        category: "maintenance",
        detail:
            named.length > 0
                ? `You changed the beneficiaries of ${account} to ${named.join(", ")}.`
                : `You removed all beneficiaries from ${account}.`,
        mailSubject: "Your beneficiaries changed",
    };
}

export async function listBeneficiaries(
    services: Services,
    userId: string,
    accountId: string,
): Promise<Beneficiary[]> {
    await ownAccount(services, userId, accountId);
    return currentSet(services, accountId);
}

/** Replaces the account's whole set. */
export function saveBeneficiaries(
    services: Services,
    userId: string,
    { accountId, items }: NewSet,
): Promise<Beneficiary[]> {
    return inTransaction(services, async (tx) => {
        await lockUser(tx, userId);
        const { accountNo } = await ownAccount(tx, userId, accountId);
        items.forEach(({ birthDate }, place) =>
            accepted(checkBirthDate(birthDate, today(tx.clock)), `items.${place}.birthDate`),
        );
        const refusal = judgeBeneficiaries(items);
        if (refusal) refuse(refusal);

        await tx.db.deleteFrom("beneficiaries").where("accountId", "=", accountId).execute();
        await insertMany(
            tx.db,
            "beneficiaries",
            items.map((item, place) => ({ ...item, accountId, place })),
        );
        await recordEvents(tx, [changeEvent(userId, accountNo, items)]);
        return currentSet(tx, accountId);
    });
}
