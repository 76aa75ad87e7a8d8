import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { DAYS_HELD_AFTER_CHANGE } from "../../../rules/orders/holds";
import Notice from "../../components/feedback/Notice";

export default function SaleReviewNotice(): ReactElement {
    return (
        <Notice icon={ShieldCheck}>
            To protect you, we review any sale in the {DAYS_HELD_AFTER_CHANGE} days after this
            change.
        </Notice>
    );
}
