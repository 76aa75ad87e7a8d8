import type { ReactElement } from "react";
import { checkName, checkTaxId } from "../../../rules/contact";
import { checkCoOwnerBirthDate } from "../../../rules/coOwner";
import { invalid, valid } from "../../../rules/refusal";
import { useMarket } from "../../api/queries";
import DateField from "../../components/fields/DateField";
import { enterSubmits } from "../../components/fields/enterKey";
import TextField from "../../components/fields/TextField";
import { useField } from "../../components/fields/useField";
import type { TypedStepProps } from "./application";

export default function CoOwnerFields({ control, onSubmit }: TypedStepProps): ReactElement {
    const today = useMarket().data?.today;
    const name = useField(control, "coOwner.name", checkName);
    const birthDate = useField(control, "coOwner.birthDate", (day) => {
        if (!day) return invalid("Enter the co-owner’s date of birth.");
        return today ? checkCoOwnerBirthDate(day, today) : valid(day);
    });
    const taxId = useField(control, "coOwner.taxId", checkTaxId);

    return (
        <>
            <TextField
                label="Co-owner’s full name"
                autoCapitalize="words"
                autoComplete="off"
                {...name}
            />
            <DateField label="Co-owner’s date of birth" max={today} {...birthDate} />
            <TextField
                label="Co-owner’s tax ID"
                hint="Social Security or taxpayer number. We store it encrypted."
                inputMode="numeric"
                autoComplete="off"
                {...enterSubmits(onSubmit)}
                {...taxId}
            />
        </>
    );
}
