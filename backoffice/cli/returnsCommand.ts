import { type Command } from "commander";
import { type SourceFile } from "../../server/files/sourceFile";
import { readReturns, totalCorrection } from "../../server/payments/returns";
import { NOTICE_OUTCOMES } from "../wording";
import { doOrPreview } from "./doOrPreview";
import { type Ops } from "./ops";
import { asFile, by, previewOption, type Reasoned, reasonOption } from "./options";
import { printCorrection } from "./printCorrection";

export function addReturnsCommand(bankFile: Command, ops: Ops): void {
    bankFile
        .command("returns")
        .description("read returns and notices of change; a second reading changes nothing")
        .argument("<file>", "a NACHA file from the bank", asFile)
        .addOption(previewOption())
        .addOption(reasonOption("Returns from the bank"))
        .action((file: SourceFile, options: Reasoned & { preview?: boolean }) =>
            doOrPreview(ops, options.preview, async (services) => {
                const notices = await readReturns(services, file, by(options));
                const rows = notices.map(({ outcome, detail }) => ({
                    Outcome: NOTICE_OUTCOMES[outcome],
                    Notice: detail,
                }));
                ops.table(rows, "The file holds no returns or notices of change.");
                const correction = totalCorrection(notices);
                if (correction) printCorrection(ops, correction);
            }),
        );
}
