// Who is signed in, and every way that this changes. Calls to the server take their token from
// here, and a 401 comes back here.

import type { SignedIn } from "../../contract/access";
import type { Api, Call } from "../api/api";
import { learnFromCall } from "../api/connection";
import { passScreenLock } from "../device/screenLock";
import type { Ending, Session } from "../types";
import { ignoreFailure } from "../utils/ignoreFailure";
import { createIdleClock, type IdleClock } from "./idleClock";
import { forgetSignIn, keepSignIn, offlineOwner, renewSignIn, savedSignIn } from "./savedSession";

export interface SessionStore {
    current: () => Session;
    subscribe: (onChange: () => void) => () => void;
    idle: IdleClock;
    /** Takes up the sign-in that the last run left, if it is still within the idle limit. */
    resume: () => Promise<void>;
    signIn: (signedIn: SignedIn) => Promise<void>;
    openOffline: () => Promise<void>;
    reportActivity: () => void;
    end: (ending: Ending) => void;
}

export function createSessionStore(api: Api): SessionStore {
    const listeners = new Set<() => void>();
    const idle = createIdleClock();
    let session: Session = { status: "starting" };

    function change(next: Session): void {
        session = next;
        listeners.forEach((listener) => listener());
    }

    function open(userId: string, token?: string, activeAt: number = Date.now()): void {
        idle.restart(activeAt);
        change({ status: "open", userId, token });
    }

    async function resume(): Promise<void> {
        const saved = await savedSignIn();
        if (!saved) return change({ status: "signedOut" });
        idle.restart(saved.activeAt);
        if (idle.msLeft() > 0) return open(saved.userId, saved.token, saved.activeAt);
        await forgetSignIn("idle");
        change({ status: "signedOut" });
    }

    async function signIn(signedIn: SignedIn): Promise<void> {
        await keepSignIn(signedIn);
        open(signedIn.userId, signedIn.token);
    }

    async function openOffline(): Promise<void> {
        const userId = await offlineOwner();
        if (userId && (await passScreenLock("View your saved balances"))) open(userId);
    }

    function reportActivity(): void {
        if (session.status !== "open" || !session.token) return;
        void renewSignIn({ userId: session.userId, token: session.token });
        api.reportActivity().catch(ignoreFailure);
    }

    function end(ending: Ending): void {
        if (session.status !== "open") return;
        // Offline, the token is forgotten here and runs out on the server by itself.
        if (session.token && ending !== "revoked") api.logout().catch(ignoreFailure);
        void forgetSignIn(ending);
        change({ status: "signedOut", ending });
    }

    function startCall(): Call {
        const caller = session;
        const token = caller.status === "open" ? caller.token : undefined;
        return {
            token,
            isBackground: !idle.wasJustActive(),
            onEnd: (error) => {
                learnFromCall(error);
                // A late answer to an earlier sign-in must not end this one.
                if (error?.status === 401 && caller === session)
                    end(token ? "revoked" : "reconnected");
            },
        };
    }

    api.connect(startCall);
    return {
        current: () => session,
        subscribe: (onChange) => {
            listeners.add(onChange);
            return () => listeners.delete(onChange);
        },
        idle,
        resume,
        signIn,
        openOffline,
        reportActivity,
        end,
    };
}
