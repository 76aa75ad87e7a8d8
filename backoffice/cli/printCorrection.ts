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
    terminal.say(
        `${formatCount(summary.positions, "holding")} changed, ${formatCount(summary.documents, "document")} reissued, ` +
            `${formatDollars(summary.cashOwed)} to pay, ${formatDollars(summary.cashOverpaid)} overpaid.`,
    );
}
