import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import type { Api } from "../api/api";
import { ApiContext } from "../api/apiContext";
import { watchConnection } from "../api/connection";
import { SessionContext } from "./sessionContext";
import { createSessionStore } from "./sessionStore";

interface SessionProviderProps {
    api: Api;
    children: ReactNode;
}

export default function SessionProvider({ api, children }: SessionProviderProps): ReactElement {
    const [store] = useState(() => createSessionStore(api));

    useEffect(() => {
        void store.resume();
        return watchConnection(api);
    }, [api, store]);

    return (
        <ApiContext value={api}>
            <SessionContext value={store}>{children}</SessionContext>
        </ApiContext>
    );
}
