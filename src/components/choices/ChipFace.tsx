import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { TARGET_SIZE } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";
import AppText from "../text/AppText";

const CHIP_HEIGHT = 34;
const SHORT_LABEL = 3;

interface ChipFaceProps {
    label: string;
    isChosen: boolean;
    isFocused?: boolean;
    icon?: LucideIcon;
}

export default function ChipFace({
    label,
    isChosen,
    isFocused,
    icon: Icon,
}: ChipFaceProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const color = isChosen ? "white" : "muted";

    return (
        <View
            style={[
                styles.chip,
                label.length <= SHORT_LABEL && styles.short,
                Icon && styles.withIcon,
                isChosen && styles.chosen,
                isFocused && styles.focused,
            ]}
        >
            <AppText variant="overline" color={color} align="center" style={styles.label}>
                {label}
            </AppText>
            {Icon && <Icon size={12} strokeWidth={3} color={colors[color]} />}
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing, radii }) => ({
    chip: {
        minHeight: CHIP_HEIGHT,
        minWidth: TARGET_SIZE,
        maxWidth: "100%",
        // The margin belongs to the control around the chip, and makes up its target.
        marginVertical: (TARGET_SIZE - CHIP_HEIGHT) / 2,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 2,
        paddingHorizontal: spacing.m,
        paddingVertical: spacing.xs,
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.card,
    },
    short: { paddingHorizontal: spacing.s },
    withIcon: { paddingRight: spacing.s },
    chosen: { borderColor: colors.indigoFill, backgroundColor: colors.indigoFill },
    focused: {
        outlineStyle: "solid",
        outlineWidth: 2,
        outlineOffset: 2,
        outlineColor: colors.indigo,
    },
    label: { letterSpacing: 0 },
}));
