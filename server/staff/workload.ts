import { sql } from "kysely";
import { type Services } from "../services";

/** How much waits for a person. */
export interface Workload {
    holds: number;
    approvals: number;
    items: number;
    unsent: number;
}

export function countWorkload(services: Services): Promise<Workload> {
    return services.db
        .selectNoFrom([
            sql<number>`(select count(*)::int from orders where status = 'held')`.as("holds"),
            sql<number>`(select count(*)::int from approvals where status = 'waiting')`.as(
                "approvals",
            ),
            sql<number>`(select count(*)::int from staff_items where resolved_at is null)`.as(
                "items",
            ),
            sql<number>`(select count(*)::int from outbox where attempts > 0)`.as("unsent"),
        ])
        .executeTakeFirstOrThrow();
}
