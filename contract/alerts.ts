import { z } from "zod";
import { AUDIT_CATEGORIES } from "../rules/terms";
import { id, instant } from "./common";

/** GET /preferences; PUT takes any of them and gives all five. */
export const preferences = z.object({
    edeliveryStatements: z.boolean(),
    edeliveryTax: z.boolean(),
    smsTransactions: z.boolean(),
    smsMaintenance: z.boolean(),
    smsProfile: z.boolean(),
});
export type Preferences = z.infer<typeof preferences>;

/** GET /audit-events pages these; POST /audit-events/:id/dispute says “This wasn’t me”. */
export const auditEvent = z.object({
    id,
    category: z.enum(AUDIT_CATEGORIES),
    detail: z.string(),
    createdAt: instant,
    smsSent: z.boolean(),
});
export type AuditEvent = z.infer<typeof auditEvent>;
