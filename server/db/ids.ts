import { randomUUID } from "node:crypto";

/**
 * A version 7 UUID, as `ordered_id()` makes in SQL. It starts with the time, so rows made together
 * share their index pages, where random ids would each have a page read and logged.
 */
export function orderedId(): string {
    const time = Date.now().toString(16).padStart(12, "0");
    return [time.slice(0, 8), time.slice(8), `7${randomUUID().slice(15)}`].join("-");
}
