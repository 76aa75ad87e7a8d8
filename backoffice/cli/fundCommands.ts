import { type Command } from "commander";
import { type Fund } from "../../contract/funds";
import { formatRoundDollars } from "../../rules/format";
import {
    addFund,
    type FundChange,
    listFunds,
    type NewFund,
    updateFund,
} from "../../server/funds/funds";
import { type Ops } from "./ops";
import { by, type Reasoned, reasonOption } from "./options";
import { type TableRow } from "./terminal";

function fundRow(fund: Fund): TableRow {
    return {
        Ticker: fund.ticker,
        Name: fund.name,
        NAV: fund.nav,
        "As of": fund.navDate,
        "First buy": formatRoundDollars(fund.minInitial),
        "Later buys": formatRoundDollars(fund.minSubsequent),
        Status: fund.status,
    };
}

function withFundDetails(command: Command): Command {
    return command
        .option("--status <status>", "open, or closed to purchases")
        .option("--category <text>", "such as Large blend")
        .option("--objective <text>", "a sentence or two for the fund’s page")
        .option("--expense-ratio <percent>", "such as 0.14")
        .option("--prospectus-url <url>", "an https link");
}

export function addFundCommands(program: Command, ops: Ops): void {
    const funds = program.command("funds").description("list, add and change funds");

    funds
        .command("list")
        .description("every fund, with its latest NAV")
        .action(async () => {
            const all = await listFunds(await ops.open());
            ops.table(all.map(fundRow), "There are no funds yet.");
        });

    withFundDetails(funds.command("add").description("add a fund"))
        .requiredOption("--ticker <ticker>", "up to 12 letters and digits")
        .requiredOption("--name <name>", "as shareholders see it")
        .requiredOption("--min-initial <dollars>", "the smallest first purchase")
        .requiredOption("--min-subsequent <dollars>", "the smallest later purchase")
        .addOption(reasonOption("New fund"))
        .action(async (options: NewFund & Reasoned) => {
            ops.table([fundRow(await addFund(await ops.open(), options, by(options)))]);
        });

    withFundDetails(funds.command("update <ticker>").description("change what is given"))
        .option("--name <name>", "as shareholders see it")
        .option("--min-initial <dollars>", "the smallest first purchase")
        .option("--min-subsequent <dollars>", "the smallest later purchase")
        .addOption(reasonOption())
        .action(async (ticker: string, options: FundChange & Reasoned) => {
            ops.table([fundRow(await updateFund(await ops.open(), ticker, options, by(options)))]);
        });
}
