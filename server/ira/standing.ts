// An owner's standing across all their IRAs: what may still go in, and what must still come out.

import { sql } from "kysely";
import { type IraStanding } from "../../contract/ira";
import { businessDayFrom } from "../../rules/calendar";
import { type Day, dayOf, yearOf } from "../../rules/days";
import {
    contributionYears,
    distributionDeadline,
    firstDistributionYear,
    isEarlyWithdrawal,
} from "../../rules/ira";
import { type Dollars, sum, toDollars } from "../../rules/money";
import { contributionRoom } from "../../rules/orders/iraTerms";
import { scheduleOf, upcomingDates } from "../../rules/plans";
import {
    type DistributionFacts,
    requiredDistribution,
    type Withdrawal,
} from "../../rules/requiredDistribution";
import { loadClosures } from "../calendar/calendar";
import { tradeDateAt } from "../calendar/cutoff";
import { today } from "../clock";
import { IS_UNPRICED, ORDER_VALUE } from "../orders/openOrders";
import { holdingsOn, MONEY_IN } from "../performance/valuation";
import { listPlans } from "../plans/findPlans";
import { type Services } from "../services";
import { contributionFacts } from "./contributions";

interface IraOwner {
    id: string;
    birthDate: Day;
    iraIds: string[];
}

async function valueGoingInto(
    services: Services,
    { iraIds }: IraOwner,
    year: number,
): Promise<Dollars> {
    const holdings = await holdingsOn(services, iraIds, dayOf(year - 1, 12, 31));
    return toDollars(sum(holdings.map(({ value }) => value)));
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

/** Open sales, and the runs of active withdrawal plans, each on the day that it will trade. */
async function scheduledThrough(
    services: Services,
    { id, iraIds }: IraOwner,
    through: Day,
): Promise<Withdrawal[]> {
    const { rows: sales } = await sql<Withdrawal>`
        select trade_date as date, ${ORDER_VALUE} as amount from orders
        where account_id = any(${iraIds}) and type = 'sell' and ${IS_UNPRICED}
    `.execute(services.db);
    const closures = await loadClosures(services);
    const runs = (await listPlans(services, id))
        .filter(
            ({ kind, status, accountId }) =>
                kind === "swp" && status === "active" && iraIds.includes(accountId),
        )
        .flatMap((plan) =>
            upcomingDates(scheduleOf(plan), through).map((date) => ({
                date: businessDayFrom(date, closures),
                amount: plan.amount,
            })),
        );
    return [...sales, ...runs];
}

async function distributionFacts(
    services: Services,
    owner: IraOwner,
    year: number,
): Promise<DistributionFacts> {
    const { birthDate } = owner;
    const [thisYear, lastYear, taken, scheduled] = await Promise.all([
        valueGoingInto(services, owner, year),
        valueGoingInto(services, owner, year - 1),
        takenSince(services, owner, dayOf(year - 1, 1, 1)),
        scheduledThrough(services, owner, distributionDeadline(birthDate, year)),
    ]);
    return {
        birthDate,
        openingValues: { [year]: thisYear, [year - 1]: lastYear },
        taken,
        scheduled,
    };
}

export async function loadIraStanding(services: Services, userId: string): Promise<IraStanding> {
    const day = today(services.clock);
    const year = yearOf(day);
    const tradeDate = tradeDateAt(services.clock.now(), await loadClosures(services));
    const { contributions, ...owner } = await services.db
        .selectFrom("users")
        .select([
            "id",
            "birthDate",
            contributionFacts(sql`${year}`).as("contributions"),
            sql<
                string[]
            >`array(select id from accounts where user_id = users.id and registration = 'ira')`.as(
                "iraIds",
            ),
        ])
        .where("id", "=", userId)
        .executeTakeFirstOrThrow();

    const isOfAge = year >= firstDistributionYear(owner.birthDate);
    return {
        contributionYears: contributionYears(day).map((openYear) =>
            contributionRoom(contributions, openYear, owner.birthDate),
        ),
        isEarlyWithdrawal: isEarlyWithdrawal(owner.birthDate, tradeDate),
        requiredDistribution: isOfAge
            ? requiredDistribution(await distributionFacts(services, owner, year), day)
            : null,
    };
}
