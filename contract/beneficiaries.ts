import { z } from "zod";
import { BENEFICIARY_TYPES } from "../rules/beneficiaries";
import { checkName } from "../rules/contact";
import { LIMITS } from "../rules/limits";
import { day, id, typed, typedDay, typedLine } from "./common";

const type = z.enum(BENEFICIARY_TYPES);

/** GET /beneficiaries?accountId= lists these. */
export const beneficiary = z.object({
    id,
    fullName: z.string(),
    relationship: z.string(),
    birthDate: day,
    type,
    percent: z.number(),
});
export type Beneficiary = z.infer<typeof beneficiary>;

/** PUT /beneficiaries saves an account's whole set. */
export const beneficiarySet = z.object({
    accountId: id,
    items: z
        .array(
            z.object({
                fullName: typed(checkName),
                relationship: typedLine(40, "Choose a relationship."),
                birthDate: typedDay,
                type,
                percent: z.number("Enter a whole percent from 1 to 100.").int().min(1).max(100),
            }),
        )
        .max(
            LIMITS.beneficiariesPerAccount,
            `An account can have at most ${LIMITS.beneficiariesPerAccount} beneficiaries.`,
        ),
});
export type BeneficiarySet = z.input<typeof beneficiarySet>;
