import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** Keeps the app's screens out of the app switcher. Returns the way to show them again. */
export function hideInAppSwitcher(): () => void {
    if (Platform.OS === "ios") {
        void ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
        return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android blanks the switcher's picture only for a window that refuses all capture.
    void ScreenCapture.preventScreenCaptureAsync();
    return () => void ScreenCapture.allowScreenCaptureAsync();
}
