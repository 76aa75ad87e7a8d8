// What the four tax forms share. They are substitute statements: the IRS's boxes, on our own paper.

import { drawNotes } from "./blocks";
import { type Pdf } from "./paper";
import { drawTable } from "./table";

export type TaxBox = [number: string, caption: string, entry: string];

export function drawTaxBoxes(pdf: Pdf, boxes: readonly TaxBox[]): void {
    drawTable(pdf, boxes, [
        { heading: "Box", width: 36, cell: ([number]) => number },
        { heading: "Description", cell: ([, caption]) => caption },
        { heading: "Reported", width: 130, isFigure: true, cell: ([, , entry]) => entry },
    ]);
}

export function drawIncomeNotes(pdf: Pdf, notes: readonly string[]): void {
    drawNotes(pdf, [
        ...notes,
        "Copy B, for recipient. This is important tax information and is being furnished to the " +
            "IRS. If you are required to file a return, a negligence penalty or other sanction " +
            "may be imposed on you if this income is taxable and the IRS determines that it has " +
            "not been reported.",
    ]);
}
