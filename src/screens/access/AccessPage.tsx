import { useFocusEffect } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Mark from "../../components/brand/Mark";
import IconButton from "../../components/buttons/IconButton";
import Scroller from "../../components/layout/Scroller";
import Wash from "../../components/layout/Wash";
import AppText from "../../components/text/AppText";
import { focusNewPage } from "../../device/pageFocus";
import { useIsWide } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";

const TALL_FROM = 740;
const LOWERED_BY = 60;
/** Roughly what the heading grows by when text doubles. */
const HEADING_GROWTH = 100;

interface AccessPageProps {
    title: string;
    subtitle: string;
    /** Given on every page but the first, where the mark is larger instead. */
    onBack?: () => void;
    footer?: ReactNode;
    children: ReactNode;
}

/** A page from before signing in: the mark on the wash, over one card. */
export default function AccessPage({
    title,
    subtitle,
    onBack,
    footer,
    children,
}: AccessPageProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height, fontScale } = useWindowDimensions();
    const isWide = useIsWide();
    // A phone's inner pages need their height for the keyboard.
    const isLowered = height - insets.top >= TALL_FROM && (!onBack || isWide);
    const marginTop = isLowered ? LOWERED_BY : 0;
    const washHeight = (onBack ? 250 : 270) + marginTop + (fontScale - 1) * HEADING_GROWTH;

    useFocusEffect(focusNewPage);

    return (
        <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
            <View style={[styles.underStatusBar, { height: insets.top }]} />
            <Scroller contentContainerStyle={{ paddingBottom: insets.bottom }}>
                <Wash height={washHeight} />
                <View style={[styles.column, { marginTop }]}>
                    {onBack && (
                        <View style={styles.back}>
                            <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
                        </View>
                    )}
                    <View style={styles.heading}>
                        <Mark size={onBack ? 56 : 80} />
                        <AppText
                            variant="figure"
                            heading={1}
                            align="center"
                            style={[styles.title, !onBack && styles.name]}
                        >
                            {title}
                        </AppText>
                        <AppText color="muted" align="center">
                            {subtitle}
                        </AppText>
                    </View>
                    <View role="form" aria-label={title} style={styles.card}>
                        {children}
                    </View>
                    {footer}
                </View>
            </Scroller>
        </KeyboardAvoidingView>
    );
}

const useStyles = themedStyles(({ colors, spacing, radii, shadows }) => ({
    page: { flex: 1, backgroundColor: colors.page },
    underStatusBar: { backgroundColor: colors.wash },
    column: { width: "100%", maxWidth: 440, alignSelf: "center", padding: spacing.gutter },
    back: { position: "absolute", top: spacing.gutter, left: spacing.s, zIndex: 1 },
    heading: { alignItems: "center", paddingBottom: spacing.xl },
    title: { marginTop: spacing.s },
    name: { fontSize: 32, lineHeight: 38 },
    card: {
        gap: spacing.l,
        marginBottom: spacing.s,
        padding: spacing.xl,
        borderRadius: radii.gradient,
        backgroundColor: colors.card,
        boxShadow: shadows.raised,
    },
}));
