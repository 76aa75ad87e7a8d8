// How each transaction changes a basis book. The book is changed in place, so replaying a long
// history costs no more than booking it did.

import Big from "big.js";
import { sum, toDollars, toShares } from "../money";
import { type BasisMethod } from "../terms";
import { apportion } from "./apportion";
import { type BasisBook, type Gain, type Lot, type Movement } from "./book";
import { termOf } from "./holdingPeriod";
import { averageBasis, spreadBasis, takeOldest } from "./lots";
import { washAgainstRecentLots, washRecentLosses } from "./washSales";

/** Shares already held under average cost keep the averaged basis for good. */
function changeMethod(book: BasisBook, method: BasisMethod): void {
    if (book.method === "average") book.lots = spreadBasis(book.costBasis, book.lots);
    book.method = method;
}

function lotOf(purchase: Movement): Lot {
    return {
        purchaseId: purchase.id,
        acquired: purchase.date,
        holdingFrom: purchase.date,
        shares: purchase.shares,
        basis: purchase.amount,
        isReplacement: false,
    };
}

function acquire(book: BasisBook, purchase: Movement): void {
    book.lots.push(lotOf(purchase));
    book.shares = toShares(new Big(book.shares).plus(purchase.shares));
    book.costBasis = toDollars(new Big(book.costBasis).plus(purchase.amount));
    washRecentLosses(book, purchase.date);
}

function dispose(book: BasisBook, sale: Movement): void {
    const shares = toShares(new Big(sale.shares).abs());
    const taken = takeOldest(book.lots, shares);
    const sold = book.method === "fifo" ? taken : spreadBasis(averageBasis(book, shares), taken);
    book.shares = toShares(new Big(book.shares).minus(shares));
    book.costBasis = toDollars(new Big(book.costBasis).minus(basisOf(sold)));
    if (book.isTaxable) realizeGains(book, sale, sold);
}

function basisOf(lots: readonly Lot[]): Big {
    return sum(lots.map((lot) => lot.basis));
}

function realizeGains(book: BasisBook, sale: Movement, sold: readonly Lot[]): void {
    const allProceeds = toDollars(new Big(sale.amount).abs());
    // At average cost every share gains or loses alike, so a lone cent of rounding is no loss.
    const canLose = book.method === "fifo" || basisOf(sold).gt(allProceeds);
    for (const [lot, proceeds] of apportion(allProceeds, sold)) {
        const isLoss = canLose && new Big(lot.basis).gt(proceeds);
        const gain: Gain = {
            transactionId: sale.id,
            date: sale.date,
            acquired: lot.acquired,
            holdingFrom: lot.holdingFrom,
            term: termOf(lot.holdingFrom, sale.date),
            shares: lot.shares,
            proceeds,
            basis: lot.basis,
            washDisallowed: "0.00",
            washableShares: isLoss ? lot.shares : "0.0000",
        };
        book.gains.push(gain);
        washAgainstRecentLots(book, gain, lot);
    }
}

/** Books one transaction under the method in force on its date. */
export function applyMovement(book: BasisBook, movement: Movement, method: BasisMethod): void {
    const direction = new Big(movement.shares).cmp(0);
    if (direction === 0) return;
    if (method !== book.method) changeMethod(book, method);
    if (direction > 0) acquire(book, movement);
    else dispose(book, movement);
}
