import { type HistoryFilter } from "../../contract/history";
import { CHUNK_SIZE } from "../db/batches";
import { type HistoryEntry, listTransactions } from "../history/listTransactions";
import { type Scope } from "../history/scope";
import { type Services } from "../services";

/** Newest first. No connection is held between pages, so a slow download ties up nothing. */
export async function* historyPages(
    services: Services,
    scope: Scope,
    filter: HistoryFilter,
): AsyncGenerator<HistoryEntry[]> {
    let cursor: string | undefined;
    do {
        const page = await listTransactions(services, scope, {
            ...filter,
            cursor,
            limit: CHUNK_SIZE,
        });
        yield page.items;
        cursor = page.next;
    } while (cursor);
}
