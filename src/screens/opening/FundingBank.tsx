import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import type { BankLink } from "../../../contract/banks";
import { DAYS_TO_VERIFY } from "../../../rules/banks";
import Button from "../../components/buttons/Button";
import Notice from "../../components/feedback/Notice";
import FieldMessage from "../../components/fields/FieldMessage";
import PickerField from "../../components/fields/PickerField";
import { required, useField } from "../../components/fields/useField";
import Stack from "../../components/layout/Stack";
import { bankName } from "../../utils/accountNames";
import AddBankSheet from "../settings/AddBankSheet";
import type { StepProps } from "./application";

interface FundingBankProps extends StepProps {
    banks: readonly BankLink[];
}

/** The bank of an opening purchase, which alone may be one that is still being verified. */
export default function FundingBank({ control, banks }: FundingBankProps): ReactElement {
    const bankLinkId = useField(control, "bankLinkId", required("Add a bank to pay from."));
    const [isAdding, setIsAdding] = useState(false);
    const chosen = banks.find(({ id }) => id === bankLinkId.value);

    function chooseAdded(bank: BankLink): void {
        setIsAdding(false);
        bankLinkId.onChange(bank.id);
    }

    return (
        <Stack>
            {banks.length > 0 ? (
                <PickerField
                    label="Pay from"
                    options={banks.map((bank) => ({ value: bank.id, label: bankName(bank) }))}
                    {...bankLinkId}
                />
            ) : (
                <FieldMessage error={bankLinkId.error} hint="Link the bank that will pay for it." />
            )}
            {chosen?.verified === false && (
                <Notice
                    tone="amber"
                    icon={Landmark}
                    title={`Verify this bank within ${DAYS_TO_VERIFY} days.`}
                >
                    We send it two small deposits for you to confirm. Your purchase goes ahead
                    meanwhile, and is reversed if the bank isn’t verified in time.
                </Notice>
            )}
            <Button
                compact
                kind="outline"
                icon={Plus}
                label="Add a bank"
                onPress={() => setIsAdding(true)}
            />
            <AddBankSheet
                visible={isAdding}
                onAdded={chooseAdded}
                onClose={() => setIsAdding(false)}
            />
        </Stack>
    );
}
