// An invented fund family.

import Big from "big.js";
import { nextBusinessDay } from "../../rules/calendar";
import { type Day, dayOf, yearOf } from "../../rules/days";
import { type DistributionEntry } from "../../server/funds/distributions";
import { type NewFund } from "../../server/funds/funds";

export interface SampleFund {
    details: NewFund;
    firstNav: string;
    /** How closely it follows the made-up market: 1 for stocks, near 0 for cash. */
    marketShare: number;
    /** Income a year, as a fraction of the first NAV. */
    yearlyIncome: number;
}

function fund(
    ticker: string,
    name: string,
    details: Partial<NewFund>,
    behavior: Omit<SampleFund, "details">,
): SampleFund {
    return {
        details: { ticker, name, minInitial: "1000", minSubsequent: "50", ...details },
        ...behavior,
    };
}

export const SAMPLE_FUNDS: readonly SampleFund[] = [
    fund(
        "FBTMX",
        "Total Market Index",
        {
            category: "US stocks",
            expenseRatio: "0.04",
            objective:
                "Tracks the whole US stock market, from the largest companies to the smallest, for long-term growth.",
        },
        { firstNav: "41.80", marketShare: 1, yearlyIncome: 0.015 },
    ),
    fund(
        "FBCBX",
        "Core Bond",
        {
            category: "Bonds",
            expenseRatio: "0.18",
            objective: "Seeks steady income from US government and investment-grade company bonds.",
        },
        { firstNav: "10.20", marketShare: 0.15, yearlyIncome: 0.036 },
    ),
    fund(
        "FBBLX",
        "Balanced",
        {
            category: "Stocks and bonds",
            expenseRatio: "0.22",
            objective: "Holds about 60% stocks and 40% bonds, for growth with gentler swings.",
        },
        { firstNav: "28.40", marketShare: 0.6, yearlyIncome: 0.024 },
    ),
    fund(
        "FBINX",
        "International Stock",
        {
            category: "International stocks",
            expenseRatio: "0.31",
            objective:
                "Invests in established companies outside the United States, for long-term growth.",
        },
        { firstNav: "19.65", marketShare: 0.9, yearlyIncome: 0.02 },
    ),
    fund(
        "FBSGX",
        "Small Company Growth",
        {
            category: "US stocks",
            expenseRatio: "0.58",
            objective: "Buys small, fast-growing US companies. Expect large swings and no income.",
        },
        { firstNav: "128.50", marketShare: 1.3, yearlyIncome: 0 },
    ),
    fund(
        "FBDIX",
        "Dividend Income",
        {
            category: "US stocks",
            expenseRatio: "0.35",
            minInitial: "3000",
            objective: "Favors companies with a long record of paying and raising dividends.",
        },
        { firstNav: "33.10", marketShare: 0.75, yearlyIncome: 0.032 },
    ),
    fund(
        "FBSTX",
        "Short-Term Treasury",
        {
            category: "Bonds",
            expenseRatio: "0.09",
            minInitial: "500",
            objective:
                "Aims to keep your money steady while earning interest on Treasury notes due within three years.",
        },
        { firstNav: "10.05", marketShare: 0.04, yearlyIncome: 0.034 },
    ),
    fund(
        "FBHOX",
        "Heritage Opportunities",
        {
            category: "US stocks",
            expenseRatio: "0.74",
            status: "closed",
            objective: "Holds a few dozen companies that its managers think are undervalued.",
        },
        { firstNav: "64.20", marketShare: 1.1, yearlyIncome: 0 },
    ),
];

const QUARTER_ENDS = [3, 6, 9, 12];
const YEAR_END_GAIN = 0.012;

/** Income every quarter, and gains each December, from `first` until the end of `lastYear`. */
export function sampleDistributions(
    first: Day,
    lastYear: number,
    closures: ReadonlySet<Day>,
): DistributionEntry[] {
    const entries: DistributionEntry[] = [];
    for (const { details, firstNav, marketShare, yearlyIncome } of SAMPLE_FUNDS) {
        const perShare = (fraction: number): string => new Big(firstNav).times(fraction).toFixed(4);
        for (let year = yearOf(first); year <= lastYear && yearlyIncome > 0; year++) {
            for (const month of QUARTER_ENDS) {
                const exDate = nextBusinessDay(dayOf(year, month, 17), closures);
                entries.push({
                    place: details.name,
                    ticker: details.ticker,
                    exDate,
                    payDate: exDate,
                    income: perShare(yearlyIncome / QUARTER_ENDS.length),
                    shortGain: "0",
                    longGain: perShare(month === 12 ? YEAR_END_GAIN * marketShare : 0),
                });
            }
        }
    }
    return entries.filter(({ exDate }) => exDate > first);
}
