import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Space } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";

interface StackProps {
    gap?: Space;
    children: ReactNode;
}

export default function Stack({ gap = "m", children }: StackProps): ReactElement {
    const { spacing } = useTheme();
    return <View style={{ gap: spacing[gap] }}>{children}</View>;
}
