import { z } from "zod";
import { AGREEMENT_NEEDED } from "../rules/consents";
import { checkName, checkTaxId } from "../rules/contact";
import { ACCOUNT_STATUSES, REGISTRATIONS } from "../rules/terms";
import { day, dollars, id, nav, shares, typed, typedDay, typedDollars } from "./common";
import { contribution } from "./ira";
import { clientId, order } from "./orders";

const position = z.object({
    fundId: id,
    fundName: z.string(),
    ticker: z.string(),
    shares,
    availableShares: shares.describe("Less what open sales and exchanges reserve"),
    nav,
    navDate: day,
    value: dollars,
    availableValue: dollars,
    costBasis: dollars,
});
export type Position = z.infer<typeof position>;

export const account = z.object({
    id,
    accountNo: z.string(),
    registration: z.enum(REGISTRATIONS),
    coOwnerName: z.string().nullable(),
    status: z.enum(ACCOUNT_STATUSES),
    value: dollars,
    costBasis: dollars,
    openOrderCount: z.number(),
    positions: z.array(position),
});
export type Account = z.infer<typeof account>;

/** GET /accounts */
export const portfolio = z.object({
    totalValue: dollars,
    dayChange: dollars,
    dayReturn: z.number().nullable().describe("A fraction: 0.0033 is 0.33%"),
    asOf: day.nullable().describe("The newest NAV's day; values are as of its cutoff"),
    items: z.array(account),
});
export type Portfolio = z.infer<typeof portfolio>;

/** POST /accounts/review gives an `orderReview`. */
export const accountDraft = z.object({
    registration: z.enum(REGISTRATIONS),
    coOwner: z
        .object({
            name: typed(checkName),
            birthDate: typedDay,
            taxId: typed(checkTaxId),
        })
        .optional(),
    contribution: contribution.optional(),
    fundId: id,
    amount: typedDollars,
    bankLinkId: id,
});
export type AccountDraft = z.input<typeof accountDraft>;

/** POST /accounts. A lost reply is looked up like any order, by its client id. */
export const accountRequest = accountDraft.extend({
    clientId,
    consent: z.literal(true, AGREEMENT_NEEDED),
});
export type AccountRequest = z.input<typeof accountRequest>;

export const openedAccount = z.object({ account, order });
export type OpenedAccount = z.infer<typeof openedAccount>;
