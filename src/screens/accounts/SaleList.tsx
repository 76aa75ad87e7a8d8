import type { ReactElement } from "react";
import type { Gains } from "../../../contract/holdings";
import { formatDollars, formatShares, formatShortDay } from "../../../rules/format";
import { ZERO } from "../../../rules/money";
import Card from "../../components/cards/Card";
import Notice from "../../components/feedback/Notice";
import Table, { type Column } from "../../components/layout/Table";
import AppText from "../../components/text/AppText";
import { useIsWide } from "../../styles/layout";
import { TERM_NAMES } from "./accountLook";
import FigureLine from "./FigureLine";
import GainText from "./GainText";

type Sale = Gains["items"][number];

const COLUMNS: Column<Sale>[] = [
    { title: "Sold", flex: 0.6, cell: ({ date }) => formatShortDay(date) },
    { title: "Fund", flex: 1.8, align: "left", cell: ({ fundName }) => fundName },
    { title: "Term", flex: 0.8, align: "left", cell: ({ term }) => TERM_NAMES[term] },
    { title: "Shares", cell: ({ shares }) => formatShares(shares) },
    { title: "Proceeds", cell: ({ proceeds }) => formatDollars(proceeds) },
    { title: "Cost basis", cell: ({ basis }) => formatDollars(basis) },
    {
        title: "Wash sale",
        cell: (sale) => (isWashed(sale) ? formatDollars(sale.washDisallowed) : "None"),
    },
    { title: "Gain", cell: ({ gain }) => <GainText variant="strong" gain={gain} /> },
];

function isWashed({ washDisallowed }: Sale): boolean {
    return !ZERO.eq(washDisallowed);
}

function saleWords(sale: Sale): string {
    const lines = [
        `${formatShortDay(sale.date)} · ${formatShares(sale.shares)} shares`,
        `Sold for ${formatDollars(sale.proceeds)}, cost ${formatDollars(sale.basis)}`,
    ];
    if (isWashed(sale)) lines.push(`Wash sale: ${formatDollars(sale.washDisallowed)} disallowed`);
    return lines.join("\n");
}

interface SaleListProps {
    sales: readonly Sale[];
}

export default function SaleList({ sales }: SaleListProps): ReactElement {
    const isWide = useIsWide();

    return (
        <Card>
            <AppText variant="row" heading={2}>
                Sales and exchanges
            </AppText>
            {isWide ? (
                <Table
                    label="Sales and exchanges"
                    columns={COLUMNS}
                    rows={sales}
                    keyOf={(_sale, index) => String(index)}
                />
            ) : (
                sales.map((sale, index) => (
                    <FigureLine key={index} title={sale.fundName} subtitle={saleWords(sale)}>
                        <GainText variant="strong" gain={sale.gain} />
                        <AppText variant="caption" color="muted" align="right">
                            {TERM_NAMES[sale.term]}
                        </AppText>
                    </FigureLine>
                ))
            )}
            {sales.some(isWashed) && (
                <Notice title="About wash sales.">
                    A loss doesn’t count yet if you bought the same fund within 30 days of the sale.
                    It is added to the cost of those shares instead.
                </Notice>
            )}
        </Card>
    );
}
