import type { Theme as NavigationTheme } from "@react-navigation/native";
import { fonts } from "./fonts";
import type { Theme } from "./theme";

export function navigationTheme({ isDark, colors }: Theme): NavigationTheme {
    return {
        dark: isDark,
        colors: {
            primary: colors.indigo,
            background: colors.page,
            card: colors.card,
            text: colors.ink,
            border: colors.rule,
            notification: colors.amberFill,
        },
        fonts: {
            regular: { fontFamily: fonts.regular, fontWeight: "normal" },
            medium: { fontFamily: fonts.medium, fontWeight: "normal" },
            bold: { fontFamily: fonts.semibold, fontWeight: "normal" },
            heavy: { fontFamily: fonts.bold, fontWeight: "normal" },
        },
    };
}
