// What declaring some distributions would come to, so that a mistyped rate is seen before it is paid.
import { sql } from "kysely";
import { type Dollars, type Nav, sum, valueOf } from "../../rules/money";
import { preview } from "../db/transaction";
import {
    type Distribution,
    type DistributionEntry,
    listDistributions,
    loadDistributions,
    type LoadedDistributions,
} from "../funds/distributions";
import { isClosedDay } from "../ledger/closedDays";
import { type StaffAction } from "../messages/staffActions";
import { type Services } from "../services";
import { measureFund } from "./fundRecords";

export interface PreviewedDistribution extends Distribution {
    /** Its parts together, as a fraction of the NAV nearest before its ex-date. */
    shareOfNav: string | null;
    /** Exact when it is paid at once, and otherwise by the shares held now. */
    total: Dollars;
    isPaidAtOnce: boolean;
}

export interface DistributionPreview extends LoadedDistributions {
    /** Those that are new, oldest first. */
    distributions: PreviewedDistribution[];
}

async function measure(tx: Services, distribution: Distribution): Promise<PreviewedDistribution> {
    const { id, fundId, exDate, income, shortGain, longGain } = distribution;
    const perShare = sum([income, shortGain, longGain]);
    const { nav, paid } = await tx.db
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
    const isPaidAtOnce = await isClosedDay(tx, exDate);
    const total = isPaidAtOnce ? paid : valueOf((await measureFund(tx, fundId)).shares, perShare);
    return {
        ...distribution,
        shareOfNav: nav && perShare.div(nav).toFixed(6),
        total,
        isPaidAtOnce,
    };
}

export function previewDistributions(
    services: Services,
    entries: readonly DistributionEntry[],
    by: StaffAction,
): Promise<DistributionPreview> {
    return preview(services, async (tx) => {
        const knownIds = new Set((await listDistributions(tx)).map(({ id }) => id));
        const loaded = await loadDistributions(tx, entries, by);
        const distributions: PreviewedDistribution[] = [];
        for (const each of (await listDistributions(tx)).reverse()) {
            if (!knownIds.has(each.id)) distributions.push(await measure(tx, each));
        }
        return { ...loaded, distributions };
    });
}
