import { z } from "zod";
import { day, dollars, id, nav } from "./common";

/** GET /funds lists these. */
export const fund = z.object({
    id,
    ticker: z.string(),
    name: z.string(),
    nav: nav.nullable(),
    navDate: day.nullable(),
    minInitial: dollars,
    minSubsequent: dollars,
    status: z.enum(["open", "closed"]),
    category: z.string().nullable(),
    objective: z.string().nullable(),
    expenseRatio: z.string().nullable().describe("A fraction: 0.001400 is 0.14%"),
    prospectusUrl: z.string().nullable(),
});
export type Fund = z.infer<typeof fund>;

/** GET /funds/:id/navs?range=, oldest first and thinned for a chart */
export const navHistory = z.object({ points: z.array(z.object({ date: day, nav })) });
export type NavHistory = z.infer<typeof navHistory>;
