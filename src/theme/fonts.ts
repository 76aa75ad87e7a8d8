import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { useFonts } from "expo-font";

const FONT_FILES = {
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    Outfit_700Bold,
};

/** Each weight is a family of its own, so styles name a family and never a `fontWeight`. */
export const fonts = {
    regular: "Inter_400Regular",
    medium: "Inter_500Medium",
    semibold: "Inter_600SemiBold",
    bold: "Inter_700Bold",
    figure: "Outfit_700Bold",
} satisfies Record<string, keyof typeof FONT_FILES>;

/** True once text can be drawn: in our fonts, or in the system's if they failed to load. */
export function useAppFonts(): boolean {
    const [isLoaded, error] = useFonts(FONT_FILES);
    return isLoaded || error !== null;
}
