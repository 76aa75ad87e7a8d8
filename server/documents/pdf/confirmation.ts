import Big from "big.js";
import { formatDay, formatDollars, formatNav, formatShares, masked } from "../../../rules/format";
import { TRANSACTION_KIND_NAMES } from "../../../rules/transactionNames";
import { formatEastern } from "../../clock";
import { type TradeLeg } from "../confirmations";
import { type Printable } from "../printable";
import { type Fact, drawFacts, drawHeading, drawNotes, drawTiles } from "./blocks";
import { type Pdf } from "./paper";

type Confirmation = Printable<"confirm">;

function proceedsFacts({ kind, amount, withheld }: TradeLeg): Fact[] {
    if (kind !== "redemption" || Number(withheld) === 0) return [];
    return [
        ["Federal income tax withheld", formatDollars(withheld)],
        ["Paid to you", formatDollars(new Big(amount).abs().minus(withheld))],
    ];
}

function orderFacts({ date, figures, order }: Confirmation): Fact[] {
    const facts: Fact[] = [
        ["Order number", order.orderNo],
        ["Trade date", formatDay(date)],
        order.isPlanRun
            ? ["Placed by", "Your plan"]
            : ["Order received", formatEastern(new Date(order.receivedAt))],
        ...figures.flatMap(proceedsFacts),
    ];
    if (order.contributionYear) facts.push(["IRA contribution for", `${order.contributionYear}`]);
    if (order.isRollover) facts.push(["IRA contribution", "Rollover"]);
    if (order.toAccountNo) facts.push(["Exchanged into account", order.toAccountNo]);
    if (order.bank) {
        const label = order.type === "buy" ? "From your bank" : "To your bank";
        facts.push([label, `${order.bank.name} ${masked(order.bank.last4)}`]);
    }
    return facts;
}

export function drawConfirmation(pdf: Pdf, confirmation: Confirmation): void {
    for (const leg of confirmation.figures) {
        drawHeading(
            pdf,
            `${TRANSACTION_KIND_NAMES[leg.kind]}: ${confirmation.fundOf(leg.fundId).name}`,
        );
        drawTiles(pdf, [
            ["Shares", formatShares(new Big(leg.shares).abs())],
            ["NAV", formatNav(leg.price)],
            ["Amount", formatDollars(new Big(leg.amount).abs())],
        ]);
    }
    const isReversed = confirmation.figures.length === 0;
    drawHeading(pdf, isReversed ? "This order was reversed, and no shares changed hands" : "Order");
    drawFacts(pdf, orderFacts(confirmation));
    drawNotes(pdf, [
        "Each fund sells and redeems its own shares, as principal, at the net asset value (NAV) " +
            "next computed after it receives an order. No sales charge or commission was taken. " +
            "The time of the trade is available on request.",
        "Keep this confirmation for your records, and tell us promptly if anything looks wrong.",
    ]);
}
