import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useIsCramped } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import AppText from "../text/AppText";

const LEAST_WORDS_WIDTH = 110;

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
    const isCramped = useIsCramped();
    const flexBasis = LEAST_WORDS_WIDTH * useWindowDimensions().fontScale;
    const tone = isRight ? "indigo" : "amber";
    const Icon = isRight ? CircleCheck : TriangleAlert;

    return (
        <View
            accessible
            role="status"
            aria-live="polite"
            style={[styles.panel, { backgroundColor: tints[tone] }]}
        >
            {!isCramped && <Icon size={22} color={colors[tone]} />}
            <View style={[styles.words, { flexBasis }]}>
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
        flexWrap: "wrap",
        columnGap: spacing.m,
        paddingHorizontal: spacing.l,
        paddingVertical: spacing.m,
        borderRadius: radii.card,
    },
    words: { flexGrow: 1, flexShrink: 1 },
}));
