import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

const FRESH_FOR_MS = 5_000;

export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                staleTime: FRESH_FOR_MS,
                // Whatever was read stays, to be read again offline.
                gcTime: Infinity,
                // A failure shows at once, with its own way to try again.
                networkMode: "always",
                retry: false,
                refetchOnMount: "always",
                refetchOnReconnect: "always",
                refetchOnWindowFocus: "always",
            },
        },
    });
}

/** Screens stay mounted behind each other, so coming back to one has to ask for a refresh. */
export function refreshStale(client: QueryClient): void {
    void client.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
}

/** Refreshes what is on screen each time the app comes to the front. Returns the way to stop. */
export function refreshWhenReopened(): () => void {
    const subscription = AppState.addEventListener("change", (state) =>
        focusManager.setFocused(state !== "background"),
    );
    return () => {
        subscription.remove();
        focusManager.setFocused(undefined);
    };
}
