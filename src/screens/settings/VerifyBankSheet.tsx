import DollarSign from "lucide-react-native/icons/dollar-sign";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { BankLink, BankVerification } from "../../../contract/banks";
import { type Checked, invalid } from "../../../rules/refusal";
import { checkDollars } from "../../../rules/typedAmounts";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import { enterMovesTo, enterSubmits } from "../../components/fields/enterKey";
import TextField from "../../components/fields/TextField";
import { useField } from "../../components/fields/useField";
import EvenRow from "../../components/layout/EvenRow";
import Sheet from "../../components/overlays/Sheet";
import { useToast } from "../../components/overlays/toastContext";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";

const DEPOSIT = {
    icon: DollarSign,
    inputMode: "decimal",
    placeholder: "0.00",
    autoComplete: "off",
} as const;

/** Catches 32 typed for 0.32 before it costs one of the three tries. */
function checkDeposit(text: string): Checked<string> {
    const amount = checkDollars(text);
    return amount.ok && !amount.value.startsWith("0.")
        ? invalid("It’s under $1, such as 0.32.")
        : amount;
}

interface VerifyBankSheetProps {
    visible: boolean;
    bank: BankLink;
    onClose: () => void;
}

export default function VerifyBankSheet({
    visible,
    bank,
    onClose,
}: VerifyBankSheetProps): ReactElement {
    const toast = useToast();
    const form = useForm({ defaultValues: { first: "", second: "" } });
    const first = useField(form.control, "first", checkDeposit);
    const second = useField(form.control, "second", checkDeposit);
    const verify = useWrite(
        (api, deposits: BankVerification) => api.verifyBankLink(bank.id, deposits),
        {
            form,
            onSuccess: () => {
                toast(`${bank.bankName} is ready to use.`);
                onClose();
            },
        },
    );
    const submit = form.handleSubmit(verify.run);

    const footer = (
        <>
            <WriteError write={verify} />
            {bank.triesLeft > 0 && (
                <Button label="Verify bank" busy={verify.isBusy} onPress={submit} />
            )}
        </>
    );

    return (
        <Sheet visible={visible} title="Verify your bank" footer={footer} onClose={onClose}>
            <AppText color="muted">
                Find our two small deposits in your {bank.bankName} account, and enter them in
                either order.
            </AppText>
            <EvenRow leastWidth={120}>
                <TextField
                    label="First deposit"
                    {...DEPOSIT}
                    {...first}
                    {...enterMovesTo(form, "second")}
                />
                <TextField
                    label="Second deposit"
                    {...DEPOSIT}
                    {...second}
                    {...enterSubmits(submit)}
                />
            </EvenRow>
        </Sheet>
    );
}
