// One-off closures of the exchange, which staff declare and can take back. Open orders follow the
// calendar either way, so that each still gets the first price fixed after it was placed.

import { type RawBuilder, sql } from "kysely";
import { z } from "zod";
import { typedDay, typedLine } from "../../contract/common";
import { type Closures, isBusinessDay, nextBusinessDay } from "../../rules/calendar";
import { checkDay, type Day } from "../../rules/days";
import { formatDay, formatShortDay } from "../../rules/format";
import { fieldRefusal } from "../../rules/refusal";
import { chunksOf } from "../db/batches";
import { inTransaction } from "../db/transaction";
import { isClosedDay } from "../ledger/closedDays";
import { lockAllBooks } from "../ledger/locks";
import { recordEvents } from "../messages/events";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { IS_UNPRICED } from "../orders/openOrders";
import { accepted, notFound, parsed, refuse } from "../refusals";
import { type Services } from "../services";
import { loadClosures } from "./calendar";
import { cutoffOn } from "./cutoff";

const typedClosure = z.object({
    date: typedDay,
    reason: typedLine(200, "Say why the exchange is closed."),
});

export type Closure = z.output<typeof typedClosure>;

export interface CalendarChange {
    date: Day;
    ordersMoved: number;
    movedTo: Day;
}

function refuseDate(code: string, message: string): never {
    refuse(fieldRefusal(code, "date", message));
}

async function lockCalendar(tx: Services): Promise<Closures> {
    await lockAllBooks(tx);
    // Waits for every order that has read the old calendar, at no cost to placing one.
    await sql`lock table closures in access exclusive mode`.execute(tx.db);
    return loadClosures(tx);
}

async function hasNavs(tx: Services, comparison: "=" | ">", date: Day): Promise<boolean> {
    const nav = await tx.db
        .selectFrom("navs")
        .select("date")
        .where("date", comparison, date)
        .limit(1)
        .executeTakeFirst();
    return nav !== undefined;
}

async function moveOrders(
    tx: Services,
    which: RawBuilder<unknown>,
    to: Day,
    news: string,
): Promise<number> {
    const { rows } = await sql<{ userId: string; orderNo: string }>`
        update orders set trade_date = ${to} where ${IS_UNPRICED} and ${which}
        returning user_id, order_no
    `.execute(tx.db);
    for (const chunk of chunksOf(rows)) {
        await recordEvents(
            tx,
            chunk.map(({ userId, orderNo }) => ({
                userId,
                category: "transaction",
                detail: `${news}, so order ${orderNo} will get the ${formatShortDay(to)} price.`,
                mailSubject: "Your order has a new trade date",
            })),
        );
    }
    return rows.length;
}

async function moveDistributions(tx: Services, from: Day, to: Day): Promise<void> {
    const clashes = await sql`
        select from distributions where ex_date in (${from}, ${to}) group by fund_id having count(*) > 1
    `.execute(tx.db);
    if (clashes.rows.length > 0) {
        const message = `A fund has distributions on both ${formatDay(from)} and ${formatDay(to)}. Withdraw one first.`;
        refuseDate("distributions_clash", message);
    }
    await sql`
        update distributions set ex_date = ${to}, pay_date = greatest(pay_date, ${to}) where ex_date = ${from}
    `.execute(tx.db);
}

/** Newest first. */
export function listClosures(services: Services): Promise<Closure[]> {
    return services.db.selectFrom("closures").selectAll().orderBy("date", "desc").execute();
}

/** Moves the day's open orders and distributions to the next business day. */
export function declareClosure(
    services: Services,
    typed: z.input<typeof typedClosure>,
    by: StaffAction,
): Promise<CalendarChange> {
    return inTransaction(services, async (tx) => {
        const { date, reason } = parsed(typedClosure, typed);
        const closures = await lockCalendar(tx);
        if (!isBusinessDay(date, closures)) {
            refuseDate("already_shut", `The exchange is already closed on ${formatDay(date)}.`);
        }
        if (await hasNavs(tx, "=", date)) {
            refuseDate("day_priced", `${formatDay(date)} has NAVs, so the exchange was open.`);
        }

        const movedTo = nextBusinessDay(date, closures);
        await tx.db.insertInto("closures").values({ date, reason }).execute();
        await moveDistributions(tx, date, movedTo);
        const news = `The stock exchange is closed on ${formatShortDay(date)}`;
        const ordersMoved = await moveOrders(tx, sql`trade_date = ${date}`, movedTo, news);
        await recordStaffAction(tx, by, {
            detail: `Declared the exchange closed on ${date}: ${reason}`,
        });
        return { date, ordersMoved, movedTo };
    });
}

/** Brings back the orders that were placed in time for the day's cutoff. */
export function removeClosure(
    services: Services,
    typedDate: string,
    by: StaffAction,
): Promise<CalendarChange> {
    return inTransaction(services, async (tx) => {
        const date = accepted(checkDay(typedDate), "date");
        if (!(await lockCalendar(tx)).has(date)) notFound("closure");
        if ((await isClosedDay(tx, date)) || (await hasNavs(tx, ">", date))) {
            refuseDate(
                "day_passed",
                `Days after ${formatDay(date)} are already priced, so it stays closed.`,
            );
        }

        await tx.db.deleteFrom("closures").where("date", "=", date).execute();
        const wereInTime = sql`trade_date > ${date} and created_at < ${cutoffOn(date)}`;
        const news = `The stock exchange is open on ${formatShortDay(date)} after all`;
        const ordersMoved = await moveOrders(tx, wereInTime, date, news);
        await recordStaffAction(tx, by, { detail: `Removed the closure on ${date}.` });
        return { date, ordersMoved, movedTo: date };
    });
}
