// The paper and ink that every document shares: US Letter in points, with the app's light colors
// and its typefaces.

import { readFileSync } from "node:fs";
import { create as parseFont } from "fontkit";
import PDFDocument from "pdfkit";

export type Pdf = PDFKit.PDFDocument;

export const PAGE = { width: 612, left: 48, contentWidth: 516, top: 76, bottom: 724 };

export const COLORS = {
    white: "#FFFFFF",
    inset: "#F3F4F6",
    ink: "#111827",
    muted: "#5F6572",
    rule: "#E5E7EB",
    wash: "#E6ECFD",
    indigo: "#5B5EF0",
    indigoText: "#4A4DEF",
    amber: "#F59E0B",
    amberText: "#8D5A06",
    amberTint: "#FFF7ED",
};

const FONT_FILES = {
    regular: "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
    bold: "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
    display: "@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf",
};

export interface TextStyle {
    font: keyof typeof FONT_FILES;
    size: number;
    color: string;
}

export const TEXT = {
    title: { font: "bold", size: 22, color: COLORS.ink },
    section: { font: "bold", size: 12.5, color: COLORS.ink },
    body: { font: "regular", size: 9, color: COLORS.ink },
    strong: { font: "bold", size: 9, color: COLORS.ink },
    label: { font: "regular", size: 9, color: COLORS.muted },
    small: { font: "regular", size: 8, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

const LINE_GAP = 2;

// Figures need none of Inter's contextual shaping, which is most of the cost of setting them.
// PDFKit hands this map to fontkit, though its types allow only a list of features to turn on.
const FIGURE_FEATURES: unknown = { tnum: true, calt: false, ccmp: false, kern: false, mark: false };
const FIGURE_OPTIONS = { features: FIGURE_FEATURES, lineBreak: false } as PDFKit.Mixins.TextOptions;

// Parsing a typeface takes longer than drawing a statement, so it is done once. PDFKit takes a
// parsed font, which its published types do not say.
let parsedFonts: [string, PDFKit.Mixins.PDFFontSource][] | undefined;

function loadFont(file: string): PDFKit.Mixins.PDFFontSource {
    const font: unknown = parseFont(readFileSync(new URL(import.meta.resolve(file))));
    return font as PDFKit.Mixins.PDFFontSource;
}

/** It has no margins and no first page, so that only our own code starts a page. */
export function createPdf(title: string, createdAt: Date): Pdf {
    const pdf = new PDFDocument({
        size: "LETTER",
        margin: 0,
        autoFirstPage: false,
        bufferPages: true,
        lang: "en-US",
        displayTitle: true,
        info: { Title: title, Creator: "Fourbell", CreationDate: createdAt },
    });
    parsedFonts ??= Object.entries(FONT_FILES).map(([name, file]) => [name, loadFont(file)]);
    for (const [name, font] of parsedFonts) pdf.registerFont(name, font);
    return pdf;
}

interface TextBox {
    x: number;
    y: number;
    width: number;
    align?: "left" | "right";
}

/** Wraps within the box, and leaves `pdf.y` under the last line. */
export function write(pdf: Pdf, text: string, style: TextStyle, box: TextBox): void {
    pdf.font(style.font, style.size).fillColor(style.color);
    pdf.text(text, box.x, box.y, { width: box.width, align: box.align, lineGap: LINE_GAP });
}

/** A figure must never break across lines, so one too wide for its box is set smaller. */
export function writeFigure(pdf: Pdf, text: string, style: TextStyle, box: TextBox): void {
    const fullWidth = pdf.font(style.font, style.size).widthOfString(text, FIGURE_OPTIONS);
    const scale = Math.min(1, box.width / fullWidth);
    const indent = box.align === "right" ? box.width - fullWidth * scale : 0;
    pdf.fontSize(style.size * scale).fillColor(style.color);
    pdf.text(text, box.x + indent, box.y + style.size * (1 - scale), FIGURE_OPTIONS);
}

export function heightOf(pdf: Pdf, text: string, style: TextStyle, width: number): number {
    return pdf.font(style.font, style.size).heightOfString(text, { width, lineGap: LINE_GAP });
}

/** Turns the page unless `height` still fits on this one, and says whether it did. */
export function makeRoom(pdf: Pdf, height: number): boolean {
    if (pdf.y + height <= PAGE.bottom) return false;
    pdf.addPage();
    pdf.y = PAGE.top;
    return true;
}
