import { type Command } from "commander";
import { type Day } from "../../rules/days";
import { correctNav } from "../../server/corrections/correctNav";
import { type SourceFile } from "../../server/files/sourceFile";
import { readDistributionFile } from "../../server/funds/distributionFile";
import {
    listDistributions,
    loadDistributions,
    withdrawDistribution,
} from "../../server/funds/distributions";
import { readNavFile } from "../../server/funds/navFile";
import { loadNavs } from "../../server/funds/navs";
import { describeLoad, formatPerShare } from "../wording";
import { doOrPreview } from "./doOrPreview";
import { type Ops } from "./ops";
import { asDay, asFile, by, previewOption, type Reasoned, reasonOption } from "./options";
import { printCorrection } from "./printCorrection";

interface LoadOptions extends Reasoned {
    fund?: string;
    acceptMoves?: boolean;
    preview?: boolean;
}

interface CorrectOptions extends Reasoned {
    fund: string;
    date: Day;
    nav: string;
    preview?: boolean;
}

function addNavCommands(navs: Command, ops: Ops): void {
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

function addDistributionCommands(distributions: Command, ops: Ops): void {
    distributions
        .command("load")
        .description("load a file of distributions, all or none")
        .argument(
            "<file>",
            "columns: ticker (or --fund), ex date, pay date?, income, short gain?, long gain?",
            asFile,
        )
        .option("--fund <ticker>", "the fund, when the file names none")
        .addOption(previewOption())
        .addOption(reasonOption("Declared distributions"))
        .action((file: SourceFile, options: LoadOptions) =>
            doOrPreview(ops, options.preview, async (services) => {
                const entries = await readDistributionFile(services, file, options.fund);
                const loaded = await loadDistributions(
                    services,
                    entries,
                    by(options),
                    ops.progress,
                );
                ops.say(describeLoad(loaded, "distribution"));
                if (loaded.corrected.positions > 0) printCorrection(ops, loaded.corrected);
            }),
        );

    distributions
        .command("list")
        .description("newest first, in dollars a share")
        .action(async () => {
            const rows = (await listDistributions(await ops.open())).map((distribution) => ({
                Fund: distribution.ticker,
                "Ex-date": distribution.exDate,
                "Pay date": distribution.payDate,
                Income: formatPerShare(distribution.income),
                "Short gain": formatPerShare(distribution.shortGain),
                "Long gain": formatPerShare(distribution.longGain),
                Status: distribution.paidAt ? "paid" : "declared",
            }));
            ops.table(rows, "There are no distributions yet.");
        });

    distributions
        .command("withdraw")
        .description("take back one that nobody has been paid")
        .requiredOption("--fund <ticker>", "the fund")
        .requiredOption("--date <date>", "its ex-date", asDay)
        .addOption(reasonOption())
        .action(async (options: { fund: string; date: Day } & Reasoned) => {
            const named = { ticker: options.fund, exDate: options.date };
            await withdrawDistribution(await ops.open(), named, by(options));
            ops.say("The distribution is withdrawn.");
        });
}

export function addPriceCommands(program: Command, ops: Ops): void {
    addNavCommands(program.command("navs").description("load and correct NAVs"), ops);
    addDistributionCommands(
        program.command("distributions").description("declare dividends and capital gains"),
        ops,
    );
}
