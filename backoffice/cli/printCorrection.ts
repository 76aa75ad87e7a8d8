import Big from "big.js";
import { formatCount, formatDollars, formatShares } from "../../rules/format";
import { type CorrectionSummary } from "../../server/corrections/summary";
import { type Terminal } from "./terminal";

export function printCorrection(terminal: Terminal, summary: CorrectionSummary): void {
    terminal.table(
        summary.changes.map((change) => ({
            Account: change.accountNo,
            Fund: change.ticker,
            "Shares before": formatShares(change.sharesBefore),
            "Shares after": formatShares(change.sharesAfter),
            "Basis before": formatDollars(change.basisBefore),
            "Basis after": formatDollars(change.basisAfter),
        })),
    );
    const effects = [
        `${formatCount(summary.positions, "holding")} changed`,
        `${formatCount(summary.documents, "document")} reissued`,
        new Big(summary.cashOwed).gt(0) &&
            `${formatDollars(summary.cashOwed)} paid short and now due`,
        new Big(summary.cashOverpaid).gt(0) && `${formatDollars(summary.cashOverpaid)} overpaid`,
    ];
    terminal.say(`${effects.filter(Boolean).join(", ")}.`);
}
