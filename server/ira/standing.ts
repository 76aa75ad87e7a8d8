// An owner's standing across all their IRAs: what may still go in, and what must still come out.

import { sql } from "kysely";
import { type IraStanding } from "../../contract/ira";
import { type Day, yearOf } from "../../rules/days";
import { contributionYears, firstDistributionYear, isEarlyWithdrawal } from "../../rules/ira";
import { contributionRoom } from "../../rules/orders/iraTerms";
import { requiredDistribution } from "../../rules/requiredDistribution";
import { loadClosures } from "../calendar/calendar";
import { tradeDateAt } from "../calendar/cutoff";
import { today } from "../clock";
import { type Services } from "../services";
import { contributionFacts } from "./contributions";
import { loadDistributionFacts } from "./distributionFacts";

const IRA_IDS = sql`select id from accounts where user_id = users.id and registration = 'ira'`;

export async function loadIraStanding(services: Services, userId: string): Promise<IraStanding> {
    const day = today(services.clock);
    const year = yearOf(day);
    const closures = await loadClosures(services);
    const { contributions, ...owner } = await services.db
        .selectFrom("users")
        .select([
            "id",
            "birthDate",
            contributionFacts(sql`${year}`).as("contributions"),
            sql<string[]>`array(${IRA_IDS})`.as("iraIds"),
            sql<Day>`(
                select coalesce(min(opened_on), ${day}) from positions where account_id in (${IRA_IDS})
            )`.as("onBooksSince"),
        ])
        .where("id", "=", userId)
        .executeTakeFirstOrThrow();

    const tradeDate = tradeDateAt(services.clock.now(), closures);
    const isOfAge = year >= firstDistributionYear(owner.birthDate);
    const facts = isOfAge && (await loadDistributionFacts(services, owner, year, closures));
    return {
        contributionYears: contributionYears(day).map((openYear) =>
            contributionRoom(contributions, openYear, owner.birthDate),
        ),
        isEarlyWithdrawal: isEarlyWithdrawal(owner.birthDate, tradeDate),
        requiredDistribution: facts ? requiredDistribution(facts, day) : null,
    };
}
