// What the Enter key, or a phone keyboard's last key, does in a field.

import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { Platform, type TextInputProps } from "react-native";

type EnterKeyProps = Pick<
    TextInputProps,
    "enterKeyHint" | "submitBehavior" | "blurOnSubmit" | "onSubmitEditing"
>;

// Phones read submitBehavior, and browsers only blurOnSubmit.
const KEEP_FOCUS = { submitBehavior: "submit", blurOnSubmit: false } as const;

/** Where Enter does nothing, a phone puts its keyboard away, but a browser keeps its place. */
export const ENTER_RESTS: EnterKeyProps = Platform.OS === "web" ? KEEP_FOCUS : {};

export function enterMovesTo<Values extends FieldValues>(
    form: UseFormReturn<Values>,
    name: Path<Values>,
): EnterKeyProps {
    return { ...KEEP_FOCUS, enterKeyHint: "next", onSubmitEditing: () => form.setFocus(name) };
}

export function enterSubmits(submit: () => void): EnterKeyProps {
    return { ...KEEP_FOCUS, enterKeyHint: "go", onSubmitEditing: () => submit() };
}
