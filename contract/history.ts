import { z } from "zod";
import { TRANSACTION_KINDS } from "../rules/terms";
import { day, dollars, id, nav, pageQuery, shares, typedDay, typedLine } from "./common";

export const transaction = z.object({
    id,
    accountId: id,
    date: day,
    kind: z.enum(TRANSACTION_KINDS),
    title: z.string().describe("Automatic purchase, Dividend reinvested, Sale…"),
    fundId: id,
    fundName: z.string(),
    shares: shares.describe("Negative going out; zero for a dividend paid in cash"),
    amount: dollars.describe("Negative going out"),
    price: nav,
    withheld: dollars,
    orderId: id.nullable(),
    orderNo: z.string().nullable(),
    isPlanRun: z.boolean(),
    correction: z.enum(["reversed", "reversal", "rebooked"]).nullable(),
    note: z.string().nullable().describe("The reason for a correction or a fee"),
});
export type Transaction = z.infer<typeof transaction>;

const historyFilter = z.object({
    from: typedDay.optional(),
    to: typedDay.optional(),
    type: z.enum([...TRANSACTION_KINDS, "exchange"]).optional(),
    fundId: id.optional(),
    search: typedLine(100, "Enter something to search for.")
        .optional()
        .describe("A fund, amount or order number"),
});
export type HistoryFilter = z.input<typeof historyFilter>;

/** GET /accounts/:id/transactions, or GET /transactions for all accounts */
export const historyQuery = historyFilter.extend(pageQuery.shape);
export type HistoryQuery = z.input<typeof historyQuery>;

/** GET /accounts/:id/export, or GET /export for all accounts */
export const exportQuery = historyFilter.extend({ format: z.enum(["csv", "ofx"]) });
export type ExportQuery = z.input<typeof exportQuery>;
