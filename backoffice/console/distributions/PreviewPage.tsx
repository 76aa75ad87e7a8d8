import { type ReactElement } from "react";
import { formatCount, formatDollars, formatPercent } from "../../../rules/format";
import { sum } from "../../../rules/money";
import {
    type MeasuredLoad,
    type MeasuredDistribution,
} from "../../../server/staff/measureDistributions";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import Confirmation from "../components/Confirmation";
import Lines from "../components/Lines";
import Page from "../components/Page";
import Table from "../components/Table";
import CorrectionEffects from "../funds/CorrectionEffects";
import { type Input } from "../http/visit";
import { TERM_COLUMNS } from "./termColumns";

interface PreviewPageProps {
    previewed: MeasuredLoad;
    /** They carry what was typed or uploaded to its confirmation. */
    fields: Input;
    /** The form again, with what was typed. */
    formAddress: string;
}

function totalOf({ total, shareOfNav, isPaidAtOnce }: MeasuredDistribution): ReactElement {
    return (
        <Lines
            first={`${isPaidAtOnce ? "" : "About "}${formatDollars(total)}`}
            second={shareOfNav && `${formatPercent(shareOfNav, 2)} of NAV`}
        />
    );
}

export default function PreviewPage({
    previewed,
    fields,
    formAddress,
}: PreviewPageProps): ReactElement {
    const { distributions, alreadyLoaded, corrected } = previewed;
    const paidAtOnce = sum(
        distributions.map(({ isPaidAtOnce, total }) => (isPaidAtOnce ? total : 0)),
    );
    const isPaying = paidAtOnce.gt(0);
    const repeats =
        alreadyLoaded > 0 ? `${formatCount(alreadyLoaded, "was", "were")} already loaded. ` : "";

    return (
        <Page section="Distributions" backTo="/distributions" title="Check the rates">
            <Card
                title={formatCount(distributions.length, "new distribution")}
                note={`${repeats}Nothing has been changed yet.`}
            >
                <Table<MeasuredDistribution>
                    items={distributions}
                    columns={[...TERM_COLUMNS, { title: "In all", kind: "figure", cell: totalOf }]}
                />
                {isPaying && (
                    <Banner tone="amber">
                        <strong>
                            {formatDollars(paidAtOnce)} will be paid at once, and cannot be
                            withdrawn,
                        </strong>{" "}
                        because its ex-date is already closed.
                    </Banner>
                )}
                {distributions.length > 0 ? (
                    <Confirmation
                        fields={fields}
                        button={isPaying ? "Declare and pay" : "Declare"}
                        backTo={formAddress}
                    />
                ) : (
                    <div className="buttons">
                        <Button href="/distributions">Back to distributions</Button>
                    </div>
                )}
            </Card>
            {isPaying && (
                <Card title="What paying it changes">
                    <CorrectionEffects effects={corrected} />
                </Card>
            )}
        </Page>
    );
}
