import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";

interface ProgressBarProps {
    label: string;
    /** From 0 to 1. */
    fraction: number;
    tone?: Tone;
}

export default function ProgressBar({
    label,
    fraction,
    tone = "indigo",
}: ProgressBarProps): ReactElement {
    const styles = useStyles();
    const { graphics } = useTheme();
    const percent = Math.min(Math.max(fraction, 0), 1) * 100;

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={styles.track}
        >
            <View
                style={[styles.fill, { width: `${percent}%`, backgroundColor: graphics[tone] }]}
            />
        </View>
    );
}

const useStyles = themedStyles(({ colors, radii }) => ({
    track: {
        height: 8,
        borderRadius: radii.round,
        backgroundColor: colors.track,
        overflow: "hidden",
    },
    fill: { height: "100%", borderRadius: radii.round },
}));
