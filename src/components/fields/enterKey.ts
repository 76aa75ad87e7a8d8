// What the Enter key, or a phone keyboard's last key, does in a field.

import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import type { TextInputProps } from "react-native";

type EnterKeyProps = Pick<
    TextInputProps,
    "enterKeyHint" | "submitBehavior" | "blurOnSubmit" | "onSubmitEditing"
>;

// Phones read submitBehavior, and browsers only blurOnSubmit.
const KEEP_FOCUS = { submitBehavior: "submit", blurOnSubmit: false } as const;

export function enterMovesTo<Values extends FieldValues>(
    form: UseFormReturn<Values>,
    name: Path<Values>,
): EnterKeyProps {
    return { ...KEEP_FOCUS, enterKeyHint: "next", onSubmitEditing: () => form.setFocus(name) };
}

export function enterSubmits(submit: () => void): EnterKeyProps {
    return { ...KEEP_FOCUS, enterKeyHint: "go", onSubmitEditing: () => submit() };
}
