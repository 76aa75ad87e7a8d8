// The payments not yet sent: what the next bank file would take, and why the rest would stay.

import { sql } from "kysely";
import { nextBankDay } from "../../rules/calendar";
import { type Dollars } from "../../rules/money";
import { today } from "../clock";
import { findUncollectedFile } from "../payments/bankFiles";
import { clearingDays } from "../payments/clearing";
import { readiness } from "../payments/duePayments";
import { type Services } from "../services";

export interface QueuedPayments {
    state: "ready" | "later" | "disputed" | "unverified" | "uncleared";
    count: number;
    debits: Dollars;
    credits: Dollars;
}

export async function paymentQueue(services: Services): Promise<QueuedPayments[]> {
    const payees = await sql<{ userId: string }>`
        select distinct user_id from payments
        where status = 'due' and direction = 'credit' and order_id is not null
    `.execute(services.db);
    const uncleared = await clearingDays(
        services,
        payees.rows.map(({ userId }) => userId),
    );

    // The amounts of verification deposits are a secret, so they are counted but not totalled.
    const { rows } = await sql<QueuedPayments>`
        select case when order_id = any(${[...uncleared.keys()]}) then 'uncleared'
                else ${readiness(nextBankDay(today(services.clock)))} end as state,
            count(*)::int as count,
            coalesce(sum(amount) filter (where direction = 'debit' and purpose <> 'verification'), 0) as debits,
            coalesce(sum(amount) filter (where direction = 'credit' and purpose <> 'verification'), 0) as credits
        from payments
        join users on users.id = payments.user_id
        join bank_links on bank_links.id = bank_link_id
        where status = 'due' group by 1 order by 1
    `.execute(services.db);
    return rows;
}

/** A file that nobody has downloaded has not been sent either. */
export async function countPaymentsToSend(services: Services): Promise<number> {
    const [queue, uncollected] = await Promise.all([
        paymentQueue(services),
        findUncollectedFile(services),
    ]);
    const ready = queue.find(({ state }) => state === "ready");
    return (ready?.count ?? 0) + (uncollected?.entryCount ?? 0);
}
