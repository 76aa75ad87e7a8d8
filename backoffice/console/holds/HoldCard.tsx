import { ShieldCheck } from "lucide-react";
import { type ReactElement } from "react";
import { type Day } from "../../../rules/days";
import { formatDollars, formatShortDay } from "../../../rules/format";
import { type Hold } from "../../../server/holds/findHolds";
import { capitalised, describeHoldReason } from "../../wording";
import Row from "../components/Row";
import Deadline from "./Deadline";

interface HoldCardProps {
    hold: Hold;
    today: Day;
}

export default function HoldCard({ hold, today }: HoldCardProps): ReactElement {
    return (
        <a className="card" href={`/holds/${hold.orderNo}`}>
            <Row
                icon={ShieldCheck}
                tone="amber"
                title={capitalised(hold.type)}
                note={describeHoldReason(hold.holdReason)}
                end={formatDollars(hold.estimatedAmount)}
            />
            <span className="spread">
                <Deadline deadline={hold.deadline} today={today} />
                <small>Trade date {formatShortDay(hold.tradeDate)}</small>
            </span>
        </a>
    );
}
