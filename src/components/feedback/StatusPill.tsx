import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";
import AppText from "../text/AppText";

interface StatusPillProps {
    label: string;
    tone: Tone;
}

export default function StatusPill({ label, tone }: StatusPillProps): ReactElement {
    const styles = useStyles();
    const { tints } = useTheme();

    return (
        <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
            <AppText variant="overline" color={tone} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles(({ spacing, radii }) => ({
    pill: { paddingHorizontal: spacing.m, paddingVertical: spacing.xs, borderRadius: radii.panel },
    label: { fontSize: 11, letterSpacing: 0.2 },
}));
