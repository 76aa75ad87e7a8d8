import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import EvenRow from "./EvenRow";

interface ActionBarProps {
    /** False when it scrolls with the page. */
    isPinned: boolean;
    children: ReactNode;
}

/** A page's main buttons: pinned under the thumb on a phone, and in the header on a desktop. */
export default function ActionBar({ isPinned, children }: ActionBarProps): ReactElement {
    const styles = useStyles();
    const { spacing } = useTheme();
    const isWide = useIsWide();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.l);
    const onPhone = [isPinned && styles.pinned, { paddingBottom }];

    return (
        <View style={isWide ? styles.inHeader : onPhone}>
            <EvenRow leastWidth={84}>{children}</EvenRow>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    inHeader: { width: 360, marginLeft: theme.spacing.s },
    pinned: {
        padding: theme.spacing.l,
        backgroundColor: theme.colors.card,
        borderTopLeftRadius: theme.radii.gradient,
        borderTopRightRadius: theme.radii.gradient,
        boxShadow: "0 -4px 12px rgba(0, 0, 0, 0.08)",
    },
}));
