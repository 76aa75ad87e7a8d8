import { Scale } from "lucide-react";
import { type ReactElement } from "react";
import { formatEastern } from "../../../server/clock";
import { type Run } from "../../../server/staff/runs";
import { describeProgress, describeProof } from "../../wording";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Page from "../components/Page";
import { addressOf } from "../http/addressOf";
import CloseResult from "./CloseResult";
import { runTitle } from "./runWording";

const WHAT_IS_PROVED =
    "Shares equal their transactions and lots, exchanges match, and every payment equals its source.";

interface RunPageProps {
    run: Run;
}

function contentOf({ kind, through, progress, outcome }: Run): ReactElement {
    if (!outcome) {
        return (
            <Card
                title="Running"
                note="This page refreshes by itself. The run carries on if you leave."
            >
                <progress
                    aria-label="Progress"
                    value={progress?.total ? progress.done : 0}
                    max={progress?.total}
                />
                <p role="status">
                    {progress
                        ? describeProgress(progress.step, progress.done, progress.total)
                        : "Starting"}
                </p>
            </Card>
        );
    }
    if ("close" in outcome)
        return <CloseResult through={through ?? ""} isPreview={kind === "preview"} {...outcome} />;
    if ("proof" in outcome && outcome.proof.faultCount === 0) {
        return (
            <Card>
                <Empty icon={Scale} title={describeProof(outcome.proof)} note={WHAT_IS_PROVED}>
                    <Button href="/close">Back to the day</Button>
                </Empty>
            </Card>
        );
    }
    const [title, lines] =
        "proof" in outcome
            ? [describeProof(outcome.proof), outcome.proof.faults]
            : ["The run stopped", [outcome.failure]];
    return (
        <Card title={title}>
            <Banner tone="loss">{lines.join("\n")}</Banner>
            <div className="buttons">
                <Button href={addressOf("/close", { day: through ?? undefined })}>
                    Back to the day
                </Button>
            </div>
        </Card>
    );
}

export default function RunPage({ run }: RunPageProps): ReactElement {
    return (
        <Page section="Daily close" backTo="/close" title={runTitle(run)}>
            {contentOf(run)}
            <small>
                Started by {run.starterName}, {formatEastern(run.startedAt)}
            </small>
        </Page>
    );
}
