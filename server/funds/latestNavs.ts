import { sql } from "kysely";
import { type Services } from "../services";

/** Copies each fund's two newest NAVs onto its row. Call it after any change to `navs`. */
export async function refreshLatestNavs(tx: Services, fundIds: readonly string[]): Promise<void> {
    await sql`
        update funds set (nav, nav_date, previous_nav) = (
            select nav, date, lead(nav) over (order by date desc)
            from navs where fund_id = funds.id order by date desc limit 1
        )
        where id = any(${fundIds})
    `.execute(tx.db);
}
