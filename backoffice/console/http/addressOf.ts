import { type Input } from "./visit";

/** A path with a query, leaving out what is not given. */
export function addressOf(path: string, query: Input): string {
    const given = new URLSearchParams();
    for (const [name, value] of Object.entries(query)) if (value) given.set(name, value);
    return given.size > 0 ? `${path}?${given}` : path;
}
