// What frames every document: the washed header with the mark and the company, the address, and
// the running lines that keep loose sheets identifiable.

import { type Company } from "../../../contract/common";
import { type Fact } from "./blocks";
import { COLORS, PAGE, type Pdf, TEXT, type TextStyle, write } from "./paper";

interface Letterhead {
    company: Company;
    title: string;
    subtitle: string;
    names: string[];
    addressLines: string[];
    facts: Fact[];
}

const WASH = { height: 156, radius: 28 };
const MARK_UNITS = 64;
const RIGHT_HALF = { x: 334, width: 230 };
const WORDMARK: TextStyle = { font: "display", size: 18, color: COLORS.ink };
const SUBTITLE: TextStyle = { font: "bold", size: 8, color: COLORS.indigoText };

function drawMark(pdf: Pdf, y: number, size: number): void {
    pdf.save()
        .translate(PAGE.left, y)
        .scale(size / MARK_UNITS);
    pdf.roundedRect(0, 0, MARK_UNITS, MARK_UNITS, 20).fill(COLORS.indigo);
    pdf.path("M32 11c-9 0-14 7-14 16 0 9-4 12-5 16h38c-1-4-5-7-5-16 0-9-5-16-14-16z");
    pdf.fill(COLORS.white);
    pdf.path("M26 47a6 6 0 0 0 12 0z").fill(COLORS.amber);
    pdf.path("M24.5 38v-4M29.5 38v-8M34.5 38V27M39.5 38V23");
    pdf.lineWidth(3).lineCap("round").stroke(COLORS.indigo);
    pdf.restore();
}

function drawHeader(pdf: Pdf, { company, title, subtitle }: Letterhead): void {
    pdf.roundedRect(0, -WASH.radius, PAGE.width, WASH.height + WASH.radius, WASH.radius);
    pdf.fill(COLORS.wash);
    drawMark(pdf, 38, 30);
    write(pdf, "Fourbell", WORDMARK, { x: PAGE.left + 38, y: 41.5, width: 120 });

    write(pdf, company.name, TEXT.strong, { ...RIGHT_HALF, y: 37, align: "right" });
    const contact = `${company.address}\n${company.supportPhone}`;
    write(pdf, contact, TEXT.small, { ...RIGHT_HALF, y: pdf.y, align: "right" });

    const fullWidth = { x: PAGE.left, width: PAGE.contentWidth };
    write(pdf, subtitle.toUpperCase(), SUBTITLE, { ...fullWidth, y: 95 });
    write(pdf, title, TEXT.title, { ...fullWidth, y: 107 });
}

export function drawLetterhead(pdf: Pdf, letterhead: Letterhead): void {
    drawHeader(pdf, letterhead);

    const top = WASH.height + 22;
    const address = { x: PAGE.left, width: 266 };
    write(pdf, letterhead.names.join("\n"), { ...TEXT.strong, size: 11 }, { ...address, y: top });
    write(pdf, letterhead.addressLines.join("\n"), TEXT.body, { ...address, y: pdf.y + 1 });
    const addressBottom = pdf.y;

    let y = top;
    for (const [label, value] of letterhead.facts) {
        write(pdf, label, TEXT.label, { ...RIGHT_HALF, y });
        write(pdf, value, TEXT.strong, { ...RIGHT_HALF, y, align: "right" });
        y = pdf.y + 2;
    }
    pdf.y = Math.max(addressBottom, pdf.y);
}

/** Heads and numbers the pages drawn since the last call, then lets go of them. */
export function finishPages(pdf: Pdf, company: Company, runningTitle: string): void {
    const { start, count } = pdf.bufferedPageRange();
    const help = `${company.name} · Questions? Call ${company.supportPhone}`;
    const line = { x: PAGE.left, width: PAGE.contentWidth };
    for (let page = 1; page <= count; page += 1) {
        pdf.switchToPage(start + page - 1);
        if (page > 1) {
            drawMark(pdf, 38, 20);
            write(pdf, runningTitle, TEXT.small, { ...line, y: 43, align: "right" });
        }
        write(pdf, help, TEXT.small, { ...line, y: 744, width: PAGE.contentWidth - 70 });
        write(pdf, `Page ${page} of ${count}`, TEXT.small, { ...line, y: 744, align: "right" });
    }
    pdf.flushPages();
}
