import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { TARGET_SIZE } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";
import AppText, { type TextColor } from "../text/AppText";
import Tappable from "./Tappable";

const LABEL_COLORS = {
    primary: "white",
    amber: "onAmberFill",
    outline: "indigo",
    danger: "loss",
    link: "indigo",
} satisfies Record<string, TextColor>;

export interface Action {
    label: string;
    onPress: () => void;
}

interface ButtonProps extends Action {
    kind?: keyof typeof LABEL_COLORS;
    icon?: LucideIcon;
    busy?: boolean;
    disabled?: boolean;
    compact?: boolean;
    capitals?: boolean;
    /** How a label that wraps is set. */
    align?: "left" | "center";
    "aria-label"?: string;
}

export default function Button({
    label,
    onPress,
    kind = "primary",
    icon: Icon,
    busy = false,
    disabled,
    compact,
    capitals,
    align = "center",
    "aria-label": spokenLabel = label,
}: ButtonProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const color = LABEL_COLORS[kind];
    const isSmall = compact || kind === "link";

    return (
        <Tappable
            aria-label={spokenLabel}
            busy={busy}
            disabled={disabled}
            onPress={onPress}
            style={[styles.button, isSmall && styles.small, capitals && styles.inBar, styles[kind]]}
        >
            {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
            {!busy && Icon && (
                <View>
                    <Icon size={18} color={colors[color]} />
                </View>
            )}
            <AppText
                variant={isSmall || capitals ? "strong" : "row"}
                color={color}
                align={align}
                style={capitals && styles.capitals}
            >
                {label}
            </AppText>
        </Tappable>
    );
}

const useStyles = themedStyles(({ colors, spacing, radii }) => ({
    button: {
        minHeight: 54,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.s,
        paddingHorizontal: spacing.l,
        paddingVertical: spacing.s,
        borderRadius: radii.card,
    },
    small: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE, borderRadius: radii.field },
    inBar: { flexGrow: 1, minHeight: 50, paddingHorizontal: spacing.xs, borderRadius: radii.field },
    primary: { backgroundColor: colors.indigoFill },
    amber: { backgroundColor: colors.amberFill },
    outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
    danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.loss },
    link: { paddingHorizontal: 0 },
    capitals: { textTransform: "uppercase" },
}));
