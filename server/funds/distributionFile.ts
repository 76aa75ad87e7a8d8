import { yearOf } from "../../rules/days";
import { sum } from "../../rules/money";
import { today } from "../clock";
import { placeIn, refuseFile } from "../files/faults";
import { type Column, findHeader, plainHeading } from "../files/header";
import { type SourceFile } from "../files/sourceFile";
import { readWholeTable, type Row } from "../files/table";
import { type Services } from "../services";
import { type DistributionEntry } from "./distributions";
import { tickerColumn, tickerOf } from "./tickerColumn";

function gainHeadings(term: string): RegExp[] {
    const gain = "(cap(ital)?)?gains?";
    return [new RegExp(`^(${term}(term)?(${gain}|cg)?|${gain}${term}(term)?)(pershare)?$`)];
}

const COLUMNS = {
    exDate: { name: "ex-date", headings: [/^ex(div|dividend|distribution)?(date)?$/, /^date$/] },
    payDate: { name: "pay date", headings: [/^(pay|payable|payment)date$/], optional: true },
    income: {
        name: "income",
        headings: [
            /^(ordinary|regular)?(income|dividends?|incomedividends?|dividendincome)(regular)?(pershare)?$/,
        ],
    },
    specialIncome: {
        name: "special income",
        headings: [/^(special(income|dividends?)+|(income|dividends?)+special)$/],
        optional: true,
    },
    shortGain: { name: "short-term gain", headings: gainHeadings("(short|st)"), optional: true },
    longGain: { name: "long-term gain", headings: gainHeadings("(long|lt)"), optional: true },
} satisfies Record<string, Column>;

type Key = keyof typeof COLUMNS | "ticker";

/** Passing over a column of money would pay shareholders short. */
async function refuseUnreadAmounts(file: SourceFile, columns: Record<Key, Column>): Promise<void> {
    const header = await findHeader(file, columns);
    const readPlaces = Object.values(header.places);
    const unread = header.cells.find(
        (cell, place) =>
            !readPlaces.includes(place) &&
            /^(?!total).*(gain|income|dividend|capital)(?!.*(date|yield))/.test(plainHeading(cell)),
    );
    if (!unread) return;
    refuseFile([
        `${placeIn(file, header.line)}: The column “${unread}” could be income, short gain or long gain. ` +
            "Head it as one of those, or remove it.",
    ]);
}

function entryOf(row: Row<Key>, ticker: string | undefined): DistributionEntry {
    const perShare = (key: Key): string => (row.has(key) ? row.number(key) : "0");
    const exDate = row.day("exDate");
    return {
        place: row.place,
        ticker: tickerOf(row, ticker),
        exDate,
        payDate: row.has("payDate") ? row.day("payDate") : exDate,
        income: sum([perShare("income"), perShare("specialIncome")]).toFixed(),
        shortGain: perShare("shortGain"),
        longGain: perShare("longGain"),
    };
}

export async function readDistributionFile(
    services: Services,
    file: SourceFile,
    ticker?: string,
): Promise<DistributionEntry[]> {
    const columns = { ticker: tickerColumn(ticker), ...COLUMNS };
    await refuseUnreadAmounts(file, columns);
    return readWholeTable(file, {
        columns,
        latestYear: yearOf(today(services.clock)) + 1,
        read: (row) => entryOf(row, ticker),
    });
}
