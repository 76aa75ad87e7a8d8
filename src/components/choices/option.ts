export interface Option<Value extends string> {
    value: Value;
    label: string;
}

/** What every control that picks one of several takes. */
export interface ChoiceProps<Value extends string> {
    /** Names the whole group for screen readers. */
    label: string;
    options: readonly Option<Value>[];
    /** "" while nothing is chosen. */
    value: NoInfer<Value> | "";
    onChange: (value: NoInfer<Value>) => void;
}

export function chosenLabel(options: readonly Option<string>[], value: string): string | undefined {
    return options.find((option) => option.value === value)?.label;
}
