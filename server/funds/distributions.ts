// Declaring distributions. The close pays them; one whose ex-date is already closed is paid at once.

import Big from "big.js";
import { isBusinessDay } from "../../rules/calendar";
import { mustGet } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { formatCount } from "../../rules/format";
import { sum } from "../../rules/money";
import { type Checked, invalid, valid } from "../../rules/refusal";
import { loadClosures } from "../calendar/calendar";
import { payLateDistributions } from "../corrections/lateDistributions";
import { addSummaries, type CorrectionSummary, NOTHING_CORRECTED } from "../corrections/summary";
import { insertMany, type Progress } from "../db/batches";
import { takeTurn } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { refuseFile } from "../files/faults";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { fundByTicker, fundIdsByTicker } from "./funds";

/** Amounts are dollars a share. */
interface Terms {
    ticker: string;
    exDate: Day;
    payDate: Day;
    income: string;
    shortGain: string;
    longGain: string;
}

export interface DistributionEntry extends Terms {
    /** Where it came from, for messages. */
    place: string;
}

export interface Distribution extends Terms {
    id: string;
    fundId: string;
    fundName: string;
    paidAt: Date | null;
}

export interface LoadedDistributions {
    added: number;
    alreadyLoaded: number;
    /** What paying those for closed days changed. */
    corrected: CorrectionSummary;
}

const PARTS = ["income", "shortGain", "longGain"] as const;
const PLACES_KEPT = 9;

export function checkPerShare(text: string): Checked<string> {
    const amount = text.trim().replace(/^\$/, "");
    return /^(\d{1,6}|\d{0,6}\.\d{1,9})$/.test(amount)
        ? valid(amount)
        : invalid("Enter dollars a share, like 0.4500.");
}

/** Newest first. */
export function listDistributions(services: Services): Promise<Distribution[]> {
    return services.db
        .selectFrom("distributions")
        .innerJoin("funds", "funds.id", "distributions.fundId")
        .selectAll("distributions")
        .select(["funds.ticker", "funds.name as fundName"])
        .orderBy("exDate", "desc")
        .orderBy("funds.name")
        .execute();
}

function keyOf({ ticker, exDate }: Terms): string {
    return `${ticker} ${exDate}`;
}

function haveSameTerms(first: Terms, second: Terms): boolean {
    return (
        first.payDate === second.payDate &&
        PARTS.every((part) =>
            new Big(first[part]).round(PLACES_KEPT).eq(new Big(second[part]).round(PLACES_KEPT)),
        )
    );
}

/** Each fund's highest NAV, by ticker; a fund with none yet gets the highest that can be stored. */
async function highestNavs(tx: Services): Promise<Map<string, string>> {
    const rows = await tx.db
        .selectFrom("funds")
        .leftJoin("navs", "navs.fundId", "funds.id")
        .select(({ fn }) => ["ticker", fn.max("navs.nav").as("highest")])
        .groupBy("ticker")
        .execute();
    return new Map(rows.map(({ ticker, highest }) => [ticker, highest ?? "999999"]));
}

function faultIn(
    entry: Terms,
    highestNav: string | undefined,
    closures: ReadonlySet<Day>,
): string | undefined {
    const total = sum(PARTS.map((part) => entry[part]));
    if (!highestNav) return `There is no fund ${entry.ticker}.`;
    if (!isBusinessDay(entry.exDate, closures))
        return `The exchange is closed on the ex-date, ${entry.exDate}.`;
    if (entry.payDate < entry.exDate)
        return `The pay date, ${entry.payDate}, is before the ex-date.`;
    if (total.eq(0)) return "It pays nothing.";
    if (total.gte(highestNav))
        return `$${total} a share is more than a share of ${entry.ticker} is worth.`;
    return undefined;
}

async function newEntries(
    tx: Services,
    entries: readonly DistributionEntry[],
): Promise<DistributionEntry[]> {
    const closures = await loadClosures(tx);
    const highestNavOf = await highestNavs(tx);
    const known = new Map<string, Terms>(
        (await listDistributions(tx)).map((stored) => [keyOf(stored), stored]),
    );

    const fresh: DistributionEntry[] = [];
    const faults: string[] = [];
    for (const entry of entries) {
        const twin = known.get(keyOf(entry));
        const fault = faultIn(entry, highestNavOf.get(entry.ticker), closures);
        if (fault) faults.push(`${entry.place}: ${fault}`);
        else if (!twin) {
            known.set(keyOf(entry), entry);
            fresh.push(entry);
        } else if (!haveSameTerms(twin, entry)) {
            faults.push(
                `${entry.place}: ${entry.ticker} already has another distribution on ${entry.exDate}.`,
            );
        }
    }
    if (faults.length > 0) refuseFile(faults);
    return fresh;
}

export async function loadDistributions(
    services: Services,
    entries: readonly DistributionEntry[],
    by: StaffAction,
    onProgress?: Progress,
): Promise<LoadedDistributions> {
    const fundIdOf = await fundIdsByTicker(services);
    const tickers = new Set(entries.map(({ ticker }) => ticker));
    const added = await inTransaction(services, async (tx) => {
        await takeTurn(tx, "distributions");
        const fresh = await newEntries(tx, entries);
        if (fresh.length === 0) return 0;
        await insertMany(
            tx.db,
            "distributions",
            fresh.map(({ place, ticker, ...terms }) => ({
                ...terms,
                fundId: mustGet(fundIdOf, ticker),
            })),
        );
        await recordStaffAction(tx, by, {
            detail: `Loaded ${formatCount(fresh.length, "distribution")} of ${[...tickers].join(", ")}.`,
        });
        return fresh.length;
    });
    let corrected = NOTHING_CORRECTED;
    for (const ticker of tickers) {
        const paid = await payLateDistributions(services, mustGet(fundIdOf, ticker), onProgress);
        corrected = addSummaries(corrected, paid);
    }
    return { added, alreadyLoaded: entries.length - added, corrected };
}

/** Takes back one loaded by mistake, as long as nobody has been paid it. */
export function withdrawDistribution(
    services: Services,
    { ticker, exDate }: Pick<Terms, "ticker" | "exDate">,
    by: StaffAction,
): Promise<void> {
    return inTransaction(services, async (tx) => {
        const fund = await fundByTicker(tx, ticker);
        const { numDeletedRows } = await tx.db
            .deleteFrom("distributions")
            .where("fundId", "=", fund.id)
            .where("exDate", "=", exDate)
            .where(({ not, exists, selectFrom }) =>
                not(
                    exists(
                        selectFrom("transactions").whereRef(
                            "distributionId",
                            "=",
                            "distributions.id",
                        ),
                    ),
                ),
            )
            .executeTakeFirstOrThrow();
        if (numDeletedRows === 0n) {
            refuse({
                code: "not_withdrawable",
                message: `${fund.ticker} has no unpaid distribution on ${exDate}.`,
            });
        }
        await recordStaffAction(tx, by, {
            detail: `Withdrew the ${exDate} distribution of ${fund.ticker}.`,
        });
    });
}
