import { yearOf } from "../../rules/days";
import { today } from "../clock";
import { type SourceFile } from "../files/sourceFile";
import { readWholeTable } from "../files/table";
import { type Services } from "../services";
import { type NavEntry } from "./navChecks";
import { tickerColumn, tickerOf } from "./tickerColumn";

export function readNavFile(
    services: Services,
    file: SourceFile,
    ticker?: string,
): Promise<NavEntry[]> {
    return readWholeTable(file, {
        latestYear: yearOf(today(services.clock)) + 1,
        columns: {
            ticker: tickerColumn(ticker),
            day: {
                name: "date",
                headings: [
                    /^(nav|price|trade|valuation)date$/,
                    /^(date|day|asof(date)?|datetime)$/,
                ],
            },
            // "Adj Close" is rewritten for dividends, so it is never the price that orders got.
            nav: {
                name: "NAV",
                headings: [
                    /^(nav|netassetvalue)(pershare|price|usd)?$/,
                    /^(close|closingprice)$/,
                    /^(share)?price$/,
                ],
            },
        },
        read: (row) => ({
            place: row.place,
            ticker: tickerOf(row, ticker),
            day: row.day("day"),
            nav: row.number("nav"),
        }),
    });
}
