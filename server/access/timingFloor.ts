import { setTimeout } from "node:timers/promises";

const FLOOR_MS = 60;

/**
 * Start it before work that is done only for a real shareholder, and await it before answering,
 * so that the time taken does not tell who exists.
 */
export function timingFloor(): Promise<void> {
    return setTimeout(FLOOR_MS);
}
