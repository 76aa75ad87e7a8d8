import { type Command } from "commander";
import { type Day } from "../../rules/days";
import { correctNav } from "../../server/corrections/correctNav";
import { type SourceFile } from "../../server/files/sourceFile";
import { readNavFile } from "../../server/funds/navFile";
import { loadNavs } from "../../server/funds/navs";
import { describeLoad } from "../wording";
import { doOrPreview } from "./doOrPreview";
import { type Ops } from "./ops";
import { asDay, asFile, by, previewOption, type Reasoned, reasonOption } from "./options";
import { printCorrection } from "./printCorrection";

interface LoadOptions extends Reasoned {
    fund?: string;
    acceptMoves?: boolean;
}

interface CorrectOptions extends Reasoned {
    fund: string;
    date: Day;
    nav: string;
    preview?: boolean;
}

export function addNavCommands(program: Command, ops: Ops): void {
    const navs = program.command("navs").description("load and correct NAVs");

    navs.command("load")
        .description("load a file of NAVs, all or none")
        .argument("<file>", "columns: ticker (or --fund), date, nav", asFile)
        .option("--fund <ticker>", "the fund, when the file names none")
        .option("--accept-moves", "accept moves of more than 5% in a day")
        .addOption(reasonOption("Daily NAVs"))
        .action(async (file: SourceFile, options: LoadOptions) => {
            const services = await ops.open();
            const entries = await readNavFile(services, file, options.fund);
            const load = { entries, acceptMoves: options.acceptMoves };
            ops.say(describeLoad(await loadNavs(services, load, by(options)), "NAV"));
        });

    navs.command("correct")
        .description("change a NAV, and restate all that was priced at it")
        .requiredOption("--fund <ticker>", "the fund")
        .requiredOption("--date <date>", "the day of the wrong NAV", asDay)
        .requiredOption("--nav <nav>", "the right NAV")
        .addOption(previewOption())
        .addOption(reasonOption())
        .action((options: CorrectOptions) =>
            doOrPreview(ops, options.preview, async (services) => {
                const correction = { ticker: options.fund, day: options.date, nav: options.nav };
                printCorrection(
                    ops,
                    await correctNav(services, correction, by(options), ops.progress),
                );
            }),
        );
}
