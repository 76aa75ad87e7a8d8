import {
    type InfiniteData,
    type QueryKey,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useContext } from "react";
import type { List } from "../../contract/common";
import type { Api } from "./api";
import { IsShownContext, useApi } from "./apiContext";

/** Its data looks like one page that holds every row loaded so far. */
export type PagedQuery<Page> = UseInfiniteQueryResult<Page>;

function joinPages<Page extends List<unknown>>({ pages }: InfiniteData<Page>): Page {
    return { ...(pages.at(-1) as Page), items: pages.flatMap((page) => page.items) };
}

export function usePages<Page extends List<unknown>>(
    queryKey: QueryKey,
    readPage: (api: Api, cursor: string | undefined) => Promise<Page>,
    refreshEveryMs?: (rows: Page) => number | false,
): PagedQuery<Page> {
    const api = useApi();
    const subscribed = useContext(IsShownContext);
    return useInfiniteQuery({
        queryKey,
        subscribed,
        queryFn: ({ pageParam }) => readPage(api, pageParam ?? undefined),
        initialPageParam: null as string | null,
        getNextPageParam: (page: Page) => page.next,
        select: joinPages<Page>,
        refetchInterval: ({ state }) => state.data && refreshEveryMs?.(joinPages(state.data)),
    });
}
