import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Animated, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { recoverFocus } from "../../device/pageFocus";
import { FORM_WIDTH, useIsWide } from "../../styles/layout";
import { useRise } from "../../styles/motion";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import IconButton from "../buttons/IconButton";
import Scroller from "../layout/Scroller";
import AppText from "../text/AppText";

// With large text a footer can outgrow the screen, so past this share of it the footer scrolls too.
const FOOTER_SHARE = 0.55;

export interface SheetPanelProps {
    title: string;
    onClose: () => void;
    /** Buttons that stay in view while the content scrolls. */
    footer?: ReactNode;
    children: ReactNode;
}

export default function SheetPanel({
    title,
    onClose,
    footer,
    children,
}: SheetPanelProps): ReactElement {
    const styles = useStyles();
    const { spacing } = useTheme();
    const isWide = useIsWide();
    const { height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const translateY = useRise();
    const clearance = {
        marginTop: insets.top + spacing.xl,
        paddingBottom: Math.max(insets.bottom, spacing.l),
    };

    // After each of the sheet's steps, and when it closes.
    useEffect(() => {
        recoverFocus();
        return recoverFocus;
    });

    return (
        <Animated.View
            onAccessibilityEscape={onClose}
            style={[
                styles.panel,
                clearance,
                isWide && styles.dialog,
                { transform: [{ translateY }] },
            ]}
        >
            <View style={styles.header}>
                <AppText variant="heading" heading={2}>
                    {title}
                </AppText>
                <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            <Scroller
                alwaysBounceVertical={false}
                showsEdge={Boolean(footer)}
                style={styles.scroller}
                contentContainerStyle={styles.content}
            >
                {children}
            </Scroller>
            {footer && (
                <Scroller
                    alwaysBounceVertical={false}
                    style={[styles.pinned, { maxHeight: height * FOOTER_SHARE }]}
                    contentContainerStyle={styles.footer}
                >
                    {footer}
                </Scroller>
            )}
        </Animated.View>
    );
}

const useStyles = themedStyles(({ colors, spacing, radii }) => ({
    panel: {
        zIndex: 1,
        flexShrink: 1,
        width: "100%",
        maxWidth: FORM_WIDTH,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.card,
    },
    dialog: { maxWidth: 480, marginBottom: spacing.xl, borderRadius: radii.sheet },
    header: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        paddingTop: spacing.l,
        paddingLeft: spacing.xl,
        paddingRight: spacing.m,
    },
    scroller: { flexGrow: 0 },
    pinned: { flexGrow: 0, flexShrink: 0 },
    content: { gap: spacing.l, paddingHorizontal: spacing.xl, paddingVertical: spacing.s },
    footer: { gap: spacing.s, paddingHorizontal: spacing.xl, paddingVertical: spacing.s },
}));
