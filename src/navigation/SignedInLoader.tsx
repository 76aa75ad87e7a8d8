import { type ComponentType, type ReactElement, useEffect, useState } from "react";
import Spinner from "../components/feedback/Spinner";
import BlankPage from "../components/status/BlankPage";
import FailedPage from "../components/status/FailedPage";

/**
 * A browser fetches every signed-in screen in one piece, right after signing in: Sign In loads
 * fast without them, and from then on each of them opens offline.
 */
export default function SignedInLoader(): ReactElement {
    const [loaded, setLoaded] = useState<{ default: ComponentType }>();
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
        if (!hasFailed) import("./SignedInApp").then(setLoaded, () => setHasFailed(true));
    }, [hasFailed]);

    if (loaded) return <loaded.default />;
    if (hasFailed) {
        return (
            <FailedPage
                message="Fourbell didn’t finish loading. Check your connection, or reload the page."
                onRetry={() => setHasFailed(false)}
            />
        );
    }
    return (
        <BlankPage>
            <Spinner />
        </BlankPage>
    );
}
