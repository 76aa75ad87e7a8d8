// Loading NAVs: all of a file or none of it. A NAV already loaded changes only by a correction.

import { mustGet, unique } from "../../rules/collections";
import { formatCount, formatSignedPercent } from "../../rules/format";
import { chunksOf, insertMany } from "../db/batches";
import { takeTurn } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { reissueForPrices } from "../documents/reissue";
import { refuseFile } from "../files/faults";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { type Services } from "../services";
import { fundIdsByTicker } from "./funds";
import { refreshLatestNavs } from "./latestNavs";
import { checkEntries, type LargeMove, type NavEntry, navMove } from "./navChecks";

export interface NavLoad {
    entries: readonly NavEntry[];
    /** Without it, a move over 5% is refused with the code `large_move`. */
    acceptMoves?: boolean;
}

export interface LoadedNavs {
    added: number;
    alreadyLoaded: number;
}

function describeMove({ place, ticker, day, before, after }: LargeMove): string {
    const move = formatSignedPercent(navMove(before, after), 2);
    return (
        `${place}: ${ticker} moves ${move} on ${day}, from ${before} to ${after}. ` +
        "A move over 5% must be accepted (--accept-moves)."
    );
}

function describeLoad(entries: readonly NavEntry[]): string {
    const days = unique(entries.map(({ day }) => day)).sort();
    if (days.length === 1) {
        return `Loaded NAVs for ${days[0]}: ${entries.map(({ ticker, nav }) => `${ticker} ${nav}`).join(", ")}`;
    }
    const tickers = unique(entries.map(({ ticker }) => ticker)).join(", ");
    return `Loaded ${formatCount(entries.length, "NAV")} of ${tickers}, ${days[0]} to ${days.at(-1)}`;
}

export function loadNavs(services: Services, load: NavLoad, by: StaffAction): Promise<LoadedNavs> {
    return inTransaction(services, async (tx) => {
        await takeTurn(tx, "navs");
        const { fresh, largeMoves } = await checkEntries(tx, load.entries);
        if (largeMoves.length > 0 && !load.acceptMoves) {
            refuseFile(largeMoves.map(describeMove), { code: "large_move" });
        }
        if (fresh.length > 0) {
            const fundIdOf = await fundIdsByTicker(tx);
            const prices = fresh.map(({ ticker, day, nav }) => ({
                fundId: mustGet(fundIdOf, ticker),
                day,
                nav,
            }));
            for (const chunk of chunksOf(prices)) {
                await insertMany(
                    tx.db,
                    "navs",
                    chunk.map(({ fundId, day, nav }) => ({ fundId, date: day, nav })),
                );
            }
            await refreshLatestNavs(tx, unique(prices.map(({ fundId }) => fundId)));
            await recordStaffAction(tx, by, {
                detail: `${describeLoad(fresh)}${largeMoves.length > 0 ? ", accepting moves over 5%" : ""}.`,
            });
            await reissueForPrices(tx, prices);
        }
        return { added: fresh.length, alreadyLoaded: load.entries.length - fresh.length };
    });
}
