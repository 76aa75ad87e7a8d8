import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { IsShownContext } from "../api/apiContext";
import { focusNewPage } from "../device/pageFocus";
import { useIsWide } from "../styles/layout";
import { ROUTES, type ScreenName } from "./routes";

interface ScreenFrameProps {
    screen: ScreenName;
    children: ReactNode;
}

/** Tells each signed-in screen whether it is in front, and which edges it has to keep clear of. */
export default function ScreenFrame({ screen, children }: ScreenFrameProps): ReactElement {
    const isShown = useIsFocused();
    const insets = useSafeAreaInsets();
    // The tab bar already clears the phone's home bar, so a screen above it must not do so again.
    const reachesBottom = useIsWide() || ROUTES[screen].isFullScreen;
    const remaining = useMemo(
        () => (reachesBottom ? insets : { ...insets, bottom: 0 }),
        [insets, reachesBottom],
    );

    useFocusEffect(focusNewPage);

    return (
        <SafeAreaInsetsContext value={remaining}>
            <IsShownContext value={isShown}>{children}</IsShownContext>
        </SafeAreaInsetsContext>
    );
}
