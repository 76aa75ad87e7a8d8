import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { focusNewPage } from "../device/pageFocus";
import { useIsWide } from "../styles/layout";
import { ROUTES, type ScreenName } from "./routes";

interface ScreenFrameProps {
    screen: ScreenName;
    children: ReactNode;
}

export default function ScreenFrame({ screen, children }: ScreenFrameProps): ReactElement {
    const insets = useSafeAreaInsets();
    // The tab bar already clears the phone's home bar, so a screen above it must not do so again.
    const reachesBottom = useIsWide() || ROUTES[screen].isFullScreen;
    const remaining = useMemo(
        () => (reachesBottom ? insets : { ...insets, bottom: 0 }),
        [insets, reachesBottom],
    );

    useFocusEffect(focusNewPage);

    return <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>;
}
