import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import type { BankLink } from "../../../contract/banks";
import type { PlanKind } from "../../../rules/terms";
import Notice from "../../components/feedback/Notice";
import PickerField from "../../components/fields/PickerField";
import { required, useField } from "../../components/fields/useField";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { bankName } from "../../utils/accountNames";
import type { PlanDraft } from "./planDraft";
import { KIND_LOOKS } from "./planWords";

interface PlanBankFieldProps {
    control: Control<PlanDraft>;
    banks: readonly BankLink[];
    kind: PlanKind;
}

export default function PlanBankField({ control, banks, kind }: PlanBankFieldProps): ReactElement {
    const navigation = useAppNavigation();
    const bank = useField(control, "bankLinkId", required("Choose a verified bank."));

    return (
        <>
            <PickerField
                label={KIND_LOOKS[kind].bankLabel}
                placeholder="Choose a bank"
                options={banks.map((choice) => ({ value: choice.id, label: bankName(choice) }))}
                {...bank}
            />
            {banks.length === 0 && (
                <Notice
                    tone="amber"
                    title="A plan needs a verified bank."
                    action={{
                        label: "Add or verify a bank",
                        onPress: () => navigation.navigate("Banks"),
                    }}
                >
                    What you’ve entered here will wait for you.
                </Notice>
            )}
        </>
    );
}
