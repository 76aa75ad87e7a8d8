// Transactions in OFX's terms, where TOTAL is the owner's cash: negative when shares are bought.
// Importers skip a FITID that they have seen, so each is made from the transaction's own id.

import Big from "big.js";
import { type Dollars, ZERO, toDollars, toShares } from "../../rules/money";
import { type HistoryEntry } from "../history/listTransactions";
import { type Elements, ofxDay, securityId } from "./ofxMarkup";

const LONGEST_MEMO = 255;

function heading(entry: HistoryEntry, ticker: string, fitId: string = entry.id): Elements {
    const title = entry.correction === "reversal" ? `Reversal: ${entry.title}` : entry.title;
    const memo = entry.note ? `${title}. ${entry.note}` : title;
    return {
        INVTRAN: { FITID: fitId, DTTRADE: ofxDay(entry.date), MEMO: memo.slice(0, LONGEST_MEMO) },
        SECID: securityId(ticker),
    };
}

/** A reversal is the opposite trade, which also puts right a copy imported before it. */
function trade(entry: HistoryEntry, ticker: string): Elements {
    const priced = { ...heading(entry, ticker), UNITS: entry.shares, UNITPRICE: entry.price };
    const gross = new Big(entry.amount).neg();
    const isFee = entry.kind === "fee";
    const cash = {
        TOTAL: toDollars(isFee ? 0 : gross.minus(entry.withheld)),
        SUBACCTSEC: "CASH",
        SUBACCTFUND: "CASH",
    };
    const isBuy = Number(entry.shares) > 0 || gross.lt(0);
    if (isBuy) return { BUYMF: { INVBUY: { ...priced, ...cash }, BUYTYPE: "BUY" } };
    const deductions = {
        FEES: isFee ? toDollars(gross) : undefined,
        WITHHOLDING: Number(entry.withheld) > 0 ? entry.withheld : undefined,
    };
    return { SELLMF: { INVSELL: { ...priced, ...deductions, ...cash }, SELLTYPE: "SELL" } };
}

function incomeParts({ amount, capitalGain, longGain }: HistoryEntry): [string, Dollars][] {
    return Object.entries({
        DIV: toDollars(new Big(amount).minus(capitalGain)),
        CGSHORT: toDollars(new Big(capitalGain).minus(longGain)),
        CGLONG: longGain,
    }).filter(([, part]) => Number(part) !== 0);
}

function cashDistribution(entry: HistoryEntry, ticker: string): Elements[] {
    return incomeParts(entry).map(([incomeType, amount]) => ({
        ...heading(entry, ticker, `${entry.id}-${incomeType}`),
        INCOMETYPE: incomeType,
        TOTAL: amount,
        SUBACCTSEC: "CASH",
        SUBACCTFUND: "CASH",
    }));
}

/** Rounding the running total keeps the parts' shares equal to the whole. */
function reinvestment(entry: HistoryEntry, ticker: string): Elements[] {
    const sharesBoughtBy = (dollars: Big): Big =>
        new Big(toShares(dollars.times(entry.shares).div(entry.amount)));
    let spent = ZERO;
    return incomeParts(entry).map(([incomeType, amount]) => {
        const sharesBefore = sharesBoughtBy(spent);
        spent = spent.plus(amount);
        return {
            ...heading(entry, ticker, `${entry.id}-${incomeType}`),
            INCOMETYPE: incomeType,
            TOTAL: toDollars(new Big(amount).neg()),
            SUBACCTSEC: "CASH",
            UNITS: toShares(sharesBoughtBy(spent).minus(sharesBefore)),
            UNITPRICE: entry.price,
        };
    });
}

export function ofxTransaction(entry: HistoryEntry, ticker: string): Elements {
    if (entry.kind !== "dividend") return trade(entry, ticker);
    if (Number(entry.shares) === 0) return { INCOME: cashDistribution(entry, ticker) };
    return { REINVEST: reinvestment(entry, ticker) };
}
