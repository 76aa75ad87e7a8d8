import { Command, CommanderError } from "commander";
import { Refused } from "../../server/refusals";
import { type Services } from "../../server/services";
import { addBankCommands } from "./bankCommands";
import { addCloseCommands } from "./closeCommands";
import { addDistributionCommands } from "./distributionCommands";
import { addDocumentCommands } from "./documentCommands";
import { addFundCommands } from "./fundCommands";
import { addHoldCommands } from "./holdCommands";
import { addImportCommand } from "./importCommand";
import { addNavCommands } from "./navCommands";
import { type Ops } from "./ops";
import { addReferenceCommands } from "./referenceCommands";
import { addShareholderCommands } from "./shareholderCommands";
import { addStaffCommands } from "./staffCommands";
import { openTerminal, type Stream } from "./terminal";
import { addUpkeepCommands } from "./upkeepCommands";

export interface OpsEntry extends Pick<Ops, "databaseUrl" | "open"> {
    stdout?: Stream;
    stderr?: Stream;
}

const COMMAND_GROUPS = [
    addFundCommands,
    addNavCommands,
    addDistributionCommands,
    addCloseCommands,
    addHoldCommands,
    addBankCommands,
    addDocumentCommands,
    addShareholderCommands,
    addImportCommand,
    addReferenceCommands,
    addStaffCommands,
    addUpkeepCommands,
];

/** A refusal, or the system's word on a file or a connection, is enough. A bug needs its stack. */
function describeFailure(error: unknown): string {
    if (!(error instanceof Error)) return String(error);
    return error instanceof Refused || "syscall" in error
        ? error.message
        : (error.stack ?? error.message);
}

/** Runs one staff command, given the words after the script's name, and gives its exit code. */
export async function runOps(argv: readonly string[], entry: OpsEntry): Promise<number> {
    const { stdout = process.stdout, stderr = process.stderr } = entry;
    let services: Services | undefined;
    const ops: Ops = {
        ...openTerminal(stdout, stderr),
        databaseUrl: entry.databaseUrl,
        open: async () => (services ??= await entry.open()),
    };
    const program = new Command("ops")
        .description("Fourbell’s staff commands")
        .configureOutput({
            writeOut: (text) => stdout.write(text),
            writeErr: (text) => stderr.write(text),
        })
        .exitOverride();
    for (const addCommands of COMMAND_GROUPS) addCommands(program, ops);

    try {
        await program.parseAsync(argv, { from: "user" });
        return 0;
    } catch (error) {
        if (error instanceof CommanderError) return error.exitCode;
        ops.warn(describeFailure(error));
        return 1;
    } finally {
        await services?.db.destroy();
    }
}
