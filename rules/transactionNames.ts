// What a transaction is called, alike in the history, statements and exports.

import { type Dollars, type Shares } from "./money";
import { type TransactionKind } from "./terms";

export const TRANSACTION_KIND_NAMES: Record<TransactionKind, string> = {
    purchase: "Purchase",
    redemption: "Sale",
    exchange_in: "Exchange in",
    exchange_out: "Exchange out",
    dividend: "Dividend",
    fee: "Fee",
};

export interface TransactionFacts {
    kind: TransactionKind;
    shares: Shares;
    amount: Dollars;
    /** The part of a dividend's amount that is not income. */
    capitalGain: Dollars;
    orderId: string | null;
    isPlanRun: boolean;
}

function distributionTitle({ shares, amount, capitalGain }: TransactionFacts): string {
    const fate = Number(shares) === 0 ? "paid in cash" : "reinvested";
    if (Number(capitalGain) === 0) return `Dividend ${fate}`;
    return `${capitalGain === amount ? "Capital gain" : "Dividend and gains"} ${fate}`;
}

export function transactionTitle(facts: TransactionFacts): string {
    if (facts.kind === "dividend") return distributionTitle(facts);
    if (facts.kind === "purchase" && facts.orderId === null) return "Shares transferred in";
    if (!facts.isPlanRun) return TRANSACTION_KIND_NAMES[facts.kind];
    return facts.kind === "purchase" ? "Automatic purchase" : "Systematic withdrawal";
}
