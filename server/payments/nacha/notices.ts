// Reading the returns and notices of change in a NACHA file from the bank.

import { text as readText } from "node:stream/consumers";
import Big from "big.js";
import { type Dollars, toDollars } from "../../../rules/money";
import { placeIn, refuseFile } from "../../files/faults";
import { type SourceFile } from "../../files/sourceFile";
import { RECORD_LENGTH } from "./records";

export interface BankNotice {
    kind: "return" | "change";
    /** R01, C01… */
    code: string;
    direction: "debit" | "credit";
    amount: Dollars;
    accountNumber: string;
    name: string;
    originalTraceNo: string;
    /** The trace number that the returning bank gave it. */
    traceNo: string;
}

interface FileRecord {
    line: number;
    text: string;
}

const ADDENDA_KINDS: Record<string, BankNotice["kind"]> = { "799": "return", "798": "change" };

/** Positions count from 1 and include both ends, as in the NACHA layout. */
function field(record: FileRecord, from: number, to: number): string {
    return record.text.slice(from - 1, to).trim();
}

// Banks send records a line each, with or without trailing spaces, or all on one line.
function recordsIn(content: string): FileRecord[] {
    const record = new RegExp(`.{1,${RECORD_LENGTH}}`, "g");
    return content
        .split(/\r\n?|\n/)
        .flatMap((text, index) =>
            (text.trimEnd().match(record) ?? []).map((each) => ({ line: index + 1, text: each })),
        )
        .filter(({ text }) => !/^9+$/.test(text));
}

function structureFaults(file: SourceFile, records: readonly FileRecord[]): string[] {
    const [first] = records;
    if (!first?.text.startsWith("101"))
        return [`${placeIn(file, first?.line ?? 1)}: This is not the header of a NACHA file.`];
    return records.flatMap((record, index) => {
        const place = placeIn(file, record.line);
        if (!/^[156789]/.test(record.text)) return `${place}: This is not a NACHA record.`;
        if (record.text.startsWith("6") && !/^6\d{11}.{17}\d{10}/.test(record.text))
            return `${place}: This entry’s amount cannot be read.`;
        if (
            /^79[89]/.test(record.text) &&
            !(/^79[89][RC]\d{17}/.test(record.text) && records[index - 1]?.text.startsWith("6"))
        ) {
            return `${place}: This notice lacks its entry, its code or the original trace number.`;
        }
        if (index === records.length - 1 && !record.text.startsWith("9"))
            return `${place}: The file ends before its control record. Fetch it again.`;
        return [];
    });
}

export async function readNotices(file: SourceFile): Promise<BankNotice[]> {
    const records = recordsIn(await readText(file.open()));
    const faults = structureFaults(file, records);
    if (faults.length > 0) refuseFile(faults);

    return records.flatMap((addenda, index): BankNotice | [] => {
        const kind = ADDENDA_KINDS[field(addenda, 1, 3)];
        const entry = records[index - 1];
        if (!kind || !entry) return [];
        return {
            kind,
            code: field(addenda, 4, 6),
            direction: Number(field(entry, 3, 3)) >= 5 ? "debit" : "credit",
            amount: toDollars(new Big(field(entry, 30, 39)).div(100)),
            accountNumber: field(entry, 13, 29),
            name: field(entry, 55, 76),
            originalTraceNo: field(addenda, 7, 21),
            traceNo: field(entry, 80, 94),
        };
    });
}
