// What the command line and the console both say.

import Big from "big.js";
import { formatCount, formatDay } from "../rules/format";
import { DISPUTE_REASON } from "../rules/orders/holds";
import { type CalendarChange } from "../server/calendar/closures";
import { type MissingNav } from "../server/close/closeStatus";
import { type Proof } from "../server/ledger/proof";
import { type ReadNotice } from "../server/payments/returns";

export const NOTICE_OUTCOMES: Record<ReadNotice["outcome"], string> = {
    reversed: "Purchase reversed",
    returned_payment: "Returned payment",
    bank_change: "Notice of change",
    unmatched: "Matches no payment",
    already_read: "Already read",
};

export function describeLoad(
    { added, alreadyLoaded }: { added: number; alreadyLoaded: number },
    what: string,
): string {
    const repeats =
        alreadyLoaded > 0 ? ` ${formatCount(alreadyLoaded, "was", "were")} already loaded.` : "";
    return `Loaded ${formatCount(added, what)}.${repeats}`;
}

export function describeMissingNav(
    { ticker, orders, hasDistribution }: MissingNav,
    dayAsShown: string,
): string {
    const heldUp = [
        orders > 0 && formatCount(orders, "order"),
        hasDistribution && "a distribution",
    ];
    return `${ticker} has no NAV for ${dayAsShown}, which holds up ${heldUp.filter(Boolean).join(" and ")}.`;
}

export function describeProof({ positions, faultCount }: Proof): string {
    const checked = formatCount(positions, "position");
    return faultCount === 0
        ? `The books balance across ${checked}.`
        : `The proof found ${formatCount(faultCount, "fault")} in ${checked}.`;
}

/** $0.4500, with more places only where they count. Nothing for zero. */
export function formatPerShare(amount: string): string {
    return new Big(amount).eq(0) ? "" : `$${new Big(amount).toFixed(9).replace(/0{1,5}$/, "")}`;
}

/** Pricing orders: 3,000 of 100,000 */
export function describeProgress(step: string, done: number, total?: number): string {
    const counts = [done, total].flatMap((count) => count?.toLocaleString("en-US") ?? []);
    return `${step}: ${counts.join(" of ")}`;
}

/** A hold's reason is worded for its owner: "your address changed on Jan 4". */
export function describeHoldReason(reason: string | null): string {
    const forStaff = (reason ?? "").replace(DISPUTE_REASON, "“This wasn’t me”");
    return capitalised(forStaff.replace(/\b(your|it is) /g, ""));
}

export function capitalised(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export function describeCalendarChange({ date, ordersMoved, movedTo }: CalendarChange): string {
    const state = movedTo === date ? "open" : "closed";
    const moved =
        ordersMoved > 0
            ? ` ${formatCount(ordersMoved, "order")} moved to ${formatDay(movedTo)}.`
            : "";
    return `The exchange is ${state} on ${formatDay(date)}.${moved}`;
}
