import { groupBy } from "../collections";
import { type DatedOrder } from "./activity";

type Ends = Pick<DatedOrder, "positionKey" | "toPositionKey">;

/** The one position that an order touches, or an exchange's two. */
export function positionsOf({ positionKey, toPositionKey }: Ends): string[] {
    return toPositionKey === null ? [positionKey] : [positionKey, toPositionKey];
}

/** These positions, and every other that the exchanges among `orders` join to them. */
export function withLinkedPositions(keys: Iterable<string>, orders: readonly Ends[]): Set<string> {
    const leaving = groupBy(orders, (order) => order.positionKey);
    const entering = groupBy(orders, (order) => order.toPositionKey);
    const linked = new Set(keys);
    // A set's iterator also visits what is added on the way.
    for (const key of linked) {
        const touching = [...(leaving.get(key) ?? []), ...(entering.get(key) ?? [])];
        for (const other of touching.flatMap(positionsOf)) linked.add(other);
    }
    return linked;
}
