import { useState } from "react";

export type Refresh = () => Promise<unknown>;

interface RefreshState {
    refreshing: boolean;
    onRefresh: () => void;
}

/** Spins only for a refresh that the person asked for, never for one in the background. */
export function useRefresh(refresh: Refresh | undefined): RefreshState {
    const [refreshing, setRefreshing] = useState(false);

    function onRefresh(): void {
        if (!refresh) return;
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
    }

    return { refreshing, onRefresh };
}
