import { type RawBuilder, sql } from "kysely";
import { type Dollars, type Nav, type Shares } from "../../rules/money";
import { type TransactionKind } from "../../rules/terms";
import { type Services } from "../services";
import { type Drafts, storeNew } from "./store";

export interface TradeLeg {
    kind: TransactionKind;
    fundId: string;
    shares: Shares;
    price: Nav;
    amount: Dollars;
    withheld: Dollars;
}

/** An exchange has two legs, and a trade that was reversed has none. */
export type ConfirmationFigures = TradeLeg[];

export function confirmationDrafts(orderIds: readonly string[] | RawBuilder<string[]>): Drafts {
    return sql`
        select user_id, account_id, id as subject_id, 'confirm'::document_form as form,
            trade_date as date, (
                select coalesce(jsonb_agg(jsonb_build_object(
                    'kind', kind, 'fundId', fund_id, 'shares', shares::text, 'price', price::text,
                    'amount', amount::text, 'withheld', withheld::text
                ) order by shares), '[]')
                from standing_transactions where order_id = orders.id
            ) as figures
        from orders where id = any(${orderIds})
        order by order_no`;
}

/** Call it once the orders' transactions are written. Notices follow from the worker. */
export async function issueConfirmations(tx: Services, orderIds: readonly string[]): Promise<void> {
    if (orderIds.length > 0) await storeNew(tx, confirmationDrafts(orderIds));
}
