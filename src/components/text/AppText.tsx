import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import {
    LARGEST_SCALES,
    tabularFigures,
    textStyles,
    type TextVariant,
} from "../../styles/textStyles";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/themeContext";

export type TextColor = Tone | "ink" | "white" | "onAmberFill";

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: TextColor;
    /** Text set to the right is a column of figures, and gets digits of equal width. */
    align?: "left" | "center" | "right";
    heading?: 1 | 2 | 3;
}

export default function AppText({
    variant = "body",
    color = "ink",
    align,
    heading,
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const { colors } = useTheme();

    return (
        <Text
            role={heading && "heading"}
            aria-level={heading}
            maxFontSizeMultiplier={LARGEST_SCALES[variant]}
            style={[
                textStyles[variant],
                { color: colors[color], textAlign: align, flexShrink: 1 },
                align === "right" && tabularFigures,
                style,
            ]}
            {...textProps}
        />
    );
}
