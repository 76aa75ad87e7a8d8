import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import type { BankLink } from "../../../contract/banks";
import type { PlanKind } from "../../../rules/terms";
import Notice from "../../components/feedback/Notice";
import Field from "../../components/fields/Field";
import { required, useField } from "../../components/fields/useField";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import BankPicker from "../trade/BankPicker";
import { bankLabel } from "../trade/orderWords";
import type { PlanDraft } from "./planDraft";

interface PlanBankFieldProps {
    control: Control<PlanDraft>;
    banks: readonly BankLink[];
    kind: PlanKind;
}

export default function PlanBankField({ control, banks, kind }: PlanBankFieldProps): ReactElement {
    const navigation = useAppNavigation();
    const bank = useField(control, "bankLinkId", required("Choose a verified bank."));

    if (banks.length > 0) return <BankPicker banks={banks} isDebited={kind === "aip"} {...bank} />;

    return (
        <Field label={bankLabel(kind === "aip")} error={bank.error}>
            <Notice
                tone="amber"
                icon={Landmark}
                title="A plan needs a verified bank."
                action={{
                    label: "Add or verify a bank",
                    onPress: () => navigation.navigate("Banks"),
                }}
            >
                What you entered here is kept.
            </Notice>
        </Field>
    );
}
