// The stages that an order has passed and has still to pass, in the shareholder's words.

import type { Order } from "../../../contract/orders";
import { formatCutoff } from "../../../rules/calendar";
import { formatNav, formatWeekday } from "../../../rules/format";
import type { OrderType } from "../../../rules/terms";
import { formatInstant } from "../../utils/instants";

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

export function orderSteps(order: Order): OrderStep[] {
    const placed: OrderStep = {
        title: order.planId === null ? "Placed" : "Placed by your plan",
        // The cutoff beside it is in Eastern time.
        detail: `${formatInstant(order.createdAt)} your time`,
        state: "done",
    };
    switch (order.status) {
        case "cancelled":
        case "rejected":
            return [
                placed,
                {
                    title: "Stopped",
                    detail: "This order has no effect on your shares.",
                    state: "stopped",
                },
            ];
        case "held":
            return [
                placed,
                {
                    title: "Under review",
                    detail: "We’ll tell you as soon as it is decided.",
                    state: "next",
                },
                pricingStep(order),
                settlingStep(order),
            ];
        default:
            return [placed, pricingStep(order), settlingStep(order)];
    }
}
