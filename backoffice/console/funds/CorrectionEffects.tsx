import { type ReactElement } from "react";
import { formatDollars, formatShares } from "../../../rules/format";
import { type CorrectionSummary } from "../../../server/corrections/summary";
import Figures from "../components/Figures";
import Lines from "../components/Lines";
import Table from "../components/Table";

interface CorrectionEffectsProps {
    effects: CorrectionSummary;
}

function becoming(before: string, after: string): ReactElement {
    return <Lines first={<strong>{after}</strong>} second={`from ${before}`} />;
}

export default function CorrectionEffects({ effects }: CorrectionEffectsProps): ReactElement {
    return (
        <>
            <Figures
                figures={[
                    { label: "Holdings", value: effects.positions },
                    { label: "Documents", value: effects.documents },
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
