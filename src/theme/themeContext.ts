import { createContext, useContext } from "react";
import { lightTheme, type Theme } from "./theme";

export type Appearance = "light" | "dark" | "system";

interface AppearanceChoice {
    appearance: Appearance;
    setAppearance: (appearance: Appearance) => void;
}

export const ThemeContext = createContext<Theme>(lightTheme);
export const AppearanceContext = createContext<AppearanceChoice | null>(null);

export function useTheme(): Theme {
    return useContext(ThemeContext);
}

export function useAppearance(): AppearanceChoice {
    const choice = useContext(AppearanceContext);
    if (!choice) throw new Error("useAppearance needs a ThemeProvider above it");
    return choice;
}
