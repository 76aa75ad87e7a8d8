import type { ReactElement } from "react";
import type { BankLink } from "../../../contract/banks";
import type { InputProps } from "../../components/fields/Field";
import PickerField from "../../components/fields/PickerField";
import { bankName } from "../../utils/accountNames";
import { bankLabel } from "./orderWords";

interface BankPickerProps extends Omit<InputProps<string>, "label"> {
    banks: readonly BankLink[];
    isDebited: boolean;
}

export default function BankPicker({ banks, isDebited, ...field }: BankPickerProps): ReactElement {
    return (
        <PickerField
            label={bankLabel(isDebited)}
            placeholder="Choose a bank"
            options={banks.map((bank) => ({ value: bank.id, label: bankName(bank) }))}
            {...field}
        />
    );
}
