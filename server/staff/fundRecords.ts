import { sql } from "kysely";
import { type List } from "../../contract/common";
import { type Day, isDay } from "../../rules/days";
import { type Nav, type Shares } from "../../rules/money";
import { pageOf, refuseCursor } from "../db/paging";
import { type Services } from "../services";

export interface DatedNav {
    date: Day;
    nav: Nav;
    previousNav: Nav | null;
}

export interface FundSize {
    shares: Shares;
    accounts: number;
}

const NAVS_PER_PAGE = 15;

/** Newest first. */
export async function listNavs(
    services: Services,
    fundId: string,
    cursor?: string,
): Promise<List<DatedNav>> {
    if (cursor !== undefined && !isDay(cursor)) refuseCursor();
    const rows = await services.db
        .selectFrom("navs")
        .select([
            "date",
            "nav",
            sql<Nav | null>`lead(nav) over (order by date desc)`.as("previousNav"),
        ])
        .where("fundId", "=", fundId)
        .where("date", "<", cursor ?? "infinity")
        .orderBy("date", "desc")
        .limit(NAVS_PER_PAGE + 1)
        .execute();
    return pageOf(rows, NAVS_PER_PAGE, ({ date }) => date);
}

export function measureFund(services: Services, fundId: string): Promise<FundSize> {
    return services.db
        .selectFrom("positions")
        .select([
            sql<Shares>`coalesce(sum(shares), 0)`.as("shares"),
            sql<number>`count(*)::int`.as("accounts"),
        ])
        .where("fundId", "=", fundId)
        .where("shares", ">", "0")
        .executeTakeFirstOrThrow();
}
