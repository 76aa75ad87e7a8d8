// npm run simulate -- [--seed N] [--operations N] [--keep]

import { randomInt } from "node:crypto";
import { InvalidArgumentError, program } from "commander";
import { createDatabase, databaseName, dropDatabase } from "../../dev/databases";
import { migrate } from "../../server/db/migrate";
import { withConnection } from "../../server/db/reach";
import { newDatabaseUrl } from "../support/testDatabases";
import { openWorld } from "../support/world";
import { countCases } from "./coverage";
import { simulate } from "./simulate";

function wholeNumber(text) {
    if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError("Give a whole number, in digits.");
    return Number(text);
}

function reportAudit({ today, operationCount, owners }) {
    const seconds = Math.round(performance.now() / 1000);
    console.log(
        `${today}: ${operationCount} operations, all ${owners.length} owners agree (${seconds} s)`,
    );
}

async function simulateIn(url, { seed, operations }) {
    await migrate(url);
    // Nothing here crashes PostgreSQL, so waiting for the disk would show nothing more.
    await withConnection(url, (client) =>
        client.query(`alter database ${databaseName(url)} set synchronous_commit = off`),
    );
    const world = await openWorld({ DATABASE_URL: url });
    try {
        console.log(`Seed ${seed}, ${operations} operations, in ${databaseName(url)}`);
        reportAudit(await simulate(world, { seed, operations, onAudit: reportAudit }));
        console.table(await countCases(world));
    } finally {
        await world.stop();
    }
}

const options = program
    .name("npm run simulate --")
    .option("--seed <number>", "repeats an earlier run", wholeNumber, randomInt(1_000_000))
    .option("--operations <number>", "shareholder and staff actions", wholeNumber, 100_000)
    .option("--keep", "leaves the database, to look into a failure")
    .parse()
    .opts();

const url = newDatabaseUrl();
await createDatabase(url);
try {
    await simulateIn(url, options);
} finally {
    if (!options.keep) await dropDatabase(url);
}
