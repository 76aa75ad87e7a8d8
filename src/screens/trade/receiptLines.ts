// The labels and values on an order's receipt: at review, and once it is placed. A figure that
// depends on a price still to come is always labelled an estimate.

import Big from "big.js";
import type { Contribution } from "../../../contract/ira";
import type { Order, OrderDraft, OrderReview } from "../../../contract/orders";
import type { Term } from "../../../rules/basis/holdingPeriod";
import {
    formatDay,
    formatDollars,
    formatNav,
    formatShares,
    formatShortDay,
    formatWeekday,
    masked,
    unbroken,
} from "../../../rules/format";
import { withholdingOn } from "../../../rules/ira";
import { type Dollars, ZERO } from "../../../rules/money";
import { isEndedOrder, isOpenOrder } from "../../../rules/orders/status";
import type { OrderType } from "../../../rules/terms";
import type { ReceiptLine } from "../../components/cards/ReceiptPanel";
import { TERM_NAMES } from "../accounts/accountLook";
import { contributionWords } from "./orderWords";

/** A line that does not apply is left as `condition && line`. */
export type Lines = (ReceiptLine | false | null | undefined)[];

function gainLine(term: Term, gain: Dollars): ReceiptLine | false {
    const outcome = ZERO.gt(gain) ? "loss" : "gain";
    return (
        !ZERO.eq(gain) && {
            label: `${TERM_NAMES[term]} ${outcome} (estimate)`,
            value: formatDollars(new Big(gain).abs()),
        }
    );
}

function estimateLine(
    isInDollars: boolean,
    { estimatedAmount, estimatedShares }: Order | OrderReview,
): ReceiptLine | false {
    if (!isInDollars) return { label: "Amount (estimate)", value: formatDollars(estimatedAmount) };
    return (
        estimatedShares !== null && {
            label: "Shares (estimate)",
            value: formatShares(estimatedShares),
        }
    );
}

export function bankLine(type: OrderType, last4: string): ReceiptLine {
    return { label: type === "buy" ? "Paid from" : "Paid to", value: masked(last4) };
}

export function contributionLine(
    contribution: Contribution | null | undefined,
): ReceiptLine | null {
    return contribution ? { label: "Counts as", value: contributionWords(contribution) } : null;
}

/** Nothing, for a sale outside an IRA. */
export function withholdingLines(
    gross: Dollars,
    percent: number | null,
    isEstimate: boolean = false,
): Lines {
    if (percent === null) return [];
    const { withheld, net } = withholdingOn(gross, percent);
    const caveat = isEstimate ? " (estimate)" : "";
    return [
        { label: `Federal tax withheld, ${percent}%${caveat}`, value: formatDollars(withheld) },
        { label: `You receive${caveat}`, value: formatDollars(net) },
    ];
}

export function reviewLines(
    { type, amount }: Pick<OrderDraft, "type" | "amount">,
    review: OrderReview,
): Lines {
    const { nav, navDate, estimatedToShares, estimatedGain, withholding, paymentDate } = review;
    return [
        estimateLine(amount !== undefined, review),
        nav !== null &&
            navDate !== null && {
                label: `Last NAV, ${unbroken(formatShortDay(navDate))}`,
                value: formatNav(nav),
            },
        estimatedToShares !== null && {
            label: "Shares bought (estimate)",
            value: formatShares(estimatedToShares),
        },
        estimatedGain && gainLine("long", estimatedGain.long),
        estimatedGain && gainLine("short", estimatedGain.short),
        ...withholdingLines(review.estimatedAmount, withholding?.percent ?? null, !amount),
        { label: "Trade date", value: formatWeekday(review.tradeDate) },
        paymentDate !== null && {
            label: `${type === "buy" ? "Debit" : "Payment"} date${review.holdReason ? " (earliest)" : ""}`,
            value: formatWeekday(paymentDate),
        },
    ];
}

function figureLines(order: Order): Lines {
    const { price, pricedAmount, pricedShares, withheld, withholdingPercent } = order;
    if (price === null || pricedAmount === null || pricedShares === null) {
        return [
            isOpenOrder(order) && estimateLine(order.amount !== null, order),
            withholdingPercent !== null && {
                label: "Federal tax to withhold",
                value: `${withholdingPercent}%`,
            },
        ];
    }
    const wasWithheld = withheld !== null && !ZERO.eq(withheld);
    return [
        { label: "Price", value: formatNav(price) },
        { label: "Shares", value: formatShares(pricedShares) },
        { label: "Amount", value: formatDollars(pricedAmount) },
        wasWithheld && { label: "Federal tax withheld", value: formatDollars(withheld) },
        wasWithheld && {
            label: "You receive",
            value: formatDollars(new Big(pricedAmount).minus(withheld)),
        },
    ];
}

export function orderLines(order: Order): Lines {
    return [
        { label: "Order number", value: order.orderNo },
        {
            label: "Trade date",
            value: isOpenOrder(order) ? formatWeekday(order.tradeDate) : formatDay(order.tradeDate),
        },
        ...figureLines(order),
        contributionLine(order.isRollover ? "rollover" : order.contributionYear),
        order.bankLast4 !== null &&
            (isEndedOrder(order)
                ? { label: "Bank", value: masked(order.bankLast4) }
                : bankLine(order.type, order.bankLast4)),
    ];
}
