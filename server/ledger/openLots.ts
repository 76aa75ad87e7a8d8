import { type Lot } from "../../rules/basis/book";
import { averageBasis } from "../../rules/basis/lots";
import { type Services } from "../services";
import { type Holding } from "./positions";

export type OpenLot = Pick<Lot, "acquired" | "holdingFrom" | "shares" | "basis">;

/** In the order they would be sold, each with the basis that it would be sold at. */
export async function listOpenLots(services: Services, holding: Holding): Promise<OpenLot[]> {
    const rows = await services.db
        .selectFrom("positions")
        .innerJoin("lots", "lots.positionId", "positions.id")
        .select(["acquired", "holdingFrom", "lots.shares", "basis"])
        .select(["positions.shares as allShares", "costBasis", "basisMethod", "bookedMethod"])
        .where("accountId", "=", holding.accountId)
        .where("fundId", "=", holding.fundId)
        .orderBy("acquired")
        .orderBy("lots.id")
        .execute();
    return rows.map(({ allShares, costBasis, basisMethod, bookedMethod, ...lot }) =>
        // Lots booked under average cost keep that basis after an election of FIFO.
        basisMethod === "fifo" && bookedMethod === "fifo"
            ? lot
            : { ...lot, basis: averageBasis({ shares: allShares, costBasis }, lot.shares) },
    );
}
