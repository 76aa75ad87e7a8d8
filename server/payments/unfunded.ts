import { sql } from "kysely";
import { DAYS_TO_VERIFY } from "../../rules/banks";
import { DAY_MS } from "../../rules/days";
import { reversePurchase } from "../corrections/reversePurchase";
import { inTransaction } from "../db/transaction";
import { lockOwners } from "../ledger/locks";
import { type Services } from "../services";

async function unfundedPurchases(services: Services): Promise<{ id: string; userId: string }[]> {
    const placedBy = new Date(services.clock.now().getTime() - DAYS_TO_VERIFY * DAY_MS);
    const { rows } = await sql<{ id: string; userId: string }>`
        select distinct orders.id, orders.user_id from payments
        join bank_links on bank_links.id = payments.bank_link_id
        join orders on orders.id = order_id
        where payments.user_id = any(array(select user_id from bank_links where not verified))
            and payments.status = 'due' and direction = 'debit' and not verified
            and orders.created_at <= ${placedBy}
    `.execute(services.db);
    return rows;
}

/** Reverses opening purchases whose bank is still not verified after ten days. */
export async function reverseUnfundedPurchases(services: Services): Promise<void> {
    const userIds = (await unfundedPurchases(services)).map(({ userId }) => userId);
    if (userIds.length === 0) return;
    await inTransaction(services, async (tx) => {
        await lockOwners(tx, userIds);
        // Read again under the lock: a bank may have been verified since.
        for (const order of await unfundedPurchases(tx)) {
            await reversePurchase(
                tx,
                order.id,
                `Your bank was not verified within ${DAYS_TO_VERIFY} days.`,
            );
        }
    });
}
