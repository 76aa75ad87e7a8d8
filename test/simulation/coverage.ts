// How often each hard case really came up in a run, counted from what the server stored.

import { sql } from "kysely";

const CASES = {
    "orders settled": "orders where status = 'settled'",
    "orders cancelled": "orders where status = 'cancelled'",
    "sales of all shares": "orders where all_shares and status = 'settled'",
    "exchanges across accounts": "orders where to_account_id <> account_id and status = 'settled'",
    "IRA sales with tax withheld": "orders where withheld > 0",
    "holds released late": "orders where released_at::date > trade_date",
    "plan runs": "orders where plan_id is not null",
    "dividends reinvested": "standing_transactions where kind = 'dividend' and shares > 0",
    "dividends in cash": "standing_transactions where kind = 'dividend' and shares = 0",
    "transactions reversed": "transactions where reverses_id is not null",
    "lots washed": "gains where wash_disallowed > 0",
    fees: "fees",
    closures: "closures",
    "payments sent": "payments where status = 'sent'",
    "payments of a difference": "payments where purpose = 'correction' and status = 'sent'",
    "debits returned": "payments where status = 'returned' and direction = 'debit'",
    statements: "documents where form = 'statement' and not replaced",
    "statements corrected": "documents where form = 'statement' and replaced",
};

export async function countCases({ db }) {
    const counts = {};
    for (const [name, source] of Object.entries(CASES)) {
        const { rows } = await sql`select count(*)::integer from ${sql.raw(source)}`.execute(db);
        counts[name] = rows[0].count;
    }
    return counts;
}
