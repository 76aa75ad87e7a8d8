import Big from "big.js";
import { sql } from "kysely";
import { keyBy, mustGet, unique } from "../../rules/collections";
import { type Dollars, type Shares, toDollars, toShares } from "../../rules/money";
import { chunksOf } from "../db/batches";
import { type SourceFile } from "../files/sourceFile";
import { listFunds } from "../funds/funds";
import { postOpeningLots } from "../ledger/openingLots";
import { type Services } from "../services";
import { findImportedAccounts, type ImportedAccounts } from "./accounts";
import { checkReference, LOT_COLUMNS, type LotDetails, lotIn } from "./formats";
import { type ImportRun, type Tally } from "./importRun";

export interface LotTotal {
    shares: Shares;
    basis: Dollars;
}

export interface ImportedLots extends Tally {
    /** Of the whole file, by ticker, to hold against the previous system's. */
    fundTotals: Map<string, LotTotal>;
}

interface LotLine {
    reference: string;
    fund: { id: string; ticker: string };
    lot: LotDetails;
}

function addToTotal(totals: Map<string, LotTotal>, key: string, lot: LotTotal): void {
    const total = totals.get(key);
    totals.set(key, {
        shares: toShares(new Big(lot.shares).plus(total?.shares ?? 0)),
        basis: toDollars(new Big(lot.basis).plus(total?.basis ?? 0)),
    });
}

/** An account's lots come over once. Passing over different ones in silence would lose them. */
async function checkRepeated(
    run: ImportRun,
    file: SourceFile,
    accounts: ImportedAccounts,
    inFile: Map<string, LotTotal>,
): Promise<void> {
    const repeated = [...accounts.byReference]
        .filter(([, state]) => state === "repeated")
        .map(([reference]) => reference);
    for (const references of chunksOf(repeated)) {
        const { rows } = await sql<Partial<LotTotal> & { importRef: string }>`
            select import_ref, sum(shares) as shares, sum(amount) as basis from accounts
            left join transactions on account_id = accounts.id and kind = 'purchase' and order_id is null
            where import_ref = any(${references}) group by import_ref
        `.execute(run.tx.db);
        for (const { importRef, shares, basis } of rows) {
            const total = inFile.get(importRef);
            if ((total?.shares ?? null) !== shares || (total?.basis ?? null) !== basis) {
                run.addFault(
                    `${file.name}: Account ${importRef} was imported before with other lots.`,
                );
            }
        }
    }
}

async function postLines(tx: Services, lines: readonly LotLine[]): Promise<void> {
    const stored = await findImportedAccounts(tx, unique(lines.map((line) => line.reference)));
    const lots = lines.map(({ reference, fund, lot }) => {
        const { id, userId } = mustGet(stored, reference);
        return { userId, accountId: id, fundId: fund.id, ...lot };
    });
    await postOpeningLots(tx, lots);
}

export async function importLots(
    run: ImportRun,
    file: SourceFile,
    accounts: ImportedAccounts,
): Promise<ImportedLots> {
    const funds = keyBy(await listFunds(run.tx), (fund) => fund.ticker);
    const chunks = run.chunksOf(file, {
        columns: LOT_COLUMNS,
        read(row) {
            const reference = row.get("accountNo", checkReference);
            if (!accounts.byReference.has(reference))
                row.reject(`Account ${reference} is not in the accounts file.`);
            const ticker = row.text("ticker").toUpperCase();
            const fund = funds.get(ticker) ?? row.reject(`There is no fund ${ticker}.`);
            if (!fund.nav)
                row.reject(`${ticker} has no NAV to value its shares at. Load one first.`);
            return { reference, fund, lot: lotIn(row, run.today) };
        },
    });

    const lots: ImportedLots = { added: 0, alreadyImported: 0, fundTotals: new Map() };
    const repeatedTotals = new Map<string, LotTotal>();
    for await (const chunk of chunks) {
        const opening: LotLine[] = [];
        for (const line of chunk) {
            addToTotal(lots.fundTotals, line.fund.ticker, line.lot);
            if (accounts.byReference.get(line.reference) === "new") opening.push(line);
            else addToTotal(repeatedTotals, line.reference, line.lot);
        }
        if (run.faultCount === 0) await postLines(run.tx, opening);
        lots.added += opening.length;
        lots.alreadyImported += chunk.length - opening.length;
    }
    await checkRepeated(run, file, accounts, repeatedTotals);
    return lots;
}
