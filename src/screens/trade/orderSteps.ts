// The stages that an order has passed and has still to pass, in the shareholder's words.

import type { Order } from "../../../contract/orders";
import { formatCutoff } from "../../../rules/calendar";
import { formatNav, formatWeekday } from "../../../rules/format";
import { isEndedOrder } from "../../../rules/orders/status";
import type { OrderType } from "../../../rules/terms";
import { formatInstant } from "../../utils/instants";
import { statusLook } from "./orderWords";

interface OrderStep {
    title: string;
    detail: string;
    state: "done" | "next" | "later" | "stopped";
}

const SETTLING: Record<OrderType, string> = {
    buy: "We debit your bank and post your confirmation.",
    sell: "We pay your bank and post your confirmation.",
    exchange: "We post your confirmation.",
};

const REVERSING: Record<OrderType, string> = {
    buy: "Its shares were taken back out of your account. That is not a sale, and isn’t taxed.",
    sell: "The sale was undone. Your history shows it and its reversal.",
    exchange: "The exchange was undone. Your history shows it and its reversal.",
};

const UNDER_REVIEW: OrderStep = {
    title: "Under review",
    detail: "We’ll tell you as soon as it is decided.",
    state: "next",
};

function pricingStep({ status, tradeDate, price }: Order): OrderStep {
    const day = formatWeekday(tradeDate);
    if (price !== null)
        return { title: "Priced", detail: `${formatNav(price)} a share on ${day}.`, state: "done" };
    return {
        title: "Pricing",
        detail: `At the closing price on ${day}, set after ${formatCutoff(tradeDate)}.`,
        state: status === "held" ? "later" : "next",
    };
}

function settlingStep({ status, type }: Order): OrderStep {
    if (status === "settled")
        return {
            title: "Complete",
            detail: "It is in your balance and your history.",
            state: "done",
        };
    return {
        title: "Settlement",
        detail: SETTLING[type],
        state: status === "priced" ? "next" : "later",
    };
}

function placedStep({ planId, createdAt }: Order): OrderStep {
    return {
        title: planId === null ? "Placed" : "Placed by your plan",
        // The cutoff beside it is in Eastern time.
        detail: `${formatInstant(createdAt)} your time`,
        state: "done",
    };
}

function endingStep(order: Order): OrderStep {
    return {
        title: statusLook(order).label,
        detail: order.isReversed ? REVERSING[order.type] : "No shares or money moved.",
        state: "stopped",
    };
}

export function orderSteps(order: Order): OrderStep[] {
    if (isEndedOrder(order)) return [placedStep(order), endingStep(order)];
    const review = order.status === "held" ? [UNDER_REVIEW] : [];
    return [placedStep(order), ...review, pricingStep(order), settlingStep(order)];
}
