import { StyleSheet } from "react-native";
import type { Theme } from "../theme/theme";
import { useTheme } from "../theme/themeContext";

/** Turns a function from theme to styles into a hook. Each theme's sheet is built only once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    stylesFor: (theme: Theme) => Styles,
): () => Styles {
    const sheets = new Map<Theme, Styles>();

    function sheetFor(theme: Theme): Styles {
        const sheet = sheets.get(theme) ?? StyleSheet.create(stylesFor(theme));
        sheets.set(theme, sheet);
        return sheet;
    }

    return function useStyles(): Styles {
        return sheetFor(useTheme());
    };
}
