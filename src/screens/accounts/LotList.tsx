import Big from "big.js";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { Holding } from "../../../contract/holdings";
import {
    formatCount,
    formatDay,
    formatDollars,
    formatShares,
    unbroken,
} from "../../../rules/format";
import Button from "../../components/buttons/Button";
import Card from "../../components/cards/Card";
import AppText from "../../components/text/AppText";
import { TERM_NAMES } from "./accountLook";
import { type FigureColumn, gainColumn } from "./figureColumns";
import FigureLine from "./FigureLine";
import FigureTable from "./FigureTable";
import GainText from "./GainText";

type Lot = Holding["lots"][number];

// Years of monthly purchases and dividends make hundreds of lots.
const LOTS_AT_FIRST = 12;

const COLUMNS: FigureColumn<Lot>[] = [
    { title: "Bought", isWords: true, text: ({ acquired }) => formatDay(acquired) },
    { title: "Term", isWords: true, text: ({ term }) => TERM_NAMES[term] },
    { title: "Shares", text: ({ shares }) => formatShares(shares) },
    { title: "Cost basis", text: ({ basis }) => formatDollars(basis) },
    gainColumn(gainOn),
    { title: "Value", isExtra: true, text: ({ value }) => formatDollars(value) },
];

function gainOn({ value, basis }: Lot): Big {
    return new Big(value).minus(basis);
}

function renderLine(lot: Lot, index: number): ReactElement {
    return (
        <FigureLine
            key={index}
            title={formatDay(lot.acquired)}
            subtitle={`${TERM_NAMES[lot.term]} · ${unbroken(`${formatShares(lot.shares)} shares`)}\nCost basis ${formatDollars(lot.basis)}`}
        >
            <AppText variant="strong" align="right">
                {formatDollars(lot.value)}
            </AppText>
            <GainText variant="caption" gain={gainOn(lot)} />
        </FigureLine>
    );
}

interface LotListProps {
    lots: readonly Lot[];
}

export default function LotList({ lots }: LotListProps): ReactElement {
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
            <FigureTable
                label="Lots"
                columns={COLUMNS}
                rows={shown}
                sizedFor={lots}
                renderLine={renderLine}
            />
            {lots.length > LOTS_AT_FIRST && (
                <Button
                    kind="link"
                    label={showsAll ? "Show fewer" : `Show all ${formatCount(lots.length, "lot")}`}
                    onPress={() => setShowsAll(!showsAll)}
                />
            )}
        </Card>
    );
}
