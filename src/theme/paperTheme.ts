import type { SwitchProps } from "react-native-paper";
import type { Theme } from "./theme";

/** Handed to each Paper component, since a provider at the root would load Paper before Sign In. */
export function paperTheme({ isDark, colors }: Theme): SwitchProps["theme"] {
    return { dark: isDark, colors: { primary: colors.indigoFill, outlineVariant: colors.rule } };
}
