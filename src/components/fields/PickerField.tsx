import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import type { RefCallBack } from "react-hook-form";
import { useFieldStyles } from "../../styles/fieldStyles";
import { useTheme } from "../../theme/themeContext";
import type { ChoiceProps } from "../choices/option";
import PickerMenu from "../choices/PickerMenu";
import AppText from "../text/AppText";
import Field from "./Field";
import FieldFrame from "./FieldFrame";

interface PickerFieldProps<Value extends string> extends ChoiceProps<Value> {
    placeholder?: string;
    error?: string;
    hint?: string;
    ref?: RefCallBack;
}

export default function PickerField<Value extends string>({
    label,
    options,
    value,
    onChange,
    placeholder = "Choose one",
    error,
    hint,
    ref,
}: PickerFieldProps<Value>): ReactElement {
    const styles = useFieldStyles();
    const { colors } = useTheme();

    function renderFace(shownLabel: string, isFocused: boolean): ReactElement {
        return (
            <FieldFrame isFocused={isFocused} isWrong={Boolean(error)}>
                <AppText
                    color={shownLabel === placeholder ? "muted" : "ink"}
                    style={styles.shownValue}
                >
                    {shownLabel}
                </AppText>
                <ChevronDown size={20} color={colors.ink} />
            </FieldFrame>
        );
    }

    return (
        <Field label={label} error={error} hint={hint}>
            {(aria) => (
                <PickerMenu
                    {...aria}
                    ref={ref}
                    label={label}
                    options={options}
                    value={value}
                    onChange={onChange}
                    placeholder={placeholder}
                    renderFace={renderFace}
                />
            )}
        </Field>
    );
}
