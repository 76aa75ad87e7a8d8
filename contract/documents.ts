import { z } from "zod";
import { id, instant, listOf, pageQuery, year } from "./common";

const kind = z.enum(["statement", "tax_form", "confirm"]);

/** Its PDF is at GET /documents/:id/file. */
const accountDocument = z.object({
    id,
    accountId: id,
    kind,
    period: z.string().describe("2026-Q4, 2026, or a day"),
    title: z.string(),
    fileName: z.string(),
    corrected: z.boolean(),
    createdAt: instant,
});
export type AccountDocument = z.infer<typeof accountDocument>;

/** GET /documents */
export const documentQuery = pageQuery.extend({
    accountId: id.optional(),
    kind: kind.optional(),
    year: year.optional(),
});
export type DocumentQuery = z.input<typeof documentQuery>;

export const documentList = listOf(accountDocument).extend({
    years: z.array(z.number()).describe("Every year with a document, newest first"),
});
export type DocumentList = z.infer<typeof documentList>;
