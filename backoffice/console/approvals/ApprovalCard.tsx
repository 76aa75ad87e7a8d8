import { ChartLine, History, type LucideIcon, ShieldCheck, Smartphone } from "lucide-react";
import { type ReactElement } from "react";
import { formatEastern } from "../../../server/clock";
import { type Approval, obstacleToApproving } from "../../../server/staff/approvals";
import { isSecondPerson } from "../../../server/staff/hands";
import { type StaffListing } from "../../../server/staff/members";
import { hasRole } from "../../../server/staff/roles";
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
    /** Everyone on the staff. */
    members: StaffListing[];
}

function whoCanApprove({ approval, members }: ApprovalCardProps): string {
    const names = members
        .filter((member) => member.standing !== "off" && hasRole(member, "operator"))
        .filter((member) => isSecondPerson(member, approval.askedHands))
        .map(({ name }) => name);
    return names.length > 0
        ? `${new Intl.ListFormat("en-US", { type: "disjunction" }).format(names)} can.`
        : "No login can yet. Use the command line, or give a colleague a login there with “staff add” or “staff reset”.";
}

export default function ApprovalCard({ approval, members }: ApprovalCardProps): ReactElement {
    const { id, request, summary, reason, askerName, askedAt } = approval;
    const mayAct = useMayAct();
    const { staff } = useVisit();
    const isOwn = staff?.id === approval.askedBy;
    const obstacle = staff && obstacleToApproving(approval, staff);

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
            {mayAct && obstacle && (
                <Banner tone="indigo">
                    {obstacle} {whoCanApprove({ approval, members })}
                </Banner>
            )}
            {mayAct && isOwn && (
                <Form action="withdraw" subject={id}>
                    <div className="buttons">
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
                        {!obstacle && <Button choice="approve">Approve</Button>}
                    </div>
                </Form>
            )}
        </Card>
    );
}
