import type { SnackbarProps } from "react-native-paper";
import type { Theme } from "./theme";

/** Handed to each Paper component, since a provider at the root would load Paper before Sign In. */
export function paperTheme({ isDark, colors, radii }: Theme): SnackbarProps["theme"] {
    return {
        dark: isDark,
        roundness: radii.field,
        colors: {
            primary: colors.indigoFill,
            inverseSurface: colors.ink,
        },
    };
}
