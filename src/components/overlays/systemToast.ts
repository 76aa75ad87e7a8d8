import { AccessibilityInfo, Platform, TurboModuleRegistry } from "react-native";

type SystemToast = (message: string) => Promise<void>;

async function show(message: string): Promise<void> {
    const { default: Toast } = await import("react-native-simple-toast");
    Toast.show(message, Toast.LONG);
    // TalkBack reads toasts by itself; VoiceOver does not.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
}

/** Null in Expo Go on iOS, which lacks the native module that the library needs at import. */
export const systemToast: SystemToast | null =
    Platform.OS === "android" || TurboModuleRegistry.get("RNSimpleToast") ? show : null;
