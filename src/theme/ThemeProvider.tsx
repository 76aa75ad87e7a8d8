import AsyncStorage from "@react-native-async-storage/async-storage";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import { ignoreFailure } from "../utils/ignoreFailure";
import { matchPlatformColors } from "./platformColors";
import { darkTheme, lightTheme } from "./theme";
import { type Appearance, AppearanceContext, ThemeContext } from "./themeContext";

// Where storage is refused, as in some private windows, the choice lasts for this visit.
const APPEARANCE_KEY = "fourbell.appearance";

interface ThemeProviderProps {
    children: ReactNode;
}

export default function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
    const systemScheme = useColorScheme();
    const [appearance, setAppearance] = useState<Appearance>("system");
    const scheme = appearance === "system" ? systemScheme : appearance;
    const theme = scheme === "dark" ? darkTheme : lightTheme;

    useEffect(() => {
        AsyncStorage.getItem(APPEARANCE_KEY).then((saved) => {
            if (saved === "light" || saved === "dark") setAppearance(saved);
        }, ignoreFailure);
    }, []);

    useEffect(() => matchPlatformColors(appearance, theme), [appearance, theme]);

    const choice = useMemo(
        () => ({
            appearance,
            setAppearance: (chosen: Appearance) => {
                setAppearance(chosen);
                AsyncStorage.setItem(APPEARANCE_KEY, chosen).catch(ignoreFailure);
            },
        }),
        [appearance],
    );

    return (
        <AppearanceContext value={choice}>
            <ThemeContext value={theme}>
                <StatusBar style={theme.isDark ? "light" : "dark"} />
                {children}
            </ThemeContext>
        </AppearanceContext>
    );
}
