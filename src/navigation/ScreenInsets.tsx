import { type ReactElement, type ReactNode, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "../styles/layout";
import { ROUTES, type ScreenName } from "./routes";

interface ScreenInsetsProps {
    screen: ScreenName;
    children: ReactNode;
}

/** The tab bar already clears the phone's home bar, so a screen above it must not do so again. */
export default function ScreenInsets({ screen, children }: ScreenInsetsProps): ReactElement {
    const insets = useSafeAreaInsets();
    const reachesBottom = useIsWide() || ROUTES[screen].isFullScreen;
    const remaining = useMemo(
        () => (reachesBottom ? insets : { ...insets, bottom: 0 }),
        [insets, reachesBottom],
    );

    return <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>;
}
