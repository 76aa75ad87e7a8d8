// What the rule for a required distribution needs to know, read from the books.

import { sql } from "kysely";
import { businessDayFrom, type Closures } from "../../rules/calendar";
import { type Day, dayOf } from "../../rules/days";
import { distributionDeadline } from "../../rules/ira";
import { type Dollars, sum, toDollars } from "../../rules/money";
import { forecastRuns } from "../../rules/planForecast";
import {
    type DistributionFacts,
    type Withdrawal,
    YEARS_LOOKED_BACK,
} from "../../rules/requiredDistribution";
import { today } from "../clock";
import { IS_UNPRICED, ORDER_VALUE } from "../orders/openOrders";
import { holdingsOn, MONEY_IN } from "../performance/valuation";
import { listPlans } from "../plans/findPlans";
import { type Services } from "../services";

interface IraOwner {
    id: string;
    birthDate: Day;
    iraIds: string[];
    onBooksSince: Day;
}

interface Holding {
    accountId: string;
    fundId: string;
}

async function openingValues(
    services: Services,
    { iraIds }: IraOwner,
    thisYear: number,
): Promise<Record<number, Dollars>> {
    const values: Record<number, Dollars> = {};
    for (let year = thisYear - YEARS_LOOKED_BACK; year <= thisYear; year += 1) {
        const holdings = await holdingsOn(services, iraIds, dayOf(year - 1, 12, 31));
        values[year] = toDollars(sum(holdings.map(({ value }) => value)));
    }
    return values;
}

/** Sales before withholding, and dividends taken in cash. */
async function takenSince(
    services: Services,
    { iraIds }: IraOwner,
    since: Day,
): Promise<Withdrawal[]> {
    const { rows } = await sql<Withdrawal>`
        select date, -sum(${MONEY_IN}) as amount from transactions entry
        where account_id = any(${iraIds}) and date >= ${since} and kind in ('redemption', 'dividend')
        group by date
    `.execute(services.db);
    return rows;
}

/** Open sales, and the plan runs that what is left can pay for, each on the day it will trade. */
async function scheduledThrough(
    services: Services,
    { id, iraIds }: IraOwner,
    through: Day,
    closures: Closures,
): Promise<Withdrawal[]> {
    const { rows: sales } = await sql<Withdrawal & Holding>`
        select account_id, fund_id, trade_date as date, ${ORDER_VALUE} as amount from orders
        where account_id = any(${iraIds}) and type = 'sell' and ${IS_UNPRICED}
    `.execute(services.db);
    const holdings = await holdingsOn(services, iraIds, today(services.clock));
    const plans = (await listPlans(services, id)).filter(
        ({ kind, status, accountId }) =>
            kind === "swp" && status === "active" && iraIds.includes(accountId),
    );

    function holdingValue({ accountId, fundId }: Holding): Dollars {
        const isSame = (row: Holding): boolean =>
            row.accountId === accountId && row.fundId === fundId;
        const held = sum(holdings.filter(isSame).map(({ value }) => value));
        return toDollars(held.minus(sum(sales.filter(isSame).map(({ amount }) => amount))));
    }

    const runs = forecastRuns(plans, through, { holdingValue }).runs.map(({ plan, date }) => ({
        date: businessDayFrom(date, closures),
        amount: plan.amount,
    }));
    return [...sales, ...runs];
}

export async function loadDistributionFacts(
    services: Services,
    owner: IraOwner,
    year: number,
    closures: Closures,
): Promise<DistributionFacts> {
    const { birthDate, onBooksSince } = owner;
    const [values, taken, scheduled] = await Promise.all([
        openingValues(services, owner, year),
        takenSince(services, owner, dayOf(year - YEARS_LOOKED_BACK, 1, 1)),
        scheduledThrough(services, owner, distributionDeadline(birthDate, year), closures),
    ]);
    return { birthDate, onBooksSince, openingValues: values, taken, scheduled, closures };
}
