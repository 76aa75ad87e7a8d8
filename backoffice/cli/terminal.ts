// Results go to standard output, and progress and refusals to standard error.

import { type Progress } from "../../server/db/batches";
import { describeProgress } from "../wording";

export interface Stream {
    write(text: string): unknown;
    isTTY?: boolean;
}

/** Cells by heading. */
export type TableRow = Record<string, string | number | null | undefined>;

export interface Terminal {
    say(text: string): void;
    warn(text: string): void;
    table(rows: readonly TableRow[], whenEmpty?: string): void;
    progress: Progress;
}

const CLEAR_LINE = "\r\x1b[K";
const REDRAW_MS = 100;
/** A log keeps every line, so it gets fewer. */
const LOG_LINE_MS = 1_000;
const FIGURE = /^([+−]?\$?[\d,.]+%?)?$/;

/** Text from a file or a shareholder must not steer the terminal. */
function printable(text: string): string {
    return text.replace(/[^\P{Cc}\n]/gu, " ");
}

function formatTable(rows: readonly TableRow[]): string {
    const columns = Object.keys(rows[0] ?? {}).map((heading) => {
        const cells = rows.map((row) => row[heading]?.toLocaleString("en-US") ?? "");
        const width = cells.reduce((widest, cell) => Math.max(widest, cell.length), heading.length);
        const holdsFigures = cells.every((cell) => FIGURE.test(cell));
        return [heading, "-".repeat(width), ...cells].map((cell) =>
            holdsFigures ? cell.padStart(width) : cell.padEnd(width),
        );
    });
    const lines = Array.from({ length: rows.length + 2 }, (_, line) =>
        columns.map((column) => column[line]).join("  "),
    );
    return lines.map((line) => line.trimEnd()).join("\n");
}

export function openTerminal(stdout: Stream, stderr: Stream): Terminal {
    let shownAtMs = -Infinity;

    function writeLine(stream: Stream, text: string): void {
        if (stderr.isTTY) stderr.write(CLEAR_LINE);
        stream.write(`${printable(text)}\n`);
    }

    return {
        say: (text) => writeLine(stdout, text),
        warn: (text) => writeLine(stderr, text),
        table(rows, whenEmpty): void {
            const text = rows.length > 0 ? formatTable(rows) : whenEmpty;
            if (text) writeLine(stdout, text);
        },
        progress(step, done, total): void {
            if (performance.now() - shownAtMs < (stderr.isTTY ? REDRAW_MS : LOG_LINE_MS)) return;
            shownAtMs = performance.now();
            const line = describeProgress(step, done, total);
            stderr.write(stderr.isTTY ? `${CLEAR_LINE}${line}` : `${line}\n`);
        },
    };
}
