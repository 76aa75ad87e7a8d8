import { yearOf } from "../../../rules/days";
import { formatDay, formatDollars } from "../../../rules/format";
import { type Printable } from "../printable";
import { drawHeading, drawNotes } from "./blocks";
import { type Pdf } from "./paper";
import { type TaxBox, drawIncomeNotes, drawTaxBoxes } from "./taxBoxes";

const YEAR_BOX_7_WAS_SPLIT = 2026;

export function drawWithdrawalForm(pdf: Pdf, { date, figures }: Printable<"1099-R">): void {
    const [codeBox, iraBox] = yearOf(date) < YEAR_BOX_7_WAS_SPLIT ? ["7", "7"] : ["7a", "7b"];
    if (figures.parts.length === 0) drawHeading(pdf, "There are no distributions to report");
    for (const { isEarly, gross, withheld } of figures.parts) {
        drawHeading(pdf, `Distributions ${isEarly ? "before" : "from"} age 59½`);
        drawTaxBoxes(pdf, [
            ["1", "Gross distribution", formatDollars(gross)],
            ["2a", "Taxable amount", formatDollars(gross)],
            ["2b", "Taxable amount not determined", "Yes"],
            ["2b", "Total distribution", figures.emptiedAccount ? "Yes" : "No"],
            ["4", "Federal income tax withheld", formatDollars(withheld)],
            [codeBox, "Distribution code", isEarly ? "1 (early)" : "7 (normal)"],
            [iraBox, "IRA/SEP/SIMPLE", "Yes"],
        ]);
    }
    drawIncomeNotes(pdf, [
        "Report this income on your federal tax return. If box 4 shows tax withheld, attach this " +
            "copy. For an IRA, box 2a repeats box 1 and box 2b says that the taxable amount is not " +
            "determined: less may be taxable if you made contributions that you did not deduct.",
    ]);
}

export function drawContributionForm(pdf: Pdf, { date, figures }: Printable<"5498">): void {
    const year = yearOf(date);
    const required = figures.requiredNextYear;
    const boxes: TaxBox[] = [
        ["1", "IRA contributions", formatDollars(figures.contributions)],
        ["2", "Rollover contributions", formatDollars(figures.rollovers)],
        ["5", "Fair market value of account", formatDollars(figures.yearEndValue)],
        ["7", "Type of account", "IRA"],
        ["11", `Required minimum distribution (RMD) for ${year + 1}`, required ? "Yes" : "No"],
    ];
    if (required) {
        boxes.push(["12a", "RMD date", formatDay(required.deadline)]);
        boxes.push(["12b", "RMD amount", formatDollars(required.amount)]);
    }
    drawHeading(pdf, "Totals for the year");
    drawTaxBoxes(pdf, boxes);
    drawNotes(pdf, [
        `Box 1 includes contributions for ${year} made by filing day in ${year + 1}. ` +
            `Box 5 is the value on ${formatDay(date)}.`,
        "Copy B, for participant. This information is being furnished to the IRS. Keep it for " +
            "your records; you do not need to attach it to your return.",
    ]);
}
