// The app is online while the device has a network and the server answers. React Query's online
// manager holds the verdict, so every query refreshes when it turns true.

import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { watchNetwork } from "../device/network";
import { ignoreFailure } from "../utils/ignoreFailure";
import type { Api } from "./api";
import type { ApiError } from "./apiError";

const PROBE_EVERY_MS = 3_000;

/** Any answer shows that the server is in reach. A timeout shows nothing either way. */
export function learnFromCall(error?: ApiError): void {
    if (error?.kind !== "timeout") onlineManager.setOnline(error?.kind !== "offline");
}

/** Keeps asking for the server while it is out of reach. Returns the way to stop. */
export function watchConnection(api: Api): () => void {
    let hasNetwork = true;

    function probe(): void {
        if (hasNetwork && !onlineManager.isOnline()) api.health().catch(ignoreFailure);
    }

    const timer = setInterval(probe, PROBE_EVERY_MS);
    const stopWatching = watchNetwork((isConnected) => {
        hasNetwork = isConnected;
        if (isConnected) probe();
        else onlineManager.setOnline(false);
    });
    return () => {
        clearInterval(timer);
        stopWatching();
    };
}

export function isOnline(): boolean {
    return onlineManager.isOnline();
}

function subscribe(onChange: () => void): () => void {
    return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
    return useSyncExternalStore(subscribe, isOnline);
}
