import { sql } from "kysely";
import { type Services } from "../services";

/** Makes others who name the same lock wait until this transaction ends. */
export async function takeTurn(tx: Services, lockName: string): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(tx.db);
}

/** Serialises one user's changes, so that limits and reserved shares are judged one at a time. */
export async function lockUser(tx: Services, userId: string): Promise<void> {
    await sql`select from users where id = ${userId} for no key update`.execute(tx.db);
}
