import { type RawBuilder, sql } from "kysely";
import { DISPUTE_ITEM } from "../alerts/dispute";
import { type Services } from "../services";

/** How much waits for a person. */
export interface Workload {
    holds: number;
    approvals: number;
    bankItems: number;
    disputes: number;
    unsent: number;
}

function count(rows: RawBuilder<unknown>): RawBuilder<number> {
    return sql`(select count(*)::int from ${rows})`;
}

export function countWorkload(services: Services): Promise<Workload> {
    const openItems = sql`staff_items where resolved_at is null`;
    return services.db
        .selectNoFrom([
            count(sql`orders where status = 'held'`).as("holds"),
            count(sql`approvals where status = 'waiting'`).as("approvals"),
            count(sql`${openItems} and kind <> ${DISPUTE_ITEM}`).as("bankItems"),
            count(sql`${openItems} and kind = ${DISPUTE_ITEM}`).as("disputes"),
            count(sql`outbox where attempts > 0`).as("unsent"),
        ])
        .executeTakeFirstOrThrow();
}
