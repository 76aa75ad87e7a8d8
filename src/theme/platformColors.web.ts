import type { Theme } from "./theme";
import type { Appearance } from "./themeContext";

/** Scroll bars, menus and the browser's calendar follow the chosen theme. */
export function matchPlatformColors(appearance: Appearance, theme: Theme): void {
    const { style } = document.documentElement;
    style.colorScheme = appearance === "system" ? "light dark" : appearance;
    style.backgroundColor = theme.colors.page;
}
