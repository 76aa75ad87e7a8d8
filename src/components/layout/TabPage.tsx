import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH } from "../../styles/layout";
import { themedStyles } from "../../styles/themedStyles";
import AppText from "../text/AppText";
import PageBody, { type PageBodyProps } from "./PageBody";
import RefreshButton from "./RefreshButton";
import { usePageColumn } from "./usePageColumn";
import Wash from "./Wash";

// Over a list the wash stays put, so it ends under the search field and its filters.
const LIST_WASH_HEIGHT = 204;

interface TabPageProps extends PageBodyProps {
    eyebrow: string;
    title: string;
    action?: ReactNode;
}

/** The root page of a tab, under its washed header. */
export default function TabPage({
    eyebrow,
    title,
    action,
    onRefresh,
    scroll = true,
    children,
}: TabPageProps): ReactElement {
    const styles = useStyles();
    const column = usePageColumn(PAGE_WIDTH);
    const insets = useSafeAreaInsets();

    return (
        <View style={styles.page}>
            <View style={[styles.underStatusBar, { height: insets.top }]} />
            <PageBody onRefresh={onRefresh} scroll={scroll}>
                <Wash height={scroll ? undefined : LIST_WASH_HEIGHT} />
                <View style={[column, styles.header]}>
                    <View style={styles.titles}>
                        <AppText variant="overline" color="indigo" style={styles.eyebrow}>
                            {eyebrow}
                        </AppText>
                        <AppText variant="title" heading={1} maxFontSizeMultiplier={1.5}>
                            {title}
                        </AppText>
                    </View>
                    {onRefresh && <RefreshButton refresh={onRefresh} raised />}
                    {action}
                </View>
                <View style={[column, styles.content, !scroll && styles.filled]}>{children}</View>
            </PageBody>
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
    page: { flex: 1, backgroundColor: colors.page },
    underStatusBar: { backgroundColor: colors.wash },
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.s,
        paddingTop: spacing.xl,
        paddingBottom: spacing.l,
    },
    titles: { flex: 1, gap: 2 },
    eyebrow: { fontSize: 13 },
    content: { gap: spacing.m, paddingBottom: spacing.xxl },
    filled: { flex: 1, paddingBottom: 0 },
}));
