import { type RawBuilder, sql } from "kysely";

/** `rows` is what follows `from`. */
export function countOf(rows: RawBuilder<unknown>): RawBuilder<number> {
    return sql`(select count(*)::integer from ${rows})`;
}
