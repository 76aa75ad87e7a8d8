import Constants from "expo-constants";
import { Platform } from "react-native";

const LONGEST_LABEL = 80;

/** How this phone appears in the list of devices. */
export function deviceLabel(): string {
    const name =
        Constants.deviceName?.trim() || (Platform.OS === "ios" ? "iPhone" : "Android phone");
    return name.slice(0, LONGEST_LABEL);
}
