// Fraud holds: which orders wait for staff. Each reason is worded to follow "because".

import Big from "big.js";
import { addDays, type Day, daysBetween } from "../days";
import { formatRoundDollars, formatShortDay } from "../format";
import { type Dollars } from "../money";
import { type OrderType } from "../terms";
import { type OrderFacts } from "./facts";

export const LARGEST_UNHELD_AMOUNT = "50000.00";
export const DISPUTE_REASON = "you reported activity that wasn’t yours";
export const DAYS_HELD_AFTER_CHANGE = 10;

const DAYS_TO_PAY = 7;
const OVER_THE_LIMIT = `over ${formatRoundDollars(LARGEST_UNHELD_AMOUNT)}`;

function recentChange(what: string, changedOn: Day | null, placedOn: Day): string | null {
    return changedOn && daysBetween(changedOn, placedOn) <= DAYS_HELD_AFTER_CHANGE
        ? `your ${what} changed on ${formatShortDay(changedOn)}`
        : null;
}

function largeOrder(amount: Dollars): string | null {
    return new Big(amount).gt(LARGEST_UNHELD_AMOUNT) ? `it is ${OVER_THE_LIMIT}` : null;
}

function largeDay(amount: Dollars, { soldThatDay, tradeDate }: OrderFacts): string | null {
    return new Big(amount).plus(soldThatDay).gt(LARGEST_UNHELD_AMOUNT)
        ? `your sales for ${formatShortDay(tradeDate)} total ${OVER_THE_LIMIT}`
        : null;
}

/** Every reason that applies, so that staff who clear one do not miss another. */
export function holdReason(type: OrderType, amount: Dollars, facts: OrderFacts): string | null {
    if (type === "buy") return largeOrder(amount);
    const { owner, placedOn } = facts;
    const reasons = [
        owner.isDisputed && DISPUTE_REASON,
        recentChange("bank", owner.bankChangedOn, placedOn),
        recentChange("address", owner.addressChangedOn, placedOn),
        largeOrder(amount) ?? largeDay(amount, facts),
    ];
    return reasons.filter(Boolean).join(" and ") || null;
}

/** The law gives a fund seven days to pay for a sale, held or not. */
export function paymentDeadline(placedOn: Day): Day {
    return addDays(placedOn, DAYS_TO_PAY);
}
