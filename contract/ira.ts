import { z } from "zod";
import { day, dollars, year } from "./common";

/** On a purchase in an IRA: the tax year, or a rollover. This year's contribution unless given. */
export const contribution = z.union([z.literal("rollover"), year]);
export type Contribution = z.infer<typeof contribution>;

/** On a sale in an IRA: 10 unless given. */
export const withholdingPercent = z
    .number("Enter a whole percent from 0 to 100.")
    .int()
    .min(0)
    .max(100);

/** GET /ira: the owner's standing across all their IRAs. */
export const iraStanding = z.object({
    contributionYears: z
        .array(z.object({ year: z.number(), limit: dollars, used: dollars, remaining: dollars }))
        .describe("This year, then last year until filing day"),
    isEarlyWithdrawal: z.boolean().describe("The owner is under 59½"),
    requiredDistribution: z
        .object({
            year: z.number(),
            deadline: day,
            lastTradeDate: day.describe("The last business day by the deadline"),
            due: dollars,
            missedLastYear: dollars.describe("Still owed on top of `due`"),
            taken: dollars,
            scheduled: dollars,
            remaining: dollars,
        })
        .nullable(),
});
export type IraStanding = z.infer<typeof iraStanding>;
