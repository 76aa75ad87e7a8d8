import { useFonts } from "expo-font";
import * as Splash from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import BlankPage from "../components/status/BlankPage";
import { useSession } from "../session/sessionContext";
import { FIRST_FONTS } from "../theme/firstFonts";
import AccessNavigator from "./AccessNavigator";
import SignedInLoader from "./SignedInLoader";

void Splash.preventAutoHideAsync();

export default function RootNavigator(): ReactElement {
    const session = useSession();
    const [hasFonts, fontFailure] = useFonts(FIRST_FONTS);
    // Text waits for our fonts so as not to jump, and takes the system's if they fail.
    const isReady = (hasFonts || fontFailure !== null) && session.status !== "starting";

    useEffect(() => {
        if (isReady) Splash.hide();
    }, [isReady]);

    if (!isReady) return <BlankPage />;
    if (session.status === "open") return <SignedInLoader key={session.userId} />;
    return <AccessNavigator hasJustEnded={session.ending !== undefined} />;
}
