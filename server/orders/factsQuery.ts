// Everything that judging needs, for one order or a thousand, in one statement. Each fact is its
// own look-up by key, so the statement's plan suits any number of orders and any size of table.

import { type RawBuilder, sql } from "kysely";
import { type Day } from "../../rules/days";
import { type Dollars, type Shares } from "../../rules/money";
import { type AccountFacts, type FundFacts, type OrderFacts } from "../../rules/orders/facts";
import { contributionFacts } from "../ira/contributions";
import { CONTACT, type Contact } from "../messages/events";
import { type Services } from "../services";
import { fundsOnOrder, IS_OPEN, ORDER_VALUE, RESERVED_SHARES } from "./openOrders";

export interface FactKeys {
    userId: string;
    placedOn: Day;
    isPlanned?: boolean;
    clientId?: string;
    accountId: string;
    fundId: string;
    toAccountId?: string;
    toFundId?: string;
    bankLinkId?: string;
}

export interface StoredAccount extends Omit<AccountFacts, "coOwnerKey"> {
    coOwnerName: string | null;
    coOwnerTaxIdSealed: string | null;
}

/** An account, fund or bank is null when it was not asked for, is unknown, or is someone else's. */
export interface StoredFacts extends Pick<OrderFacts, "bank" | "contributions" | "isOnOrder"> {
    birthDate: Day;
    addressChangedAt: Date | null;
    bankChangedAt: Date | null;
    isDisputed: boolean;
    account: StoredAccount | null;
    fund: FundFacts | null;
    position: { shares: Shares; reservedShares: Shares } | null;
    toAccount: StoredAccount | null;
    toFund: FundFacts | null;
    toShares: Shares | null;
    soldByDay: Partial<Record<Day, Dollars>> | null;
    closures: Day[];
    /** The order that already has this client id. */
    earlier: { id: string; requestHash: string } | null;
    /** With a new client id: what lets one statement save the order, its event and its alerts. */
    forSaving: { orderNo: string; contact: Contact } | null;
}

function accountFacts(id: RawBuilder<unknown>): RawBuilder<StoredAccount | null> {
    return sql`(
        select json_build_object(
            'accountNo', account_no, 'registration', registration, 'status', status,
            'coOwnerName', co_owner_name, 'coOwnerTaxIdSealed', co_owner_tax_id_sealed)
        from accounts where id = ${id} and user_id = users.id
    )`;
}

function fundFacts(id: RawBuilder<unknown>): RawBuilder<FundFacts | null> {
    return sql`(
        select json_build_object(
            'id', id, 'name', name, 'nav', nav::text, 'navDate', nav_date, 'isOpen', status = 'open',
            'minInitial', min_initial::text, 'minSubsequent', min_subsequent::text)
        from funds where id = ${id}
    )`;
}

const POSITION = sql`(
    select json_build_object('shares', shares::text, 'reservedShares', ${RESERVED_SHARES}::text)
    from positions join funds on funds.id = fund_id
    where account_id = asked."accountId" and fund_id = asked."fundId"
)`;

const TO_SHARES = sql`(
    select shares from positions where account_id = asked."toAccountId" and fund_id = asked."toFundId"
)`;

const BANK = sql`(
    select json_build_object('last4', last4, 'isVerified', verified, 'isRemoved', removed_at is not null)
    from bank_links where id = asked."bankLinkId" and user_id = users.id
)`;

const SOLD_BY_DAY = sql`(
    select json_object_agg(trade_date, sold::text) from (
        select trade_date, sum(${ORDER_VALUE}) as sold from orders
        where user_id = users.id and type <> 'buy' and ${IS_OPEN}
        group by trade_date
    ) days
)`;

const IS_ON_ORDER = sql`(
    asked."isPlanned" is true
    and asked."fundId" in ${fundsOnOrder(sql`users.id`, sql`asked."accountId"`)}
)`;

const EARLIER = sql`(
    select json_build_object('id', id, 'requestHash', request_hash)
    from orders where user_id = users.id and client_id = asked."clientId"
)`;

const FOR_SAVING = sql`case when asked."clientId" is not null and ${EARLIER} is null then json_build_object(
    'orderNo', nextval('orders_order_no_seq')::text, 'contact', ${CONTACT}
) end`;

const FACTS = sql`
    birth_date, address_changed_at, bank_changed_at, disputed_at is not null as is_disputed,
    ${accountFacts(sql`asked."accountId"`)} as account,
    ${fundFacts(sql`asked."fundId"`)} as fund,
    ${POSITION} as position,
    ${accountFacts(sql`asked."toAccountId"`)} as to_account,
    ${fundFacts(sql`asked."toFundId"`)} as to_fund,
    ${TO_SHARES} as to_shares,
    ${BANK} as bank,
    ${SOLD_BY_DAY} as sold_by_day,
    ${IS_ON_ORDER} as is_on_order,
    ${contributionFacts(sql`extract(year from asked."placedOn")::integer`)} as contributions,
    array(select date from closures where date >= asked."placedOn") as closures,
    ${EARLIER} as earlier,
    ${FOR_SAVING} as for_saving`;

/** A row for each of `keys`, in the same order. */
export async function queryFacts(
    services: Services,
    keys: readonly FactKeys[],
): Promise<StoredFacts[]> {
    const { rows } = await sql<StoredFacts>`
        select ${FACTS}
        from rows from (json_to_recordset(${JSON.stringify(keys)}) as (
            "userId" uuid, "placedOn" date, "isPlanned" boolean, "clientId" text, "accountId" uuid,
            "fundId" uuid, "toAccountId" uuid, "toFundId" uuid, "bankLinkId" uuid
        )) with ordinality as asked
        cross join lateral (select * from users where id = asked."userId" limit 1) users
        order by asked.ordinality
    `.execute(services.db);
    return rows;
}
