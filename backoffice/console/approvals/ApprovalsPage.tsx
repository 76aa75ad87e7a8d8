import { Stamp } from "lucide-react";
import { type ReactElement } from "react";
import { type Approval } from "../../../server/staff/approvals";
import { type StaffListing } from "../../../server/staff/members";
import Card from "../components/Card";
import Empty from "../components/Empty";
import Lines from "../components/Lines";
import Moment from "../components/Moment";
import Page from "../components/Page";
import Pill from "../components/Pill";
import Table from "../components/Table";
import { type Tone } from "../components/tones";
import ApprovalCard from "./ApprovalCard";

const DECIDED_SHOWN = 20;
const TONES: Record<Approval["status"], Tone> = {
    waiting: "amber",
    approved: "gain",
    declined: "loss",
    withdrawn: "plain",
};

interface ApprovalsPageProps {
    approvals: Approval[];
    members: StaffListing[];
}

export default function ApprovalsPage({ approvals, members }: ApprovalsPageProps): ReactElement {
    const waiting = approvals.filter(({ status }) => status === "waiting");
    const decided = approvals.filter(({ status }) => status !== "waiting").slice(0, DECIDED_SHOWN);

    return (
        <Page section="A second person" title="Approvals">
            {waiting.map((approval) => (
                <ApprovalCard key={approval.id} approval={approval} members={members} />
            ))}
            {waiting.length === 0 && (
                <Card>
                    <Empty
                        icon={Stamp}
                        title="Nothing waits for approval"
                        note="Releases over $50,000, NAV moves over 5%, NAV corrections and phone recoveries come here."
                    />
                </Card>
            )}
            {decided.length > 0 && (
                <Card title="Recently decided">
                    <Table
                        items={decided}
                        columns={[
                            {
                                title: "Request",
                                kind: "prose",
                                cell: (each) => (
                                    <Lines
                                        first={each.summary}
                                        second={`Asked by ${each.askerName}`}
                                    />
                                ),
                            },
                            { title: "Decided by", cell: (each) => each.deciderName },
                            {
                                title: "When",
                                cell: (each) => each.decidedAt && <Moment at={each.decidedAt} />,
                            },
                            {
                                title: "Decision",
                                kind: "control",
                                cell: ({ status }) => <Pill tone={TONES[status]}>{status}</Pill>,
                            },
                        ]}
                    />
                </Card>
            )}
        </Page>
    );
}
