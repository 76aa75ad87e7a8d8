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

interface TabPageProps extends PageBodyProps {
    eyebrow: string;
    title: string;
    action?: ReactNode;
    /** A list's search field and filters. The wash ends just under them. */
    controls?: ReactNode;
}

/** The root page of a tab, under its washed header. */
export default function TabPage({
    eyebrow,
    title,
    action,
    controls,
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
                <View>
                    <Wash height={scroll ? undefined : "100%"} />
                    <View style={[column, styles.header]}>
                        <View style={styles.titles}>
                            <AppText
                                variant="overline"
                                color="indigo"
                                maxFontSizeMultiplier={1.5}
                                style={styles.eyebrow}
                            >
                                {eyebrow}
                            </AppText>
                            <AppText variant="title" heading={1}>
                                {title}
                            </AppText>
                        </View>
                        {onRefresh && <RefreshButton refresh={onRefresh} raised />}
                        {action}
                    </View>
                    {controls && <View style={[column, styles.controls]}>{controls}</View>}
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
    controls: { paddingBottom: spacing.m },
    titles: { flex: 1, gap: 2 },
    eyebrow: { fontSize: 13 },
    content: { gap: spacing.m, paddingBottom: spacing.xxl },
    filled: { flex: 1, paddingBottom: 0 },
}));
