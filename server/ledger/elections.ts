// An election takes effect from the trade date that an order placed at the same moment would get,
// so nobody can choose a method for a sale whose price is already known.

import { sql } from "kysely";
import { type Choices } from "../../rules/pricing/elections";
import { type BasisMethod, type Payout } from "../../rules/terms";
import { loadClosures } from "../calendar/calendar";
import { tradeDateAt } from "../calendar/cutoff";
import { type Services } from "../services";
import { type Holding, openPositions, positionKey } from "./positions";

async function elect(tx: Services, holding: Holding, change: Partial<Choices>): Promise<void> {
    const effectiveOn = tradeDateAt(tx.clock.now(), await loadClosures(tx));
    await openPositions(tx, [positionKey(holding)]);
    const { id, ...choices } = await tx.db
        .updateTable("positions")
        .set(change)
        .where("accountId", "=", holding.accountId)
        .where("fundId", "=", holding.fundId)
        .returning(["id", "basisMethod", "payout"])
        .executeTakeFirstOrThrow();
    await tx.db
        .insertInto("elections")
        .values({ positionId: id, effectiveOn, ...choices })
        .onConflict((sameDay) =>
            sameDay.columns(["positionId", "effectiveOn"]).doUpdateSet(choices),
        )
        .execute();
}

/** The caller holds the owner's lock. */
export function electBasisMethod(
    tx: Services,
    holding: Holding,
    basisMethod: BasisMethod,
): Promise<void> {
    return elect(tx, holding, { basisMethod });
}

/** The caller holds the owner's lock. */
export function electPayout(tx: Services, holding: Holding, payout: Payout): Promise<void> {
    return elect(tx, holding, { payout });
}

export interface AccountChoices extends Choices {
    accountId: string;
}

/** Choices made in a previous system, which have held for all of an imported account's lots. */
export async function carryOverElections(
    tx: Services,
    choices: readonly AccountChoices[],
): Promise<void> {
    await sql`
        with chosen as (
            update positions
            set basis_method = "basisMethod", booked_method = "basisMethod", payout = choice.payout
            from json_to_recordset(${JSON.stringify(choices)})
                as choice ("accountId" uuid, "basisMethod" basis_method, payout payout)
            where account_id = "accountId"
            returning positions.*
        )
        insert into elections (position_id, effective_on, basis_method, payout)
        select id, (select min(acquired) from lots where position_id = chosen.id), basis_method, payout
        from chosen
    `.execute(tx.db);
}
