import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import Notice from "../../components/feedback/Notice";
import { useField } from "../../components/fields/useField";
import BankPicker from "./BankPicker";
import type { TicketProps } from "./ticket";

export default function BankField({ control, ticket }: TicketProps): ReactElement {
    const field = useField(control, "bankLinkId");
    const { type, banks, bank } = ticket;

    if (!bank) {
        return (
            <Notice tone="amber" icon={Landmark} title="You need a verified bank.">
                Link one, or confirm its two small deposits, and come back. What you entered here is
                kept.
            </Notice>
        );
    }

    return <BankPicker banks={banks} isDebited={type === "buy"} {...field} value={bank.id} />;
}
