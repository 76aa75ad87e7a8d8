/** “a”, “a and b”, “a, b and c” */
export function formatList(items: readonly string[]): string {
    return [...items.slice(0, -2), items.slice(-2).join(" and ")].join(", ");
}
