import { createContext, useContext, useSyncExternalStore } from "react";
import type { Session } from "../types";
import type { SessionStore } from "./sessionStore";

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
    const store = useContext(SessionContext);
    if (!store) throw new Error("useSessionStore needs a SessionProvider above it");
    return store;
}

export function useSession(): Session {
    const { subscribe, current } = useSessionStore();
    return useSyncExternalStore(subscribe, current);
}

export function useUserId(): string {
    const session = useSession();
    if (session.status !== "open") throw new Error("useUserId is for signed-in screens");
    return session.userId;
}
