import { type ReactElement, useState } from "react";
import { TextInput, View } from "react-native";
import { formatDollars, formatShares } from "../../../rules/format";
import { checkDollars, checkShares } from "../../../rules/typedAmounts";
import { useFieldStyles } from "../../styles/fieldStyles";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import { useTheme } from "../../theme/themeContext";
import AppText from "../text/AppText";
import { useFittedSize } from "../text/useFittedSize";
import Field from "./Field";
import type { TypedInputProps } from "./TextField";
import { useFocus } from "./useFocus";

type Unit = "dollars" | "shares";

/** 2500 as 2,500.00, so that a stray zero shows. What cannot be read stays as typed. */
function tidied(text: string, unit: Unit): string {
    const checked = unit === "dollars" ? checkDollars(text) : checkShares(text);
    if (!checked.ok) return text;
    return unit === "dollars" ? formatDollars(checked.value).slice(1) : formatShares(checked.value);
}

interface AmountFieldProps extends TypedInputProps {
    unit?: Unit;
    aside?: string;
}

/** A bare, large figure over one rule. It never changes the text while it is being typed. */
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
    const [isTyping, setIsTyping] = useState(false);
    const [isFocused, focusHandlers] = useFocus(handleBlur);
    const shown = isTyping ? value : tidied(value, unit);
    const { fontSize, onLayout } = useFittedSize(`$${shown}`, 40);
    const needsDollarSign = unit === "dollars" && !shown.includes("$");

    function handleTyping(text: string): void {
        setIsTyping(true);
        onChange(text);
    }

    function handleBlur(): void {
        setIsTyping(false);
        onBlur?.();
    }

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
                        value={shown}
                        onChangeText={handleTyping}
                        style={[fieldStyles.input, styles.figure, { fontSize }]}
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
    figure: { paddingVertical: 0, fontFamily: fonts.figure },
    focused: { paddingBottom: 0, borderBottomWidth: 4 },
    wrong: { borderBottomColor: colors.loss },
}));
