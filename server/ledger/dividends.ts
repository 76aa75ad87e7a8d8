import { sql } from "kysely";
import { keyBy, mustGet } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { formatDollars, formatShares, formatShortDay } from "../../rules/format";
import { isPaidInCash } from "../../rules/pricing/distributions";
import { type Entry } from "../../rules/pricing/entry";
import { loadFundNames } from "./fundNames";
import { recordEvents } from "../messages/events";
import { type Services } from "../services";
import { type Holding, type Position } from "./positions";

export async function dividendsOwed(
    services: Services,
    userIds: readonly string[],
    through: Day,
): Promise<(Holding & { exDate: Day })[]> {
    const { rows } = await sql<Holding & { exDate: Day }>`
        select account_id, fund_id, ex_date from dividends_owed
        where user_id = any(${userIds}) and ex_date <= ${through}
    `.execute(services.db);
    return rows;
}

function dividendNotice({ amount, shares, date }: Entry, fundName: string): string {
    const form = isPaidInCash({ shares })
        ? "in cash"
        : `reinvested as ${formatShares(shares)} shares`;
    return `${fundName} paid you a dividend of ${formatDollars(amount)} for ${formatShortDay(date)}, ${form}.`;
}

export async function announceDividends(
    tx: Services,
    positions: readonly Position[],
    dividends: readonly Entry[],
): Promise<void> {
    if (dividends.length === 0) return;
    const fundName = await loadFundNames(tx);
    const positionOf = keyBy(positions, (position) => position.key);
    await recordEvents(
        tx,
        dividends.map((dividend) => {
            const { userId, fundId } = mustGet(positionOf, dividend.positionKey);
            const detail = dividendNotice(dividend, fundName(fundId));
            return { userId, category: "transaction", detail };
        }),
    );
}
