// Drafting one run's documents from the ledger, alike for a first issue and for a correction.

import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { REGISTRATIONS, type Registration } from "../../rules/terms";
import { type Services } from "../services";
import { type Draft, type ReportedAccount } from "./figures/draft";
import { draftContributionForms, draftWithdrawalForms } from "./figures/iraForms";
import { draftStatements } from "./figures/statement";
import { draftDividendForms, draftSaleForms } from "./figures/taxableForms";
import { type PeriodicForm } from "./forms";
import { type Run, finalAfter } from "./schedule";
import { type Drafts } from "./store";

interface Drafter {
    registrations: readonly Registration[];
    draft(tx: Services, accounts: ReportedAccount[], periodEnd: Day): Promise<Draft<unknown>[]>;
}

const DRAFTERS: Record<PeriodicForm, Drafter> = {
    statement: { registrations: REGISTRATIONS, draft: draftStatements },
    "1099-DIV": { registrations: ["individual", "joint"], draft: draftDividendForms },
    "1099-B": { registrations: ["individual", "joint"], draft: draftSaleForms },
    "1099-R": { registrations: ["ira"], draft: draftWithdrawalForms },
    "5498": { registrations: ["ira"], draft: draftContributionForms },
};

// Imported lots keep their old dates, but the periods before an import were the old system's.
async function accountsOnOurBooks(
    tx: Services,
    run: Run,
    ids: string[],
): Promise<ReportedAccount[]> {
    const { rows } = await sql<ReportedAccount>`
        select id, opened_on, (select birth_date from users where id = user_id)
        from accounts, lateral (
            select min(opened_on) as opened_on from positions where account_id = accounts.id
        ) first_position
        where id = any(${ids}) and registration = any(${DRAFTERS[run.form].registrations})
            and opened_on <= ${finalAfter(run)}
    `.execute(tx.db);
    return rows;
}

/** `required` leaves out the accounts with too little to report. */
export async function runDrafts(
    tx: Services,
    run: Run,
    accountIds: string[],
): Promise<{ all: Drafts; required: Drafts }> {
    const accounts = await accountsOnOurBooks(tx, run, accountIds);
    const drafted = await DRAFTERS[run.form].draft(tx, accounts, run.date);
    const all = sql`
        select (select user_id from accounts where id = "accountId"), "accountId" as account_id,
            "accountId" as subject_id, ${run.form}::document_form as form,
            ${run.date}::date as date, figures
        from json_to_recordset(${JSON.stringify(drafted)})
            as ("accountId" uuid, figures jsonb, "isRequired" boolean)`;
    return { all, required: sql`${all} where "isRequired"` };
}
