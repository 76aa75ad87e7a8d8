import { sql } from "kysely";
import { DISPUTE_ITEM } from "../alerts/dispute";
import { countOf } from "../db/countOf";
import { type Services } from "../services";

/** How much waits for a person. */
export interface Workload {
    holds: number;
    approvals: number;
    bankItems: number;
    disputes: number;
    unsent: number;
}

export function countWorkload(services: Services): Promise<Workload> {
    const openItems = sql`staff_items where resolved_at is null`;
    return services.db
        .selectNoFrom([
            countOf(sql`orders where status = 'held'`).as("holds"),
            countOf(sql`approvals where status = 'waiting'`).as("approvals"),
            countOf(sql`${openItems} and kind <> ${DISPUTE_ITEM}`).as("bankItems"),
            countOf(sql`${openItems} and kind = ${DISPUTE_ITEM}`).as("disputes"),
            countOf(sql`outbox where attempts > 0`).as("unsent"),
        ])
        .executeTakeFirstOrThrow();
}
