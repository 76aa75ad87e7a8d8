import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import type { Day } from "../../../rules/days";
import { formatShortDay } from "../../../rules/format";
import type { OrderType } from "../../../rules/terms";
import Notice from "../../components/feedback/Notice";
import { ORDER_NOUNS } from "./orderWords";

interface HoldNoticeProps {
    type: OrderType;
    /** Follows “because”. */
    reason: string;
    tradeDate: Day;
}

export default function HoldNotice({ type, reason, tradeDate }: HoldNoticeProps): ReactElement {
    return (
        <Notice
            tone="amber"
            icon={ShieldCheck}
            title={`We’ll review this ${ORDER_NOUNS[type]} first`}
        >
            because {reason}. It still gets the {formatShortDay(tradeDate)} price. To cancel it
            while it is held, call us.
        </Notice>
    );
}
