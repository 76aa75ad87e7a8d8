import { readdir, readFile } from "node:fs/promises";
import { runMigrations } from "graphile-worker";
import type pg from "pg";
import { refuse } from "../refusals";
import { withConnection } from "./reach";

// The build copies this folder beside the bundles.
const FOLDER = new URL("./migrations/", import.meta.url);

async function pendingMigrations(client: pg.Client): Promise<string[]> {
    const names = (await readdir(FOLDER)).sort();
    const table = await client.query("select from pg_class where oid = to_regclass('migrations')");
    if (table.rowCount === 0) return names;
    const applied = await client.query<{ name: string }>("select name from migrations");
    return names.filter((name) => !applied.rows.some((row) => row.name === name));
}

/** Applies the migrations not yet run, all or none, and returns their names. */
export async function migrate(url: string): Promise<string[]> {
    const names = await withConnection(url, async (client) => {
        await client.query("begin; select pg_advisory_xact_lock(hashtextextended('migrate', 0))");
        await client.query("create table if not exists migrations (name text primary key)");
        const pending = await pendingMigrations(client);
        for (const name of pending) {
            await client.query(await readFile(new URL(name, FOLDER), "utf8"));
            await client.query("insert into migrations values ($1)", [name]);
        }
        await client.query("commit");
        return pending;
    });
    await runMigrations({ connectionString: url });
    return names;
}

export async function requireMigrated(url: string): Promise<void> {
    const pending = await withConnection(url, pendingMigrations);
    if (pending.length === 0) return;
    refuse({
        code: "not_migrated",
        message: "The database is behind this version. Run `npm run ops -- migrate` first.",
    });
}
