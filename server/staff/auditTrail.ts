// The audit trail has two halves: what staff did, and what happened on shareholders' accounts.

import { type RawBuilder, sql } from "kysely";
import { type List } from "../../contract/common";
import { addDays, type Day } from "../../rules/days";
import { easternInstant } from "../clock";
import { pageOf, sequenceCursor } from "../db/paging";
import { type Services } from "../services";

export const TRAILS = ["staff", "shareholders"] as const;

export interface TrailSearch {
    trail: (typeof TRAILS)[number];
    /** Every word must be somewhere in the entry, or in its shareholder's name. */
    words?: string;
    from?: Day;
    to?: Day;
    userId?: string;
    cursor?: string;
}

export interface TrailEntry {
    seq: string;
    createdAt: Date;
    /** The member of staff, or the category of a shareholder's event. */
    source: string;
    approver: string | null;
    detail: string;
    reason: string | null;
    userId: string | null;
    ownerName: string | null;
}

const PAGE_SIZE = 50;

const ENTRIES = {
    staff: sql`select seq, created_at, actor as source, approver, detail, reason, user_id from staff_actions`,
    shareholders: sql`
        select seq, created_at, category::text as source, null as approver, detail, null as reason, user_id
        from audit_events`,
};

/** Folding the case of plain letters only is over twice as fast, and a search may read every entry. */
function holdsWord(word: string): RawBuilder<unknown> {
    const pattern = `%${word.replace(/[\\%_]/g, "\\$&")}%`;
    return sql`(
        lower(concat_ws(' ', source, approver, detail, reason) collate "C")
            like lower(${pattern} collate "C")
        or user_id in (select id from users where name ilike ${pattern})
    )`;
}

export async function searchTrail(
    services: Services,
    search: TrailSearch,
): Promise<List<TrailEntry>> {
    const conditions = [sql`seq < ${sequenceCursor(search.cursor)}`];
    if (search.from) conditions.push(sql`created_at >= ${easternInstant(search.from, 0)}`);
    if (search.to) conditions.push(sql`created_at < ${easternInstant(addDays(search.to, 1), 0)}`);
    if (search.userId) conditions.push(sql`user_id = ${search.userId}`);
    for (const word of search.words?.match(/\S+/g) ?? []) conditions.push(holdsWord(word));

    const { rows } = await sql<TrailEntry>`
        select *, (select name from users where id = user_id) as owner_name
        from (${ENTRIES[search.trail]}) entry
        where ${sql.join(conditions, sql` and `)}
        order by seq desc limit ${sql.lit(PAGE_SIZE + 1)}
    `.execute(services.db);
    return pageOf(rows, PAGE_SIZE, ({ seq }) => seq);
}
