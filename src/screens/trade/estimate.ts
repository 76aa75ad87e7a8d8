import { formatDollars, formatShares } from "../../../rules/format";
import { type Dollars, type Nav, type Shares, sharesFor, valueOf } from "../../../rules/money";
import { checkDollars, checkShares } from "../../../rules/typedAmounts";
import type { Ticket, TradeUnit } from "./ticket";

/** What an order comes to at the fund's last NAV. The real price is not known until the close. */
interface Estimate {
    amount: Dollars;
    shares: Shares;
}

/** Undefined until what is typed can be read, and for a fund with no price yet. */
export function estimateDollars(text: string, nav: Nav | null | undefined): Estimate | undefined {
    const amount = checkDollars(text);
    return amount.ok && nav
        ? { amount: amount.value, shares: sharesFor(amount.value, nav) }
        : undefined;
}

export function estimateTicket({ values, unit, fund, position }: Ticket): Estimate | undefined {
    if (unit === "dollars") return estimateDollars(values.amount, fund?.nav);
    if (unit === "all")
        return position && { amount: position.availableValue, shares: position.availableShares };
    const shares = checkShares(values.shares);
    return shares.ok && fund?.nav
        ? { amount: valueOf(shares.value, fund.nav), shares: shares.value }
        : undefined;
}

/** The side of the estimate that was not typed. */
export function estimateWords({ amount, shares }: Estimate, unit: TradeUnit): string {
    return `About ${unit === "dollars" ? `${formatShares(shares)} shares` : formatDollars(amount)} (estimate)`;
}
