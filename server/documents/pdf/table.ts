// A table that runs over as many pages as it needs, with its headings repeated on each.

import { formatDollars } from "../../../rules/format";
import { type Dollars, sum } from "../../../rules/money";
import {
    COLORS,
    PAGE,
    type Pdf,
    TEXT,
    type TextStyle,
    heightOf,
    makeRoom,
    write,
    writeFigure,
} from "./paper";

export interface Column<Row> {
    heading: string;
    /** The one column without a width takes what the others leave. */
    width?: number;
    /** Set flush right, on one line. */
    isFigure?: boolean;
    cell: (row: Row) => string;
    total?: string;
}

interface Cell {
    text: string;
    width: number;
    isFigure?: boolean;
}

const GUTTER = 6;
const PADDING = 5;
const CELL_TEXT: TextStyle = { ...TEXT.body, size: 8.5 };
const TOTAL_TEXT: TextStyle = { ...TEXT.strong, size: 8.5 };

function rowHeight(pdf: Pdf, cells: readonly Cell[], style: TextStyle): number {
    const heights = cells.map(({ text, width, isFigure }) =>
        isFigure ? 0 : heightOf(pdf, text, style, width - GUTTER),
    );
    return Math.max(...heights) + 2 * PADDING - 2;
}

function drawRow(pdf: Pdf, cells: readonly Cell[], style: TextStyle): void {
    const y = pdf.y + PADDING;
    const bottom = pdf.y + rowHeight(pdf, cells, style);
    let x = PAGE.left;
    for (const { text, width, isFigure } of cells) {
        const box = { x, y, width: width - GUTTER };
        if (isFigure) writeFigure(pdf, text, style, { ...box, x: x + GUTTER, align: "right" });
        else write(pdf, text, style, box);
        x += width;
    }
    pdf.moveTo(PAGE.left, bottom).lineTo(x, bottom).lineWidth(0.6).stroke(COLORS.rule);
    pdf.y = bottom;
}

export function drawTable<Row>(
    pdf: Pdf,
    rows: readonly Row[],
    columns: readonly Column<Row>[],
): void {
    const spareWidth = columns.reduce((left, { width = 0 }) => left - width, PAGE.contentWidth);
    const cellsOf = (textOf: (column: Column<Row>) => string): Cell[] =>
        columns.map((column) => ({
            text: textOf(column),
            width: column.width ?? spareWidth,
            isFigure: column.isFigure,
        }));
    const headings = cellsOf((column) => column.heading);
    const addRow = (style: TextStyle, textOf: (column: Column<Row>) => string): void => {
        const cells = cellsOf(textOf);
        if (makeRoom(pdf, rowHeight(pdf, cells, style))) drawRow(pdf, headings, TEXT.small);
        drawRow(pdf, cells, style);
    };

    drawRow(pdf, headings, TEXT.small);
    for (const row of rows) addRow(CELL_TEXT, (column) => column.cell(row));
    if (columns.some((column) => column.total)) addRow(TOTAL_TEXT, (column) => column.total ?? "");
}

/** A column of dollars whose total is the sum of the rows shown. */
export function dollarColumn<Row>(
    heading: string,
    width: number,
    rows: readonly Row[],
    amountOf: (row: Row) => Dollars,
): Column<Row> {
    const total = formatDollars(sum(rows.map(amountOf)));
    return { heading, width, isFigure: true, cell: (row) => formatDollars(amountOf(row)), total };
}
