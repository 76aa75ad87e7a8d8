// The one way to change the past. A caller first puts the facts right (a NAV, an order, a fee);
// restating then replays the positions, rebooks what differs, and sees to all that hangs on it.

import { unique } from "../../rules/collections";
import { formatDay } from "../../rules/format";
import { reissueDocuments } from "../documents/reissue";
import { squareCash } from "../ledger/cash";
import { announceDividends } from "../ledger/dividends";
import { outcomesOf, rejectUnfilled, saveFills } from "../ledger/orders";
import { type Rebooking, rebook } from "../ledger/rebook";
import { recordEvents } from "../messages/events";
import { type Services } from "../services";
import { type ReplayScope, replayPositions } from "./replay";
import { type CorrectionSummary, NOTHING_CORRECTED, summarise } from "./summary";

/** Restating holds each position's whole history in memory, so it goes in smaller chunks. */
export const RESTATING_CHUNK_SIZE = 100;

export interface Restatement extends ReplayScope {
    /** A sentence for the owner, shown beside each corrected transaction. */
    reason: string;
}

async function tellOwners(
    tx: Services,
    rebookings: readonly Rebooking[],
    { from, reason }: Restatement,
): Promise<void> {
    const newDividends = rebookings
        .flatMap(({ additions }) => additions)
        .filter((entry) => entry.kind === "dividend" && !entry.replacesId);
    await announceDividends(
        tx,
        rebookings.map(({ position }) => position),
        newDividends,
    );

    const corrected = rebookings.filter(({ reversals }) => reversals.length > 0);
    await recordEvents(
        tx,
        unique(corrected.map(({ position }) => position.userId)).map((userId) => ({
            userId,
            category: "transaction",
            detail: `${reason} Your balance and your history from ${formatDay(from)} now reflect this.`,
            mailSubject: "We corrected your account",
        })),
    );
}

/** The caller holds the owners' locks. Restating what is already right changes nothing. */
export async function restate(tx: Services, restatement: Restatement): Promise<CorrectionSummary> {
    if (restatement.holdings.length === 0) return NOTHING_CORRECTED;
    const { replays, orders, navOf } = await replayPositions(tx, restatement);
    const rebookings = await rebook(tx, replays, restatement.reason);
    const changed = rebookings.flatMap(({ position, reversals, additions }) =>
        [...reversals, ...additions].map((entry) => ({ ...entry, accountId: position.accountId })),
    );

    const changedSources = new Set(changed.map((entry) => entry.sourceId));
    const { filled, unfilled } = outcomesOf(
        orders.filter((order) => order.status === "submitted" || changedSources.has(order.id)),
        replays.flatMap((replay) => replay.replayed),
    );
    await saveFills(tx, filled);
    await rejectUnfilled(tx, unfilled, navOf);
    const cash = await squareCash(tx, changed);
    await tellOwners(tx, rebookings, restatement);

    const accountIds = unique(changed.map((entry) => entry.accountId));
    const documents = await reissueDocuments(
        tx,
        accountIds.map((accountId) => ({ accountId, from: restatement.from })),
    );
    return summarise(tx, rebookings, { ...cash, documents });
}
