import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { CodeField as CodeCells } from "react-native-confirmation-code-field";
import { themedStyles } from "../../styles/themedStyles";
import AppText from "../text/AppText";
import Field from "./Field";
import type { TypedInputProps } from "./TextField";

const DIGIT_COUNT = 6;

interface CodeFieldProps extends TypedInputProps {
    onComplete?: (code: string) => void;
}

export default function CodeField({
    label,
    error,
    hint,
    onChange,
    onComplete,
    ...inputProps
}: CodeFieldProps): ReactElement {
    const styles = useStyles();

    function handleTyping(text: string): void {
        const code = text.replace(/\D/g, "").slice(0, DIGIT_COUNT);
        if (code === inputProps.value) return;
        onChange(code);
        if (code.length === DIGIT_COUNT) onComplete?.(code);
    }

    return (
        <Field label={label} error={error} hint={hint}>
            {(aria) => (
                <CodeCells
                    {...aria}
                    {...inputProps}
                    cellCount={DIGIT_COUNT}
                    // Room for a code pasted with spaces in it.
                    maxLength={DIGIT_COUNT * 2}
                    inputMode="numeric"
                    textContentType="oneTimeCode"
                    onChangeText={handleTyping}
                    rootStyle={styles.cells}
                    textInputStyle={Platform.OS === "web" && styles.unseen}
                    renderCell={({ index, symbol, isFocused }) => (
                        <View
                            key={index}
                            aria-hidden
                            style={[
                                styles.cell,
                                Boolean(error) && styles.wrong,
                                isFocused && styles.focused,
                            ]}
                        >
                            <AppText variant="figure">{symbol}</AppText>
                        </View>
                    )}
                />
            )}
        </Field>
    );
}

const useStyles = themedStyles(({ colors, spacing, radii }) => ({
    cells: { gap: spacing.s },
    // The library leaves its input faintly visible, which only iOS needs for taking taps.
    unseen: { opacity: 0 },
    cell: {
        flex: 1,
        minHeight: 56,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    focused: { borderWidth: 2, borderColor: colors.indigo },
    wrong: { borderColor: colors.loss },
}));
