import Hash from "lucide-react-native/icons/hash";
import Landmark from "lucide-react-native/icons/landmark";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { BankLink, NewBankLink } from "../../../contract/banks";
import { checkBankAccountNumber, checkRoutingNumber } from "../../../rules/banks";
import Segments from "../../components/choices/Segments";
import { enterMovesTo, enterSubmits } from "../../components/fields/enterKey";
import TextField from "../../components/fields/TextField";
import { required, useField } from "../../components/fields/useField";
import { useToast } from "../../components/overlays/toastContext";
import { ACCOUNT_TYPES } from "./bankWords";
import ChangeSheet from "./ChangeSheet";
import SaleReviewNotice from "./SaleReviewNotice";
import { useSensitiveChange } from "./useSensitiveChange";

const BLANK: NewBankLink = {
    bankName: "",
    routingNumber: "",
    accountNumber: "",
    accountType: "checking",
};

interface AddBankSheetProps {
    visible: boolean;
    onAdded?: (bank: BankLink) => void;
    onClose: () => void;
}

export default function AddBankSheet({
    visible,
    onAdded,
    onClose,
}: AddBankSheetProps): ReactElement {
    const toast = useToast();
    const form = useForm({ defaultValues: BLANK });
    const accountType = useField(form.control, "accountType");
    const bankName = useField(form.control, "bankName", required("Enter your bank’s name."));
    const routingNumber = useField(form.control, "routingNumber", checkRoutingNumber);
    const accountNumber = useField(form.control, "accountNumber", checkBankAccountNumber);
    const change = useSensitiveChange(
        (api, proof, bank: NewBankLink) => api.addBankLink({ ...bank, ...proof }),
        { form, onDone: finish },
    );
    const submit = form.handleSubmit(change.askForCode);

    function finish(bank: BankLink): void {
        form.reset();
        toast("Bank added. Watch for two small deposits.");
        onAdded?.(bank);
        onClose();
    }

    return (
        <ChangeSheet
            visible={visible}
            title="Add a bank"
            confirmLabel="Add bank"
            change={change}
            onSubmit={submit}
            onClose={onClose}
        >
            <Segments
                label="Account type"
                options={ACCOUNT_TYPES}
                value={accountType.value}
                onChange={accountType.onChange}
            />
            <TextField
                label="Bank name"
                icon={Landmark}
                autoCapitalize="words"
                autoComplete="off"
                {...bankName}
                {...enterMovesTo(form, "routingNumber")}
            />
            <TextField
                label="Routing number"
                hint="The nine digits at the bottom left of a check."
                icon={Route}
                inputMode="numeric"
                autoComplete="off"
                {...routingNumber}
                {...enterMovesTo(form, "accountNumber")}
            />
            <TextField
                label="Account number"
                hint="We’ll send two small deposits to verify it."
                icon={Hash}
                inputMode="numeric"
                autoComplete="off"
                {...accountNumber}
                {...enterSubmits(submit)}
            />
            <SaleReviewNotice />
        </ChangeSheet>
    );
}
