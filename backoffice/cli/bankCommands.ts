import { existsSync, statSync } from "node:fs";
import { access, constants, readFile, rename, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { text } from "node:stream/consumers";
import { type Command, InvalidArgumentError } from "commander";
import { formatDollars } from "../../rules/format";
import {
    type BankFile,
    bankFileText,
    findBankFile,
    findUncollectedFile,
    listBankFiles,
    markCollected,
} from "../../server/payments/bankFiles";
import { writeBankFile } from "../../server/payments/writeBankFile";
import { refuse } from "../../server/refusals";
import { countPaymentsToSend } from "../../server/staff/paymentQueue";
import { type Ops } from "./ops";
import { by, type Reasoned, reasonOption } from "./options";
import { addReturnsCommand } from "./returnsCommand";
import { type TableRow } from "./terminal";

interface SaveOptions extends Reasoned {
    out: string;
}

const OWNER_ONLY = 0o600;

function asFileNo(typed: string): number {
    if (/^\d{1,9}$/.test(typed)) return Number(typed);
    throw new InvalidArgumentError("Give a number that `bank-file list` shows.");
}

function bankFileRow(file: BankFile): TableRow {
    return {
        File: String(file.fileNo),
        Written: file.writtenOn,
        Effective: file.effectiveOn,
        Entries: file.entryCount,
        Debits: formatDollars(file.debitTotal),
        Credits: formatDollars(file.creditTotal),
    };
}

/** What is already there may be a file that the bank has not had yet. */
async function requireFreePath(path: string): Promise<void> {
    await access(dirname(path), constants.W_OK);
    const existing = statSync(path, { throwIfNoEntry: false });
    if (existing && (existing.size > 0 || !existing.isFile())) {
        refuse({
            code: "file_exists",
            message: `${path} already exists. Give the new file another name.`,
        });
    }
}

/** The file gets its name only once it is whole, so half of one never reaches the bank. */
async function saveBankFile(ops: Ops, file: BankFile, options: SaveOptions): Promise<void> {
    const content = bankFileText(await ops.open(), file);
    const unfinished = `${options.out}.part`;
    await writeFile(unfinished, content, { mode: OWNER_ONLY, flush: true });
    await rename(unfinished, options.out);
    await noteSaved(ops, file, options);
}

async function noteSaved(ops: Ops, file: BankFile, options: SaveOptions): Promise<void> {
    await markCollected(await ops.open(), file, by(options));
    ops.table([bankFileRow(file)]);
    ops.say(`Saved as ${options.out}.`);
}

/** The run that wrote this file was cut short, perhaps only after saving it. */
async function finishEarlierRun(ops: Ops, file: BankFile, options: SaveOptions): Promise<void> {
    const content = await text(bankFileText(await ops.open(), file));
    if (existsSync(options.out) && (await readFile(options.out, "utf8")) === content) {
        await noteSaved(ops, file, options);
    } else {
        await requireFreePath(options.out);
        await saveBankFile(ops, file, options);
    }
    ops.say(
        `File ${file.fileNo} was written earlier, so check that the bank has not had it. ` +
            "Run this again for what has fallen due since.",
    );
}

async function writeDuePayments(ops: Ops, options: SaveOptions): Promise<void> {
    const services = await ops.open();
    const uncollected = await findUncollectedFile(services);
    if (uncollected) return finishEarlierRun(ops, uncollected, options);

    // Running the same command again is harmless, as long as nothing new has fallen due.
    const isRepeat = existsSync(options.out) && (await countPaymentsToSend(services)) === 0;
    if (isRepeat) return ops.say(`No payments are due, so ${options.out} was left as it is.`);

    await requireFreePath(options.out);
    const file = await writeBankFile(services, by(options), ops.progress);
    if (file) await saveBankFile(ops, file, options);
    else ops.say("No payments are due, so no file was written.");
}

export function addBankCommands(program: Command, ops: Ops): void {
    const bankFile = program
        .command("bank-file")
        .description("write ACH files and read the bank’s returns");

    bankFile
        .command("write")
        .description("one NACHA file of every payment that is due")
        .requiredOption("--out <file>", "where to save it")
        .addOption(reasonOption("Daily bank file"))
        .action((options: SaveOptions) => writeDuePayments(ops, options));

    bankFile
        .command("list")
        .description("the newest files")
        .action(async () => {
            const files = await listBankFiles(await ops.open());
            ops.table(files.map(bankFileRow), "No bank file has been written yet.");
        });

    bankFile
        .command("again")
        .description("save a file again, byte for byte")
        .argument("<number>", "its number in the list", asFileNo)
        .requiredOption("--out <file>", "where to save it")
        .addOption(reasonOption("Another copy"))
        .action(async (fileNo: number, options: SaveOptions) => {
            await requireFreePath(options.out);
            await saveBankFile(ops, await findBankFile(await ops.open(), fileNo), options);
        });

    addReturnsCommand(bankFile, ops);
}
