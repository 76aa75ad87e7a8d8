/** The chart library loads apart from the screens. Call this early so that charts draw offline. */
export function loadPlots(): Promise<typeof import("./Plot")> {
    return import("./Plot");
}
