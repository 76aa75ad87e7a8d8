import { stringify } from "csv-stringify/sync";
import { type HistoryFilter } from "../../contract/history";
import { type HistoryEntry } from "../history/listTransactions";
import { type Scope, accountsInScope } from "../history/scope";
import { loadFundLookup } from "../holdings/fundLookup";
import { type Services } from "../services";
import { historyPages } from "./historyPages";

type Line = HistoryEntry & { accountNo: string; ticker: string };

// The library's own guard against formulas would also turn −125.50 into text.
function asText(text: string): string {
    return /^(\s*[=+\-@＝＋－＠]|[\t\r])/.test(text) ? `'${text}` : text;
}

const COLUMNS: Record<string, (line: Line) => string | null> = {
    Date: (line) => line.date,
    Account: (line) => line.accountNo,
    Type: (line) => line.kind,
    Description: (line) => line.title,
    Ticker: (line) => asText(line.ticker),
    Fund: (line) => asText(line.fundName),
    Shares: (line) => line.shares,
    Price: (line) => line.price,
    Amount: (line) => line.amount,
    "Tax withheld": (line) => line.withheld,
    "Order number": (line) => line.orderNo,
    Correction: (line) => line.correction,
    Note: (line) => asText(line.note ?? ""),
};

function csvRows(rows: (string | null)[][], bom: boolean = false): string {
    // Some spreadsheets also split at semicolons and tabs, which could start a formula mid-cell.
    return stringify(rows, { bom, record_delimiter: "windows", quoted_match: /[;\t\r\n]/ });
}

export async function* csvText(
    services: Services,
    scope: Scope,
    filter: HistoryFilter,
): AsyncGenerator<string> {
    const accounts = await accountsInScope(services, scope);
    const accountNos = new Map(accounts.map(({ id, accountNo }) => [id, accountNo]));
    const fundOf = await loadFundLookup(services);
    const cellsOf = (entry: HistoryEntry): (string | null)[] => {
        const accountNo = accountNos.get(entry.accountId) ?? "";
        const line = { ...entry, accountNo, ticker: fundOf(entry.fundId).ticker };
        return Object.values(COLUMNS).map((cell) => cell(line));
    };

    // Without a byte-order mark Excel misreads accents.
    yield csvRows([Object.keys(COLUMNS)], true);
    for await (const page of historyPages(services, scope, filter))
        yield csvRows(page.map(cellsOf));
}
