import { type Command } from "commander";
import { type Day } from "../../rules/days";
import { formatDollars, formatPercent } from "../../rules/format";
import { type DistributionRates } from "../../rules/pricing/distributions";
import { correctDistribution } from "../../server/corrections/correctDistribution";
import { type SourceFile } from "../../server/files/sourceFile";
import { readDistributionFile } from "../../server/funds/distributionFile";
import {
    type Distribution,
    listDistributions,
    withdrawDistribution,
} from "../../server/funds/distributions";
import { loadAndMeasure, type MeasuredDistribution } from "../../server/staff/measureDistributions";
import { describeLoad, formatPerShare } from "../wording";
import { doOrPreview } from "./doOrPreview";
import { type Ops } from "./ops";
import {
    asDay,
    asFile,
    asPerShare,
    by,
    previewOption,
    type Reasoned,
    reasonOption,
} from "./options";
import { printCorrection } from "./printCorrection";
import { type TableRow } from "./terminal";

interface LoadOptions extends Reasoned {
    fund?: string;
    preview?: boolean;
}

interface CorrectOptions extends Reasoned, DistributionRates {
    fund: string;
    date: Day;
    preview?: boolean;
}

function termsRow(distribution: Distribution): TableRow {
    return {
        Fund: distribution.ticker,
        "Ex-date": distribution.exDate,
        "Pay date": distribution.payDate,
        Income: formatPerShare(distribution.income),
        "Short gain": formatPerShare(distribution.shortGain),
        "Long gain": formatPerShare(distribution.longGain),
    };
}

function measuredRow(distribution: MeasuredDistribution): TableRow {
    const { shareOfNav, total, isPaidAtOnce } = distribution;
    return {
        ...termsRow(distribution),
        "Of NAV": shareOfNav && formatPercent(shareOfNav, 2),
        "In all": formatDollars(total),
        Paid: isPaidAtOnce ? "at once" : "by its close",
    };
}

async function loadFile(ops: Ops, file: SourceFile, options: LoadOptions): Promise<void> {
    await doOrPreview(ops, options.preview, async (services) => {
        const entries = await readDistributionFile(services, file, options.fund);
        const loaded = await loadAndMeasure(services, entries, by(options), ops.progress);
        ops.table(loaded.distributions.map(measuredRow));
        ops.say(describeLoad(loaded, "distribution"));
        if (loaded.corrected.positions > 0) printCorrection(ops, loaded.corrected);
    });
}

export function addDistributionCommands(program: Command, ops: Ops): void {
    const distributions = program
        .command("distributions")
        .description("declare dividends and capital gains");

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
        .action((file: SourceFile, options: LoadOptions) => loadFile(ops, file, options));

    distributions
        .command("list")
        .description("newest first, in dollars a share")
        .action(async () => {
            const rows = (await listDistributions(await ops.open())).map((distribution) => ({
                ...termsRow(distribution),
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

    distributions
        .command("correct")
        .description("change the rates of one that was paid, and restate its holders")
        .requiredOption("--fund <ticker>", "the fund")
        .requiredOption("--date <date>", "its ex-date", asDay)
        .requiredOption("--income <dollars>", "the right income a share", asPerShare)
        .requiredOption("--short-gain <dollars>", "the right short-term gain, or 0", asPerShare)
        .requiredOption("--long-gain <dollars>", "the right long-term gain, or 0", asPerShare)
        .addOption(previewOption())
        .addOption(reasonOption())
        .action(({ fund, date, income, shortGain, longGain, ...options }: CorrectOptions) =>
            doOrPreview(ops, options.preview, async (services) => {
                const correction = { ticker: fund, exDate: date, income, shortGain, longGain };
                printCorrection(
                    ops,
                    await correctDistribution(services, correction, by(options), ops.progress),
                );
            }),
        );
}
