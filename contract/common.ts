// The building blocks of every request and reply. `typed…` schemas read what people type and give
// its clean form; the others describe what the server sends.

import { z } from "zod";
import { checkDay } from "../rules/days";
import { LIMITS } from "../rules/limits";
import { type Checked } from "../rules/refusal";
import { checkDollars, checkShares } from "../rules/typedAmounts";

export const id = z.guid("Choose one from the list.").toLowerCase();
export const dollars = z.string().describe("Dollars, with 2 places");
export const shares = z.string().describe("Shares, with 4 places");
export const nav = z.string().describe("Dollars a share, with 4 places");
export const day = z.string().describe("YYYY-MM-DD");
export const instant = z.string().describe("ISO 8601");

const LONGEST_TYPED_TEXT = 320;

/** A schema from a rule that the app's forms share. */
export function typed<Value>(check: (text: string) => Checked<Value>): z.ZodType<Value, string> {
    return z
        .string({
            error: ({ input }) =>
                input === undefined ? "This is required." : "Send this as text.",
        })
        .max(LONGEST_TYPED_TEXT, "This is too long.")
        .transform((text, context) => {
            const checked = check(text);
            if (checked.ok) return checked.value;
            context.addIssue({ code: "custom", message: checked.message });
            return z.NEVER;
        });
}

export const typedDollars = typed(checkDollars);
export const typedShares = typed(checkShares);
export const typedDay = typed(checkDay);

/** One line of free text. */
export function typedLine(longest: number, whenMissing: string): z.ZodString {
    return z
        .string(whenMissing)
        .trim()
        .min(1, whenMissing)
        .max(longest, `Use ${longest} characters or fewer.`)
        .regex(/^[^\p{Cc}\p{Cs}]*$/u, "Use one line of plain text.");
}

export const year = z.coerce.number<number>("Enter a year.").int().min(1900).max(2200);

export const byId = z.object({ id });

export const pageQuery = z.object({
    cursor: z.string().max(200).optional(),
    limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(LIMITS.rowsPerPage, `A page holds at most ${LIMITS.rowsPerPage} rows.`)
        .default(50),
});
export type PageQuery = z.input<typeof pageQuery>;

export interface List<Item> {
    items: Item[];
    next?: string;
}

export function listOf<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodOptional<z.ZodString> }> {
    return z.object({ items: z.array(item), next: z.string().optional() });
}

/** The reply of a call that has nothing to say. */
export const done = z.object({});

export const apiError = z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional().describe("By path, such as address.zip"),
    locked_until: instant.optional(),
});
export type ApiErrorBody = z.infer<typeof apiError>;

/** GET /company, open to all */
export const company = z.object({
    name: z.string(),
    address: z.string(),
    supportPhone: z.string(),
});
export type Company = z.infer<typeof company>;
