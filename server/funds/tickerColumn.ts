import { type Column } from "../files/header";
import { type Row } from "../files/table";

/** A file names its funds, or staff name the one fund that it is for. */
export function tickerColumn(namedTicker: string | undefined): Column {
    return {
        name: "ticker",
        remedy: "Say which fund the file is for (--fund on the command line).",
        headings: [/^(fund)?(ticker|symbol|tickersymbol)$/, /^fund$/],
        optional: Boolean(namedTicker),
    };
}

export function tickerOf(row: Row<"ticker">, namedTicker: string | undefined): string {
    const named = namedTicker?.trim().toUpperCase();
    if (named && !row.has("ticker")) return named;
    const written = row.text("ticker").toUpperCase();
    if (named && written !== named) row.reject(`This row is for ${written}, not ${named}.`);
    return written;
}
