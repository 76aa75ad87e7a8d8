// Stopping another process at a known step, by holding a lock that the step needs.

import pg from "pg";
import { expect, onTestFinished } from "vitest";
import { databaseName, siblingUrl } from "../../../../dev/databases";
import { withConnection } from "../../../../server/db/reach";

/** Like `expect`, for what another process is about to bring about. */
export function eventually(read) {
    return expect.poll(read, { interval: 40, timeout: 90_000 });
}

/** Runs `statement` in a transaction that stays open, and gives the function that ends it. */
export async function holdLock(world, statement) {
    const client = new pg.Client(world.settings.DATABASE_URL);
    // An outage cuts this connection along with the rest.
    client.on("error", () => undefined);
    onTestFinished(() => client.end());
    await client.connect();
    await client.query(`begin; ${statement}`);
    return () => client.end();
}

function administer(world, work) {
    const url = world.settings.DATABASE_URL;
    return withConnection(siblingUrl(url, "postgres"), (client) => work(client, databaseName(url)));
}

/** How many connections to the world's database are waiting for a lock. */
export function countBlocked(world) {
    return administer(world, async (client, name) => {
        const { rowCount } = await client.query(
            `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'
                and backend_type = 'client backend'
                and wait_event in ('relation', 'transactionid', 'tuple', 'advisory')`,
            [name],
        );
        return rowCount;
    });
}

/** Cuts every connection to the world's database and refuses new ones, until `end` is called. */
export async function startOutage(world) {
    await administer(world, async (client, name) => {
        await client.query(`alter database ${name} allow_connections false`);
        // Those that wait go first, or they would get the lock when its holder is cut.
        await client.query(
            `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1
                order by wait_event_type is distinct from 'Lock'`,
            [name],
        );
    });
    return {
        end: () =>
            administer(world, (client, name) =>
                client.query(`alter database ${name} allow_connections true`),
            ),
    };
}
