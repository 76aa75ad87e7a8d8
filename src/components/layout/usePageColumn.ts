import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "../../styles/layout";
import { useTheme } from "../../theme/themeContext";

/** The centered column that a page's header, content and footer all line up in. */
export function usePageColumn(maxWidth: number): ViewStyle {
    const { spacing } = useTheme();
    const { left, right } = useSafeAreaInsets();
    const gutter = useIsWide() ? spacing.xxl : spacing.gutter;

    return {
        width: "100%",
        maxWidth,
        alignSelf: "center",
        paddingHorizontal: Math.max(gutter, left, right),
    };
}
