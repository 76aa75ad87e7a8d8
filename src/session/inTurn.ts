import { ignoreFailure } from "../utils/ignoreFailure";

let lastTurn: Promise<unknown> = Promise.resolve();

/**
 * Uses the device's storage one step at a time, so that a slow save cannot land after a wipe.
 * Where storage is refused, as in some private windows, the sign-in lasts for this visit only.
 */
export function inTurn<Result>(step: () => Promise<Result>): Promise<Result | undefined> {
    const turn = lastTurn.then(step).catch(ignoreFailure);
    lastTurn = turn;
    return turn;
}
