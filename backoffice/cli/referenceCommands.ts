// The tables that staff keep: one-off closures of the exchange, and each year's IRA limits.

import { type Command } from "commander";
import { type Day } from "../../rules/days";
import { formatRoundDollars } from "../../rules/format";
import { type IraLimit } from "../../rules/ira";
import { declareClosure, listClosures, removeClosure } from "../../server/calendar/closures";
import { listIraLimits, setIraLimit, type TypedIraLimit } from "../../server/ira/limits";
import { describeCalendarChange } from "../wording";
import { type Ops } from "./ops";
import { asDay, by, type Reasoned, reasonOption } from "./options";
import { type TableRow } from "./terminal";

function addCalendarCommands(calendar: Command, ops: Ops): void {
    calendar
        .command("list")
        .description("the one-off closures; holidays follow from rules")
        .action(async () => {
            const closures = await listClosures(await ops.open());
            ops.table(
                closures.map(({ date, reason }) => ({ Day: date, Reason: reason })),
                "There are no closures.",
            );
        });

    calendar
        .command("close")
        .description("declare a closure, and move its open orders to the next business day")
        .argument("<date>", "the day", asDay)
        .addOption(reasonOption())
        .action(async (date: Day, options: Reasoned) => {
            const change = await declareClosure(
                await ops.open(),
                { date, reason: options.reason },
                by(options),
            );
            ops.say(describeCalendarChange(change));
        });

    calendar
        .command("reopen")
        .description("take a closure back")
        .argument("<date>", "the day", asDay)
        .addOption(reasonOption())
        .action(async (date: Day, options: Reasoned) => {
            ops.say(
                describeCalendarChange(await removeClosure(await ops.open(), date, by(options))),
            );
        });
}

function limitRow({ year, contribution, catchUp }: IraLimit): TableRow {
    return {
        Year: String(year),
        Contribution: formatRoundDollars(contribution),
        "Catch-up": formatRoundDollars(catchUp),
    };
}

function addIraCommands(limits: Command, ops: Ops): void {
    limits
        .command("list")
        .description("every year’s limits")
        .action(async () => ops.table((await listIraLimits(await ops.open())).map(limitRow)));

    limits
        .command("set")
        .description("add or change a year’s limits")
        .requiredOption("--year <year>", "the tax year")
        .requiredOption("--contribution <dollars>", "the limit for everyone")
        .requiredOption("--catch-up <dollars>", "what is added from age 50")
        .addOption(reasonOption("Announced by the IRS"))
        .action(async (options: TypedIraLimit & Reasoned) => {
            ops.table([limitRow(await setIraLimit(await ops.open(), options, by(options)))]);
        });
}

export function addReferenceCommands(program: Command, ops: Ops): void {
    addCalendarCommands(
        program.command("calendar").description("days on which the exchange is closed"),
        ops,
    );
    addIraCommands(
        program.command("ira-limits").description("yearly IRA contribution limits"),
        ops,
    );
}
