import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useFieldStyles } from "../../styles/fieldStyles";
import { useTheme } from "../../theme/themeContext";
import { ENTER_RESTS } from "./enterKey";
import Field, { type InputProps } from "./Field";
import FieldFrame from "./FieldFrame";
import { useFocus } from "./useFocus";

export type TypedInputProps = InputProps<string> &
    Omit<TextInputProps, keyof InputProps<string> | "style">;

interface TextFieldProps extends TypedInputProps {
    icon?: LucideIcon;
    trailing?: ReactNode;
}

export default function TextField({
    label,
    error,
    hint,
    icon,
    trailing,
    onChange,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement {
    const styles = useFieldStyles();
    const { colors } = useTheme();
    const [isFocused, focusHandlers] = useFocus(onBlur);

    return (
        <Field label={label} error={error} hint={hint}>
            {(aria) => (
                <FieldFrame icon={icon} isFocused={isFocused} isWrong={Boolean(error)}>
                    <TextInput
                        {...aria}
                        {...focusHandlers}
                        {...ENTER_RESTS}
                        {...inputProps}
                        onChangeText={onChange}
                        placeholderTextColor={colors.muted}
                        style={styles.input}
                    />
                    {trailing}
                </FieldFrame>
            )}
        </Field>
    );
}
