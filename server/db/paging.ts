import { type List } from "../../contract/common";
import { fieldRefusal } from "../../rules/refusal";
import { refuse } from "../refusals";

/** Ask the database for `limit + 1` rows: the extra one shows that there is a next page. */
export function pageOf<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): List<Row> {
    const items = rows.slice(0, limit);
    const last = items.at(-1);
    return rows.length > limit && last ? { items, next: cursorOf(last) } : { items };
}

export function refuseCursor(): never {
    refuse(
        fieldRefusal("invalid_input", "cursor", "That page does not exist. Start from the first."),
        400,
    );
}

/** Reads a cursor that is a row's sequence number. The first page starts above them all. */
export function sequenceCursor(cursor: string = "999999999999999999"): string {
    return /^\d{1,18}$/.test(cursor) ? cursor : refuseCursor();
}
