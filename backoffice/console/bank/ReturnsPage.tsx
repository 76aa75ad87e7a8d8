import { Landmark } from "lucide-react";
import { type ReactElement } from "react";
import { formatCount } from "../../../rules/format";
import { type ReadNotice, totalCorrection } from "../../../server/payments/returns";
import { NOTICE_OUTCOMES } from "../../wording";
import Button from "../components/Button";
import Card from "../components/Card";
import Confirmation from "../components/Confirmation";
import Empty from "../components/Empty";
import Page from "../components/Page";
import Pill from "../components/Pill";
import Table from "../components/Table";
import { type Tone } from "../components/tones";
import CorrectionEffects from "../funds/CorrectionEffects";
import { type Input } from "../http/visit";

const TONES: Partial<Record<ReadNotice["outcome"], Tone>> = {
    reversed: "indigo",
    already_read: "plain",
};

interface ReturnsPageProps {
    fileName: string;
    notices: ReadNotice[];
    /** They carry the file to its confirmation. */
    fields: Input;
}

export default function ReturnsPage({ fileName, notices, fields }: ReturnsPageProps): ReactElement {
    const correction = totalCorrection(notices);

    return (
        <Page section="Bank files" backTo="/bank-files" title="Check the returns">
            <Card
                title={formatCount(notices.length, "notice")}
                note={`From ${fileName}. Nothing has been changed yet.`}
            >
                <Table
                    items={notices}
                    whenEmpty={
                        <Empty
                            icon={Landmark}
                            title="Nothing came back"
                            note="The file holds no returns or notices of change."
                        />
                    }
                    columns={[
                        {
                            title: "Notice",
                            kind: "prose",
                            cell: ({ detail }) => <span className="sentence">{detail}</span>,
                        },
                        {
                            title: "Outcome",
                            kind: "prose",
                            cell: ({ outcome }) => (
                                <Pill tone={TONES[outcome] ?? "amber"}>
                                    {NOTICE_OUTCOMES[outcome]}
                                </Pill>
                            ),
                        },
                    ]}
                />
                {correction && <CorrectionEffects effects={correction} />}
                {notices.some(({ outcome }) => outcome !== "already_read") ? (
                    <Confirmation fields={fields} button="Read the returns" backTo="/bank-files" />
                ) : (
                    <div className="buttons">
                        <Button href="/bank-files">Back to bank files</Button>
                    </div>
                )}
            </Card>
        </Page>
    );
}
