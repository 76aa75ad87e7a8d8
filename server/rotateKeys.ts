// Re-encrypts stored secrets under the newest key, so that older keys can leave the settings.

import { sql } from "kysely";
import { CHUNK_SIZE, FIRST_ID, type Progress } from "./db/batches";
import { inTransaction } from "./db/transaction";
import { type Services } from "./services";

interface SealedColumn {
    tableName: string;
    columnName: string;
}

/** Asked of the database, so that a column added later cannot be forgotten. */
async function sealedColumns(services: Services): Promise<SealedColumn[]> {
    const { rows } = await sql<SealedColumn>`
        select table_name, column_name from information_schema.columns
        where table_schema = current_schema() and column_name ~ '_sealed$'
    `.execute(services.db);
    return rows;
}

/** Gives the ids that it resealed. */
async function resealChunk(
    tx: Services,
    { tableName, columnName }: SealedColumn,
    afterId: string,
): Promise<string[]> {
    const table = sql.table(tableName);
    const column = sql.ref(columnName);
    const { rows } = await sql<{ id: string; sealed: string }>`
        select id, ${column} as sealed from ${table}
        where id > ${afterId} and not starts_with(${column}, ${`${tx.keys.version}:`})
        order by id limit ${CHUNK_SIZE} for no key update
    `.execute(tx.db);

    const ids = rows.map(({ id }) => id);
    const resealed = rows.map(({ sealed }) => tx.keys.seal(tx.keys.open(sealed)));
    await sql`
        update ${table} set ${column} = fresh.sealed
        from unnest(${ids}::uuid[], ${resealed}::text[]) as fresh (id, sealed)
        where ${table}.id = fresh.id
    `.execute(tx.db);
    return ids;
}

/** Gives the number of values resealed. It can be stopped and run again. */
export async function rotateKeys(services: Services, onProgress?: Progress): Promise<number> {
    let count = 0;
    for (const column of await sealedColumns(services)) {
        let ids: string[] = [];
        do {
            const afterId = ids.at(-1) ?? FIRST_ID;
            ids = await inTransaction(services, (tx) => resealChunk(tx, column, afterId));
            count += ids.length;
            onProgress?.("Values resealed", count);
        } while (ids.length > 0);
    }
    await services.db
        .deleteFrom("keyVersions")
        .where("version", "<", services.keys.version)
        .execute();
    return count;
}
