import Big from "big.js";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { Holding } from "../../../contract/holdings";
import { formatCount, formatDay, formatDollars, formatShares } from "../../../rules/format";
import Button from "../../components/buttons/Button";
import Card from "../../components/cards/Card";
import Table, { type Column } from "../../components/layout/Table";
import AppText from "../../components/text/AppText";
import { useIsWide } from "../../styles/layout";
import { TERM_NAMES } from "./accountLook";
import FigureLine from "./FigureLine";
import GainText from "./GainText";

type Lot = Holding["lots"][number];

// Years of monthly purchases and dividends make hundreds of lots.
const LOTS_AT_FIRST = 12;

const COLUMNS: Column<Lot>[] = [
    { title: "Bought", cell: ({ acquired }) => formatDay(acquired) },
    { title: "Term", flex: 0.8, align: "left", cell: ({ term }) => TERM_NAMES[term] },
    { title: "Shares", cell: ({ shares }) => formatShares(shares) },
    { title: "Cost basis", cell: ({ basis }) => formatDollars(basis) },
    { title: "Gain", cell: (lot) => <GainText gain={gainOn(lot)} /> },
    { title: "Value", cell: ({ value }) => formatDollars(value) },
];

function gainOn({ value, basis }: Lot): Big {
    return new Big(value).minus(basis);
}

interface LotListProps {
    lots: readonly Lot[];
}

export default function LotList({ lots }: LotListProps): ReactElement {
    const isWide = useIsWide();
    const [showsAll, setShowsAll] = useState(false);
    const shown = showsAll ? lots : lots.slice(0, LOTS_AT_FIRST);

    return (
        <Card>
            <View>
                <AppText variant="section" heading={2}>
                    Lots
                </AppText>
                <AppText variant="label" color="muted">
                    Every purchase and reinvested dividend is a lot. The oldest are sold first.
                </AppText>
            </View>
            {isWide ? (
                <Table
                    label="Lots"
                    columns={COLUMNS}
                    rows={shown}
                    keyOf={(_lot, index) => String(index)}
                />
            ) : (
                shown.map((lot, index) => (
                    <FigureLine
                        key={index}
                        title={`${formatDay(lot.acquired)} · ${TERM_NAMES[lot.term]}`}
                        subtitle={`${formatShares(lot.shares)} shares · cost ${formatDollars(lot.basis)}`}
                    >
                        <AppText variant="strong" align="right">
                            {formatDollars(lot.value)}
                        </AppText>
                        <GainText variant="caption" gain={gainOn(lot)} />
                    </FigureLine>
                ))
            )}
            {shown.length < lots.length && (
                <Button
                    kind="link"
                    label={`Show all ${formatCount(lots.length, "lot")}`}
                    onPress={() => setShowsAll(true)}
                />
            )}
        </Card>
    );
}
