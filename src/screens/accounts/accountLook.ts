import Big, { type BigSource } from "big.js";
import type { LucideIcon } from "lucide-react-native";
import Umbrella from "lucide-react-native/icons/umbrella";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import type { Account, Position } from "../../../contract/accounts";
import type { Performance } from "../../../contract/performance";
import type { Term } from "../../../rules/basis/holdingPeriod";
import { formatCutoff } from "../../../rules/calendar";
import type { Day } from "../../../rules/days";
import {
    formatNav,
    formatShares,
    formatShortDay,
    formatSignedPercent,
    unbroken,
} from "../../../rules/format";
import { ACCOUNT_STATUSES, type Registration } from "../../../rules/terms";
import type { TextColor } from "../../components/text/AppText";

export const REGISTRATION_ICONS: Record<Registration, LucideIcon> = {
    individual: User,
    joint: Users,
    ira: Umbrella,
};

export const TERM_NAMES: Record<Term, string> = { short: "Short-term", long: "Long-term" };

/** One being opened, then the rest from the oldest, so that an account keeps its place. */
export function inUsualOrder(newestFirst: readonly Account[]): Account[] {
    const oldestFirst = [...newestFirst].reverse();
    return ACCOUNT_STATUSES.flatMap((wanted) =>
        oldestFirst.filter(({ status }) => status === wanted),
    );
}

/** Funds are priced once a day, so a value is as of that day's cutoff. */
export function asOfWords(navDate: Day): string {
    return `As of ${formatShortDay(navDate)}, ${unbroken(formatCutoff(navDate))}`;
}

/** 812.4410 shares × $58.12 */
export function sharesAtNav({ shares, nav }: Position): string {
    return `${formatShares(shares)} shares ${unbroken(`× ${formatNav(nav)}`)}`;
}

/** +8.4% a year, or +2.20% in all for a period shorter than one. */
export function returnWords({ annualReturn, periodReturn }: Performance): string | undefined {
    if (annualReturn !== null) return `${formatSignedPercent(annualReturn)} a year`;
    return periodReturn === null ? undefined : `${formatSignedPercent(periodReturn, 2)} in all`;
}

export function unrealizedGain({ value, costBasis }: Position): Big {
    return new Big(value).minus(costBasis);
}

export function gainColor(amount: BigSource): TextColor {
    const gain = new Big(amount);
    if (gain.eq(0)) return "ink";
    return gain.gt(0) ? "gain" : "loss";
}
