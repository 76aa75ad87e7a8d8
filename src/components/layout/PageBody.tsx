import type { ReactElement, ReactNode } from "react";
import { Platform, RefreshControl, StyleSheet, View } from "react-native";
import { useIsWide } from "../../styles/layout";
import { useTheme } from "../../theme/themeContext";
import Scroller from "./Scroller";
import { type Refresh, useRefresh } from "./useRefresh";

export interface PageBodyProps {
    onRefresh?: Refresh;
    /** False when a child is a list that scrolls by itself. */
    scroll?: boolean;
    children: ReactNode;
}

interface FramedBodyProps extends PageBodyProps {
    isOverFooter?: boolean;
}

export default function PageBody({
    onRefresh,
    scroll = true,
    isOverFooter,
    children,
}: FramedBodyProps): ReactElement {
    const { colors } = useTheme();
    const refresh = useRefresh(onRefresh);
    // On a desktop the footer follows a short form, and stays under a long one.
    const isSnug = useIsWide() && isOverFooter;
    const canPull = onRefresh !== undefined && Platform.OS !== "web";

    if (!scroll) return <View style={styles.fill}>{children}</View>;
    return (
        <Scroller
            showsEdge={isOverFooter}
            style={isSnug && styles.snug}
            refreshControl={
                canPull ? (
                    <RefreshControl
                        {...refresh}
                        tintColor={colors.indigo}
                        colors={[colors.indigoFill]}
                    />
                ) : undefined
            }
        >
            {children}
        </Scroller>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    snug: { flexGrow: 0 },
});
