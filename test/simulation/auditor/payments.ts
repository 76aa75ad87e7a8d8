// Cash is checked twice: each order's and dividend's payments against the auditor's books, and
// each owner's total against what the bank itself saw in the files.

import { agree, agreeOn, stored } from "./agree";
import { centsOf, dollarText, total } from "./numbers";

/** A returned credit is still the owner's money. A returned debit never arrived. */
function cashBySource(world, owner) {
    return stored(world)`
        select date, account_no, ticker, coalesce(order_no::text, 'dividend'), sum(cash)
        from (
            select transaction_id, case direction when 'credit' then amount else -amount end as cash
            from payments where user_id = ${owner.id}
                and (status in ('due', 'sent') or status = 'returned' and direction = 'credit')
            union all
            select transaction_id, case kind when 'unpaid' then amount else -amount end
            from staff_items where user_id = ${owner.id} and kind in ('unpaid', 'overpaid')
        ) record
        join transactions entry on entry.id = transaction_id
        join accounts on accounts.id = entry.account_id join funds on funds.id = entry.fund_id
        left join orders on orders.id = order_id
        group by 1, 2, 3, 4 having sum(cash) <> 0`;
}

/** What the product says has yet to move, each amount positive going to the owner. */
export async function cashWaiting(world, owner) {
    const rows = await stored(world)`
        select case direction when 'credit' then amount else -amount end
        from payments where user_id = ${owner.id} and status = 'due'
        union all
        select case kind when 'overpaid' then -amount else amount end
        from staff_items where user_id = ${owner.id} and resolved_at is null`;
    return rows.map(([amount]) => ({ cash: centsOf(amount) }));
}

export async function auditPayments(world, { owner, entries }) {
    agree(
        `the payments of ${owner.name}`,
        entries
            .filter(({ cash }) => cash !== 0n)
            .map(({ day, account, fund, order, cash }) => [
                day,
                account.accountNo,
                fund.ticker,
                order?.orderNo ?? "dividend",
                dollarText(cash),
            ]),
        await cashBySource(world, owner),
    );
    agreeOn(
        `the cash that the bank has yet to move for ${owner.name}`,
        dollarText(total(entries, "cash") - owner.centsReceived),
        dollarText(total(await cashWaiting(world, owner), "cash")),
    );
}
