import { type Command } from "commander";
import { formatDollars, formatShares } from "../../rules/format";
import {
    type ImportRequest,
    importShareholders,
    type ImportSummary,
} from "../../server/imports/importShareholders";
import { doOrPreview } from "./doOrPreview";
import { type Ops } from "./ops";
import { asFile, by, type Reasoned, reasonOption } from "./options";

type ImportOptions = ImportRequest["files"] & Reasoned & { dryRun?: boolean };

function printImport(ops: Ops, { funds, ...tallies }: ImportSummary): void {
    ops.table(
        Object.entries(tallies).map(([file, { added, alreadyImported }]) => ({
            File: file,
            Added: added,
            "Already imported": alreadyImported,
        })),
    );
    ops.say("");
    ops.table(
        funds.map(({ ticker, shares, basis }) => ({
            Fund: ticker,
            Shares: formatShares(shares),
            Basis: formatDollars(basis),
        })),
    );
}

export function addImportCommand(program: Command, ops: Ops): void {
    program
        .command("import")
        .description("bring shareholders over from a previous system, all or none")
        .requiredOption("--shareholders <file>", "one row a person", asFile)
        .requiredOption("--accounts <file>", "one row an account", asFile)
        .requiredOption("--lots <file>", "one row an open lot", asFile)
        .option("--dry-run", "list every bad line and change nothing")
        .addOption(reasonOption("Conversion from a previous system"))
        .action(({ dryRun, reason, ...files }: ImportOptions) =>
            doOrPreview(ops, dryRun, async (services) => {
                const request = {
                    files,
                    onProgress: ops.progress,
                    onFault: dryRun ? ops.say : undefined,
                };
                printImport(ops, await importShareholders(services, request, by({ reason })));
            }),
        );
}
