import { sql } from "kysely";
import { renderToStaticMarkup } from "react-dom/server";
import { formatEastern } from "../../server/clock";
import { lastClosedDay } from "../../server/ledger/closedDays";
import { type Services } from "../../server/services";
import { authenticatorCode } from "../../server/staff/authenticator";
import { SAMPLE_STAFF } from "../sample/logins";
import { readInbox } from "../standIns/inbox";
import DevPage, { type Deposits } from "./DevPage";

const MESSAGES_SHOWN = 30;

async function pendingDeposits(services: Services): Promise<Deposits[]> {
    const { rows } = await sql<Deposits>`
        select users.name as owner, bank_name, last4, array_agg(amount::text) as amounts
        from bank_links
        join users on users.id = bank_links.user_id
        join payments on payments.user_id = users.id and bank_link_id = bank_links.id and purpose = 'verification'
        where not verified and removed_at is null
        group by users.id, bank_links.id order by bank_links.created_at desc
    `.execute(services.db);
    return rows;
}

export async function renderDevPage(services: Services, consolePort: number): Promise<string> {
    const now = services.clock.now();
    const page = (
        <DevPage
            appUrl={services.company.appUrl}
            consoleUrl={`http://localhost:${consolePort}`}
            now={formatEastern(now, "EEEE, MMM d, yyyy, h:mm aaa 'ET'")}
            lastClosed={await lastClosedDay(services)}
            staff={SAMPLE_STAFF.map((member) => ({
                ...member,
                code: authenticatorCode(member.secret, now),
            }))}
            deposits={await pendingDeposits(services)}
            messages={(await readInbox(services.db)).slice(0, MESSAGES_SHOWN)}
        />
    );
    return `<!doctype html>${renderToStaticMarkup(page)}`;
}
