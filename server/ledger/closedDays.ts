import { type Day } from "../../rules/days";
import { type Services } from "../services";

/** The books are complete through this day. Anything dated on or before it is a correction. */
export async function lastClosedDay(services: Services): Promise<Day | undefined> {
    const newest = await services.db
        .selectFrom("closedDays")
        .select("date")
        .orderBy("date", "desc")
        .limit(1)
        .executeTakeFirst();
    return newest?.date;
}

export async function isClosedDay(services: Services, day: Day): Promise<boolean> {
    const lastClosed = await lastClosedDay(services);
    return lastClosed !== undefined && day <= lastClosed;
}
