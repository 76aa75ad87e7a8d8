// Each year's contribution limit is data that staff keep, since the IRS announces it each autumn.

import { z } from "zod";
import { typedDollars, year } from "../../contract/common";
import { formatRoundDollars } from "../../rules/format";
import { type IraLimit } from "../../rules/ira";
import { inTransaction } from "../db/transaction";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { parsed } from "../refusals";
import { type Services } from "../services";

const typedLimit = z.object({ year, contribution: typedDollars, catchUp: typedDollars });

export interface TypedIraLimit {
    year: number | string;
    contribution: string;
    catchUp: string;
}

/** Newest first. */
export function listIraLimits(services: Services): Promise<IraLimit[]> {
    return services.db.selectFrom("iraLimits").selectAll().orderBy("year", "desc").execute();
}

export function setIraLimit(
    services: Services,
    typed: TypedIraLimit,
    by: StaffAction,
): Promise<IraLimit> {
    return inTransaction(services, async (tx) => {
        const limit = parsed(typedLimit, typed);
        await tx.db
            .insertInto("iraLimits")
            .values(limit)
            .onConflict((known) => known.column("year").doUpdateSet(limit))
            .execute();
        const detail =
            `Set the IRA contribution limit for ${limit.year} to ${formatRoundDollars(limit.contribution)}, ` +
            `with ${formatRoundDollars(limit.catchUp)} more from age 50.`;
        await recordStaffAction(tx, by, { detail });
        return limit;
    });
}
