import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsTextVeryLarge } from "../../styles/textRoom";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import AppText from "../text/AppText";

interface RunningTotalProps {
    label: string;
    total: string;
    isRight: boolean;
    message: string;
}

/** A live sum on indigo, which turns amber while it is wrong. */
export default function RunningTotal({
    label,
    total,
    isRight,
    message,
}: RunningTotalProps): ReactElement {
    const styles = useStyles();
    const { colors, tints } = useTheme();
    const isTextVeryLarge = useIsTextVeryLarge();
    const tone = isRight ? "indigo" : "amber";
    const Icon = isRight ? CircleCheck : TriangleAlert;

    return (
        <View
            accessible
            role="status"
            aria-live="polite"
            style={[
                styles.panel,
                isTextVeryLarge && styles.stacked,
                { backgroundColor: tints[tone] },
            ]}
        >
            {!isTextVeryLarge && <Icon size={22} color={colors[tone]} />}
            <View style={!isTextVeryLarge && styles.words}>
                <AppText variant="strong">{label}</AppText>

                <AppText variant="label" color={tone}>
                    {message}
                </AppText>
            </View>
            <AppText variant="figure" color={tone}>
                {total}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles(({ spacing, radii }) => ({
    panel: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.m,
        paddingHorizontal: spacing.l,
        paddingVertical: spacing.m,
        borderRadius: radii.card,
    },
    stacked: { flexDirection: "column", alignItems: "stretch", gap: 0 },
    words: { flex: 1 },
}));
