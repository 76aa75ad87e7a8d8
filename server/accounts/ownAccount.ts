import { notFound } from "../refusals";
import { type Services } from "../services";

/** Another user's account is not found, just like one that does not exist. */
export async function ownAccount(
    services: Services,
    userId: string,
    accountId: string,
): Promise<{ accountNo: string }> {
    const account = await services.db
        .selectFrom("accounts")
        .select("accountNo")
        .where("id", "=", accountId)
        .where("userId", "=", userId)
        .executeTakeFirst();
    return account ?? notFound("account");
}
