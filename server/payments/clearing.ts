// Proceeds that depend on a debit wait until that debit was sent seven days ago.

import { sql } from "kysely";
import { nextBankDay } from "../../rules/calendar";
import { addDays, type Day, laterOf } from "../../rules/days";
import { type Shares } from "../../rules/money";
import { DAYS_TO_CLEAR, type Movement, purchasesBehind } from "../../rules/uncleared";
import { today } from "../clock";
import { type Services } from "../services";

interface RecentMovement extends Movement {
    openingShares: Shares;
    isUncleared: boolean;
    sentOn: Day | null;
}

/** Everything these users did from their oldest uncleared purchase on; nothing for most users. */
async function recentMovements(
    services: Services,
    userIds: readonly string[],
    asOf: Day,
): Promise<RecentMovement[]> {
    const clearedIfSentBy = addDays(asOf, -DAYS_TO_CLEAR);
    const { rows } = await sql<RecentMovement>`
        with debits as (
            select payments.user_id, order_id, min(trade_date) as date,
                case when bool_and(payments.status = 'sent') then max(sent_on) end as sent_on
            from payments join orders on orders.id = order_id
            where payments.user_id = any(${userIds}) and direction = 'debit'
                and (payments.status = 'due' or payments.status = 'sent' and sent_on > ${clearedIfSentBy})
            group by payments.user_id, order_id
        )
        select account_id || ' ' || fund_id as holding, entry.order_id, kind, entry.shares,
            positions.shares - sum(entry.shares) over (partition by positions.id) as opening_shares,
            debits.order_id is not null as is_uncleared, debits.sent_on
        from (select user_id, min(date) as since from debits group by user_id) owners
        join standing_transactions entry on entry.user_id = owners.user_id and entry.date >= since
        join positions using (account_id, fund_id)
        left join debits on debits.order_id = entry.order_id
        order by entry.date, kind <> 'dividend', entry.shares > 0, entry.seq
    `.execute(services.db);
    return rows;
}

/** By selling order, the day its last debit clears, or null while one has not even been sent. */
export async function clearingDays(
    services: Services,
    userIds: readonly string[],
    intended: readonly Movement[] = [],
    asOf: Day = today(services.clock),
): Promise<Map<string, Day | null>> {
    const movements = await recentMovements(services, userIds, asOf);
    const sentOn = new Map(
        movements
            .filter((each) => each.isUncleared)
            .map((each) => [each.orderId ?? "", each.sentOn]),
    );
    const openingShares = new Map(movements.map((each) => [each.holding, each.openingShares]));
    const behind = purchasesBehind(
        openingShares,
        [...movements, ...intended],
        new Set(sentOn.keys()),
    );

    function clearingDay(purchaseIds: string[]): Day | null {
        const days = purchaseIds.flatMap((id) => sentOn.get(id) ?? []);
        return days.length < purchaseIds.length
            ? null
            : addDays(days.reduce(laterOf), DAYS_TO_CLEAR);
    }
    return new Map(
        [...behind].map(([orderId, purchaseIds]) => [orderId, clearingDay(purchaseIds)]),
    );
}

export interface IntendedSale {
    userId: string;
    accountId: string;
    fundId: string;
    shares: Shares;
    tradeDate: Day;
    /** Today, unless it was placed earlier. */
    placedOn?: Day;
}

export interface ProceedsDate {
    /** Null while a debit behind the sale has not been sent. */
    paymentDate: Day | null;
    awaitsDebit: boolean;
}

/** When a sale not yet priced would reach the bank. */
export async function proceedsDate(services: Services, sale: IntendedSale): Promise<ProceedsDate> {
    const orderId = "intended";
    const holding = `${sale.accountId} ${sale.fundId}`;
    const movement: Movement = { holding, orderId, kind: "redemption", shares: `-${sale.shares}` };
    const clearingDayOf = await clearingDays(services, [sale.userId], [movement], sale.placedOn);
    const clearsOn = clearingDayOf.get(orderId);
    if (clearsOn === null) return { paymentDate: null, awaitsDebit: true };
    const sentOn = laterOf(sale.tradeDate, clearsOn ?? sale.tradeDate);
    return { paymentDate: nextBankDay(sentOn), awaitsDebit: sentOn > sale.tradeDate };
}
