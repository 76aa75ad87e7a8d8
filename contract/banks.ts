import { z } from "zod";
import { checkBankAccountNumber, checkRoutingNumber } from "../rules/banks";
import { codeProof } from "./access";
import { id, typed, typedDollars, typedLine } from "./common";

const accountType = z.enum(["checking", "savings"]);

/** GET /bank-links lists these. */
export const bankLink = z.object({
    id,
    bankName: z.string(),
    last4: z.string(),
    accountType,
    verified: z.boolean(),
    triesLeft: z.number().describe("At the two small deposits"),
    planCount: z.number().describe("Plans that use it"),
});
export type BankLink = z.infer<typeof bankLink>;

/** POST /bank-links */
export const newBankLink = codeProof.extend({
    bankName: typedLine(60, "Enter your bank’s name."),
    routingNumber: typed(checkRoutingNumber),
    accountNumber: typed(checkBankAccountNumber),
    accountType,
});
export type NewBankLink = z.input<typeof newBankLink>;

/** POST /bank-links/:id/verify, in either order */
export const bankVerification = z.object({ first: typedDollars, second: typedDollars });
export type BankVerification = z.input<typeof bankVerification>;

/** POST /bank-links/:id/remove. Its plans move to `movePlansTo`, or else pause. */
export const bankRemoval = codeProof.extend({ movePlansTo: id.optional() });
export type BankRemoval = z.input<typeof bankRemoval>;
