import { NavigationContainer } from "@react-navigation/native";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactElement, useEffect, useState } from "react";
import { createQueryClient, refreshWhenReopened } from "../api/queryClient";
import { loadPlots } from "../components/charts/plots";
import AppSwitcherShield from "../device/AppSwitcherShield";
import IdleGuard from "../session/IdleGuard";
import { openOfflineCache } from "../session/offlineCache";
import ReadAhead from "../session/ReadAhead";
import { useUserId } from "../session/sessionContext";
import { navigationTheme } from "../theme/navigationTheme";
import { useTheme } from "../theme/themeContext";
import { ignoreFailure } from "../utils/ignoreFailure";
import { documentTitle, tabLinks } from "./links";
import TabNavigator from "./TabNavigator";

/** Lives for one sign-in, and takes everything that it has read away with it. */
export default function SignedInApp(): ReactElement {
    const theme = useTheme();
    const userId = useUserId();
    const [queryClient] = useState(createQueryClient);
    const [offlineCache] = useState(() => openOfflineCache(userId));

    useEffect(() => refreshWhenReopened(), []);
    useEffect(() => void loadPlots().catch(ignoreFailure), []);

    return (
        <PersistQueryClientProvider client={queryClient} persistOptions={offlineCache}>
            <IdleGuard>
                <NavigationContainer
                    theme={navigationTheme(theme)}
                    linking={tabLinks}
                    documentTitle={documentTitle}
                >
                    <TabNavigator />
                </NavigationContainer>
            </IdleGuard>
            <ReadAhead />
            <AppSwitcherShield />
        </PersistQueryClientProvider>
    );
}
