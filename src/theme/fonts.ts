import { useFonts } from "expo-font";
import { Platform } from "react-native";
import { FONT_FILES } from "./fontFiles";

/** Letters that a font lacks come from the system's, which a browser has to be told. */
function family(name: keyof typeof FONT_FILES): string {
    return Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name;
}

/** Each weight is a family of its own, so styles name a family and never a `fontWeight`. */
export const fonts = {
    regular: family("Inter_400Regular"),
    medium: family("Inter_500Medium"),
    semibold: family("Inter_600SemiBold"),
    bold: family("Inter_700Bold"),
    figure: family("Outfit_700Bold"),
};

/** True once text can be drawn: in our fonts, or in the system's if they failed to load. */
export function useAppFonts(): boolean {
    const [isLoaded, error] = useFonts(FONT_FILES);
    return isLoaded || error !== null;
}
