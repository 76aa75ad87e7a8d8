import IdCard from "lucide-react-native/icons/id-card";
import type { ReactElement } from "react";
import TextField, { type TypedInputProps } from "../../components/fields/TextField";

export default function TaxDigitsField(field: Omit<TypedInputProps, "label">): ReactElement {
    return (
        <TextField
            label="Last 4 digits of your tax ID"
            hint="Usually your Social Security number."
            icon={IdCard}
            inputMode="numeric"
            autoComplete="off"
            {...field}
        />
    );
}
