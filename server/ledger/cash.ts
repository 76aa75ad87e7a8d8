// Bringing payments into line with the books, when an order settles and again after a correction.
// What has not been sent is replaced. Cash paid short is paid. Cash overpaid goes to staff, since
// we have no authority to debit it.

import Big from "big.js";
import { type Insertable, sql } from "kysely";
import { nextBankDay } from "../../rules/calendar";
import { formatDay, formatDollars } from "../../rules/format";
import { type Dollars, sum, toDollars } from "../../rules/money";
import { insertMany } from "../db/batches";
import { type DB } from "../db/tables";
import { type Services } from "../services";
import { type AccountDay, type CashRecord, type CashSource, loadCashSources } from "./cashSources";

/** What must still move for a source, once its pending records are withdrawn. */
interface Balance {
    source: CashSource;
    cash: Big;
    /** Some money has already moved, and this is the difference. */
    isDifference: boolean;
}

export interface CashDifferences {
    cashOwed: Dollars;
    cashOverpaid: Dollars;
}

function cashOf(records: readonly CashRecord[]): Big {
    return sum(records.map((record) => record.cash));
}

function isSquare({ records, cash, transactionIds }: CashSource): boolean {
    const isStale = (record: CashRecord): boolean =>
        record.isPending && record.transactionId !== transactionIds.at(-1);
    return cashOf(records).eq(cash) && !records.some(isStale);
}

function balanceOf(source: CashSource): Balance {
    const moved = source.records.filter((record) => !record.isPending);
    const cash = new Big(source.cash).minus(cashOf(moved));
    return { source, cash, isDifference: moved.length > 0 };
}

/** Null when staff must settle it by hand. */
function bankFor({ source, cash, isDifference }: Balance): string | null {
    const isOverpaid = isDifference && cash.lt(0);
    // An order keeps the bank that it was placed with, but a later difference does not.
    const hasLostItsBank = source.isBankRemoved && isDifference;
    return isOverpaid || hasLostItsBank ? null : source.bankLinkId;
}

function paymentFor(
    balance: Balance,
    bankLinkId: string,
    createdAt: string,
): Insertable<DB["payments"]> {
    const { source, cash, isDifference } = balance;
    return {
        userId: source.userId,
        bankLinkId,
        direction: cash.gt(0) ? "credit" : "debit",
        purpose: isDifference ? "correction" : source.kind,
        amount: toDollars(cash.abs()),
        transactionId: source.transactionIds.at(-1),
        orderId: source.orderId,
        dueOn: source.payDate ?? nextBankDay(source.date),
        createdAt,
    };
}

function staffItemFor({ source, cash }: Balance, createdAt: string): Insertable<DB["staffItems"]> {
    const amount = toDollars(cash.abs());
    const subject = source.orderNo
        ? `order ${source.orderNo}`
        : `the dividend of ${formatDay(source.date)}`;
    return {
        kind: cash.gt(0) ? "unpaid" : "overpaid",
        detail: cash.gt(0)
            ? `We owe ${formatDollars(amount)} on ${subject}, and have no verified bank to pay it to.`
            : `After a correction, the shareholder owes ${formatDollars(amount)} on ${subject}.`,
        userId: source.userId,
        transactionId: source.transactionIds.at(-1),
        amount,
        createdAt,
    };
}

async function withdrawPending(tx: Services, sources: readonly CashSource[]): Promise<void> {
    const pending = sources.flatMap(({ records }) => records.filter((record) => record.isPending));
    if (pending.length === 0) return;
    const ids = pending.map((record) => record.id);
    await sql`update payments set status = 'cancelled' where id = any(${ids})`.execute(tx.db);
    await sql`delete from staff_items where id = any(${ids})`.execute(tx.db);
}

async function settleBalances(tx: Services, balances: readonly Balance[]): Promise<void> {
    const createdAt = tx.clock.now().toISOString();
    const payments: Insertable<DB["payments"]>[] = [];
    const staffItems: Insertable<DB["staffItems"]>[] = [];
    for (const balance of balances) {
        const bankLinkId = bankFor(balance);
        if (bankLinkId) payments.push(paymentFor(balance, bankLinkId, createdAt));
        else staffItems.push(staffItemFor(balance, createdAt));
    }
    await insertMany(tx.db, "payments", payments);
    await insertMany(tx.db, "staffItems", staffItems);
}

/** Orders that are priced but not yet settled are left alone. Running it again changes nothing. */
export async function squareCash(
    tx: Services,
    days: readonly AccountDay[],
): Promise<CashDifferences> {
    const sources = days.length > 0 ? await loadCashSources(tx, days) : [];
    const unsquared = sources.filter((source) => !isSquare(source));
    const balances = unsquared.map(balanceOf).filter(({ cash }) => !cash.eq(0));
    await withdrawPending(tx, unsquared);
    await settleBalances(tx, balances);

    const differences = balances.filter(({ isDifference }) => isDifference).map(({ cash }) => cash);
    return {
        cashOwed: toDollars(sum(differences.filter((cash) => cash.gt(0)))),
        cashOverpaid: toDollars(sum(differences.filter((cash) => cash.lt(0))).abs()),
    };
}
