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

interface SizedBodyProps extends PageBodyProps {
    /** No taller than its content, so that a footer follows a short form and stays under a long one. */
    isSnug?: boolean;
}

export default function PageBody({
    onRefresh,
    scroll = true,
    isSnug,
    children,
}: SizedBodyProps): ReactElement {
    const { colors } = useTheme();
    const refresh = useRefresh(onRefresh);
    const canPull = onRefresh !== undefined && Platform.OS !== "web";

    if (!scroll) return <View style={styles.fill}>{children}</View>;
    return (
        <Scroller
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
