import { masked } from "../../rules/format";
import { bankRemovedMessage } from "../../rules/orders/eligibility";
import { recordEvents } from "../messages/events";
import { type Services } from "../services";
import { authorizeDebits } from "./planRecords";
import { pausePlans } from "./pausePlans";
import { describePlan, FUND_NAME } from "./planRows";
import { makeMissedRuns } from "./runPlans";

interface Bank {
    id: string;
    userId: string;
    last4: string;
}

function loadBank(tx: Services, id: string): Promise<Bank> {
    return tx.db
        .selectFrom("bankLinks")
        .select(["id", "userId", "last4"])
        .where("id", "=", id)
        .executeTakeFirstOrThrow();
}

async function pausePlansOf(tx: Services, bank: Bank): Promise<void> {
    const plans = await tx.db
        .selectFrom("plans")
        .select("id")
        .where("userId", "=", bank.userId)
        .where("bankLinkId", "=", bank.id)
        .execute();
    const reason = bankRemovedMessage(bank.last4);
    await pausePlans(
        tx,
        plans.map(({ id }) => ({ planId: id, reason })),
    );
}

async function movePlans(tx: Services, from: Bank, to: Bank): Promise<void> {
    const { userId } = from;
    const moved = await tx.db
        .updateTable("plans")
        .set({ bankLinkId: to.id, changedAt: tx.clock.now() })
        .where("userId", "=", userId)
        .where("bankLinkId", "=", from.id)
        .where("status", "<>", "ended")
        .returningAll()
        .returning(FUND_NAME)
        .execute();
    for (const plan of moved) await authorizeDebits(tx, plan);
    await recordEvents(
        tx,
        moved.map((plan) => ({
            userId,
            category: "maintenance",
            detail: `Your ${describePlan(plan)} now uses bank account ${masked(to.last4)}.`,
        })),
    );
}

/** Call it under the owner's lock, before the bank is removed. With no other bank, plans pause. */
export async function movePlansOffBank(
    tx: Services,
    bankLinkId: string,
    toBankLinkId: string | null,
): Promise<void> {
    const bank = await loadBank(tx, bankLinkId);
    await makeMissedRuns(tx, bank.userId);
    if (toBankLinkId) await movePlans(tx, bank, await loadBank(tx, toBankLinkId));
    else await pausePlansOf(tx, bank);
}
