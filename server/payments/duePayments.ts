import { type RawBuilder, sql } from "kysely";
import { unique } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { type Dollars } from "../../rules/money";
import { CHUNK_SIZE, FIRST_ID } from "../db/batches";
import { type Services } from "../services";
import { clearingDays } from "./clearing";
import { type BatchKind } from "./nacha/records";

export interface DuePayment {
    id: string;
    userId: string;
    kind: BatchKind;
    amount: Dollars;
    orderId: string | null;
    orderNo: string | null;
    isRecurring: boolean;
    name: string;
    routingSealed: string;
    accountSealed: string;
    accountType: "checking" | "savings";
}

/** For a due payment joined to its owner and bank: `ready`, or why it must stay out of the file. */
export function readiness(
    effectiveOn: Day,
): RawBuilder<"ready" | "later" | "disputed" | "unverified"> {
    return sql`case
        when disputed_at is not null then 'disputed'
        when not verified and purpose <> 'verification' then 'unverified'
        when due_on > ${effectiveOn} then 'later'
        else 'ready'
    end`;
}

async function lockDue(tx: Services, userIds: string[], effectiveOn: Day): Promise<DuePayment[]> {
    const { rows } = await sql<DuePayment>`
        select payments.id, payments.user_id, payments.amount, order_id, order_no, users.name,
            case when purpose = 'verification' then 'verification' else direction::text end as kind,
            plan_id is not null as is_recurring, routing_sealed, account_sealed, account_type
        from payments
        join users on users.id = payments.user_id
        join bank_links on bank_links.id = payments.bank_link_id
        left join orders on orders.id = order_id
        where payments.user_id = any(${userIds}) and payments.status = 'due'
            and ${readiness(effectiveOn)} = 'ready'
        order by order_no, payments.id
        for no key update of payments skip locked
    `.execute(tx.db);
    return rows;
}

async function withoutUncleared(tx: Services, payments: DuePayment[]): Promise<DuePayment[]> {
    const payees = unique(
        payments.filter(({ kind }) => kind === "credit").map(({ userId }) => userId),
    );
    const clearingDayOf = await clearingDays(tx, payees);
    return payments.filter(({ orderId }) => !orderId || !clearingDayOf.has(orderId));
}

/** The payments that may go in a file now, locked, a chunk of owners at a time. */
export async function* duePayments(tx: Services, effectiveOn: Day): AsyncGenerator<DuePayment[]> {
    let after: string | undefined = FIRST_ID;
    while (after) {
        const owners: { userId: string }[] = await tx.db
            .selectFrom("payments")
            .select("userId")
            .distinct()
            .where("status", "=", sql.lit("due"))
            .where("userId", ">", after)
            .orderBy("userId")
            .limit(CHUNK_SIZE)
            .execute();
        const userIds = owners.map(({ userId }) => userId);
        after = userIds.at(-1);
        if (after) yield withoutUncleared(tx, await lockDue(tx, userIds, effectiveOn));
    }
}
