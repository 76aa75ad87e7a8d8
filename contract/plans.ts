import { z } from "zod";
import { FREQUENCIES, PLAN_KINDS } from "../rules/terms";
import { day, dollars, id, typedDay, typedDollars } from "./common";
import { withholdingPercent } from "./ira";
import { clientId } from "./orders";

/** GET /plans lists those not ended; DELETE /plans/:id ends one. Its runs: GET /orders?planId= */
export const plan = z.object({
    id,
    accountId: id,
    kind: z.enum(PLAN_KINDS),
    fundId: id,
    fundName: z.string(),
    amount: dollars,
    frequency: z.enum(FREQUENCIES),
    startDate: day.describe("Sets the day of the month"),
    nextDate: day,
    bankLinkId: id,
    withholdingPercent: z.number().nullable(),
    status: z.enum(["active", "paused", "ended"]),
    pausedOn: day.nullable(),
    pauseReason: z.string().nullable().describe("Null when the owner paused it"),
});
export type Plan = z.infer<typeof plan>;

const planTerms = z.object({
    accountId: id,
    kind: z.enum(PLAN_KINDS),
    fundId: id,
    amount: typedDollars,
    frequency: z.enum(FREQUENCIES),
    startDate: typedDay,
    bankLinkId: id,
    withholdingPercent: withholdingPercent.optional(),
});

/** POST /plans */
export const newPlan = planTerms.extend({
    clientId: clientId
        .optional()
        .describe("With it, sending the request again makes no second plan"),
});
export type NewPlan = z.input<typeof newPlan>;

/** PATCH /plans/:id */
export const planChange = planTerms.extend({ status: z.enum(["active", "paused"]) }).partial();
export type PlanChange = z.input<typeof planChange>;
