import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

/** For pull to refresh. It settles when every figure on screen has been read again. */
export function useRefreshAll(): () => Promise<void> {
    const client = useQueryClient();
    return useCallback(() => client.invalidateQueries(), [client]);
}
