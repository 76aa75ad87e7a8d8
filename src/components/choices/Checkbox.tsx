import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import Tappable from "../buttons/Tappable";
import FirstLine from "../feedback/FirstLine";
import FieldMessage from "../fields/FieldMessage";
import AppText from "../text/AppText";

interface CheckboxProps {
    label: string;
    value: boolean;
    onChange: (value: boolean) => void;
    error?: string;
}

export default function Checkbox({ label, value, onChange, error }: CheckboxProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();

    return (
        <View>
            <Tappable
                role="checkbox"
                aria-label={label}
                aria-checked={value}
                aria-invalid={Boolean(error)}
                onPress={() => onChange(!value)}
                style={styles.row}
            >
                <FirstLine of="body">
                    <View
                        style={[styles.box, value && styles.ticked, Boolean(error) && styles.wrong]}
                    >
                        {value && <Check size={16} strokeWidth={3} color={colors.white} />}
                    </View>
                </FirstLine>
                <AppText>{label}</AppText>
            </Tappable>
            <FieldMessage error={error} />
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
    row: { flexDirection: "row", gap: spacing.m, paddingVertical: spacing.m },
    box: {
        width: 24,
        height: 24,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: 7,
        borderWidth: 2,
        borderColor: colors.outline,
    },
    ticked: { borderColor: colors.indigoFill, backgroundColor: colors.indigoFill },
    wrong: { borderColor: colors.loss },
}));
