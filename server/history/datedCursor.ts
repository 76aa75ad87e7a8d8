// Paging by day and sequence number, newest first. A deep page costs what the first one does.

import { type Day, isDay } from "../../rules/days";
import { refuseCursor, sequenceCursor } from "../db/paging";

interface DatedRow {
    date: Day;
    seq: string;
}

export function datedCursorOf({ date, seq }: DatedRow): string {
    return `${date}_${seq}`;
}

/** The first page starts above every row. */
export function readDatedCursor(cursor: string = "9999-12-31_0"): DatedRow {
    const [date = "", seq = ""] = cursor.split("_");
    return isDay(date) ? { date, seq: sequenceCursor(seq) } : refuseCursor();
}
