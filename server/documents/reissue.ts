// After the past is restated: a document whose figures changed is issued again as corrected, and
// the others stand.

import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { chunksOf } from "../db/batches";
import { type Services } from "../services";
import { confirmationDrafts } from "./confirmations";
import { runDrafts } from "./runDrafts";
import { type Run, finalAfter } from "./schedule";
import { lockDocuments, storeChanged, storeNew } from "./store";

interface RestatedAccount {
    accountId: string;
    from: Day;
}

function reissueConfirmations(tx: Services, restated: readonly RestatedAccount[]): Promise<number> {
    // By owner, since an exchange's confirmation is filed under the account that it left.
    const orderIds = sql<string[]>`array(
        select subject_id
        from json_to_recordset(${JSON.stringify(restated)}) as ("accountId" uuid, "from" date)
        join accounts on accounts.id = "accountId"
        join documents on documents.user_id = accounts.user_id
        where date >= "from" and form = 'confirm'
    )`;
    return storeChanged(tx, confirmationDrafts(orderIds));
}

async function reissueRun(
    tx: Services,
    run: Run,
    restated: readonly RestatedAccount[],
): Promise<number> {
    const lastDay = finalAfter(run);
    const touched = restated
        .filter(({ from }) => from <= lastDay)
        .map(({ accountId }) => accountId);
    if (touched.length === 0) return 0;
    const { all, required } = await runDrafts(tx, run, touched);
    // A restatement can also call for a form that was not needed before.
    return (await storeChanged(tx, all)) + (await storeNew(tx, required));
}

/** Call it last in the restating commit. Returns how many documents it issued. */
export async function reissueDocuments(
    tx: Services,
    restated: readonly RestatedAccount[],
): Promise<number> {
    if (restated.length === 0) return 0;
    await lockDocuments(tx);
    const begun = await sql<Run>`select form, date from document_runs order by date`.execute(tx.db);
    let issued = 0;
    for (const chunk of chunksOf(restated)) {
        issued += await reissueConfirmations(tx, chunk);
        for (const run of begun.rows) issued += await reissueRun(tx, run, chunk);
    }
    return issued;
}

/** A NAV that closes a quarter values every holder's statement, whether or not they traded at it. */
export async function reissueForPrices(
    tx: Services,
    prices: readonly { fundId: string; day: Day }[],
): Promise<number> {
    await lockDocuments(tx);
    const { rows } = await sql<RestatedAccount>`
        with closing as materialized (
            select "fundId" as fund_id, min(run.date) as quarter_end
            from json_to_recordset(${JSON.stringify(prices)}) as ("fundId" uuid, day date)
            join document_runs run on run.form = 'statement' and run.date >= day
            where day = (select max(date) from navs where fund_id = "fundId" and date <= run.date)
            group by 1
        )
        select account_id, min(quarter_end) as "from"
        from closing join positions using (fund_id) group by account_id
    `.execute(tx.db);
    return reissueDocuments(tx, rows);
}
