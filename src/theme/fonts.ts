import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { Platform } from "react-native";

export const WHOLE_FONTS = {
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    Outfit_700Bold,
};

/** Letters that a font lacks come from the system's, which a browser has to be told. */
function family(name: keyof typeof WHOLE_FONTS): string {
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
