import {
    type Control,
    type FieldPath,
    type FieldPathValue,
    type FieldValues,
    type RefCallBack,
    useController,
} from "react-hook-form";
import { type Checked, invalid, valid } from "../../../rules/refusal";

interface BoundField<Value> {
    value: Value;
    onChange: (value: Value) => void;
    onBlur: () => void;
    error: string | undefined;
    /** Lets the form move the focus to the first field at fault. */
    ref: RefCallBack;
}

/** One value of a form, as the props that every field and choice takes. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>>(
    control: Control<Values>,
    name: Name,
    check?: (value: FieldPathValue<Values, Name>, values: Values) => Checked<unknown>,
): BoundField<FieldPathValue<Values, Name>> {
    const { field, fieldState } = useController({
        control,
        name,
        rules: {
            validate: (value, values) => {
                const checked = check?.(value, values);
                return !checked || checked.ok || checked.message;
            },
        },
    });
    const { value, onChange, onBlur, ref } = field;

    return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}

/** The check for a value that only has to be there, or a box that has to be ticked. */
export function required(message: string): (value: string | boolean) => Checked<unknown> {
    return (value) =>
        value !== false && String(value).trim() !== "" ? valid(value) : invalid(message);
}
