import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                // Whatever was read stays, to be read again offline.
                gcTime: Infinity,
                // A failure shows at once, with its own way to try again.
                networkMode: "always",
                retry: false,
                refetchOnReconnect: true,
            },
        },
    });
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

/** Reads again whatever is on screen, without restarting reads that are under way. */
export function refreshStale(client: QueryClient): void {
    void client.refetchQueries({ type: "active" }, { cancelRefetch: false });
}
