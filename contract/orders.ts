import { z } from "zod";
import { ORDER_STATUSES, ORDER_TYPES } from "../rules/terms";
import {
    day,
    dollars,
    id,
    instant,
    nav,
    pageQuery,
    shares,
    typedDollars,
    typedLine,
    typedShares,
} from "./common";
import { contribution, withholdingPercent } from "./ira";

export const clientId = typedLine(100, "Send a client order id.");

/** GET /market: the server's time, and the trade date that an order placed now would get. */
export const market = z.object({
    now: instant,
    today: day.describe("In Eastern time"),
    tradeDate: day,
    cutoff: instant,
    cutoffTime: z.string().describe("4:00 pm ET, or 1:00 pm ET on an early close"),
});
export type Market = z.infer<typeof market>;

/** POST /orders/review refuses or describes it exactly as placing it would. */
export const orderDraft = z.object({
    accountId: id,
    type: z.enum(ORDER_TYPES),
    fundId: id,
    toFundId: id.optional(),
    toAccountId: id.optional(),
    toNewAccount: z
        .boolean()
        .optional()
        .describe("Exchange into a new account of the same registration"),
    amount: typedDollars.optional(),
    shares: typedShares.optional(),
    allShares: z.boolean().optional(),
    bankLinkId: id.optional(),
    contribution: contribution.optional(),
    withholdingPercent: withholdingPercent.optional(),
});
export type OrderDraft = z.input<typeof orderDraft>;

/** POST /orders */
export const orderRequest = orderDraft.extend({
    clientId,
    consent: z.boolean().optional().describe("Required with toNewAccount"),
});
export type OrderRequest = z.input<typeof orderRequest>;

export const orderReview = z.object({
    tradeDate: day,
    cutoff: instant,
    nav: nav.nullable(),
    navDate: day.nullable(),
    estimatedAmount: dollars,
    estimatedShares: shares.nullable(),
    estimatedToShares: shares.nullable(),
    estimatedGain: z.object({ short: dollars, long: dollars }).nullable(),
    withholding: z.object({ percent: z.number(), amount: dollars, net: dollars }).nullable(),
    isEarlyWithdrawal: z.boolean(),
    holdReason: z.string().nullable().describe("Follows “because”: your address changed on Jan 4"),
    paymentDate: day.nullable().describe("When the bank is debited or paid; null while unknown"),
    awaitsDebit: z.boolean().describe("The proceeds wait for a recent purchase to clear"),
});
export type OrderReview = z.infer<typeof orderReview>;

/** GET /orders/:id; POST /orders/:id/cancel */
export const order = z.object({
    id,
    orderNo: z.string(),
    clientId: z.string().nullable(),
    planId: id.nullable(),
    accountId: id,
    type: z.enum(ORDER_TYPES),
    fundId: id,
    fundName: z.string(),
    toAccountId: id.nullable(),
    toFundId: id.nullable(),
    toFundName: z.string().nullable(),
    amount: dollars.nullable(),
    shares: shares.nullable(),
    allShares: z.boolean(),
    bankLinkId: id.nullable(),
    bankLast4: z.string().nullable(),
    contributionYear: z.number().nullable(),
    isRollover: z.boolean(),
    withholdingPercent: z.number().nullable(),
    status: z.enum(ORDER_STATUSES),
    holdReason: z.string().nullable(),
    endReason: z.string().nullable().describe("Why it was cancelled or rejected"),
    isReversed: z.boolean().describe("Rejected after it was booked, as when its debit is returned"),
    tradeDate: day,
    cancellableUntil: instant.nullable(),
    estimatedAmount: dollars,
    estimatedShares: shares.nullable(),
    price: nav.nullable(),
    pricedAmount: dollars.nullable(),
    pricedShares: shares.nullable(),
    withheld: dollars.nullable(),
    createdAt: instant,
});
export type Order = z.infer<typeof order>;

/** GET /orders */
export const orderQuery = pageQuery.extend({
    clientId: clientId.optional(),
    accountId: id.optional(),
    planId: id.optional(),
    state: z
        .enum(["open", "ended"])
        .optional()
        .describe("Open: submitted, held or priced. Ended: cancelled or rejected"),
});
export type OrderQuery = z.input<typeof orderQuery>;
