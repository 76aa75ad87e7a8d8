import {
    type QueryKey,
    useQuery,
    type UseQueryOptions,
    type UseQueryResult,
} from "@tanstack/react-query";
import { useContext } from "react";
import type { Api } from "./api";
import { IsShownContext, useApi } from "./apiContext";

export function useRead<Reply, Data = Reply>(
    queryKey: QueryKey,
    read: (api: Api) => Promise<Reply>,
    options?: Omit<UseQueryOptions<Reply, Error, Data>, "queryKey" | "queryFn">,
): UseQueryResult<Data> {
    const api = useApi();
    const subscribed = useContext(IsShownContext);
    return useQuery({ queryKey, queryFn: () => read(api), subscribed, ...options });
}
