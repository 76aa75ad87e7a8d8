import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FORM_WIDTH, PAGE_WIDTH, useIsShort, useIsWide } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import { useTheme } from "../../theme/themeContext";
import ActionBar from "./ActionBar";
import BackHeader, { type BackHeaderProps } from "./BackHeader";
import PageBody, { type PageBodyProps } from "./PageBody";
import RefreshButton from "./RefreshButton";
import { usePageColumn } from "./usePageColumn";

interface InnerPageProps extends BackHeaderProps, PageBodyProps {
    action?: ReactNode;
    /** A form's button: pinned above the keyboard on a phone, and under the form on a desktop. */
    footer?: ReactNode;
    actionBar?: ReactNode;
    /** Takes the whole page's width, rather than a form's. */
    wide?: boolean;
}

/** Any page that is reached from another, under a header with a Back arrow. */
export default function InnerPage({
    action,
    footer,
    actionBar,
    wide,
    onRefresh,
    scroll = true,
    children,
    ...header
}: InnerPageProps): ReactElement {
    const styles = useStyles();
    const { spacing } = useTheme();
    const isWide = useIsWide();
    const insets = useSafeAreaInsets();
    const column = usePageColumn(wide ? PAGE_WIDTH : FORM_WIDTH);
    const isPinned = !useIsShort() || isWide || !scroll;
    const actions = actionBar && <ActionBar isPinned={isPinned}>{actionBar}</ActionBar>;
    const heading = (
        <View style={[column, isWide && styles.wideHeading]}>
            <BackHeader {...header}>
                {onRefresh && <RefreshButton refresh={onRefresh} />}
                {action}
                {isWide && actions}
            </BackHeader>
            {!isPinned && actions}
        </View>
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <View style={{ height: insets.top }} />
            {isPinned && heading}
            <PageBody
                onRefresh={onRefresh}
                scroll={scroll}
                isOverFooter={isPinned && Boolean(footer)}
            >
                {!isPinned && heading}
                <View
                    style={[
                        column,
                        styles.content,
                        scroll ? { paddingBottom: insets.bottom + spacing.xl } : styles.filled,
                    ]}
                >
                    {children}
                    {!isPinned && footer}
                </View>
            </PageBody>
            {isPinned && footer && (
                <View
                    style={[
                        column,
                        styles.footer,
                        { paddingBottom: Math.max(insets.bottom, spacing.l) },
                    ]}
                >
                    {footer}
                </View>
            )}
            {isPinned && !isWide && actions}
        </KeyboardAvoidingView>
    );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
    page: { flex: 1, backgroundColor: colors.page },
    wideHeading: { paddingTop: spacing.l },
    content: { gap: spacing.l, paddingTop: spacing.xs },
    filled: { flex: 1 },
    footer: { gap: spacing.s, paddingTop: spacing.s },
}));
