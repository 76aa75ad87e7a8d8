import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { Api } from "./src/api/api";
import ToastProvider from "./src/components/overlays/ToastProvider";
import CrashBoundary from "./src/components/status/CrashBoundary";
import RootNavigator from "./src/navigation/RootNavigator";
import SessionProvider from "./src/session/SessionProvider";
import ThemeProvider from "./src/theme/ThemeProvider";

interface AppProps {
    api: Api;
}

export default function App({ api }: AppProps): ReactElement {
    return (
        <SafeAreaProvider>
            <ThemeProvider>
                <ToastProvider>
                    <SessionProvider api={api}>
                        <CrashBoundary>
                            <RootNavigator />
                        </CrashBoundary>
                    </SessionProvider>
                </ToastProvider>
            </ThemeProvider>
        </SafeAreaProvider>
    );
}
