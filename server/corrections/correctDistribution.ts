// A distribution that was paid at the wrong rates. The right ones are stored first, and restating
// what is already right changes nothing, so a correction that was cut short can be run again.

import Big from "big.js";
import { sql } from "kysely";
import { type Day } from "../../rules/days";
import { formatDay } from "../../rules/format";
import { sum } from "../../rules/money";
import { type DistributionRates } from "../../rules/pricing/distributions";
import { type Progress } from "../db/batches";
import { inTransaction } from "../db/transaction";
import { type Distribution, listDistributions } from "../funds/distributions";
import { fundByTicker } from "../funds/funds";
import { lockAllBooks } from "../ledger/locks";
import { loadPrices } from "../ledger/prices";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { restateMany } from "./restateMany";
import { type CorrectionSummary } from "./summary";

/** Every part is given anew, in dollars a share. All at zero, it is taken back. */
export interface DistributionCorrection extends DistributionRates {
    ticker: string;
    exDate: Day;
}

function describeRates({ income, shortGain, longGain }: DistributionRates): string {
    return `income $${new Big(income)}, short gain $${new Big(shortGain)}, long gain $${new Big(longGain)}`;
}

async function storeRates(
    tx: Services,
    { ticker, exDate, ...rates }: DistributionCorrection,
    by: StaffAction,
): Promise<Distribution> {
    await lockAllBooks(tx);
    const fund = await fundByTicker(tx, ticker);
    const paid = (await listDistributions(tx)).find(
        (each) => each.fundId === fund.id && each.exDate === exDate && each.paidAt,
    );
    if (!paid) {
        const message = `${fund.ticker} has no fully paid distribution on ${exDate}. Finish its close, or withdraw it.`;
        refuse({ code: "not_paid", message });
    }
    const nav = (await loadPrices(tx, [fund.id], exDate, exDate)).navOf(fund.id, exDate);
    const total = sum([rates.income, rates.shortGain, rates.longGain]);
    if (nav && total.gte(nav)) {
        refuse({
            code: "too_large",
            message: `$${total} a share is more than a share of ${fund.ticker} is worth.`,
        });
    }

    await tx.db.updateTable("distributions").set(rates).where("id", "=", paid.id).execute();
    await recordStaffAction(tx, by, {
        detail: `Corrected the ${exDate} distribution of ${fund.ticker} from ${describeRates(paid)} to ${describeRates(rates)}.`,
    });
    return paid;
}

export async function correctDistribution(
    services: Services,
    correction: DistributionCorrection,
    by: StaffAction,
    onProgress?: Progress,
): Promise<CorrectionSummary> {
    const { fundId, fundName, exDate } = await inTransaction(services, (tx) =>
        storeRates(tx, correction, by),
    );
    const holders = sql`
        select user_id, account_id, fund_id
        from positions join accounts on accounts.id = account_id
        where fund_id = ${fundId} and opened_on <= ${exDate}`;
    const reason = `The distribution of ${fundName} for ${formatDay(exDate)} was corrected.`;
    return restateMany(services, holders, { from: exDate, reason }, onProgress);
}
