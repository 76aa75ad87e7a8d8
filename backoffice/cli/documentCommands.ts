import { type Command } from "commander";
import { type Day } from "../../rules/days";
import { formatCount } from "../../rules/format";
import { issueDueDocuments } from "../../server/documents/issue";
import { writePrintBatch } from "../../server/documents/printBatch";
import { recordStaffAction } from "../../server/messages/staffActions";
import { type Ops } from "./ops";
import { asDay, by, type Reasoned, reasonOption } from "./options";

export function addDocumentCommands(program: Command, ops: Ops): void {
    const documents = program
        .command("documents")
        .description("issue and print statements and tax forms");

    documents
        .command("issue")
        .description("issue the statements and tax forms that are due")
        .requiredOption("--through <date>", "the last day on which they may fall due", asDay)
        .addOption(reasonOption("Documents due"))
        .action(async (options: { through: Day } & Reasoned) => {
            const services = await ops.open();
            const { issued, waiting } = await issueDueDocuments(
                services,
                options.through,
                ops.progress,
            );
            const detail = `Issued ${formatCount(issued, "document")}.`;
            if (issued > 0) await recordStaffAction(services, by(options), { detail });
            ops.say([detail, ...waiting].join("\n"));
        });

    documents
        .command("print")
        .description("write PDFs of all that goes by post and has not been printed")
        .requiredOption("--out <folder>", "where to save them")
        .addOption(reasonOption("Paper delivery"))
        .action(async (options: { out: string } & Reasoned) => {
            const batch = await writePrintBatch(
                await ops.open(),
                options.out,
                by(options),
                ops.progress,
            );
            ops.say(
                [...batch.files, `${formatCount(batch.documentCount, "document")} to print.`].join(
                    "\n",
                ),
            );
        });
}
