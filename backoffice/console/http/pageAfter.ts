import { type List } from "../../../contract/common";
import { pageOf } from "../../../server/db/paging";

/** A page of a list that is short enough to load whole. The cursor is the id of the last row seen. */
export function pageAfter<Item extends { id: string }>(
    all: Item[],
    cursor: string | undefined,
    size: number,
): List<Item> {
    const start = all.findIndex(({ id }) => id === cursor) + 1;
    return pageOf(all.slice(start), size, ({ id }) => id);
}
