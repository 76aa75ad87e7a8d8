import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import AppText from "../text/AppText";

interface GlassPillProps {
    label: string;
}

/** The pale pill on a gradient card. */
export default function GlassPill({ label }: GlassPillProps): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.pill}>
            <AppText variant="caption" color="white" style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles(({ spacing, radii }) => ({
    pill: {
        flexShrink: 1,
        paddingHorizontal: spacing.m,
        paddingVertical: spacing.xs,
        borderRadius: radii.panel,
        backgroundColor: "rgba(255, 255, 255, 0.16)",
    },
    label: { fontFamily: fonts.semibold, fontSize: 11 },
}));
