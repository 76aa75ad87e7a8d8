import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Space } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";

interface RowProps {
    gap?: Space;
    /** Pushes the first and last child to the two ends. */
    spread?: boolean;
    wrap?: boolean;
    children: ReactNode;
}

export default function Row({ gap = "s", spread, wrap, children }: RowProps): ReactElement {
    const { spacing } = useTheme();
    const gaps = { columnGap: spacing[gap], rowGap: spacing[gap] / 2 };

    return (
        <View style={[styles.row, gaps, spread && styles.spread, wrap && styles.wrap]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { maxWidth: "100%", flexDirection: "row", alignItems: "center" },
    spread: { justifyContent: "space-between" },
    wrap: { flexWrap: "wrap" },
});
