import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";

interface FieldFrameProps {
    icon?: LucideIcon;
    isFocused: boolean;
    isWrong?: boolean;
    /** No outline until it has the focus, as for a search on the wash. */
    quiet?: boolean;
    children: ReactNode;
}

export default function FieldFrame({
    icon: Icon,
    isFocused,
    isWrong,
    quiet,
    children,
}: FieldFrameProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();

    return (
        <View
            style={[
                styles.frame,
                quiet && styles.quiet,
                isFocused && styles.focused,
                isWrong && styles.wrong,
            ]}
        >
            {Icon && <Icon size={20} color={colors.muted} />}
            {children}
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing, radii }) => ({
    frame: {
        minHeight: 50,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.m,
        paddingHorizontal: spacing.l,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    quiet: { minHeight: 46, borderColor: colors.rule },
    focused: {
        borderColor: colors.indigo,
        outlineColor: colors.indigo,
        outlineStyle: "solid",
        outlineWidth: 1,
    },
    wrong: { borderColor: colors.loss, outlineColor: colors.loss },
}));
