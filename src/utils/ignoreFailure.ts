/** For `catch`, where the work is a courtesy or will be tried again by itself. */
export function ignoreFailure(): undefined {
    return undefined;
}
