// The parts that documents are stacked from. Each starts at `pdf.y` and leaves it underneath.

import { COLORS, PAGE, type Pdf, TEXT, heightOf, makeRoom, write, writeFigure } from "./paper";

export type Fact = [label: string, value: string];

const RADIUS = 10;
const PADDING = 12;
const SECTION_GAP = 22;
const HEADING_WITH_TWO_ROWS = 100;
const TILE = { height: 54, gap: 6, padding: 10 };
const FACT_GAP = 5;

export function drawHeading(pdf: Pdf, text: string): void {
    pdf.y += SECTION_GAP;
    makeRoom(pdf, HEADING_WITH_TWO_ROWS);
    write(pdf, text, TEXT.section, { x: PAGE.left, y: pdf.y, width: PAGE.contentWidth });
    pdf.y += 5;
}

export function drawNotes(pdf: Pdf, paragraphs: readonly string[]): void {
    pdf.y += 6;
    for (const paragraph of paragraphs) {
        pdf.y += 5;
        makeRoom(pdf, heightOf(pdf, paragraph, TEXT.small, PAGE.contentWidth));
        write(pdf, paragraph, TEXT.small, { x: PAGE.left, y: pdf.y, width: PAGE.contentWidth });
    }
}

/** An amber panel, for what the reader must not miss. */
export function drawNotice(pdf: Pdf, text: string): void {
    const style = { ...TEXT.body, color: COLORS.amberText };
    const width = PAGE.contentWidth - 2 * PADDING;
    const height = heightOf(pdf, text, style, width) + 2 * PADDING - 2;
    pdf.y += PADDING;
    makeRoom(pdf, height);
    const top = pdf.y;
    pdf.roundedRect(PAGE.left, top, PAGE.contentWidth, height, RADIUS).fill(COLORS.amberTint);
    write(pdf, text, style, { x: PAGE.left + PADDING, y: top + PADDING, width });
    pdf.y = top + height;
}

/** Large figures side by side. The last is the one that matters most, and is filled in indigo. */
export function drawTiles(pdf: Pdf, tiles: readonly Fact[]): void {
    const width = (PAGE.contentWidth + TILE.gap) / tiles.length - TILE.gap;
    const top = pdf.y;
    tiles.forEach(([label, figure], place) => {
        const left = PAGE.left + place * (width + TILE.gap);
        const [fill, labelColor, color] =
            place === tiles.length - 1
                ? [COLORS.indigo, COLORS.white, COLORS.white]
                : [COLORS.inset, COLORS.muted, COLORS.ink];
        const box = { x: left + TILE.padding, width: width - 2 * TILE.padding };
        pdf.roundedRect(left, top, width, TILE.height, RADIUS).fill(fill);
        write(pdf, label, { ...TEXT.small, color: labelColor }, { ...box, y: top + 11 });
        writeFigure(pdf, figure, { font: "display", size: 14, color }, { ...box, y: top + 26 });
    });
    pdf.y = top + TILE.height;
}

/** An inset panel with labels on the left and values on the right, like the app's receipts. */
export function drawFacts(pdf: Pdf, facts: readonly Fact[]): void {
    const width = PAGE.contentWidth / 2 - PADDING;
    const heightOfFact = ([label, value]: Fact): number =>
        FACT_GAP +
        Math.max(heightOf(pdf, label, TEXT.label, width), heightOf(pdf, value, TEXT.strong, width));
    const height = facts.reduce((total, fact) => total + heightOfFact(fact), 2 * PADDING - 7);
    makeRoom(pdf, height);
    const top = pdf.y;
    pdf.roundedRect(PAGE.left, top, PAGE.contentWidth, height, RADIUS).fill(COLORS.inset);
    let y = top + PADDING;
    for (const [label, value] of facts) {
        write(pdf, label, TEXT.label, { x: PAGE.left + PADDING, y, width });
        write(pdf, value, TEXT.strong, { x: PAGE.width / 2, y, width, align: "right" });
        y += heightOfFact([label, value]);
    }
    pdf.y = top + height;
}
