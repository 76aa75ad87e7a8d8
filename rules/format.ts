// Figures and days as people read them, alike in the app, alerts, documents and the console.

import Big, { type BigSource } from "big.js";
import { type Day, dayOfMonth, monthOf, weekdayOf, yearOf } from "./days";
import { toDollars, toNav, toShares } from "./money";

const MONTHS =
    "January February March April May June July August September October November December".split(
        " ",
    );
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");

function grouped(fixed: string, prefix: string = ""): string {
    const digits = fixed.replace("-", "").replace(/\d(?=(\d{3})+\.)/g, "$&,");
    return `${fixed.startsWith("-") ? "−" : ""}${prefix}${digits}`;
}

/** $2,500.00 or −$125.50 */
export function formatDollars(amount: BigSource): string {
    return grouped(toDollars(amount), "$");
}

/** $1,000, with cents only when there are some: for limits and minimums. */
export function formatRoundDollars(amount: BigSource): string {
    return formatDollars(amount).replace(/\.00$/, "");
}

/** +$500.00 or −$125.50 */
export function formatSignedDollars(amount: BigSource): string {
    return `${new Big(amount).round(2).gt(0) ? "+" : ""}${formatDollars(amount)}`;
}

/** 1,502.0673 */
export function formatShares(shares: BigSource): string {
    return grouped(toShares(shares));
}

/** $58.12, or $58.1234 when the last two places count. */
export function formatNav(nav: BigSource): string {
    return grouped(toNav(nav), "$").replace(/00$/, "");
}

/** 0.084 is 8.4% */
export function formatPercent(fraction: BigSource, places: number = 1): string {
    return `${grouped(new Big(fraction).times(100).round(places).toFixed(places))}%`;
}

export function formatSignedPercent(fraction: BigSource, places: number = 1): string {
    const isGain = new Big(fraction).round(places + 2).gt(0);
    return `${isGain ? "+" : ""}${formatPercent(fraction, places)}`;
}

/** 1 order, 1,284 orders */
export function formatCount(count: number, one: string, many: string = `${one}s`): string {
    return `${count.toLocaleString("en-US")} ${count === 1 ? one : many}`;
}

export function monthName(day: Day): string {
    return MONTHS[monthOf(day) - 1] ?? "";
}

function weekdayName(day: Day): string {
    return WEEKDAYS[weekdayOf(day)] ?? "";
}

/** Jan 7 */
export function formatShortDay(day: Day): string {
    return `${monthName(day).slice(0, 3)} ${dayOfMonth(day)}`;
}

/** Jan 7, 2027 */
export function formatDay(day: Day): string {
    return `${formatShortDay(day)}, ${yearOf(day)}`;
}

/** Thu, Jan 7 */
export function formatWeekday(day: Day): string {
    return `${weekdayName(day).slice(0, 3)}, ${formatShortDay(day)}`;
}

/** Thursday, January 7 */
export function formatLongWeekday(day: Day): string {
    return `${weekdayName(day)}, ${monthName(day)} ${dayOfMonth(day)}`;
}

/** The same words, which no screen or page will split across lines. */
export function unbroken(words: string): string {
    return words.replaceAll(" ", "\u00A0");
}

/** •••• 4821 */
export function masked(number: string): string {
    return unbroken(`•••• ${number.slice(-4)}`);
}
