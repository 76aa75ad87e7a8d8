// What declaring some distributions comes to, so that a mistyped rate is seen before it is paid.

import { sql } from "kysely";
import { type Dollars, type Nav, sum, valueOf } from "../../rules/money";
import { type Progress } from "../db/batches";
import {
    type Distribution,
    type DistributionEntry,
    listDistributions,
    loadDistributions,
    type LoadedDistributions,
} from "../funds/distributions";
import { type StaffAction } from "../messages/staffActions";
import { type Services } from "../services";
import { measureFund } from "./fundRecords";

export interface MeasuredDistribution extends Distribution {
    /** Its parts together, as a fraction of the NAV nearest before its ex-date. */
    shareOfNav: string | null;
    /** Exact when it is paid at once, and otherwise by the shares held now. */
    total: Dollars;
    isPaidAtOnce: boolean;
}

export interface MeasuredLoad extends LoadedDistributions {
    /** Those that are new, oldest first. */
    distributions: MeasuredDistribution[];
}

async function measure(
    services: Services,
    distribution: Distribution,
): Promise<MeasuredDistribution> {
    const { id, fundId, exDate, income, shortGain, longGain } = distribution;
    const perShare = sum([income, shortGain, longGain]);
    const { nav, paid } = await services.db
        .selectNoFrom([
            sql<Nav | null>`(
                select nav from navs where fund_id = ${fundId} and date <= ${exDate}
                order by date desc limit 1
            )`.as("nav"),
            sql<Dollars>`(
                select coalesce(sum(amount), 0) from transactions where distribution_id = ${id}
            )`.as("paid"),
        ])
        .executeTakeFirstOrThrow();
    const isPaidAtOnce = distribution.paidAt !== null;
    const total = isPaidAtOnce
        ? paid
        : valueOf((await measureFund(services, fundId)).shares, perShare);
    return {
        ...distribution,
        shareOfNav: nav && perShare.div(nav).toFixed(6),
        total,
        isPaidAtOnce,
    };
}

/** Loads the entries, and says what each new one comes to. */
export async function loadAndMeasure(
    services: Services,
    entries: readonly DistributionEntry[],
    by: StaffAction,
    onProgress?: Progress,
): Promise<MeasuredLoad> {
    const knownIds = new Set((await listDistributions(services)).map(({ id }) => id));
    const loaded = await loadDistributions(services, entries, by, onProgress);
    const distributions: MeasuredDistribution[] = [];
    for (const each of (await listDistributions(services)).reverse()) {
        if (!knownIds.has(each.id)) distributions.push(await measure(services, each));
    }
    return { ...loaded, distributions };
}
