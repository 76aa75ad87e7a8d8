import { Keyboard, Platform } from "react-native";

/** Puts a phone's keyboard away. In a browser that would only drop the focus. */
export function hideKeyboard(): void {
    if (Platform.OS !== "web") Keyboard.dismiss();
}
