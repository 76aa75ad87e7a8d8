import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import Notice from "../../components/feedback/Notice";
import PickerField from "../../components/fields/PickerField";
import { useField } from "../../components/fields/useField";
import { bankName } from "../../utils/accountNames";
import type { TicketProps } from "./ticket";

export default function BankField({ control, ticket }: TicketProps): ReactElement {
    const { onChange, error } = useField(control, "bankLinkId");
    const { type, banks, bank } = ticket;

    if (!bank) {
        return (
            <Notice tone="amber" icon={Landmark} title="You need a verified bank.">
                Link one, or confirm its two small deposits, and come back. What you entered here is
                kept.
            </Notice>
        );
    }

    return (
        <PickerField
            label={type === "buy" ? "Pay from" : "Send to"}
            options={banks.map((each) => ({ value: each.id, label: bankName(each) }))}
            value={bank.id}
            onChange={onChange}
            error={error}
        />
    );
}
