import { type ReactElement } from "react";
import { formatDollars, formatShares } from "../../../rules/format";
import { type CorrectionSummary } from "../../../server/corrections/summary";
import Figures from "../components/Figures";
import Lines from "../components/Lines";
import Table from "../components/Table";

interface CorrectionEffectsProps {
    effects: CorrectionSummary;
}

export default function CorrectionEffects({ effects }: CorrectionEffectsProps): ReactElement {
    return (
        <>
            <Figures
                figures={[
                    { label: "Holdings restated", value: effects.positions },
                    { label: "Documents reissued", value: effects.documents },
                    {
                        label: "Cash to pay",
                        value: formatDollars(effects.cashOwed),
                        tone: "indigo",
                    },
                    {
                        label: "Cash overpaid",
                        value: formatDollars(effects.cashOverpaid),
                        tone: "amber",
                    },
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
                        title: "Shares now",
                        kind: "figure",
                        cell: (change) => formatShares(change.sharesBefore),
                    },
                    {
                        title: "Shares after",
                        kind: "figure",
                        cell: (change) => <strong>{formatShares(change.sharesAfter)}</strong>,
                    },
                    {
                        title: "Basis now",
                        kind: "figure",
                        cell: (change) => formatDollars(change.basisBefore),
                    },
                    {
                        title: "Basis after",
                        kind: "figure",
                        cell: (change) => <strong>{formatDollars(change.basisAfter)}</strong>,
                    },
                ]}
            />
            {effects.positions > effects.changes.length && (
                <small>The first {effects.changes.length} holdings are listed.</small>
            )}
        </>
    );
}
