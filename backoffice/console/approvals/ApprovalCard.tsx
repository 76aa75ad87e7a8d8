import { ChartLine, History, type LucideIcon, ShieldCheck, Smartphone } from "lucide-react";
import { type ReactElement } from "react";
import { formatEastern } from "../../../server/clock";
import { type Approval } from "../../../server/staff/approvals";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import Facts from "../components/Facts";
import Field from "../components/Field";
import Form from "../components/Form";
import Row from "../components/Row";
import { useMayAct, useVisit } from "../http/visit";
import RequestDetails from "./RequestDetails";

const ICONS: Record<Approval["request"]["kind"], LucideIcon> = {
    release: ShieldCheck,
    navs: ChartLine,
    correction: History,
    phone: Smartphone,
};

interface ApprovalCardProps {
    approval: Approval;
}

export default function ApprovalCard({ approval }: ApprovalCardProps): ReactElement {
    const { id, request, summary, reason, askerName, askedAt } = approval;
    const mayAct = useMayAct();
    const isOwn = useVisit().staff?.id === approval.askedBy;

    return (
        <Card>
            <Row
                icon={ICONS[request.kind]}
                tone="amber"
                title={summary}
                note={`Asked by ${askerName}, ${formatEastern(askedAt)}`}
            />
            <Facts facts={{ Reason: reason }} />
            <RequestDetails request={request} />
            {mayAct && isOwn && (
                <Form action="withdraw" subject={id}>
                    <div className="inline">
                        <Banner tone="indigo">
                            You asked for this, so someone else must approve it.
                        </Banner>
                        <Button look="outline">Withdraw</Button>
                    </div>
                </Form>
            )}
            {mayAct && !isOwn && (
                <Form action="decide" subject={id} needsChoice>
                    <div className="inline">
                        <Field name="reason" label="Reason, if you decline" />
                        <Button look="outline" choice="decline">
                            Decline
                        </Button>
                        <Button choice="approve">Approve</Button>
                    </div>
                </Form>
            )}
        </Card>
    );
}
