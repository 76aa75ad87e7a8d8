import { z } from "zod";
import { codeProof } from "./access";
import { day, id, typedLine } from "./common";

const address = z.object({
    line1: z.string(),
    line2: z.string().nullable(),
    city: z.string(),
    state: z.string(),
    zip: z.string(),
});

export const typedAddress = z.object({
    line1: typedLine(100, "Enter your street address."),
    line2: typedLine(100, "").or(z.literal("")).nullish(),
    city: typedLine(60, "Enter your city."),
    state: typedLine(40, "Enter your state."),
    zip: typedLine(12, "Enter your ZIP code."),
});

/** GET /profile */
export const profile = z.object({
    id,
    loginId: z.string(),
    name: z.string(),
    birthDate: day,
    taxIdLast4: z.string(),
    email: z.string(),
    mobile: z.string().nullable().describe("E.164"),
    mobileVerified: z.boolean(),
    address,
    disputed: z.boolean().describe("A “This wasn’t me” report is open, so sales are held"),
});
export type Profile = z.infer<typeof profile>;

/** PATCH /profile. POST /profile/verify-mobile takes a bare `codeProof`. Both give the profile. */
export const profileChange = codeProof.extend({
    email: typedLine(254, "Enter your e-mail address.").optional(),
    mobile: typedLine(40, "Enter your mobile number.").optional(),
    address: typedAddress.optional(),
});
export type ProfileChange = z.input<typeof profileChange>;
