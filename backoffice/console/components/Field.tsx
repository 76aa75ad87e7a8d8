import { type InputHTMLAttributes, type ReactElement } from "react";
import { useControl } from "./typedText";

interface FieldProps extends InputHTMLAttributes<HTMLInputElement> {
    name: string;
    label: string;
    /** For a field in a table, whose row and column already name it to the eye. */
    hideLabel?: boolean;
    initial?: string | null;
    hint?: string;
    /** Makes it a list to pick from: labels by value. */
    choices?: [value: string, label: string][];
    /** The first choice, which picks nothing. */
    blank?: string;
    /** Makes it a box of this many lines. */
    lines?: number;
}

export default function Field({
    name,
    label,
    hideLabel,
    initial,
    hint,
    choices,
    blank,
    lines,
    ...input
}: FieldProps): ReactElement {
    const { attributes, fault, noteId } = useControl(name, initial, hint);
    const note = fault ?? hint;

    function control(): ReactElement {
        if (lines) return <textarea {...attributes} rows={lines} />;
        if (!choices) return <input autoComplete="off" {...attributes} {...input} />;
        return (
            <select {...attributes}>
                {blank && <option value="">{blank}</option>}
                {choices.map(([value, text]) => (
                    <option key={value} value={value}>
                        {text}
                    </option>
                ))}
            </select>
        );
    }

    return (
        <div className="field">
            <label htmlFor={attributes.id} className={hideLabel ? "unseen" : undefined}>
                {label}
            </label>
            {control()}
            {note && (
                <small id={noteId} className={fault ? "fault" : undefined}>
                    {note}
                </small>
            )}
        </div>
    );
}
