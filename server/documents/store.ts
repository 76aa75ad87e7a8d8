// Writing documents. Both ways take drafts as a query, so that any number go in one statement.

import { type RawBuilder, sql } from "kysely";
import { type Services } from "../services";

/** A query for the columns user_id, account_id, subject_id, form, date and figures. */
export type Drafts = RawBuilder<unknown>;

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
    const { numAffectedRows } = await sql`
        with changed as (
            update documents issued set replaced = true
            from (${drafts}) draft
            where (issued.subject_id, issued.form, issued.date)
                    = (draft.subject_id, draft.form, draft.date)
                and not issued.replaced and issued.figures <> draft.figures
            returning draft.*
        )
        ${insertDocuments(tx, sql`select * from changed`, true)}
    `.execute(tx.db);
    return Number(numAffectedRows);
}
