import { type BigSource } from "big.js";
import { type Movement } from "../../rules/basis/book";
import { totalGains } from "../../rules/basis/gainTotals";
import { type Day } from "../../rules/days";
import {
    type Dollars,
    type Nav,
    type Shares,
    least,
    sum,
    toShares,
    valueOf,
} from "../../rules/money";
import { type Services } from "../services";
import { loadLots } from "./lots";
import { type Holding, findPositions } from "./positions";
import { bookAfter, bookOf, sharesReached } from "./post";

interface ProposedSale extends Holding {
    shares: Shares;
    nav: Nav;
    day: Day;
}

function saleOf({ shares, nav, day }: ProposedSale, held: BigSource): Movement {
    const sold = least(shares, held).neg();
    return { id: "estimate", date: day, shares: toShares(sold), amount: valueOf(sold, nav) };
}

/** What the sale would realise as the books stand, after wash sales. Null in an IRA. */
export async function estimateGain(
    services: Services,
    proposed: ProposedSale,
): Promise<{ short: Dollars; long: Dollars } | null> {
    const [position] = await findPositions(services, [proposed]);
    if (!position?.isTaxable) return null;

    const reach = sharesReached(position, proposed.day, [saleOf(proposed, position.shares)]);
    const lots = await loadLots(services, proposed.day, [
        { positionId: position.id, shares: reach },
    ]);
    // Nothing is locked, so a close may have taken shares since the position was read.
    const sale = saleOf(proposed, least(position.shares, sum(lots.map((lot) => lot.shares))));
    const totals = totalGains(bookAfter(bookOf(position, lots), position, [sale]).gains);
    return { short: totals.shortTerm, long: totals.longTerm };
}
