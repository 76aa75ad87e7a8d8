import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { useFieldStyles } from "../../styles/fieldStyles";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import { useTheme } from "../../theme/themeContext";
import AppText from "../text/AppText";
import { useFittedSize } from "../text/useFittedSize";
import Field from "./Field";
import type { TypedInputProps } from "./TextField";
import { useFocus } from "./useFocus";

interface AmountFieldProps extends TypedInputProps {
    unit?: "dollars" | "shares";
    aside?: string;
}

/** A bare, large figure over one rule. It keeps the text exactly as typed. */
export default function AmountField({
    label,
    error,
    hint,
    aside,
    unit = "dollars",
    value,
    onChange,
    onBlur,
    ...inputProps
}: AmountFieldProps): ReactElement {
    const styles = useStyles();
    const fieldStyles = useFieldStyles();
    const { colors } = useTheme();
    const [isFocused, focusHandlers] = useFocus(onBlur);
    const { fontSize, onLayout } = useFittedSize(`$${value}`, 40);
    const needsDollarSign = unit === "dollars" && !value.includes("$");

    return (
        <Field label={label} error={error} hint={hint} aside={aside}>
            {(aria) => (
                <View
                    onLayout={onLayout}
                    style={[
                        styles.line,
                        isFocused && styles.focused,
                        Boolean(error) && styles.wrong,
                    ]}
                >
                    {needsDollarSign && (
                        <AppText
                            aria-hidden
                            variant="amount"
                            color={value ? "ink" : "muted"}
                            allowFontScaling={false}
                            style={{ flexShrink: 0, fontSize, lineHeight: fontSize * 1.26 }}
                        >
                            $
                        </AppText>
                    )}
                    <TextInput
                        {...aria}
                        {...focusHandlers}
                        inputMode="decimal"
                        autoComplete="off"
                        allowFontScaling={false}
                        maxLength={24}
                        placeholder={unit === "dollars" ? "0.00" : "0.0000"}
                        placeholderTextColor={colors.muted}
                        {...inputProps}
                        value={value}
                        onChangeText={onChange}
                        style={[fieldStyles.input, { fontFamily: fonts.figure, fontSize }]}
                    />
                </View>
            )}
        </Field>
    );
}

const useStyles = themedStyles(({ colors, graphics }) => ({
    line: {
        minHeight: 56,
        flexDirection: "row",
        alignItems: "center",
        paddingBottom: 2,
        borderBottomWidth: 2,
        borderBottomColor: graphics.indigo,
    },
    focused: { paddingBottom: 0, borderBottomWidth: 4 },
    wrong: { borderBottomColor: colors.loss },
}));
