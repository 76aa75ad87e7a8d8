// Makes a position's books agree with a replay of its days: what differs is reversed and booked
// again, the two linked, and the lots and gains are built anew from what then stands.

import { emptyBook } from "../../rules/basis/book";
import { keyBy } from "../../rules/collections";
import { type Entry } from "../../rules/pricing/entry";
import { type Services } from "../services";
import { removeAllGains } from "./gains";
import { removeAllLots } from "./lots";
import { type Position, type PositionChange } from "./positions";
import { bookAfter, saveBooks } from "./post";
import { type BookedEntry, appendTransactions, reversalOf, withId } from "./transactions";

export interface Replay {
    position: Position;
    /** What stands from before the replayed days. */
    kept: readonly BookedEntry[];
    /** What stands for the replayed days, and what should. */
    standing: readonly BookedEntry[];
    replayed: readonly Entry[];
}

export interface Rebooking extends PositionChange {
    reversals: BookedEntry[];
    /** The entries that are new, whether or not they replace one. */
    additions: BookedEntry[];
}

const FIGURES = ["date", "shares", "amount", "price", "withheld", "shortGain", "longGain"] as const;

function compare({ position, kept, standing, replayed }: Replay): Rebooking {
    const standingFor = keyBy(standing, (entry) => entry.sourceId);
    const entries = replayed.map((entry) => {
        const earlier = standingFor.get(entry.sourceId);
        const isSame = earlier && FIGURES.every((figure) => earlier[figure] === entry[figure]);
        return isSame ? earlier : { ...withId(entry), replacesId: earlier?.id };
    });
    const stillStanding = new Set(entries);
    return {
        position,
        entries,
        book: bookAfter(emptyBook(position.isTaxable), position, [...kept, ...entries]),
        reversals: standing.filter((entry) => !stillStanding.has(entry)).map(reversalOf),
        additions: entries.filter((entry) => entry !== standingFor.get(entry.sourceId)),
    };
}

/** An entry that is merely late needs no explanation in the owner's history. */
function explained(entry: BookedEntry, note: string): BookedEntry {
    const needsNote = entry.reversesId || entry.replacesId || entry.kind === "fee";
    return needsNote ? { ...entry, note } : entry;
}

/** Returns the positions that changed. */
export async function rebook(
    tx: Services,
    replays: readonly Replay[],
    note: string,
): Promise<Rebooking[]> {
    const changes = replays
        .map(compare)
        .filter(({ reversals, additions }) => reversals.length + additions.length > 0);
    if (changes.length === 0) return [];

    const positions = changes.map((change) => change.position);
    const entries = changes.flatMap(({ reversals, additions }) => [...reversals, ...additions]);
    await appendTransactions(
        tx,
        positions,
        entries.map((entry) => explained(entry, note)),
    );
    await removeAllLots(
        tx,
        positions.map((position) => position.id),
    );
    await removeAllGains(tx, positions);
    await saveBooks(tx, changes);
    return changes;
}
