import { sql } from "kysely";
import { keyBy, mustGet } from "../../rules/collections";
import { type Dollars, type Shares, sum, toDollars } from "../../rules/money";
import { type CashDifferences } from "../ledger/cash";
import { type Rebooking } from "../ledger/rebook";
import { type Services } from "../services";

const MOST_CHANGES_LISTED = 100;

export interface CorrectedHolding {
    accountNo: string;
    ticker: string;
    sharesBefore: Shares;
    sharesAfter: Shares;
    basisBefore: Dollars;
    basisAfter: Dollars;
}

/** What a correction did or, under `preview`, would do. */
export interface CorrectionSummary extends CashDifferences {
    positions: number;
    /** Counts of transactions. */
    reversed: number;
    booked: number;
    documents: number;
    /** The first hundred positions. */
    changes: CorrectedHolding[];
}

export const NOTHING_CORRECTED: CorrectionSummary = {
    positions: 0,
    reversed: 0,
    booked: 0,
    documents: 0,
    cashOwed: "0.00",
    cashOverpaid: "0.00",
    changes: [],
};

export function addSummaries(
    first: CorrectionSummary,
    second: CorrectionSummary,
): CorrectionSummary {
    return {
        positions: first.positions + second.positions,
        reversed: first.reversed + second.reversed,
        booked: first.booked + second.booked,
        documents: first.documents + second.documents,
        cashOwed: toDollars(sum([first.cashOwed, second.cashOwed])),
        cashOverpaid: toDollars(sum([first.cashOverpaid, second.cashOverpaid])),
        changes: [...first.changes, ...second.changes].slice(0, MOST_CHANGES_LISTED),
    };
}

export async function summarise(
    services: Services,
    rebookings: readonly Rebooking[],
    effects: CashDifferences & { documents: number },
): Promise<CorrectionSummary> {
    const listed = rebookings.slice(0, MOST_CHANGES_LISTED);
    const { rows } = await sql<{ id: string; accountNo: string; ticker: string }>`
        select positions.id, account_no, ticker
        from positions join accounts on accounts.id = account_id join funds on funds.id = fund_id
        where positions.id = any(${listed.map(({ position }) => position.id)})
    `.execute(services.db);
    const namesOf = keyBy(rows, (row) => row.id);

    return {
        ...effects,
        positions: rebookings.length,
        reversed: rebookings.flatMap(({ reversals }) => reversals).length,
        booked: rebookings.flatMap(({ additions }) => additions).length,
        changes: listed.map(({ position, book }) => ({
            accountNo: mustGet(namesOf, position.id).accountNo,
            ticker: mustGet(namesOf, position.id).ticker,
            sharesBefore: position.shares,
            sharesAfter: book.shares,
            basisBefore: position.costBasis,
            basisAfter: book.costBasis,
        })),
    };
}
