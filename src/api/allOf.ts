/** As much of a query as it takes to draw its loading, failed and stale states. */
export interface Read<Data> {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    dataUpdatedAt: number;
    refetch: () => Promise<unknown>;
}

type DataOf<Reads extends Record<string, Read<unknown>>> = {
    [Name in keyof Reads]: Exclude<Reads[Name]["data"], undefined>;
};

/** Several queries as one, which has data once they all have. */
export function allOf<Reads extends Record<string, Read<unknown>>>(
    named: Reads,
): Read<DataOf<Reads>> {
    const reads = Object.values(named);
    const isComplete = reads.every(({ data }) => data !== undefined);
    const entries = Object.entries(named).map(([name, { data }]) => [name, data]);
    return {
        data: isComplete ? (Object.fromEntries(entries) as DataOf<Reads>) : undefined,
        error: reads.find(({ error }) => error)?.error ?? null,
        isFetching: reads.some(({ isFetching }) => isFetching),
        dataUpdatedAt: Math.min(...reads.map(({ dataUpdatedAt }) => dataUpdatedAt)),
        refetch: () => Promise.all(reads.map(({ refetch }) => refetch())),
    };
}
