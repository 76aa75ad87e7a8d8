import Constants from "expo-constants";
import { Platform } from "react-native";

/** How this phone appears in the list of devices. The server names a browser by its User-Agent. */
export function deviceLabel(): string | undefined {
    if (Platform.OS === "web") return undefined;
    return Constants.deviceName?.trim() || (Platform.OS === "ios" ? "iPhone" : "Android phone");
}
