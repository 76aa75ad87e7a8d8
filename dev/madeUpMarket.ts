// Invented prices, so that days can be closed without a NAV file.

import { createHash } from "node:crypto";
import Big from "big.js";
import { nextBusinessDay } from "../rules/calendar";
import { type Day } from "../rules/days";
import { type Nav, sum } from "../rules/money";
import { listDistributions } from "../server/funds/distributions";
import { listFunds } from "../server/funds/funds";
import { type NavEntry } from "../server/funds/navChecks";
import { type StaffAction } from "../server/messages/staffActions";
import { type Services } from "../server/services";
import { SAMPLE_FUNDS } from "./sample/funds";

export const DEV_STAFF: StaffAction = { actor: "dev", reason: "Sample data" };

const FIRST_NAV = "10.00";
const CASH_RETURN_A_DAY = 0.00014;
const MARKET_RETURN_A_DAY = 0.00034;
const MARKET_SWING = 0.007;
const FUND_SWING = 0.003;
const HALF_A_CENT = 0.005;

/** Between −1 and 1, and always the same for the same seed. */
function noise(seed: string): number {
    return createHash("sha256").update(seed).digest().readInt32BE() / 2 ** 31;
}

function nextNav(ticker: string, day: Day, before: Nav, paidOut: Big): Nav {
    const marketShare =
        SAMPLE_FUNDS.find(({ details }) => details.ticker === ticker)?.marketShare ?? 1;
    const move = MARKET_RETURN_A_DAY + MARKET_SWING * noise(day) + FUND_SWING * noise(ticker + day);
    // Plain rounding to the cent would swallow a steady fund's small daily gain.
    const rounding = HALF_A_CENT * noise(day + ticker);
    return new Big(before)
        .times(1 + CASH_RETURN_A_DAY + marketShare * move)
        .minus(paidOut)
        .plus(rounding)
        .toFixed(2);
}

export async function makeUpNavs(
    services: Services,
    through: Day,
    closures: ReadonlySet<Day>,
): Promise<NavEntry[]> {
    const payouts = new Map(
        (await listDistributions(services)).map((each) => [
            each.ticker + each.exDate,
            [each.income, each.shortGain, each.longGain],
        ]),
    );
    const entries: NavEntry[] = [];
    for (const { ticker, nav: lastNav, navDate } of await listFunds(services)) {
        let nav = lastNav ?? FIRST_NAV;
        let day = navDate ? nextBusinessDay(navDate, closures) : through;
        for (; day <= through; day = nextBusinessDay(day, closures)) {
            nav = nextNav(ticker, day, nav, sum(payouts.get(ticker + day) ?? []));
            entries.push({ place: ticker, ticker, day, nav });
        }
    }
    return entries;
}
