// Bringing shareholders, accounts and open lots over from a previous system, in one commit. What an
// earlier import brought is recognised by the previous system's ids, so a repeat adds nothing.

import { formatCount } from "../../rules/format";
import { chunksOf } from "../db/batches";
import { inChunkTransaction } from "../db/transaction";
import { refuseFile } from "../files/faults";
import { type SourceFile } from "../files/sourceFile";
import { carryOverElections } from "../ledger/elections";
import { lockAllBooks } from "../ledger/locks";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { type Services } from "../services";
import { importAccounts } from "./accounts";
import { type ImportListeners, startImportRun, type Tally } from "./importRun";
import { importLots, type LotTotal } from "./lots";
import { importPeople } from "./people";

export interface ImportRequest extends ImportListeners {
    files: Record<"shareholders" | "accounts" | "lots", SourceFile>;
}

export interface ImportSummary {
    shareholders: Tally;
    accounts: Tally;
    lots: Tally;
    funds: (LotTotal & { ticker: string })[];
}

function tallyOf({ added, alreadyImported }: Tally): Tally {
    return { added, alreadyImported };
}

export function importShareholders(
    services: Services,
    { files, ...listeners }: ImportRequest,
    by: StaffAction,
): Promise<ImportSummary> {
    return inChunkTransaction(services, async (tx) => {
        await lockAllBooks(tx);
        const run = startImportRun(tx, listeners);
        const people = await importPeople(run, files.shareholders);
        const accounts = await importAccounts(run, files.accounts, people);
        // The lots, which take longest, need none of this memory.
        people.userIds.clear();
        const lots = await importLots(run, files.lots, accounts);
        if (run.faultCount > 0) refuseFile(run.firstFaults, { faultCount: run.faultCount });
        for (const choices of chunksOf(accounts.choices)) await carryOverElections(tx, choices);

        const counts = [
            formatCount(people.added, "shareholder"),
            formatCount(accounts.added, "account"),
            formatCount(lots.added, "lot"),
        ];
        await recordStaffAction(tx, by, { detail: `Imported ${counts.join(", ")}.` });
        return {
            shareholders: tallyOf(people),
            accounts: tallyOf(accounts),
            lots: tallyOf(lots),
            funds: [...lots.fundTotals]
                .map(([ticker, total]) => ({ ticker, ...total }))
                .sort((first, second) => first.ticker.localeCompare(second.ticker)),
        };
    });
}
