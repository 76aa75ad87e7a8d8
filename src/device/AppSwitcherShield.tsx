import * as ScreenCapture from "expo-screen-capture";
import { type ReactElement, useEffect, useState } from "react";
import { AppState, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import Mark from "../components/brand/Mark";
import BlankPage from "../components/status/BlankPage";
import AppText from "../components/text/AppText";

const FULL_BLUR = 1;

function hideFromSwitcher(): () => void {
    if (Platform.OS === "ios") {
        void ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
        return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android blanks the switcher's picture only for a window that refuses all capture.
    void ScreenCapture.preventScreenCaptureAsync();
    return () => void ScreenCapture.allowScreenCaptureAsync();
}

/** Keeps the app's screens out of the app switcher for as long as it is mounted. */
export default function AppSwitcherShield(): ReactElement | null {
    const [isAway, setIsAway] = useState(false);

    useEffect(() => hideFromSwitcher(), []);
    useEffect(() => {
        const subscription = AppState.addEventListener("change", (state) =>
            setIsAway(state !== "active"),
        );
        return () => subscription.remove();
    }, []);

    // The library blurs only the root view on iOS, which would leave an open sheet readable.
    if (Platform.OS !== "ios" || !isAway) return null;
    return (
        <FullWindowOverlay>
            <BlankPage>
                <Mark size={80} />
                <AppText variant="figure">Fourbell</AppText>
            </BlankPage>
        </FullWindowOverlay>
    );
}
