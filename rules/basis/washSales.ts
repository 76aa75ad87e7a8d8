// A loss is disallowed as far as other shares were bought within 30 days of the sale, before or
// after. The loss and the holding period move to those shares, each of which is used only once.

import Big from "big.js";
import { type Day, addDays, daysBetween } from "../days";
import { least, toDollars, toShares } from "../money";
import { portionOf } from "./apportion";
import { type BasisBook, type Gain, type Lot } from "./book";
import { splitLot } from "./lots";

const WASH_WINDOW_DAYS = 30;

/** The earliest purchase that can wash a sale on `day`, and the earliest sale a purchase can. */
export function washWindowStart(day: Day): Day {
    return addDays(day, -WASH_WINDOW_DAYS);
}

/** Moves as much of the loss onto the lot as it has shares for, and returns what the lot becomes. */
function moveLoss(book: BasisBook, loss: Gain, lot: Lot): Lot[] {
    const shares = least(loss.washableShares, lot.shares);
    const lossLeft = new Big(loss.basis).minus(loss.proceeds).minus(loss.washDisallowed);
    const disallowed = new Big(portionOf(lossLeft, shares, loss.washableShares));
    loss.washDisallowed = toDollars(disallowed.plus(loss.washDisallowed));
    loss.washableShares = toShares(new Big(loss.washableShares).minus(shares));
    book.costBasis = toDollars(disallowed.plus(book.costBasis));

    const [matched, ...rest] = splitLot(lot, shares);
    const replacement: Lot = {
        ...matched,
        basis: toDollars(disallowed.plus(matched.basis)),
        holdingFrom: addDays(lot.acquired, -daysBetween(loss.holdingFrom, loss.date)),
        isReplacement: true,
    };
    return [replacement, ...rest];
}

/** Matches a loss to the lots from `firstIndex` on that `canReplace` it, in purchase order. */
function wash(
    book: BasisBook,
    loss: Gain,
    firstIndex: number,
    canReplace: (lot: Lot) => boolean,
): void {
    const washed = book.lots
        .splice(firstIndex)
        .flatMap((lot) => (isWashable(loss) && canReplace(lot) ? moveLoss(book, loss, lot) : lot));
    book.lots.push(...washed);
}

function isWashable(gain: Gain): boolean {
    return new Big(gain.washableShares).gt(0);
}

/** After a sale from `soldLot`. What is left of that same purchase replaces nothing. */
export function washAgainstRecentLots(book: BasisBook, gain: Gain, soldLot: Lot): void {
    if (!isWashable(gain)) return;
    const windowStart = washWindowStart(gain.date);
    const firstRecent = book.lots.findLastIndex((lot) => lot.acquired < windowStart) + 1;
    wash(
        book,
        gain,
        firstRecent,
        (lot) => !lot.isReplacement && lot.purchaseId !== soldLot.purchaseId,
    );
}

/** After a purchase on `day`, whose lot is the book's newest. */
export function washRecentLosses(book: BasisBook, day: Day): void {
    if (book.gains.length === 0) return;
    const windowStart = washWindowStart(day);
    const firstRecent = book.gains.findLastIndex((gain) => gain.date < windowStart) + 1;
    const newestLot = book.lots.length - 1;
    for (const loss of book.gains.slice(firstRecent).filter(isWashable)) {
        wash(book, loss, newestLot, (lot) => !lot.isReplacement);
    }
}
