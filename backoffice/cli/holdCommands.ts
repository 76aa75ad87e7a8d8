import { type Command } from "commander";
import { masked } from "../../rules/format";
import { listHolds } from "../../server/holds/findHolds";
import { rejectHold, releaseHold } from "../../server/holds/holds";
import { describeHoldReason } from "../wording";
import { doOrPreview } from "./doOrPreview";
import { type Ops } from "./ops";
import { by, previewOption, type Reasoned, reasonOption } from "./options";
import { printCorrection } from "./printCorrection";

export function addHoldCommands(program: Command, ops: Ops): void {
    const holds = program.command("holds").description("decide held orders");

    holds
        .command("list")
        .description("held orders, the nearest deadline first")
        .action(async () => {
            const rows = (await listHolds(await ops.open())).map((hold) => ({
                Order: hold.orderNo,
                Owner: hold.ownerName,
                Request: hold.description,
                Bank:
                    hold.bankLast4 &&
                    masked(hold.bankLast4) + (hold.isBankRemoved ? " (removed)" : ""),
                "Trade date": hold.tradeDate,
                "Pay by": hold.deadline,
                Reason: describeHoldReason(hold.holdReason),
            }));
            ops.table(rows, "No orders are held.");
        });

    holds
        .command("release <order-no>")
        .description("let an order go ahead at its own trade date’s NAV")
        .addOption(previewOption())
        .addOption(reasonOption())
        .action((orderNo: string, options: { preview?: boolean } & Reasoned) =>
            doOrPreview(ops, options.preview, async (services) => {
                const { order, corrected } = await releaseHold(services, orderNo, by(options));
                if (corrected.positions > 0) printCorrection(ops, corrected);
                const pricing = order.price
                    ? `priced at ${order.price}. Run the close to settle it`
                    : `waits for the close of ${order.tradeDate}`;
                ops.say(`Order ${orderNo} is released, and ${pricing}.`);
            }),
        );

    holds
        .command("reject <order-no>")
        .description("end an order and tell its owner, who does not see the reason")
        .addOption(reasonOption())
        .action(async (orderNo: string, options: Reasoned) => {
            await rejectHold(await ops.open(), orderNo, by(options));
            ops.say(`Order ${orderNo} is rejected.`);
        });
}
