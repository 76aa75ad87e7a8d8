import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../../theme/themeContext";

interface SpinnerProps {
    label?: string;
}

export default function Spinner({ label = "Loading" }: SpinnerProps): ReactElement {
    const { colors, spacing } = useTheme();
    return (
        <ActivityIndicator
            accessibilityLabel={label}
            size="large"
            color={colors.indigo}
            style={{ padding: spacing.xxl }}
        />
    );
}
