// Which plans are due. The worker makes each day's runs in the morning, so that owners can see and
// cancel them. The close makes any that are left, once the days before them are on the books.

import { type RawBuilder, sql } from "kysely";
import { addDays, type Day } from "../../rules/days";
import { loadClosures } from "../calendar/calendar";
import { cutoffOn, lastCutoffDay } from "../calendar/cutoff";
import { today } from "../clock";
import { type Progress } from "../db/batches";
import { inOwnerChunks, type OwnerWork } from "../ledger/ownerChunks";
import { fundsOnOrder } from "../orders/openOrders";
import { type Services } from "../services";
import { type DuePlan, makeRuns, morningOf } from "./makeRuns";

// A withdrawal plan on a fund whose first shares are still on order would be paused for having none.
const AWAITS_FIRST_SHARES = sql`(
    kind = 'swp'
    and not exists (
        select from positions
        where account_id = plans.account_id and fund_id = plans.fund_id and shares > 0
    )
    and plans.fund_id in ${fundsOnOrder(sql`plans.user_id`, sql`plans.account_id`)}
)`;

interface DueRuns {
    /** The last scheduled date to run. */
    through: Day;
    /** What else a row of `plans` must meet. */
    condition: RawBuilder<boolean>;
}

function isDue({ through, condition }: DueRuns): RawBuilder<boolean> {
    return sql`(status = 'active' and next_date <= ${through} and ${condition})`;
}

function tradingBy(tradeDate: Day): DueRuns {
    return { through: tradeDate, condition: sql`changed_at < ${cutoffOn(tradeDate)}` };
}

async function pastTheirCutoff(services: Services): Promise<DueRuns> {
    return tradingBy(lastCutoffDay(services.clock.now(), await loadClosures(services)));
}

async function runLockedOwners(
    tx: Services,
    userIds: readonly string[],
    due: DueRuns,
): Promise<number> {
    const { rows } = await sql<DuePlan>`
        select * from plans where user_id = any(${userIds}) and ${isDue(due)}
    `.execute(tx.db);
    return makeRuns(tx, rows, due.through);
}

async function runAllOwners(
    services: Services,
    due: DueRuns,
    onProgress?: Progress,
    chunkSize?: number,
): Promise<number> {
    const { rows: owners } = await sql<OwnerWork>`
        select user_id, count(*)::integer as items from plans where ${isDue(due)}
        group by user_id order by user_id
    `.execute(services.db);

    let ordersMade = 0;
    await inOwnerChunks(
        services,
        owners,
        async (tx, userIds) => {
            const made = await runLockedOwners(tx, userIds, due);
            ordersMade += made;
        },
        { chunkSize, onProgress: (done, total) => onProgress?.("Running plans", done, total) },
    );
    return ordersMade;
}

/** Makes every run that trades on or before a business day. Gives the number of orders made. */
export function runDuePlans(
    services: Services,
    throughTradeDate: Day,
    onProgress?: Progress,
    chunkSize?: number,
): Promise<number> {
    return runAllOwners(services, tradingBy(throughTradeDate), onProgress, chunkSize);
}

/** Makes the runs whose morning has come and whose cutoff has not. */
export async function runTodaysPlans(services: Services): Promise<number> {
    const day = today(services.clock);
    const missed = await pastTheirCutoff(services);
    return runAllOwners(services, {
        through: services.clock.now() < morningOf(day) ? addDays(day, -1) : day,
        condition: sql`not ${isDue(missed)} and not ${AWAITS_FIRST_SHARES}`,
    });
}

/** Call it under the owner's lock before changing a plan: a run past its cutoff stands as it was. */
export async function makeMissedRuns(tx: Services, userId: string): Promise<void> {
    await runLockedOwners(tx, [userId], await pastTheirCutoff(tx));
}
