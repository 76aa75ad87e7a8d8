import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { useAnnouncement } from "../../utils/useAnnouncement";
import AppText from "../text/AppText";

// Clear of the tab bar, and of a page's main button above it.
const ABOVE_BOTTOM_BARS = 152;

interface ToastBarProps {
    message: string | undefined;
}

/** The toast where the system has none. Paper's Snackbar would log a warning in every browser. */
export default function ToastBar({ message }: ToastBarProps): ReactElement {
    const styles = useStyles();
    useAnnouncement(message);

    return (
        <View aria-live="polite" style={styles.place}>
            {message !== undefined && (
                <View style={styles.bar}>
                    <AppText variant="strong" align="center" style={styles.message}>
                        {message}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing, radii, shadows }) => ({
    place: {
        position: "absolute",
        left: spacing.gutter,
        right: spacing.gutter,
        bottom: ABOVE_BOTTOM_BARS,
        alignItems: "center",
        pointerEvents: "none",
    },
    bar: {
        maxWidth: "100%",
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.m,
        borderRadius: radii.gradient,
        backgroundColor: colors.ink,
        boxShadow: shadows.gradient,
    },
    message: { color: colors.page },
}));
