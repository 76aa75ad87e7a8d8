// Everything that the user has read is saved on the device, to be read again offline.

import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type {
    PersistedClient,
    PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { DAY_MS } from "../../rules/days";
import { eraseCache, readCache, writeCache } from "../device/cacheStorage";
import { inTurn } from "./inTurn";

const KEPT_FOR_MS = 30 * DAY_MS;
const SAVE_EVERY_MS = 1_000;

// Android cannot read back a stored value over 2 MB, and sealing adds a third.
const MOST_CHARACTERS = 1_000_000;

let timesErased = 0;

export function eraseOfflineCache(): Promise<void> {
    timesErased += 1;
    return eraseCache();
}

function serializeNewest(client: PersistedClient): string {
    let room = MOST_CHARACTERS;
    const queries = [...client.clientState.queries]
        .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
        .filter((query) => {
            const size = JSON.stringify(query).length;
            if (size > room) return false;
            room -= size;
            return true;
        });
    return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function openOfflineCache(
    userId: string,
): PersistQueryClientProviderProps["persistOptions"] {
    const openedAfter = timesErased;

    // A save that was still waiting when its user signed out is dropped.
    async function save(text: string): Promise<void> {
        if (timesErased === openedAfter) await writeCache(text);
    }

    return {
        persister: createAsyncStoragePersister({
            storage: {
                getItem: () => inTurn(readCache),
                setItem: (_key, text) => inTurn(() => save(text)),
                removeItem: () => inTurn(eraseCache),
            },
            serialize: serializeNewest,
            throttleTime: SAVE_EVERY_MS,
        }),
        maxAge: KEPT_FOR_MS,
        buster: `${userId} ${Constants.expoConfig?.version}`,
        // A failed refresh must not push the last good reply out of the cache.
        dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
    };
}
