import { sql } from "kysely";
import { isBusinessDay } from "../rules/calendar";
import { addDays, DAY_MS, weekdayOf } from "../rules/days";
import { loadClosures } from "../server/calendar/calendar";
import { cutoffOn, tradeDateAt } from "../server/calendar/cutoff";
import { easternInstant, formatEastern, today } from "../server/clock";
import { lastClosedDay } from "../server/ledger/closedDays";
import { refuse } from "../server/refusals";
import { catchUp, closeEachEvening, closingTime } from "./evenings";
import { type DevServices } from "./services";

const TUESDAY = 2;
const MOST_DAYS_LIVED = 731;

export async function moveClock(
    services: DevServices,
    to: Date,
    keepSignedIn: boolean,
): Promise<void> {
    const lastClosed = await lastClosedDay(services);
    if (lastClosed && to < cutoffOn(lastClosed)) {
        const message = `The books are closed through ${formatEastern(cutoffOn(lastClosed))}. Choose a later time.`;
        refuse({ code: "before_last_close", message }, 409);
    }
    if (keepSignedIn) {
        const shift = sql`${to.getTime() - services.clock.now().getTime()} * interval '1 millisecond'`;
        for (const table of ["sessions", "staff_sessions"]) {
            await sql`
                update ${sql.table(table)} set started_at = started_at + ${shift}, active_at = active_at + ${shift}
            `.execute(services.db);
        }
    }
    await services.clock.set(to);
}

/** Moves to `to`, keeping people signed in, and closes every day on the way. */
export async function liveUntil(services: DevServices, to: Date): Promise<void> {
    if (to.getTime() - services.clock.now().getTime() > MOST_DAYS_LIVED * DAY_MS) {
        refuse({ code: "too_far", message: `Go at most ${MOST_DAYS_LIVED} days at a time.` });
    }
    await closeEachEvening(services, to);
    await moveClock(services, to, true);
    await catchUp(services);
}

export async function closeTheDay(services: DevServices): Promise<void> {
    const day = tradeDateAt(services.clock.now(), await loadClosures(services));
    await liveUntil(services, closingTime(day));
}

/** The next Tuesday that is followed by a trading Wednesday, just after its cutoff. */
export async function goToNextTuesday(services: DevServices): Promise<void> {
    const closures = await loadClosures(services);
    let day = addDays(today(services.clock), 1);
    while (weekdayOf(day) !== TUESDAY || !isBusinessDay(addDays(day, 1), closures))
        day = addDays(day, 1);
    await moveClock(services, easternInstant(day, 16, 5), true);
}
