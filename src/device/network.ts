import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { ignoreFailure } from "../utils/ignoreFailure";

/** Says whether the device has a network, now and at each change. Returns the way to stop. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
    let hasReported = false;

    function report({ isConnected }: NetworkState): void {
        hasReported = true;
        onChange(isConnected !== false);
    }

    // When iOS gives up on the question it answers "no network", which must not undo a later event.
    getNetworkStateAsync().then((state) => hasReported || report(state), ignoreFailure);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
}
