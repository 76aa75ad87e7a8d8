import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { inTransaction } from "../db/transaction";
import { lockAllBooks } from "../ledger/locks";
import { type Services } from "../services";

/** `through` is closed. One with no NAV stays unpaid, in case a correction gives it a holder. */
export async function markPaidDistributions(services: Services, through: Day): Promise<void> {
    await sql`
        update distributions set paid_at = ${services.clock.now()}
        where paid_at is null and ex_date <= ${through}
            and exists (select from navs where fund_id = distributions.fund_id and date = ex_date)
            and id not in (select distribution_id from dividends_owed where ex_date <= ${through})
    `.execute(services.db);
}

/** Records `day` as closed, unless something dated on or before it is still waiting. */
export function markClosed(services: Services, day: Day): Promise<void> {
    return inTransaction(services, async (tx) => {
        await lockAllBooks(tx);
        const unfinished = await sql`
            select from orders where status = 'submitted' and trade_date <= ${day}
            union all
            select from dividends_owed where ex_date <= ${day}
            limit 1
        `.execute(tx.db);
        if (unfinished.rows.length > 0) return;

        await markPaidDistributions(tx, day);
        await tx.db
            .insertInto("closedDays")
            .values({ date: day, closedAt: tx.clock.now() })
            .onConflict((closed) => closed.doNothing())
            .execute();
    });
}
