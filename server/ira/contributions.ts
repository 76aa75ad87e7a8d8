import { type RawBuilder, sql } from "kysely";
import { type ContributionFacts } from "../../rules/orders/facts";
import { IS_ENDED } from "../orders/openOrders";

/** The limits, and what a row of `users` has put toward `thisYear` and the year before. */
export function contributionFacts(thisYear: RawBuilder<unknown>): RawBuilder<ContributionFacts> {
    return sql`json_build_object(
        'limits', (
            select json_agg(json_build_object(
                'year', year, 'contribution', contribution::text, 'catchUp', catch_up::text))
            from ira_limits
        ),
        'usedByYear', (
            select coalesce(json_object_agg(contribution_year, used::text), '{}') from (
                select contribution_year, sum(coalesce(priced_amount, estimated_amount)) as used
                from orders
                where user_id = users.id and contribution_year >= ${thisYear} - 1
                    and not ${IS_ENDED}
                group by contribution_year
            ) years
        )
    )`;
}
