// An exchange joins positions, but never those of two owners, so bookkeeping locks by owner.
// Take these before any other lock in the transaction.

import { sql } from "kysely";
import { type Services } from "../services";

const BOOKS = sql`hashtextextended('books', 0)`;

export async function lockOwners(tx: Services, userIds: readonly string[]): Promise<void> {
    await sql`select pg_advisory_xact_lock_shared(${BOOKS})`.execute(tx.db);
    await sql`
        select from users where id = any(${userIds}) order by id for no key update
    `.execute(tx.db);
}

/** Waits out all bookkeeping, to change what it relies on: a NAV, or which days are closed. */
export async function lockAllBooks(tx: Services): Promise<void> {
    await sql`select pg_advisory_xact_lock(${BOOKS})`.execute(tx.db);
}

/**
 * A job inside one transaction, as a preview is, keeps every lock until it ends. It takes the
 * widest first, or it could deadlock with the same job running elsewhere.
 */
export async function lockAllBooksIfInTransaction(services: Services): Promise<void> {
    if (services.db.isTransaction) await lockAllBooks(services);
}
