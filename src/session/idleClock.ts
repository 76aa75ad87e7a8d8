// How long since the user last typed or tapped. It reads the wall clock, because timers stop
// while an app is in the background.

import { IDLE_LIMIT_MS } from "../../rules/signIn";

const REPORT_EVERY_MS = 30_000;
const JUST_ACTIVE_MS = 2_000;
const CLOCK_DRIFT_MS = 60_000;

export interface IdleClock {
    restart: (activeAt: number) => void;
    noteInput: () => void;
    msLeft: () => number;
    wasJustActive: () => boolean;
    /** True when there is input that the server should now hear of, at most twice a minute. */
    takeReport: () => boolean;
}

export function createIdleClock(): IdleClock {
    let activeAt = 0;
    let reportedAt = 0;

    function msLeft(): number {
        const idleMs = Date.now() - activeAt;
        // Setting the phone's clock back must not buy time.
        return idleMs < -CLOCK_DRIFT_MS ? 0 : Math.max(0, IDLE_LIMIT_MS - idleMs);
    }

    return {
        msLeft,
        restart: (at) => {
            activeAt = reportedAt = at;
        },
        noteInput: () => {
            if (msLeft() > 0) activeAt = Date.now();
        },
        wasJustActive: () => Date.now() - activeAt < JUST_ACTIVE_MS,
        takeReport: () => {
            const isDue = activeAt > reportedAt && Date.now() - reportedAt >= REPORT_EVERY_MS;
            if (isDue) reportedAt = Date.now();
            return isDue;
        },
    };
}
