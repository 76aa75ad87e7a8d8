import { allowedGain, totalGains } from "../../../rules/basis/gainTotals";
import { type Day } from "../../../rules/days";
import { formatDollars, formatShares } from "../../../rules/format";
import { sum } from "../../../rules/money";
import { type FundLookup, byFundName } from "../../holdings/fundLookup";
import { type Sale } from "../../holdings/gains";
import { type Printable } from "../printable";
import { drawHeading, drawNotes, drawTiles } from "./blocks";
import { type Pdf } from "./paper";
import { dollarColumn, drawTable } from "./table";
import { drawIncomeNotes, drawTaxBoxes } from "./taxBoxes";

export function drawDividendForm(pdf: Pdf, { figures, fundOf }: Printable<"1099-DIV">): void {
    drawHeading(pdf, "Totals for the year");
    drawTaxBoxes(pdf, [
        ["1a", "Total ordinary dividends", formatDollars(sum(figures.map((row) => row.ordinary)))],
        ["1b", "Qualified dividends", "See below"],
        [
            "2a",
            "Total capital gain distributions",
            formatDollars(sum(figures.map((row) => row.capitalGain))),
        ],
        ["4", "Federal income tax withheld", formatDollars(0)],
    ]);
    drawHeading(pdf, "By fund");
    drawTable(pdf, byFundName(figures, fundOf), [
        { heading: "Fund", cell: (row) => fundOf(row.fundId).name, total: "Total" },
        dollarColumn("Ordinary dividends (1a)", 120, figures, (row) => row.ordinary),
        dollarColumn("Capital gains (2a)", 100, figures, (row) => row.capitalGain),
    ]);
    drawIncomeNotes(pdf, [
        "Distributions are taxable whether they were reinvested or paid in cash. Box 1a includes " +
            "a fund’s short-term capital gains.",
        "Box 1b: part of box 1a may be qualified, and so taxed at a lower rate. Each fund sets " +
            "that part after the year ends, and this form does not include it. Ask us for your " +
            "funds’ percentages before you file.",
    ]);
}

const SALE_SECTIONS = [
    { term: "short", isCovered: true, heading: "Short-term, basis reported to the IRS", box: "A" },
    { term: "short", isCovered: false, heading: "Short-term, noncovered shares", box: "B" },
    { term: "long", isCovered: true, heading: "Long-term, basis reported to the IRS", box: "D" },
    { term: "long", isCovered: false, heading: "Long-term, noncovered shares", box: "E" },
];

/** 01/31/2027, as the IRS writes it. */
function numericDay(day: Day): string {
    return day.replace(/(\d+)-(\d+)-(\d+)/, "$2/$3/$1");
}

function drawSales(pdf: Pdf, sales: readonly Sale[], fundOf: FundLookup): void {
    drawTable(pdf, sales, [
        {
            heading: "Description (1a)",
            cell: (sale) => `${fundOf(sale.fundId).name}\n${formatShares(sale.shares)} shares`,
            total: "Total",
        },
        {
            heading: "Acquired (1b)",
            width: 62,
            cell: (sale) => (sale.acquired ? numericDay(sale.acquired) : "Various"),
        },
        { heading: "Sold (1c)", width: 58, cell: (sale) => numericDay(sale.date) },
        dollarColumn("Proceeds (1d)", 66, sales, (sale) => sale.proceeds),
        dollarColumn("Basis (1e)", 66, sales, (sale) => sale.basis),
        dollarColumn("Wash sale (1g)", 68, sales, (sale) => sale.washDisallowed),
        dollarColumn("Gain or loss", 66, sales, allowedGain),
    ]);
}

export function drawSaleForm(pdf: Pdf, { figures, fundOf }: Printable<"1099-B">): void {
    const totals = totalGains(figures);
    drawHeading(pdf, "Totals for the year");
    drawTiles(pdf, [
        ["Proceeds", formatDollars(totals.proceeds)],
        ["− Cost basis", formatDollars(totals.basis)],
        ["+ Wash sale loss", formatDollars(totals.washDisallowed)],
        ["= Gain or loss", formatDollars(allowedGain(totals))],
    ]);
    for (const { term, isCovered, heading, box } of SALE_SECTIONS) {
        const sales = figures.filter((sale) => sale.term === term && sale.isCovered === isCovered);
        if (sales.length === 0) continue;
        drawHeading(pdf, heading);
        drawSales(pdf, sales, fundOf);
        drawNotes(pdf, [`Report these on Form 8949 with box ${box} checked.`]);
    }
    drawIncomeNotes(pdf, [
        "An exchange between funds is a sale. Box 1g is a loss disallowed because shares of the " +
            "same fund were bought in this account within 30 days; it was added to their basis. " +
            "No federal income tax was withheld (box 4).",
    ]);
}
