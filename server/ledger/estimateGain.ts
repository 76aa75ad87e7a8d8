import { totalGains } from "../../rules/basis/gainTotals";
import { type Day } from "../../rules/days";
import { type Dollars, type Nav, type Shares, least, toShares, valueOf } from "../../rules/money";
import { type Services } from "../services";
import { loadLots } from "./lots";
import { type Holding, findPositions } from "./positions";
import { bookAfter, bookOf, sharesReached } from "./post";

interface ProposedSale extends Holding {
    shares: Shares;
    nav: Nav;
    day: Day;
}

/** What the sale would realise as the books stand, after wash sales. Null in an IRA. */
export async function estimateGain(
    services: Services,
    proposed: ProposedSale,
): Promise<{ short: Dollars; long: Dollars } | null> {
    const [position] = await findPositions(services, [proposed]);
    if (!position?.isTaxable) return null;

    const { day, nav } = proposed;
    const shares = toShares(least(proposed.shares, position.shares).neg());
    const sale = [{ id: "estimate", date: day, shares, amount: valueOf(shares, nav) }];
    const lots = await loadLots(services, day, [
        { positionId: position.id, shares: sharesReached(position, day, sale) },
    ]);
    const totals = totalGains(bookAfter(bookOf(position, lots), position, sale).gains);
    return { short: totals.shortTerm, long: totals.longTerm };
}
