// An account opens as pending, together with its first order. It becomes active when an order
// settles in it, and is closed if it is left with none to wait for.

import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { masked } from "../../rules/format";
import { LIMITS } from "../../rules/limits";
import { type Registration, REGISTRATION_NAMES } from "../../rules/terms";
import { recordEvents } from "../messages/events";
import { fundsOnOrder } from "../orders/openOrders";
import { recordConsent } from "../profile/consents";
import { refuse } from "../refusals";
import { type Services } from "../services";

interface NewAccount {
    id: string;
    userId: string;
    registration: Registration;
    coOwnerName?: string | null;
    coOwnerBirthDate?: Day | null;
    coOwnerTaxIdSealed?: string | null;
}

export async function requireRoomForAccount(services: Services, userId: string): Promise<void> {
    const accounts = await services.db
        .selectFrom("accounts")
        .select("id")
        .where("userId", "=", userId)
        .where("status", "<>", "closed")
        .execute();
    if (accounts.length >= LIMITS.accountsPerUser) {
        const message = `You can have at most ${LIMITS.accountsPerUser} accounts.`;
        refuse({ code: "too_many_accounts", message });
    }
}

/** The caller holds the owner's lock, and has their consent. */
export async function openPendingAccount(tx: Services, account: NewAccount): Promise<void> {
    const { id, userId, registration } = account;
    await requireRoomForAccount(tx, userId);
    const { accountNo } = await tx.db
        .insertInto("accounts")
        .values({ ...account, openedAt: tx.clock.now() })
        .returning("accountNo")
        .executeTakeFirstOrThrow();
    await recordConsent(tx, { userId, kind: "account_opening", subjectId: id });
    const detail = `You opened ${REGISTRATION_NAMES[registration]} account ${masked(accountNo)}.`;
    await recordEvents(tx, [{ userId, category: "maintenance", detail }]);
}

/** Opens account `id` with the same registration and owners as another. */
export async function openAccountLike(tx: Services, modelId: string, id: string): Promise<void> {
    const model = await tx.db
        .selectFrom("accounts")
        .select(["userId", "registration", "coOwnerName", "coOwnerBirthDate", "coOwnerTaxIdSealed"])
        .where("id", "=", modelId)
        .executeTakeFirstOrThrow();
    await openPendingAccount(tx, { ...model, id });
}

/** Closes those of these accounts that are pending with no open order, and ends their plans. */
export async function closeUnfundedAccounts(
    tx: Services,
    accountIds: readonly string[],
): Promise<void> {
    if (accountIds.length === 0) return;
    const { rows } = await sql<{ userId: string; accountNo: string; hadPlans: boolean }>`
        with closed as (
            update accounts set status = 'closed'
            where id = any(${accountIds}) and status = 'pending'
                and not exists ${fundsOnOrder(sql`accounts.user_id`, sql`accounts.id`)}
            returning id, user_id, account_no
        ), ended as (
            update plans set status = 'ended' from closed
            where plans.user_id = closed.user_id and account_id = closed.id and status <> 'ended'
            returning account_id
        )
        select user_id, account_no, id in (select account_id from ended) as had_plans from closed
    `.execute(tx.db);
    await recordEvents(
        tx,
        rows.map(({ userId, accountNo, hadPlans }) => ({
            userId,
            category: "maintenance",
            detail: `Account ${masked(accountNo)} was never funded, so we closed it${hadPlans ? " and ended its plans" : ""}.`,
        })),
    );
}
