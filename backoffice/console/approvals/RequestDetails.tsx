import { type ReactElement } from "react";
import { formatPhone } from "../../../rules/contact";
import { formatDay } from "../../../rules/format";
import { type ApprovalRequest } from "../../../server/staff/approvalRequests";
import Button from "../components/Button";
import Facts from "../components/Facts";
import Move from "../components/Move";
import Table from "../components/Table";
import CorrectionEffects from "../funds/CorrectionEffects";

interface RequestDetailsProps {
    request: ApprovalRequest;
}

/** What the second person should look at before deciding. */
export default function RequestDetails({ request }: RequestDetailsProps): ReactElement {
    switch (request.kind) {
        case "release":
            return (
                <Button look="link" href={`/holds/${request.orderNo}`}>
                    See the order and its owner’s activity
                </Button>
            );
        case "navs":
            return (
                <Table
                    items={request.moves}
                    columns={[
                        { title: "Day", cell: (move) => formatDay(move.day) },
                        { title: "From", kind: "figure", cell: (move) => move.before },
                        {
                            title: "To",
                            kind: "figure",
                            cell: (move) => <strong>{move.after}</strong>,
                        },
                        { title: "Move", kind: "figure", cell: (move) => <Move {...move} /> },
                    ]}
                />
            );
        case "correction":
            return (
                <>
                    <CorrectionEffects effects={request.effects} />
                    <p className="muted">
                        These figures are from when it was asked. Approving works them out afresh.
                    </p>
                </>
            );
        case "phone":
            return (
                <>
                    <Facts facts={{ "New mobile number": formatPhone(request.mobile) }} />
                    <Button look="link" href={`/shareholders/${request.userId}`}>
                        See the shareholder and their activity
                    </Button>
                </>
            );
    }
}
