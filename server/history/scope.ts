// Whose transactions a report covers: one account's, or all of a shareholder's.

import { type RawBuilder, sql } from "kysely";
import { type Registration } from "../../rules/terms";
import { notFound } from "../refusals";
import { type Services } from "../services";

export interface Scope {
    userId: string;
    accountId?: string;
}

export interface ScopedAccount {
    id: string;
    accountNo: string;
    registration: Registration;
}

/** A condition on transactions named `entry`. Another user's account matches nothing. */
export function inScope({ userId, accountId }: Scope): RawBuilder<boolean> {
    if (!accountId) return sql`entry.user_id = ${userId}`;
    return sql`entry.account_id =
        (select id from accounts where id = ${accountId} and user_id = ${userId})`;
}

/** Refuses an account that is not the user's. */
export async function accountsInScope(services: Services, scope: Scope): Promise<ScopedAccount[]> {
    const owned = await services.db
        .selectFrom("accounts")
        .select(["id", "accountNo", "registration"])
        .where("userId", "=", scope.userId)
        .orderBy("accountNo")
        .execute();
    if (!scope.accountId) return owned;
    return [owned.find(({ id }) => id === scope.accountId) ?? notFound("account")];
}
