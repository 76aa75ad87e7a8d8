import { keyBy, mustGet } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { type Services } from "../services";

export interface FundSummary {
    ticker: string;
    name: string;
    navDate: Day | null;
}

export type FundLookup = (fundId: string) => FundSummary;

export async function loadFundLookup(services: Services): Promise<FundLookup> {
    const funds = await services.db
        .selectFrom("funds")
        .select(["id", "ticker", "name", "navDate"])
        .execute();
    const fundsById = keyBy(funds, (fund) => fund.id);
    return (fundId) => mustGet(fundsById, fundId);
}

export function byFundName<Row extends { fundId: string }>(
    rows: readonly Row[],
    fundOf: FundLookup,
): Row[] {
    const nameOf = (row: Row): string => fundOf(row.fundId).name;
    return rows.toSorted((first, second) => nameOf(first).localeCompare(nameOf(second), "en"));
}
