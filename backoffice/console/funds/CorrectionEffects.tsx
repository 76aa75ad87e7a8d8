import Big from "big.js";
import { type ReactElement } from "react";
import { formatDollars, formatShares } from "../../../rules/format";
import { type Dollars } from "../../../rules/money";
import { type CorrectionSummary } from "../../../server/corrections/summary";
import Figures, { type Figure } from "../components/Figures";
import Lines from "../components/Lines";
import Table from "../components/Table";
import { type Tone } from "../components/tones";

interface CorrectionEffectsProps {
    effects: CorrectionSummary;
}

function becoming(before: string, after: string): ReactElement {
    return (
        <Lines
            first={<strong>{after}</strong>}
            second={before === after ? "unchanged" : `from ${before}`}
        />
    );
}

function cashFigure(label: string, amount: Dollars, tone: Tone): Figure[] {
    return new Big(amount).eq(0) ? [] : [{ label, value: formatDollars(amount), tone }];
}

export default function CorrectionEffects({ effects }: CorrectionEffectsProps): ReactElement {
    return (
        <>
            <Figures
                figures={[
                    { label: "Holdings changed", value: effects.positions },
                    { label: "Documents reissued", value: effects.documents },
                    ...cashFigure("Paid short, to pay", effects.cashOwed, "indigo"),
                    ...cashFigure("Overpaid", effects.cashOverpaid, "amber"),
                ]}
            />
            <Table
                items={effects.changes}
                columns={[
                    {
                        title: "Account",
                        cell: (change) => <Lines first={change.accountNo} second={change.ticker} />,
                    },
                    {
                        title: "Shares",
                        kind: "figure",
                        cell: (change) =>
                            becoming(
                                formatShares(change.sharesBefore),
                                formatShares(change.sharesAfter),
                            ),
                    },
                    {
                        title: "Cost basis",
                        kind: "figure",
                        cell: (change) =>
                            becoming(
                                formatDollars(change.basisBefore),
                                formatDollars(change.basisAfter),
                            ),
                    },
                ]}
            />
            {effects.positions > effects.changes.length && (
                <small>The first {effects.changes.length} holdings are listed.</small>
            )}
        </>
    );
}
