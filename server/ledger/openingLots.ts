// Lots brought over from a previous system. Each becomes a purchase on its own date at its own
// basis, but its position opens on the next trade date: earlier distributions were paid elsewhere.

import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { type Dollars, quotient, type Shares, toNav } from "../../rules/money";
import { loadClosures } from "../calendar/calendar";
import { tradeDateAt } from "../calendar/cutoff";
import { bulkInsert } from "../db/batches";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { type Holding } from "./positions";
import { type TransactionRow } from "./transactions";

export interface OpeningLot extends Holding {
    userId: string;
    acquired: Day;
    shares: Shares;
    basis: Dollars;
}

function purchaseOf(lot: OpeningLot, createdAt: string): TransactionRow {
    return {
        userId: lot.userId,
        accountId: lot.accountId,
        fundId: lot.fundId,
        kind: "purchase",
        date: lot.acquired,
        shares: lot.shares,
        amount: lot.basis,
        price: toNav(quotient(lot.basis, lot.shares, 4)),
        createdAt,
    };
}

/** A position's lots may come in any order and over several calls, but only before it has traded. */
export async function postOpeningLots(tx: Services, lots: readonly OpeningLot[]): Promise<void> {
    if (lots.length === 0) return;
    const now = tx.clock.now();
    const opensOn = tradeDateAt(now, await loadClosures(tx));
    const createdAt = now.toISOString();
    const purchases = lots.map((lot) => purchaseOf(lot, createdAt));

    const { numAffectedRows } = await sql`
        with purchase as (${bulkInsert("transactions", purchases)} returning *),
        opened as (
            insert into positions (account_id, fund_id, shares, cost_basis, opened_on, updated_at)
            select account_id, fund_id, sum(shares), sum(amount), ${opensOn}, ${createdAt}
            from purchase group by account_id, fund_id
            on conflict (account_id, fund_id) do update set
                shares = positions.shares + excluded.shares,
                cost_basis = positions.cost_basis + excluded.cost_basis,
                opened_on = excluded.opened_on
            where positions.priced_through is null
            returning id, account_id, fund_id
        )
        insert into lots (position_id, purchase_id, acquired, holding_from, shares, basis)
        select opened.id, purchase.id, date, date, shares, amount
        from purchase join opened using (account_id, fund_id) order by seq
    `.execute(tx.db);

    if (Number(numAffectedRows) !== lots.length) {
        refuse({
            code: "already_traded",
            message: "Opening lots cannot be added to a holding that has already traded here.",
        });
    }
}
