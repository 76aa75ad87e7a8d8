import { type Command } from "commander";
import { type Day } from "../../rules/days";
import { type CloseSummary, closeThrough } from "../../server/close/closeDays";
import { proveBooks } from "../../server/ledger/proof";
import { refuse } from "../../server/refusals";
import { describeMissingNav, describeProof } from "../wording";
import { doOrPreview } from "./doOrPreview";
import { type Ops } from "./ops";
import { asDay, by, previewOption, type Reasoned, reasonOption } from "./options";

function printClose(ops: Ops, { days, waiting, lastClosed }: CloseSummary): void {
    const rows = days.map(({ day, ordersSettled, dividendsPaid }) => ({
        Day: day,
        "Orders settled": ordersSettled,
        "Dividends paid": dividendsPaid,
    }));
    ops.table(rows, "There was nothing to book.");
    for (const missing of waiting) ops.say(describeMissingNav(missing, missing.day));
    ops.say(lastClosed ? `Closed through ${lastClosed}.` : "No day is closed yet.");
}

export function addCloseCommands(program: Command, ops: Ops): void {
    program
        .command("close")
        .description("close every business day not yet closed, in order")
        .requiredOption("--through <date>", "the last day to close", asDay)
        .addOption(previewOption())
        .addOption(reasonOption("Daily close"))
        .action((options: { through: Day; preview?: boolean } & Reasoned) =>
            doOrPreview(ops, options.preview, async (services) => {
                printClose(
                    ops,
                    await closeThrough(services, options.through, by(options), ops.progress),
                );
            }),
        );

    program
        .command("proof")
        .description("check every position, lot and payment against the ledger")
        .action(async () => {
            const proof = await proveBooks(await ops.open(), ops.progress);
            const message = [...proof.faults, describeProof(proof)].join("\n");
            if (proof.faultCount > 0) refuse({ code: "proof_failed", message });
            ops.say(message);
        });
}
