// Posting a new day to positions whose books end before it. The cost follows the day's entries and
// the lots that they sell, whatever the length of a position's history.

import Big from "big.js";
import { type BasisBook, type Gain, type Lot, type Movement } from "../../rules/basis/book";
import { applyMovement } from "../../rules/basis/movements";
import { groupBy } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { type Shares, sum, toShares } from "../../rules/money";
import { choicesOn } from "../../rules/pricing/elections";
import { type Entry } from "../../rules/pricing/entry";
import { type Services } from "../services";
import { insertGains, loadOpenLosses, removeGains } from "./gains";
import { insertLots, loadLots, removeLots } from "./lots";
import { type Position, type PositionChange, positionKey, savePositions } from "./positions";
import { appendTransactions, withId } from "./transactions";

export function bookOf(position: Position, lots: Lot[] = [], gains: Gain[] = []): BasisBook {
    const { isTaxable, bookedMethod, shares, costBasis } = position;
    return { isTaxable, method: bookedMethod, shares, costBasis, lots, gains };
}

/** Applies each movement under the method that the owner had elected for its date. */
export function bookAfter(
    book: BasisBook,
    position: Position,
    movements: readonly Movement[],
): BasisBook {
    for (const movement of movements) {
        applyMovement(book, movement, choicesOn(movement.date, position.elections).basisMethod);
    }
    return book;
}

/** Writes the books' lots and gains. The caller has removed the rows that they stand for. */
export async function saveBooks(tx: Services, changes: readonly PositionChange[]): Promise<void> {
    await savePositions(tx, changes);
    await insertGains(tx, changes);
    await insertLots(
        tx,
        changes.map(({ position, book }) => ({ positionId: position.id, lots: book.lots })),
    );
}

/** Sales reach as many shares as they take. A change of method reaches every lot. */
export function sharesReached(
    position: Position,
    day: Day,
    movements: readonly Movement[],
): Shares {
    const changesMethod = choicesOn(day, position.elections).basisMethod !== position.bookedMethod;
    if (changesMethod) return position.shares;
    const sold = movements.map(({ shares }) => new Big(shares)).filter((shares) => shares.lt(0));
    return toShares(sum(sold).abs());
}

export async function postEntries(
    tx: Services,
    day: Day,
    positions: readonly Position[],
    priced: readonly Entry[],
): Promise<void> {
    const booked = priced.map(withId);
    const entriesOf = groupBy(booked, (entry) => entry.positionKey);
    const postings = positions.flatMap((position) => {
        const entries = entriesOf.get(position.key);
        return entries ? { position, entries } : [];
    });

    const reaches = postings.map(({ position, entries }) => ({
        positionId: position.id,
        shares: sharesReached(position, day, entries),
    }));
    const lots = await loadLots(
        tx,
        day,
        reaches.filter(({ shares }) => new Big(shares).gt(0)),
    );
    const losses = await loadOpenLosses(
        tx,
        day,
        postings.map(({ position }) => position),
    );
    const lotsOf = groupBy(lots, (lot) => lot.positionId);
    const lossesOf = groupBy(losses, positionKey);
    const changes = postings.map(({ position, entries }) => {
        const before = bookOf(position, lotsOf.get(position.id), lossesOf.get(position.key));
        return { position, entries, book: bookAfter(before, position, entries) };
    });

    await appendTransactions(tx, positions, booked);
    await removeLots(tx, lots);
    await removeGains(tx, losses);
    await saveBooks(tx, changes);
}
