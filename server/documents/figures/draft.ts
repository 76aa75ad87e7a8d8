import { type Day } from "../../../rules/days";
import { groupBy } from "../../../rules/collections";

/** Dollars a year below which Forms 1099-DIV and 1099-R are not required. */
export const REPORTING_FLOOR = 10;

/** What a statement or tax form needs to know of an account besides its ledger. */
export interface ReportedAccount {
    id: string;
    birthDate: Day;
    /** Its first trade date here, or the day of its import. */
    openedOn: Day;
}

export interface Draft<Figures> {
    accountId: string;
    figures: Figures;
    /** False when there is too little to report. One already issued is still corrected. */
    isRequired: boolean;
}

export function byAccount<Row extends { accountId: string }>(
    rows: readonly Row[],
): (accountId: string) => Row[] {
    const groups = groupBy(rows, (row) => row.accountId);
    return (accountId) => groups.get(accountId) ?? [];
}
