import { sql } from "kysely";
import { type NavHistory } from "../../contract/funds";
import { type ChartRange } from "../../contract/performance";
import { type Day, laterOf } from "../../rules/days";
import { today } from "../clock";
import { notFound } from "../refusals";
import { type Services } from "../services";
import { chartDays, openingDay } from "./chartDays";

/** Each point is a NAV on its own date: the last one on or before a chart day. */
export async function chartNavs(
    services: Services,
    fundId: string,
    range: ChartRange,
): Promise<NavHistory> {
    const fund = await services.db
        .selectFrom("funds")
        .select("navDate as lastDay")
        .select(sql<Day | null>`(select min(date) from navs where fund_id = id)`.as("firstDay"))
        .where("id", "=", fundId)
        .executeTakeFirst();
    const { firstDay, lastDay } = fund ?? notFound("fund");
    if (!firstDay || !lastDay) return { points: [] };

    const opensOn = openingDay(range, lastDay, today(services.clock)) ?? firstDay;
    const { rows } = await sql<NavHistory["points"][number]>`
        select distinct date, nav
        from unnest(${chartDays(laterOf(opensOn, firstDay), lastDay)}::date[]) as day, lateral (
            select date, nav from navs
            where fund_id = ${fundId} and date <= day order by date desc limit 1
        ) latest
        order by date
    `.execute(services.db);
    return { points: rows };
}
