import { type Command } from "commander";
import { formatCount, formatDollars, formatShares } from "../../rules/format";
import {
    type ImportRequest,
    importShareholders,
    type ImportSummary,
} from "../../server/imports/importShareholders";
import { refuse, Refused } from "../../server/refusals";
import { type Services } from "../../server/services";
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

/** A dry run shows every bad line as it is found. The refusal would repeat the first few. */
async function runImport(ops: Ops, services: Services, options: ImportOptions): Promise<void> {
    let firstFault: string | undefined;
    let faultCount = 0;
    function showFault(fault: string): void {
        firstFault ??= fault;
        faultCount += 1;
        ops.warn(fault);
    }

    const request = {
        files: options,
        onProgress: ops.progress,
        onFault: options.dryRun ? showFault : undefined,
    };
    try {
        printImport(ops, await importShareholders(services, request, by(options)));
    } catch (error) {
        const isRepeat =
            firstFault && error instanceof Refused && error.message.startsWith(firstFault);
        if (!isRepeat) throw error;
        refuse({
            code: "bad_file",
            message: `${formatCount(faultCount, "bad line")}. Nothing was loaded.`,
        });
    }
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
        .action((options: ImportOptions) =>
            doOrPreview(ops, options.dryRun, (services) => runImport(ops, services, options)),
        );
}
