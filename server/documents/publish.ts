// Bringing one run's documents into line with the ledger for some accounts. A first issue and a
// correction are the same work: draft, then store what is new or has changed.

import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { REGISTRATIONS, type Registration } from "../../rules/terms";
import { takeTurn } from "../db/locks";
import { type Services } from "../services";
import { type Draft, type ReportedAccount } from "./figures/draft";
import { draftContributionForms, draftWithdrawalForms } from "./figures/iraForms";
import { draftStatements } from "./figures/statement";
import { draftDividendForms, draftSaleForms } from "./figures/taxableForms";
import { type PeriodicForm } from "./forms";
import { type Run, finalAfter } from "./schedule";
import { storeChanged, storeNew } from "./store";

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

/**
 * Issuing and correcting take turns. Otherwise a document could be drafted from the books as they
 * stood before a correction, and stored just too late for that correction to find it.
 */
export async function lockDocuments(tx: Services): Promise<void> {
    await takeTurn(tx, "documents");
}

// Imported lots keep their old dates, but the periods before an import were the old system's.
async function accountsOnOurBooks(
    tx: Services,
    run: Run,
    ids: string[],
): Promise<ReportedAccount[]> {
    const { rows } = await sql<ReportedAccount>`
        select accounts.id, birth_date from accounts join users on users.id = user_id
        where accounts.id = any(${ids}) and registration = any(${DRAFTERS[run.form].registrations})
            and (select min(opened_on) from positions where account_id = accounts.id)
                > ${finalAfter(run)} is not true
    `.execute(tx.db);
    return rows;
}

/** Returns how many documents it issued. The caller holds `lockDocuments`. */
export async function publish(tx: Services, run: Run, accountIds: string[]): Promise<number> {
    const accounts = await accountsOnOurBooks(tx, run, accountIds);
    if (accounts.length === 0) return 0;
    const drafted = await DRAFTERS[run.form].draft(tx, accounts, run.date);
    const drafts = sql`
        select (select user_id from accounts where id = "accountId"), "accountId" as account_id,
            "accountId" as subject_id, ${run.form}::document_form as form,
            ${run.date}::date as date, figures
        from json_to_recordset(${JSON.stringify(drafted)})
            as ("accountId" uuid, figures jsonb, "isRequired" boolean)`;
    const corrected = await storeChanged(tx, drafts);
    return corrected + (await storeNew(tx, sql`${drafts} where "isRequired"`));
}
