import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance as SystemAppearance } from "react-native";
import type { Theme } from "./theme";
import type { Appearance } from "./themeContext";

/** Keyboards, pickers and the window behind the app follow the chosen theme. */
export function matchPlatformColors(appearance: Appearance, theme: Theme): void {
    SystemAppearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
    void setBackgroundColorAsync(theme.colors.page);
}
