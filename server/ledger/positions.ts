import { type RawBuilder, sql } from "kysely";
import { type BasisBook } from "../../rules/basis/book";
import { unique } from "../../rules/collections";
import { type Day } from "../../rules/days";
import { type Dollars, type Shares } from "../../rules/money";
import { type Election } from "../../rules/pricing/elections";
import { type Entry } from "../../rules/pricing/entry";
import { type BasisMethod } from "../../rules/terms";
import { insertMany, updateMany } from "../db/batches";
import { type Services } from "../services";

export interface Holding {
    accountId: string;
    fundId: string;
}

export interface Position extends Holding {
    id: string;
    key: string;
    userId: string;
    isTaxable: boolean;
    shares: Shares;
    costBasis: Dollars;
    bookedMethod: BasisMethod;
    openedOn: Day | null;
    pricedThrough: Day | null;
    elections: Election[];
}

/** A position, the entries just priced for it in order, and its book after them. */
export interface PositionChange {
    position: Position;
    entries: readonly Entry[];
    book: BasisBook;
}

/** Names a position whether or not it has a row yet. */
export function positionKey({ accountId, fundId }: Holding): string {
    return `${accountId}/${fundId}`;
}

export function holdingOf(key: string): Holding {
    const [accountId = "", fundId = ""] = key.split("/");
    return { accountId, fundId };
}

/** The holdings as a table to select from, named `holding`. */
export function holdingTable(holdings: readonly Holding[]): RawBuilder<unknown> {
    const accountIds = holdings.map((holding) => holding.accountId);
    const fundIds = holdings.map((holding) => holding.fundId);
    return sql`unnest(${accountIds}::uuid[], ${fundIds}::uuid[]) as holding (account_id, fund_id)`;
}

export async function findPositions(
    services: Services,
    holdings: readonly Holding[],
): Promise<Position[]> {
    const { rows } = await sql<Omit<Position, "key">>`
        select positions.id, account_id, fund_id, user_id, registration <> 'ira' as is_taxable,
            shares, cost_basis, booked_method, opened_on, priced_through,
            to_json(array(
                select json_build_object(
                    'effectiveOn', effective_on, 'basisMethod', basis_method, 'payout', payout)
                from elections where position_id = positions.id order by effective_on
            )) as elections
        from ${holdingTable(holdings)}
        join positions using (account_id, fund_id)
        join accounts on accounts.id = account_id
    `.execute(services.db);
    return rows.map((row) => ({ key: positionKey(row), ...row }));
}

/** Gives an empty position to each holding that has none. The caller holds the owners' locks. */
export async function openPositions(tx: Services, keys: Iterable<string>): Promise<Position[]> {
    const wanted = unique(keys);
    const found = await findPositions(tx, wanted.map(holdingOf));
    if (found.length === wanted.length) return found;

    const foundKeys = new Set(found.map((position) => position.key));
    const missing = wanted.filter((key) => !foundKeys.has(key)).map(holdingOf);
    const empty = { shares: "0", costBasis: "0", updatedAt: tx.clock.now() };
    await insertMany(
        tx.db,
        "positions",
        missing.map((holding) => ({ ...holding, ...empty })),
    );
    return [...found, ...(await findPositions(tx, missing))];
}

export async function savePositions(
    tx: Services,
    changes: readonly PositionChange[],
): Promise<void> {
    const updatedAt = tx.clock.now().toISOString();
    const rows = changes.map(({ position, entries, book }) => {
        const days = [
            position.openedOn,
            position.pricedThrough,
            entries.at(0)?.date,
            entries.at(-1)?.date,
        ]
            .filter(Boolean)
            .sort();
        return {
            id: position.id,
            shares: book.shares,
            costBasis: book.costBasis,
            bookedMethod: book.method,
            openedOn: days.at(0) ?? null,
            pricedThrough: days.at(-1) ?? null,
            updatedAt,
        };
    });
    await updateMany(tx.db, "positions", rows);
}
