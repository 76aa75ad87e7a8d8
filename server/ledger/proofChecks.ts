// What must be true of the books. Each check selects the account, fund and fault of whatever breaks
// it, among some owners, and works in SQL so that it shares no arithmetic with the bookkeeping.

import { type RawBuilder, sql } from "kysely";
import { PAYMENT_CASH, STAFF_ITEM_CASH } from "./cashSources";

export interface ProofScope {
    userIds: readonly string[];
    /** Positions are proved whole; orders and cash, from this date on. */
    since: string;
}

export type Check = (scope: ProofScope) => RawBuilder<unknown>;

export function positionsAddUp({ userIds }: ProofScope): RawBuilder<unknown> {
    return sql`
        select held.account_id, held.fund_id, case
            when held.shares <> booked.shares then format(
                'It holds %s shares, but its transactions add up to %s.', held.shares, booked.shares)
            when held.shares <> lot.shares then format(
                'It holds %s shares, but its lots add up to %s.', held.shares, lot.shares)
            when (booked_method = 'fifo' or held.shares = 0) and cost_basis <> lot.basis then format(
                'Its cost basis is $%s, but its lots cost $%s.', cost_basis, lot.basis)
            when registration <> 'ira' and cost_basis <> booked.cost - sold.basis then format(
                'Its cost basis is $%s, but its purchases and sales leave $%s.',
                cost_basis, booked.cost - sold.basis)
        end
        from accounts join positions held on held.account_id = accounts.id
        cross join lateral (
            select coalesce(sum(shares), 0) as shares,
                coalesce(sum(amount) filter (
                    where case when reverses_id is null then shares > 0 else shares < 0 end
                ), 0) as cost
            from transactions where account_id = held.account_id and fund_id = held.fund_id
        ) booked
        cross join lateral (
            select coalesce(sum(shares), 0) as shares, coalesce(sum(basis), 0) as basis
            from lots where position_id = held.id
        ) lot
        cross join lateral (
            select coalesce(sum(basis - wash_disallowed), 0) as basis
            from gains where account_id = held.account_id and fund_id = held.fund_id
        ) sold
        where user_id = any(${userIds})`;
}

export function ordersMatchTheirLegs({ userIds, since }: ProofScope): RawBuilder<unknown> {
    return sql`
        select account_id, fund_id, case
            when abs(legs.shares) <> coalesce(priced_shares, 0) then format(
                'Order %s came to %s shares, but its transactions to %s.',
                order_no, coalesce(priced_shares, 0), abs(legs.shares))
            when type = 'exchange' and legs.amount <> 0 then format(
                'The legs of exchange %s differ by $%s.', order_no, abs(legs.amount))
        end
        from (
            select order_id, sum(amount) as amount,
                coalesce(sum(shares) filter (where kind <> 'exchange_in'), 0) as shares
            from transactions where user_id = any(${userIds}) and date >= ${since}
            group by order_id
        ) legs
        join orders on orders.id = order_id`;
}

export function paymentsMatchTheirSources({ userIds, since }: ProofScope): RawBuilder<unknown> {
    return sql`
        select account_id, fund_id, format(
            'The %s of %s comes to $%s, but its payments to $%s.',
            kind, date, abs(sum(cash)), abs(sum(paid + by_hand)))
        from cash_transactions source
        cross join lateral (
            select coalesce(sum(${PAYMENT_CASH}), 0) as paid
            from payments where transaction_id = source.id
        ) payment
        cross join lateral (
            select coalesce(sum(${STAFF_ITEM_CASH}), 0) as by_hand
            from staff_items where transaction_id = source.id
        ) item
        where user_id = any(${userIds}) and date >= ${since}
        group by account_id, fund_id, kind, date, order_id
        having case when sum(cash) <> sum(paid + by_hand) then
            (select status from orders where id = order_id) is distinct from 'priced' end`;
}

export function pricesAreTheirDaysNavs({ userIds, since }: ProofScope): RawBuilder<unknown> {
    return sql`
        select account_id, fund_id, format(
            'The %s of %s is priced at %s, but the NAV is %s. Run its correction again.',
            kind, date, price, nav)
        from standing_transactions join navs using (fund_id, date)
        where user_id = any(${userIds}) and date >= ${since} and price <> nav
            and num_nonnulls(order_id, distribution_id, fee_id) = 1`;
}
