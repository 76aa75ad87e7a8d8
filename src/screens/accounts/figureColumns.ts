// A figure must never wrap or touch its neighbor, so each column gets the room of its longest one.

import type { BigSource } from "big.js";
import { formatSignedDollars } from "../../../rules/format";
import type { TextColor } from "../../components/text/AppText";
import { gainColor } from "./accountLook";

const DIGIT_WIDTH = 8.5;
const PUNCTUATION_WIDTH = 4;
const LETTER_WIDTH = 7.2;
const COLUMN_GAP = 12;
const NARROWEST_TABLE = 400;
// Words may wrap, so a long name asks for no more than this.
const WIDEST_WORDS = 116;

export interface FigureColumn<Item> {
    title: string;
    text: (row: Item) => string;
    color?: (row: Item) => TextColor;
    isWords?: boolean;
    isStrong?: boolean;
    /** Left out when there is no room for it. */
    isExtra?: boolean;
}

export function gainColumn<Item>(gainOf: (row: Item) => BigSource): FigureColumn<Item> {
    return {
        title: "Gain",
        text: (row) => formatSignedDollars(gainOf(row)),
        color: (row) => gainColor(gainOf(row)),
    };
}

function wordsWidth(words: string): number {
    return Math.min(words.length * LETTER_WIDTH, WIDEST_WORDS);
}

function figureWidth(figure: string): number {
    const digitCount = figure.replace(/[.,]/g, "").length;
    return digitCount * DIGIT_WIDTH + (figure.length - digitCount) * PUNCTUATION_WIDTH;
}

export function widthOf<Item>(
    { title, text, isWords }: FigureColumn<Item>,
    rows: readonly Item[],
): number {
    const measure = isWords ? wordsWidth : figureWidth;
    return rows.reduce((widest, row) => Math.max(widest, measure(text(row))), wordsWidth(title));
}

/** Undefined when there is no room for a table. */
export function columnsThatFit<Item>(
    columns: readonly FigureColumn<Item>[],
    rows: readonly Item[],
    room: number,
): readonly FigureColumn<Item>[] | undefined {
    if (room < NARROWEST_TABLE) return undefined;
    const needed = columns.reduce(
        (total, column) => total + widthOf(column, rows) + COLUMN_GAP,
        -COLUMN_GAP,
    );
    if (needed <= room) return columns;
    const extra = columns.find(({ isExtra }) => isExtra);
    return (
        extra &&
        columnsThatFit(
            columns.filter((column) => column !== extra),
            rows,
            room,
        )
    );
}
