/** A phone app cannot ask before it is closed. */
export function askBeforeUnload(): (() => void) | undefined {
    return undefined;
}
