// An election takes effect from the trade date that an order placed at the same moment would get,
// so nobody can choose a method for a sale whose price is already known.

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
