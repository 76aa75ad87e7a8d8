import type { ReactElement, ReactNode } from "react";
import { Platform, RefreshControl, StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/themeContext";
import Scroller from "./Scroller";
import { type Refresh, useRefresh } from "./useRefresh";

export interface PageBodyProps {
    onRefresh?: Refresh;
    /** False when a child is a list that scrolls by itself. */
    scroll?: boolean;
    children: ReactNode;
}

export default function PageBody({
    onRefresh,
    scroll = true,
    children,
}: PageBodyProps): ReactElement {
    const { colors } = useTheme();
    const refresh = useRefresh(onRefresh);
    const canPull = onRefresh !== undefined && Platform.OS !== "web";

    if (!scroll) return <View style={styles.fill}>{children}</View>;
    return (
        <Scroller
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
});
