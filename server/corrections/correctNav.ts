// A NAV that was loaded wrong. The new one is stored first, and then every position priced at
// another is restated, so a correction that was cut short finishes when it is run again.

import { sql } from "kysely";
import { checkDay, type Day } from "../../rules/days";
import { formatDay, formatNav } from "../../rules/format";
import { type Nav, toNav } from "../../rules/money";
import { type Checked, fieldRefusal, invalid, valid } from "../../rules/refusal";
import { type Progress } from "../db/batches";
import { takeTurn } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { reissueForPrices } from "../documents/reissue";
import { fundByTicker } from "../funds/funds";
import { refreshLatestNavs } from "../funds/latestNavs";
import { lockAllBooks } from "../ledger/locks";
import { loadPrices } from "../ledger/prices";
import { recordStaffAction, type StaffAction } from "../messages/staffActions";
import { accepted, refuse } from "../refusals";
import { type Services } from "../services";
import { restateMany } from "./restateMany";
import { type CorrectionSummary } from "./summary";

export interface NavCorrection {
    ticker: string;
    day: Day;
    nav: string;
}

interface RightNav {
    fund: { id: string; ticker: string; name: string };
    day: Day;
    nav: Nav;
}

export function checkNav(text: string): Checked<Nav> {
    const nav = text.trim().replace(/^\$\s*/, "");
    return /^\d{1,6}(\.\d{1,4})?$/.test(nav) && Number(nav) > 0
        ? valid(toNav(nav))
        : invalid("Enter a NAV above 0 with four decimals at most, like 24.53.");
}

async function storeNav(
    tx: Services,
    { fund, day, nav }: RightNav,
    by: StaffAction,
): Promise<void> {
    await lockAllBooks(tx);
    await takeTurn(tx, "navs");
    const { navOf } = await loadPrices(tx, [fund.id], day, day);
    const wrongNav = navOf(fund.id, day);
    if (!wrongNav) {
        refuse(
            fieldRefusal(
                "no_nav",
                "day",
                `${fund.ticker} has no NAV for ${formatDay(day)} to correct. Load one instead.`,
            ),
        );
    }
    if (wrongNav === nav) return;
    await tx.db
        .updateTable("navs")
        .set({ nav })
        .where("fundId", "=", fund.id)
        .where("date", "=", day)
        .execute();
    await refreshLatestNavs(tx, [fund.id]);
    await recordStaffAction(tx, by, {
        detail: `Corrected the NAV of ${fund.ticker} for ${day} from ${wrongNav} to ${nav}.`,
    });
}

function restateMispriced(
    services: Services,
    { fund, day, nav }: RightNav,
    onProgress?: Progress,
): Promise<CorrectionSummary> {
    const mispriced = sql`
        select user_id, account_id, fund_id from positions join accounts on accounts.id = account_id
        where fund_id = ${fund.id} and priced_through >= ${day} and exists (
            select from standing_transactions
            where account_id = positions.account_id and fund_id = positions.fund_id
                and date = ${day} and price <> ${nav})`;

    const reason = `The price of ${fund.name} for ${formatDay(day)} was corrected to ${formatNav(nav)}.`;

    return restateMany(services, mispriced, { from: day, reason }, onProgress);
}

export async function correctNav(
    services: Services,
    correction: NavCorrection,
    by: StaffAction,
    onProgress?: Progress,
): Promise<CorrectionSummary> {
    const day = accepted(checkDay(correction.day), "day");
    const nav = accepted(checkNav(correction.nav), "nav");
    const fund = await fundByTicker(services, correction.ticker);

    await inTransaction(services, (tx) => storeNav(tx, { fund, day, nav }, by));
    const summary = await restateMispriced(services, { fund, day, nav }, onProgress);
    const revalued = await inTransaction(services, (tx) =>
        reissueForPrices(tx, [{ fundId: fund.id, day }]),
    );
    return { ...summary, documents: summary.documents + revalued };
}
