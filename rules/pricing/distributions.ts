import Big from "big.js";
import { type Shares, sum, toDollars, valueOf } from "../money";
import { type Entry } from "./entry";

/** Dollars a share, to as many places as the fund declared. */
export interface DistributionRates {
    income: string;
    shortGain: string;
    longGain: string;
}

/** Each part is reported to the IRS on its own, so each is rounded and the amount is their sum. */
export function dividendOn(
    shares: Shares,
    rates: DistributionRates,
): Pick<Entry, "amount" | "shortGain" | "longGain"> {
    const income = valueOf(shares, rates.income);
    const shortGain = valueOf(shares, rates.shortGain);
    const longGain = valueOf(shares, rates.longGain);
    return { amount: toDollars(sum([income, shortGain, longGain])), shortGain, longGain };
}

/** Also true of a dividend too small to buy 0.0001 of a share. */
export function isPaidInCash(dividend: Pick<Entry, "shares">): boolean {
    return new Big(dividend.shares).eq(0);
}
