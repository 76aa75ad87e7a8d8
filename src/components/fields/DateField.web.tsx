import type { CSSProperties, ReactElement } from "react";
import { fonts } from "../../theme/fonts";
import { useTheme } from "../../theme/themeContext";
import type { DateFieldProps } from "./dateFieldProps";
import Field from "./Field";
import FieldFrame from "./FieldFrame";
import { useFocus } from "./useFocus";

// Without a last day, browsers let the year run on to six digits.
const LAST_DAY = "9999-12-31";

/** The browser's own date input, which can be typed into or opened as a calendar. */
export default function DateField({
    label,
    error,
    hint,
    value,
    onChange,
    onBlur,
    ref,
    min,
    max,
}: DateFieldProps): ReactElement {
    const { colors } = useTheme();
    const [isFocused, focusHandlers] = useFocus(onBlur);

    return (
        <Field label={label} error={error} hint={hint}>
            {(aria) => (
                <FieldFrame isFocused={isFocused} isWrong={Boolean(error)}>
                    <input
                        {...aria}
                        {...focusHandlers}
                        ref={ref}
                        type="date"
                        min={min}
                        max={max || LAST_DAY}
                        value={value}
                        onChange={(event) => onChange(event.target.value)}
                        style={{ ...inputStyle, color: value ? colors.ink : colors.muted }}
                    />
                </FieldFrame>
            )}
        </Field>
    );
}

const inputStyle: CSSProperties = {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    border: "none",
    outline: "none",
    background: "none",
    fontFamily: fonts.regular,
    fontSize: 16,
};
