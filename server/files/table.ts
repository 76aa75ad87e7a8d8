// Tables as spreadsheets save them: any common separator, title rows, blank rows, columns in any
// order. Rows are streamed, so a file's size does not matter.

import { type Day } from "../../rules/days";
import { type Checked, invalid, valid } from "../../rules/refusal";
import { placeIn, refuseFile } from "./faults";
import { type Column, findHeader, type Header } from "./header";
import { rowsOf } from "./rows";
import { type SourceFile } from "./sourceFile";
import { checkWrittenDay } from "./writtenDays";
import { numberChecker } from "./writtenNumbers";

/** Each getter ends the row with a fault that names the column, if the cell is not usable. */
export interface Row<Key extends string> {
    line: number;
    /** "navs.csv, line 12" */
    place: string;
    has(key: Key): boolean;
    get<Value>(key: Key, check: (text: string) => Checked<Value>): Value;
    text(key: Key): string;
    day(key: Key): Day;
    /** Zero or more, in plain digits. */
    number(key: Key): string;
    reject(message: string): never;
}

export interface TableFormat<Key extends string, Value> {
    columns: Record<Key, Column>;
    /** The last year that two digits can mean: with 2028, 28 is 2028 and 29 is 1929. */
    latestYear: number;
    read(row: Row<Key>): Value;
}

class RowFault extends Error {}

function reject(message: string): never {
    throw new RowFault(message);
}

function rowReader<Key extends string, Value>(
    file: SourceFile,
    format: TableFormat<Key, Value>,
    header: Header<Key>,
): (line: number, cells: string[]) => Value {
    const checkNumber = numberChecker(header.separator);

    return (line, cells) => {
        const cellOf = (key: Key): string => cells[header.places[key] ?? -1] ?? "";

        function get<Cell>(key: Key, check: (text: string) => Checked<Cell>): Cell {
            const { name } = format.columns[key];
            const text = cellOf(key);
            if (text === "") reject(`The ${name} is missing.`);
            if (text.includes("\uFFFD"))
                reject(`The ${name} is not UTF-8. Save the file as CSV UTF-8.`);
            const checked = check(text);
            return checked.ok ? checked.value : reject(`Check the ${name}. ${checked.message}`);
        }

        if (cells.slice(header.cells.length).some((cell) => cell !== "")) {
            reject(
                "This row has more cells than the header. Quote any cell that holds the separator.",
            );
        }
        return format.read({
            line,
            place: placeIn(file, line),
            has: (key) => cellOf(key) !== "",
            get,
            text: (key) => get(key, valid),
            day: (key) => get(key, (text) => checkWrittenDay(text, format.latestYear)),
            number: (key) => get(key, checkNumber),
            reject,
        });
    };
}

/** Yields each row's value, or its fault with the file and line. */
export async function* readTable<Key extends string, Value>(
    file: SourceFile,
    format: TableFormat<Key, Value>,
): AsyncGenerator<Checked<Value>> {
    const header = await findHeader(file, format.columns);
    const readRow = rowReader(file, format, header);
    for await (const { line, cells, isBroken } of rowsOf(file, header.separator)) {
        const repeatsHeader = header.cells.every((heading, place) => heading === cells[place]);
        if (line <= header.line || repeatsHeader) continue;
        try {
            if (isBroken) reject("A quotation mark is never closed.");
            yield valid(readRow(line, cells));
        } catch (error) {
            if (!(error instanceof RowFault)) throw error;
            yield invalid(`${placeIn(file, line)}: ${error.message}`);
        }
    }
}

/** Every row, or a refusal that lists the bad ones. */
export async function readWholeTable<Key extends string, Value>(
    file: SourceFile,
    format: TableFormat<Key, Value>,
): Promise<Value[]> {
    const values: Value[] = [];
    const faults: string[] = [];
    for await (const row of readTable(file, format)) {
        if (row.ok) values.push(row.value);
        else faults.push(row.message);
    }
    if (faults.length > 0) refuseFile(faults);
    if (values.length === 0) refuseFile([`${file.name} has no rows under its header.`]);
    return values;
}
