import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { ignoreFailure } from "../utils/ignoreFailure";

/** Says whether the device has a network, now and at each change. Returns the way to stop. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
    const report = ({ isConnected }: NetworkState): void => onChange(isConnected !== false);
    getNetworkStateAsync().then(report, ignoreFailure);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
}
