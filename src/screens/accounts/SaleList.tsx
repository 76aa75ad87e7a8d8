import type { ReactElement } from "react";
import type { Gains } from "../../../contract/holdings";
import { formatDollars, formatShares, formatShortDay } from "../../../rules/format";
import { ZERO } from "../../../rules/money";
import Card from "../../components/cards/Card";
import Notice from "../../components/feedback/Notice";
import AppText from "../../components/text/AppText";
import { TERM_NAMES } from "./accountLook";
import { type FigureColumn, gainColumn } from "./figureColumns";
import FigureLine from "./FigureLine";
import FigureTable from "./FigureTable";
import GainText from "./GainText";

type Sale = Gains["items"][number];

const COLUMNS: FigureColumn<Sale>[] = [
    { title: "Sold", isWords: true, text: ({ date }) => formatShortDay(date) },
    { title: "Fund", isWords: true, text: ({ fundName }) => fundName },
    { title: "Term", isWords: true, text: ({ term }) => TERM_NAMES[term] },
    { title: "Shares", text: ({ shares }) => formatShares(shares) },
    { title: "Proceeds", text: ({ proceeds }) => formatDollars(proceeds) },
    { title: "Cost basis", text: ({ basis }) => formatDollars(basis) },
    { title: "Wash sale", text: ({ washDisallowed }) => formatDollars(washDisallowed) },
    { ...gainColumn(({ gain }: Sale) => gain), isStrong: true },
];

function isWashed({ washDisallowed }: Sale): boolean {
    return !ZERO.eq(washDisallowed);
}

function saleWords(sale: Sale): string {
    const lines = [
        `${formatShortDay(sale.date)} · ${TERM_NAMES[sale.term]}`,
        `${formatShares(sale.shares)} shares`,
        `Sold for ${formatDollars(sale.proceeds)}`,
        `Cost basis ${formatDollars(sale.basis)}`,
    ];
    if (isWashed(sale)) lines.push(`Wash sale: ${formatDollars(sale.washDisallowed)} disallowed`);
    return lines.join("\n");
}

function renderLine(sale: Sale, index: number): ReactElement {
    return (
        <FigureLine key={index} title={sale.fundName} subtitle={saleWords(sale)}>
            <GainText variant="strong" gain={sale.gain} />
        </FigureLine>
    );
}

interface SaleListProps {
    sales: readonly Sale[];
}

export default function SaleList({ sales }: SaleListProps): ReactElement {
    return (
        <Card>
            <AppText variant="row" heading={2}>
                Sales and exchanges
            </AppText>
            <FigureTable
                label="Sales and exchanges"
                columns={COLUMNS}
                rows={sales}
                renderLine={renderLine}
            />
            {sales.some(isWashed) && (
                <Notice title="About wash sales.">
                    A loss doesn’t count yet if you bought the same fund within 30 days of the sale.
                    It is added to the cost of those shares instead.
                </Notice>
            )}
        </Card>
    );
}
