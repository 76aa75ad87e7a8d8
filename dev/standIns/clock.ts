import { sql } from "kysely";
import { type Clock } from "../../server/clock";
import { type Database } from "../../server/db/connect";

export interface MovableClock extends Clock {
    /** The clock runs on from there, also after a restart. */
    set(instant: Date): Promise<void>;
}

export const CLOCK_TABLE = "create table dev.clock as select 0::bigint as ahead_ms";

export async function movableClock(db: Database): Promise<MovableClock> {
    const { rows } = await sql<{ aheadMs: string }>`select ahead_ms from dev.clock`.execute(db);
    let aheadMs = Number(rows[0]?.aheadMs);
    return {
        now: () => new Date(Date.now() + aheadMs),
        async set(instant: Date): Promise<void> {
            aheadMs = instant.getTime() - Date.now();
            await sql`update dev.clock set ahead_ms = ${aheadMs}`.execute(db);
        },
    };
}
