import { pipeline } from "node:stream";
import { type Info, parse } from "csv-parse";
import { type SourceFile } from "./sourceFile";

export interface FileRow {
    line: number;
    cells: string[];
    /** A quotation mark opens here or later and never closes, so no more can be read. */
    isBroken?: boolean;
}

const LONGEST_ROW = 64 * 1024;

/** Every row that is not blank. */
export async function* rowsOf(file: SourceFile, separator: string): AsyncGenerator<FileRow> {
    const parser = parse({
        bom: true,
        delimiter: separator,
        info: true,
        max_record_size: LONGEST_ROW,
        record_delimiter: ["\r\n", "\n", "\r"],
        relax_column_count: true,
        relax_quotes: true,
        skip_empty_lines: true,
        // An error would destroy the stream, and with it the good rows not yet taken.
        skip_records_with_error: true,
    });
    parser.once("skip", () => parser.push({}));

    // A read error destroys the parser, and so reaches the loop below.
    const records: AsyncIterable<{ record?: string[]; info: Info }> = pipeline(
        file.open(),
        parser,
        () => undefined,
    );
    let line = 0;
    for await (const { record, info } of records) {
        if (!record) return yield { line: line + 1, cells: [], isBroken: true };
        line = info.lines;
        const cells = record.map((cell) => cell.trim());
        if (cells.some((cell) => cell !== "")) yield { line, cells };
    }
}
