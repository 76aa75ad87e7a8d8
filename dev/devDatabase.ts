// The dev server's database: the product's tables, and a `dev` schema for the stand-ins.

import { migrate } from "../server/db/migrate";
import { withConnection } from "../server/db/reach";
import { refuse } from "../server/refusals";
import { createDatabase, databaseName, dropDatabase, listDatabases } from "./databases";
import { CLOCK_TABLE } from "./standIns/clock";
import { INBOX_TABLE } from "./standIns/inbox";

const EARLIER_TABLES = `create table dev.earlier_tables as
    select relname from pg_stat_user_tables where schemaname <> 'dev'`;

/** Creates and migrates the database as needed. */
export async function prepareDatabase(url: string): Promise<void> {
    if (!(await listDatabases(url)).includes(databaseName(url))) await createDatabase(url);
    await withConnection(url, async (client) => {
        const schema = await client.query("select from pg_namespace where nspname = 'dev'");
        if (schema.rowCount !== 0) return;
        await client.query(`create schema dev; ${EARLIER_TABLES}; ${CLOCK_TABLE}; ${INBOX_TABLE}`);
    });
    await migrate(url);
}

/** DATABASE_URL may be left over from other work, so only a database found empty is dropped. */
export async function recreateDatabase(url: string): Promise<void> {
    const earlier = await withConnection(url, (client) =>
        client.query("select from dev.earlier_tables"),
    );
    if (earlier.rowCount !== 0) {
        const message =
            `${databaseName(url)} had tables before the dev server first used it, so it was not reset. ` +
            "Name a new database in DATABASE_URL.";
        refuse({ code: "not_a_dev_database", message }, 409);
    }
    await dropDatabase(url);
    await prepareDatabase(url);
}
