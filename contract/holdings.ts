import { z } from "zod";
import { BASIS_METHODS, PAYOUTS } from "../rules/terms";
import { day, dollars, id, shares, year } from "./common";

const term = z.enum(["short", "long"]);

export const holdingParams = z.object({ id, fundId: id });

const elections = z.object({ basisMethod: z.enum(BASIS_METHODS), payout: z.enum(PAYOUTS) });

/** GET /accounts/:id/holdings/:fundId */
export const holding = elections.extend({
    lots: z.array(z.object({ acquired: day, term, shares, basis: dollars, value: dollars })),
});
export type Holding = z.infer<typeof holding>;

/** PATCH /accounts/:id/holdings/:fundId gives the holding. */
export const holdingChange = elections.partial();
export type HoldingChange = z.input<typeof holdingChange>;

export const gainsQuery = z.object({ year: year.optional().describe("This year unless given") });

/** GET /accounts/:id/gains?year=, a row for each sale and term */
export const gains = z.object({
    years: z.array(z.number()).describe("Every year with a sale, newest first"),
    shortGain: dollars,
    longGain: dollars,
    items: z.array(
        z.object({
            date: day,
            fundId: id,
            fundName: z.string(),
            term,
            shares,
            proceeds: dollars,
            basis: dollars,
            washDisallowed: dollars,
            gain: dollars,
        }),
    ),
});
export type Gains = z.infer<typeof gains>;
