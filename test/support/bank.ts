// The bank's side of the exchange of files.

import { text } from "node:stream/consumers";
import { fileOf } from "../../server/files/sourceFile";
import { bankFileText, markCollected } from "../../server/payments/bankFiles";
import { writeBankFile } from "../../server/payments/writeBankFile";

const CLERK = { actor: "tester", reason: "A test" };

export function entriesIn(content) {
    return content
        .split("\n")
        .filter((line) => line.startsWith("6"))
        .map((line) => ({
            line,
            code: line.slice(1, 3),
            cents: Number(line.slice(29, 39)),
            reference: line.slice(39, 54).trim(),
            traceNo: line.slice(79),
        }));
}

/** Writes and collects a file of what is due. With nothing due, it has no entries. */
export async function sendBankFile(services) {
    const file = await writeBankFile(services, CLERK);
    if (!file) return { entries: [] };
    const content = await text(bankFileText(services, file));
    await markCollected(services, file, CLERK);
    return { file, content, entries: entriesIn(content) };
}

/** A file that answers each `[entry, code]` with a return (R01) or a notice of change (C01). */
export function returnsFile(answers) {
    const records = answers.flatMap(([{ line, code, traceNo }, reason], index) => {
        const isChange = reason.startsWith("C");
        const ownTrace = `09100001${String(index + 1).padStart(7, "0")}`;
        const amount = isChange ? "0".repeat(10) : line.slice(29, 39);
        return [
            `6${code - 1}${line.slice(3, 29)}${amount}${line.slice(39, 78)}1${ownTrace}`,
            `7${isChange ? 98 : 99}${reason}${traceNo}`.padEnd(79) + ownTrace,
        ];
    });
    return fileOf(
        "returns.ach",
        ["101 012345672", "5200", ...records, "8200", "9000001"].join("\r\n"),
    );
}
