import { z } from "zod";
import {
    checkCity,
    checkEmail,
    checkState,
    checkStreet,
    checkUnit,
    checkZip,
} from "../rules/contact";
import { checkMobile } from "../rules/mobile";
import { codeProof } from "./access";
import { day, id, typed } from "./common";

const address = z.object({
    line1: z.string(),
    line2: z.string().nullable(),
    city: z.string(),
    state: z.string(),
    zip: z.string(),
});
export type Address = z.infer<typeof address>;

export const typedAddress = z.object({
    line1: typed(checkStreet),
    line2: typed(checkUnit).nullish(),
    city: typed(checkCity),
    state: typed(checkState),
    zip: typed(checkZip),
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
    email: typed(checkEmail).optional(),
    mobile: typed(checkMobile).optional(),
    address: typedAddress.optional(),
});
export type ProfileChange = z.input<typeof profileChange>;
