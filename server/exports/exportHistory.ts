// A history as a file, read and sent a page at a time so that its length does not matter.

import { Readable } from "node:stream";
import { type ExportQuery } from "../../contract/history";
import { today } from "../clock";
import { refuseBackwardRange } from "../history/filters";
import { type Scope, accountsInScope } from "../history/scope";
import { type Services } from "../services";
import { csvText } from "./csv";
import { ofxText } from "./ofx";

export interface HistoryFile {
    fileName: string;
    contentType: string;
    body: Readable;
}

const FORMATS = {
    csv: { contentType: "text/csv; charset=utf-8", text: csvText },
    ofx: { contentType: "application/x-ofx", text: ofxText },
};

export async function exportHistory(
    services: Services,
    scope: Scope,
    { format, ...filter }: ExportQuery,
): Promise<HistoryFile> {
    // Refusals must come before the first byte, while the reply's status can still tell of them.
    refuseBackwardRange(filter);
    const [first] = await accountsInScope(services, scope);
    const subject = scope.accountId ? first?.accountNo.slice(-4) : "all";
    const { contentType, text } = FORMATS[format];
    return {
        fileName: `fourbell-history-${subject}-${today(services.clock)}.${format}`,
        contentType,
        body: Readable.from(text(services, scope, filter), { objectMode: false }),
    };
}
