/** Keeps the order of the items, within each group and among the groups. */
export function groupBy<Item, Key>(
    items: Iterable<Item>,
    keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
    const groups = new Map<Key, [Item, ...Item[]]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

export function keyBy<Item, Key>(
    items: readonly Item[],
    keyOf: (item: Item) => Key,
): Map<Key, Item> {
    return new Map(items.map((item) => [keyOf(item), item]));
}

export function unique<Item>(items: Iterable<Item>): Item[] {
    return [...new Set(items)];
}

/** For a key whose absence would be a bug. */
export function mustGet<Value>(map: ReadonlyMap<string, Value>, key: string): Value {
    const value = map.get(key);
    if (value === undefined) throw new Error(`Nothing was loaded for ${key}`);
    return value;
}
