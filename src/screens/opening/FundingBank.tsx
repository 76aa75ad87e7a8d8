import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import type { BankLink } from "../../../contract/banks";
import { DAYS_TO_VERIFY } from "../../../rules/banks";
import Button from "../../components/buttons/Button";
import Notice from "../../components/feedback/Notice";
import Field from "../../components/fields/Field";
import { required, useField } from "../../components/fields/useField";
import Stack from "../../components/layout/Stack";
import AppText from "../../components/text/AppText";
import AddBankSheet from "../settings/AddBankSheet";
import BankPicker from "../trade/BankPicker";
import { bankLabel } from "../trade/orderWords";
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
                <BankPicker banks={banks} isDebited {...bankLinkId} />
            ) : (
                <Field label={bankLabel(true)} error={bankLinkId.error}>
                    <AppText>No bank is linked yet.</AppText>
                </Field>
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
