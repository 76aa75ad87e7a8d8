import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { BENEFICIARY_TYPES, percentTotal } from "../../../rules/beneficiaries";
import { unique } from "../../../rules/collections";
import { checkBirthDate, checkName } from "../../../rules/contact";
import { invalid } from "../../../rules/refusal";
import { checkWholePercent } from "../../../rules/typedPercent";
import { useMarket } from "../../api/queries";
import Button from "../../components/buttons/Button";
import Segments from "../../components/choices/Segments";
import DateField from "../../components/fields/DateField";
import { enterSubmits } from "../../components/fields/enterKey";
import PercentField from "../../components/fields/PercentField";
import PickerField from "../../components/fields/PickerField";
import TextField from "../../components/fields/TextField";
import { required, useField } from "../../components/fields/useField";
import EvenRow from "../../components/layout/EvenRow";
import FormSheet from "../../components/overlays/FormSheet";
import { type Person, type PersonValues, RELATIONSHIPS, TYPE_WORDS } from "./beneficiaryDraft";
import PercentTotal from "./PercentTotal";

const TYPE_OPTIONS = BENEFICIARY_TYPES.map((value) => ({ value, label: TYPE_WORDS[value].name }));

interface BeneficiarySheetProps {
    values: PersonValues;
    /** Everyone else in the set, for the running total. */
    others: readonly Person[];
    onDone: (person: Person) => void;
    /** Undefined for someone who is not in the set yet. */
    onRemove: (() => void) | undefined;
    onClose: () => void;
}

export default function BeneficiarySheet({
    values,
    others,
    onDone,
    onRemove,
    onClose,
}: BeneficiarySheetProps): ReactElement {
    const today = useMarket().data?.today;
    const { control, handleSubmit, formState } = useForm({ defaultValues: values });
    const type = useField(control, "type");
    const fullName = useField(control, "fullName", checkName);
    const relationship = useField(control, "relationship", required("Choose a relationship."));
    const birthDate = useField(control, "birthDate", (day) =>
        day ? checkBirthDate(day, today ?? day) : invalid("Enter the date of birth."),
    );
    const percent = useField(control, "percent", (text) => checkWholePercent(text, 1));
    const typedPercent = checkWholePercent(percent.value, 1);
    const share = typedPercent.ok ? typedPercent.value : 0;
    // The server takes any relationship, so one that is already saved is always on the list.
    const relationships = unique([...RELATIONSHIPS, values.relationship]).filter(Boolean);
    const submit = handleSubmit((typed) =>
        onDone({ ...typed, fullName: typed.fullName.trim(), percent: share }),
    );

    return (
        <FormSheet
            title={onRemove ? "Edit beneficiary" : "Add a beneficiary"}
            isDirty={formState.isDirty}
            onClose={onClose}
            footer={
                <EvenRow leastWidth={120}>
                    {onRemove && <Button kind="danger" label="Remove" onPress={onRemove} />}
                    <Button label={onRemove ? "Update" : "Add to the list"} onPress={submit} />
                </EvenRow>
            }
        >
            <Segments label="Type" options={TYPE_OPTIONS} {...type} />
            <TextField
                label="Full name"
                icon={User}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                {...fullName}
            />
            <PickerField
                label="Relationship"
                options={relationships.map((value) => ({ value, label: value }))}
                {...relationship}
            />
            <DateField label="Date of birth" max={today} {...birthDate} />
            <PercentField label="Percent" {...enterSubmits(submit)} {...percent} />
            <PercentTotal type={type.value} total={percentTotal(others, type.value) + share} />
        </FormSheet>
    );
}
