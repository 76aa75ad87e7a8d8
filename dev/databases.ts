// Making and dropping the databases that dev, tests and benchmarks work in.

import pg from "pg";
import { withConnection } from "../server/db/reach";

export function databaseName(url: string): string {
    return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, name: string): string {
    const sibling = new URL(url);
    sibling.pathname = `/${name}`;
    return sibling.href;
}

function administer<Row extends pg.QueryResultRow>(url: string, text: string): Promise<Row[]> {
    return withConnection(
        siblingUrl(url, "postgres"),
        async (client) => (await client.query<Row>(text)).rows,
    );
}

export async function listDatabases(url: string): Promise<string[]> {
    const rows = await administer<{ datname: string }>(url, "select datname from pg_database");
    return rows.map((row) => row.datname);
}

export async function createDatabase(url: string, template: string = "template0"): Promise<void> {
    const name = pg.escapeIdentifier(databaseName(url));
    const source = pg.escapeIdentifier(template);
    // Copied as files, a small database is quicker both to make and to drop.
    await administer(
        url,
        `create database ${name} template ${source} encoding 'UTF8' strategy file_copy`,
    );
}

export async function dropDatabase(url: string): Promise<void> {
    await administer(
        url,
        `drop database if exists ${pg.escapeIdentifier(databaseName(url))} with (force)`,
    );
}
