// Writing documents. Both ways take drafts as a query, so that any number go in one statement.

import { type RawBuilder, sql } from "kysely";
import { takeTurn } from "../db/locks";
import { type Services } from "../services";

/** A query for the columns user_id, account_id, subject_id, form, date and figures. */
export type Drafts = RawBuilder<unknown>;

/**
 * Issuing and correcting take turns. Otherwise a document could be drafted from the books as they
 * stood before a correction, and stored just too late for that correction to find it.
 */
export async function lockDocuments(tx: Services): Promise<void> {
    await takeTurn(tx, "documents");
}

function insertDocuments(tx: Services, drafts: Drafts, corrected: boolean): RawBuilder<unknown> {
    return sql`
        insert into documents
            (user_id, account_id, subject_id, form, date, figures, corrected, created_at, delivery)
        select user_id, account_id, subject_id, form, date, figures, ${corrected}, ${tx.clock.now()},
            case when (
                select case when form in ('confirm', 'statement')
                    then edelivery_statements else edelivery_tax end
                from preferences where user_id = draft.user_id
            ) then 'electronic'::delivery else 'paper' end
        from (${drafts}) draft`;
}

/** Issues the drafts that were never issued, and counts them. */
export async function storeNew(tx: Services, drafts: Drafts): Promise<number> {
    const { numAffectedRows } = await sql`
        ${insertDocuments(tx, drafts, false)}
        on conflict (subject_id, form, date) where not replaced do nothing
    `.execute(tx.db);
    return Number(numAffectedRows);
}

/** Issues as corrected the drafts whose figures differ from those issued, and counts them. */
export async function storeChanged(tx: Services, drafts: Drafts): Promise<number> {
    const changed = sql`
        select * from compared where outdated_id = any(array(select id from outdated))`;
    // Each draft looks up its own document. A join is planned badly while the table is growing.
    const { numAffectedRows } = await sql`
        with drafted as materialized (${drafts}), compared as materialized (
            select draft.*, (
                select id from documents
                where (subject_id, form, date) = (draft.subject_id, draft.form, draft.date)
                    and not replaced and figures <> draft.figures
            ) as outdated_id
            from drafted draft
        ), outdated as (
            update documents set replaced = true
            where id = any(array(select outdated_id from compared)) returning id
        )
        ${insertDocuments(tx, changed, true)}
    `.execute(tx.db);
    return Number(numAffectedRows);
}
