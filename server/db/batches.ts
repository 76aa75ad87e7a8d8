// Writing many rows at once. The rows travel as one JSON parameter, so the statement's text, and
// with it the plan, is the same for any number of them.

import { type Insertable, type RawBuilder, sql, type Updateable } from "kysely";
import { type Database } from "./connect";
import { type DB } from "./tables";

export const CHUNK_SIZE = 1_000;

/** Sorts before every real id, to start a walk through a table. */
export const FIRST_ID = "00000000-0000-0000-0000-000000000000";

/** Hears how a long job is going. `total` is absent when it is not known ahead. */
export type Progress = (step: string, done: number, total?: number) => void;

export function chunksOf<Item>(items: readonly Item[], size: number = CHUNK_SIZE): Item[][] {
    return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
        items.slice(index * size, (index + 1) * size),
    );
}

const columnNames = new Map<string, string>();

function columnName(key: string): string {
    const name = columnNames.get(key) ?? key.replace(/[A-Z]/g, "_$&").toLowerCase();
    columnNames.set(key, name);
    return name;
}

interface RowSource {
    columns: string[];
    source: RawBuilder<unknown>;
}

function rowSource(table: keyof DB, rows: readonly Record<string, unknown>[]): RowSource {
    const names = Object.keys(rows[0] ?? {}).map((key) => [key, columnName(key)] as const);
    const blank = Object.fromEntries<unknown>(names.map(([, column]) => [column, undefined]));
    const records = rows.map((row) => {
        const record = { ...blank };
        // A field left out is read as null.
        for (const [key, column] of names) record[column] = row[key] ?? undefined;
        return record;
    });
    return {
        columns: names.map(([, column]) => column),
        source: sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`,
    };
}

/** The insert as a fragment, to add `on conflict` or `returning`. The first row names the columns. */
export function bulkInsert<Table extends keyof DB>(
    table: Table,
    rows: readonly Insertable<DB[Table]>[],
): RawBuilder<unknown> {
    const { columns, source } = rowSource(table, rows);
    const list = sql.raw(columns.map((column) => `"${column}"`).join(", "));
    return sql`insert into ${sql.table(table)} (${list}) select ${list} from ${source}`;
}

export async function insertMany<Table extends keyof DB>(
    db: Database,
    table: Table,
    rows: readonly Insertable<DB[Table]>[],
): Promise<void> {
    if (rows.length > 0) await bulkInsert(table, rows).execute(db);
}

/** Updates rows by id. The first row names the columns. */
export async function updateMany<Table extends keyof DB>(
    db: Database,
    table: Table,
    rows: readonly (Updateable<DB[Table]> & { id: string })[],
): Promise<void> {
    if (rows.length === 0) return;
    const { columns, source } = rowSource(table, rows);
    const changes = columns
        .filter((column) => column !== "id")
        .map((column) => `"${column}" = changed."${column}"`);
    await sql`
        update ${sql.table(table)} as stored set ${sql.raw(changes.join(", "))}
        from ${source} as changed where stored.id = changed.id
    `.execute(db);
}

/** For `where(column, "=", anyOf(ids))`: unlike `in`, it is one parameter for any number of values. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
    return sql`any(${values})`;
}
