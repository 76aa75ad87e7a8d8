// Finding a table's header: which separator the file uses, and which row names the columns.

import { placeIn, refuseFile } from "./faults";
import { rowsOf } from "./rows";
import { type SourceFile } from "./sourceFile";

export interface Column {
    /** What messages call it. */
    name: string;
    /** Headings that mean it, best first, matched in lower case with only letters and digits kept. */
    headings: readonly RegExp[];
    optional?: boolean;
    /** What to do about a file that lacks it. */
    remedy?: string;
}

export interface Header<Key extends string> {
    separator: string;
    line: number;
    cells: string[];
    places: Partial<Record<Key, number>>;
}

const SEPARATORS = [",", ";", "\t", "|"];
const ROWS_SEARCHED = 30;

export function plainHeading(cell: string): string {
    return cell.toLowerCase().replace(/\((\$|usd)\)|[^a-z0-9]/g, "");
}

function placesIn<Key extends string>(
    cells: string[],
    columns: Record<Key, Column>,
): Header<Key>["places"] {
    const headings = cells.map(plainHeading);
    const places: Header<Key>["places"] = {};
    for (const key in columns) {
        const place = columns[key].headings
            .map((pattern) => headings.findIndex((heading) => pattern.test(heading)))
            .find((index) => index >= 0);
        if (place !== undefined) places[key] = place;
    }
    return places;
}

async function likeliestHeader<Key extends string>(
    file: SourceFile,
    columns: Record<Key, Column>,
): Promise<Header<Key> | undefined> {
    let best: Header<Key> | undefined;
    for (const separator of SEPARATORS) {
        let rowsSeen = 0;
        for await (const row of rowsOf(file, separator)) {
            const places = placesIn(row.cells, columns);
            if (!best || Object.keys(places).length > Object.keys(best.places).length) {
                best = { ...row, separator, places };
            }
            if (++rowsSeen === ROWS_SEARCHED) break;
        }
    }
    return best;
}

export async function findHeader<Key extends string>(
    file: SourceFile,
    columns: Record<Key, Column>,
): Promise<Header<Key>> {
    const header = await likeliestHeader(file, columns);
    if (!header) refuseFile([`${file.name} is empty.`]);

    const headings = header.cells.map(plainHeading);
    const faults: string[] = [];
    for (const key in columns) {
        const { name, optional, remedy } = columns[key];
        const place = header.places[key];
        if (place === undefined && !optional) {
            const found = header.cells.join(", ").slice(0, 300);
            faults.push(`There is no ${name} column among: ${found}.${remedy ? ` ${remedy}` : ""}`);
        } else if (place !== undefined && headings.lastIndexOf(headings[place] ?? "") !== place) {
            faults.push(`Two columns are headed “${header.cells[place]}”. Keep one.`);
        }
    }
    if (faults.length > 0)
        refuseFile(faults.map((fault) => `${placeIn(file, header.line)}: ${fault}`));
    return header;
}
