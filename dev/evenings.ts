// A clerk's evenings, done for a span of days, each on its own day's clock.

import { nextBusinessDay } from "../rules/calendar";
import { type Day, MINUTE_MS } from "../rules/days";
import { loadClosures } from "../server/calendar/calendar";
import { cutoffOn, lastCutoffDay, tradeDateAt } from "../server/calendar/cutoff";
import { today } from "../server/clock";
import { closeThrough } from "../server/close/closeDays";
import { issueDueDocuments } from "../server/documents/issue";
import { loadNavs } from "../server/funds/navs";
import { markCollected } from "../server/payments/bankFiles";
import { writeBankFile } from "../server/payments/writeBankFile";
import { type Services } from "../server/services";
import { DEV_STAFF, makeUpNavs } from "./madeUpMarket";

const CLOSE_AFTER_CUTOFF_MS = 5 * MINUTE_MS;

export function closingTime(day: Day): Date {
    return new Date(cutoffOn(day).getTime() + CLOSE_AFTER_CUTOFF_MS);
}

/** For every day whose cutoff has passed: made-up NAVs, the close, the bank file and documents. */
export async function catchUp(services: Services): Promise<void> {
    const closures = await loadClosures(services);
    const through = lastCutoffDay(services.clock.now(), closures);
    const entries = await makeUpNavs(services, through, closures);
    await loadNavs(services, { entries, acceptMoves: true }, DEV_STAFF);
    await closeThrough(services, through, DEV_STAFF);
    const file = await writeBankFile(services, DEV_STAFF);
    if (file) await markCollected(services, file, DEV_STAFF);
    await issueDueDocuments(services, today(services.clock));
}

/** Catches up on each business day's evening between now and `to`, and leaves the clock as it is. */
export async function closeEachEvening(services: Services, to: Date): Promise<void> {
    const closures = await loadClosures(services);
    let day = tradeDateAt(services.clock.now(), closures);
    for (; closingTime(day) <= to; day = nextBusinessDay(day, closures)) {
        const evening = closingTime(day);
        await catchUp({ ...services, clock: { now: () => evening } });
    }
}
