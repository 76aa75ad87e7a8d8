import { addDays, monthOf, yearOf } from "../../../rules/days";
import {
    formatDay,
    formatDollars,
    formatNav,
    formatShares,
    formatShortDay,
} from "../../../rules/format";
import { ZERO } from "../../../rules/money";
import { byFundName } from "../../holdings/fundLookup";
import { requiredAfter } from "../figures/iraForms";
import {
    type StatementFigures,
    type StatementLine,
    previousQuarterEnd,
} from "../figures/statement";
import { type Printable } from "../printable";
import { drawHeading, drawNotes, drawNotice, drawTiles } from "./blocks";
import { type Pdf } from "./paper";
import { dollarColumn, drawTable } from "./table";

type Statement = Printable<"statement">;

const EXPLANATION =
    "Additions are purchases and exchanges from your other accounts. Withdrawals are sales, " +
    "distributions paid in cash and exchanges to your other accounts. The rest of the change in " +
    "value is earnings.";

function summaryNote({ distributions, fees, withheld }: StatementFigures): string {
    const details = [
        [distributions, "Distributions within earnings"],
        [fees, "Fees within earnings"],
        [withheld, "Federal tax withheld from withdrawals"],
    ] as const;
    const sentences = details
        .filter(([amount]) => Number(amount) !== 0)
        .map(([amount, label]) => `${label}: ${formatDollars(amount)}.`);
    return [EXPLANATION, ...sentences].join(" ");
}

function drawSummary(pdf: Pdf, { date, figures }: Statement): void {
    const firstDay = addDays(previousQuarterEnd(date), 1);
    drawHeading(pdf, `Summary for ${formatShortDay(firstDay)} to ${formatDay(date)}`);
    drawTiles(pdf, [
        ["Opening value", formatDollars(figures.openingValue)],
        ["+ Additions", formatDollars(figures.additions)],
        ["− Withdrawals", formatDollars(figures.withdrawals)],
        ["+ Earnings", formatDollars(figures.earnings)],
        ["= Closing value", formatDollars(figures.closingValue)],
    ]);
    drawNotes(pdf, [summaryNote(figures)]);
}

// An IRA's owner must have these by 31 January, months before Form 5498 can be final.
function drawIraYearEnd(pdf: Pdf, { date, birthDate, figures }: Statement): void {
    const required = requiredAfter(date, birthDate, figures.closingValue);
    const sentences = [
        "The closing value is this IRA’s fair market value, which we report to the IRS.",
    ];
    if (required) {
        sentences.push(
            `Your required minimum distribution for ${yearOf(date) + 1} is`,
            `${formatDollars(required.amount)}, to be taken by ${formatDay(required.deadline)}.`,
        );
    }
    drawNotice(pdf, sentences.join(" "));
}

function drawHoldings(pdf: Pdf, { date, figures, fundOf }: Statement): void {
    drawHeading(pdf, `Holdings on ${formatDay(date)}`);
    if (figures.holdings.length === 0) return drawNotes(pdf, ["The account held no shares."]);
    drawTable(pdf, byFundName(figures.holdings, fundOf), [
        { heading: "Fund", cell: (row) => fundOf(row.fundId).name, total: "Total" },
        { heading: "Shares", width: 90, isFigure: true, cell: (row) => formatShares(row.shares) },
        { heading: "NAV", width: 66, isFigure: true, cell: (row) => formatNav(row.nav) },
        dollarColumn("Value", 90, figures.holdings, (row) => row.value),
    ]);
}

/** Blank, like its price, for a dividend paid in cash. */
function sharesMoved({ shares }: StatementLine): string {
    return ZERO.eq(shares) ? "" : formatShares(shares);
}

function pricePaid({ shares, price }: StatementLine): string {
    return ZERO.eq(shares) ? "" : formatNav(price);
}

function drawActivity(pdf: Pdf, { figures, fundOf }: Statement): void {
    drawHeading(pdf, "Activity");
    if (figures.activity.length === 0) return drawNotes(pdf, ["No transactions this quarter."]);
    drawTable(pdf, figures.activity, [
        { heading: "Date", width: 42, cell: (row) => formatShortDay(row.date) },
        { heading: "Transaction", width: 150, cell: (row) => row.title },
        { heading: "Fund", cell: (row) => fundOf(row.fundId).name },
        { heading: "Shares", width: 72, isFigure: true, cell: sharesMoved },
        { heading: "NAV", width: 56, isFigure: true, cell: pricePaid },
        { heading: "Amount", width: 78, isFigure: true, cell: (row) => formatDollars(row.amount) },
    ]);
}

export function drawStatement(pdf: Pdf, statement: Statement): void {
    drawSummary(pdf, statement);
    if (statement.registration === "ira" && monthOf(statement.date) === 12) {
        drawIraYearEnd(pdf, statement);
    }
    drawHoldings(pdf, statement);
    drawActivity(pdf, statement);
}
