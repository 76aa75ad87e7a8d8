import { sql } from "kysely";
import { keyBy } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { type Nav } from "../../rules/money";
import { type Distribution, type NavLookup } from "../../rules/pricing/activity";
import { type Services } from "../services";

export interface Prices {
    navOf: NavLookup;
    /** Only those that can be paid, their ex-date's NAV being in. */
    distributions: Distribution[];
}

export async function loadPrices(
    services: Services,
    fundIds: readonly string[],
    from: Day,
    through: Day,
): Promise<Prices> {
    const navs = await sql<{ fundId: string; date: Day; nav: Nav }>`
        select fund_id, date, nav from navs
        where fund_id = any(${fundIds}) and date between ${from} and ${through}
    `.execute(services.db);
    const distributions = await sql<Distribution>`
        select id, fund_id, ex_date, income, short_gain, long_gain from distributions
        where fund_id = any(${fundIds}) and ex_date between ${from} and ${through}
    `.execute(services.db);

    const byFundAndDay = keyBy(navs.rows, ({ fundId, date }) => fundId + date);
    const navOf: NavLookup = (fundId, day) => byFundAndDay.get(fundId + day)?.nav;
    return {
        navOf,
        distributions: distributions.rows.filter(({ fundId, exDate }) => navOf(fundId, exDate)),
    };
}
