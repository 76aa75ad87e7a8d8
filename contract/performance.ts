import { z } from "zod";
import { day, dollars } from "./common";

const range = z.enum(["1m", "ytd", "1y", "5y", "all"]);
export type ChartRange = z.infer<typeof range>;

export const rangeQuery = z.object({ range: range.default("all") });

/** GET /accounts/:id/performance?range=, or GET /performance for all accounts */
export const performance = z.object({
    openingValue: dollars,
    value: dollars,
    netMoneyIn: dollars.describe("Within the range"),
    earnings: dollars.describe("Value, less the opening value and net money in"),
    periodReturn: z.number().nullable().describe("Money-weighted, over the whole range"),
    annualReturn: z.number().nullable().describe("0.084 is 8.4% a year; null under one year"),
    points: z
        .array(
            z.object({
                date: day,
                value: dollars,
                netMoneyIn: dollars.describe("Since the start"),
            }),
        )
        .describe("Oldest first"),
});
export type Performance = z.infer<typeof performance>;
