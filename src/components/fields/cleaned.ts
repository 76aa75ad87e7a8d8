import type { Checked } from "../../../rules/refusal";

/** The clean form of a field that the form has already checked. */
export function cleaned<Value>(checked: Checked<Value>): Value {
    if (!checked.ok) throw new Error(`A field was sent unchecked: ${checked.message}`);
    return checked.value;
}
