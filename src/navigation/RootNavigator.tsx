import * as Splash from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import BlankPage from "../components/status/BlankPage";
import { useSession } from "../session/sessionContext";
import { useAppFonts } from "../theme/fonts";
import AccessNavigator from "./AccessNavigator";
import SignedInLoader from "./SignedInLoader";

void Splash.preventAutoHideAsync();

export default function RootNavigator(): ReactElement {
    const session = useSession();
    const isReady = useAppFonts() && session.status !== "starting";

    useEffect(() => {
        if (isReady) Splash.hide();
    }, [isReady]);

    if (!isReady) return <BlankPage />;
    if (session.status === "open") return <SignedInLoader key={session.userId} />;
    return <AccessNavigator hasJustEnded={session.ending !== undefined} />;
}
