// npm run simulate -- [--seed N] [--operations N] [--keep]
// A long run is shared among several companies, each with the next seed and a process and database
// of its own. That uses more cores, and a failure is replayed without the other companies.

import { fork } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { InvalidArgumentError, program } from "commander";
import pLimit from "p-limit";
import { createDatabase, databaseName, dropDatabase } from "../../dev/databases";
import { migrate } from "../../server/db/migrate";
import { withConnection } from "../../server/db/reach";
import { newDatabaseUrl } from "../support/testDatabases";
import { openWorld } from "../support/world";
import { countCases } from "./coverage";
import { simulate } from "./simulate";

const MOST_OPERATIONS_PER_COMPANY = 50_000;
// Each has a pool of its own, and a stock PostgreSQL allows 100 connections.
const MOST_COMPANIES_AT_ONCE = 4;

function wholeNumber(text) {
    if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError("Give a whole number, in digits.");
    return Number(text);
}

function report(news) {
    console.log(`${news} (${Math.round(performance.now() / 1000)} s)`);
}

async function simulateIn(url, { seed, operations }) {
    await migrate(url);
    // Nothing here crashes PostgreSQL, so waiting for the disk would show nothing more.
    await withConnection(url, (client) =>
        client.query(`alter database ${databaseName(url)} set synchronous_commit = off`),
    );
    const world = await openWorld({ DATABASE_URL: url });
    const onAudit = ({ today, operationCount, owners }) =>
        report(
            `Seed ${seed}: ${operationCount} operations by ${today}, and all ${owners.length} owners' books agree`,
        );
    try {
        report(`Seed ${seed}: starting ${operations} operations in ${databaseName(url)}`);
        onAudit(await simulate(world, { seed, operations, onAudit }));
        console.table(await countCases(world));
    } finally {
        await world.stop();
    }
}

async function runCompany(options) {
    const url = newDatabaseUrl();
    const cleanUp = async () => options.keep || dropDatabase(url);
    await createDatabase(url);
    process.once("SIGINT", () => cleanUp().finally(() => process.exit(130)));
    await simulateIn(url, options).finally(cleanUp);
}

async function runCompanies({ seed, operations, keep }) {
    const count = Math.ceil(operations / MOST_OPERATIONS_PER_COMPANY);
    const terms = [`--operations=${Math.ceil(operations / count)}`, ...(keep ? ["--keep"] : [])];
    const seeds = Array.from({ length: count }, (_, index) => seed + index);
    const limit = pLimit(Math.min(MOST_COMPANIES_AT_ONCE, availableParallelism()));
    const run = (each) => once(fork(import.meta.filename, [`--seed=${each}`, ...terms]), "exit");
    const exits = await Promise.all(seeds.map((each) => limit(run, each)));

    const failed = seeds.filter((_, index) => exits[index][0] !== 0);
    if (failed.length > 0)
        program.error(`These seeds failed, as shown above: ${failed.join(", ")}`);
    report(`The auditor agrees to the cent after ${operations} operations`);
}

const options = program
    .name("npm run simulate --")
    .option("--seed <number>", "repeats an earlier run", wholeNumber, randomInt(1_000_000))
    .option("--operations <number>", "shareholder and staff actions", wholeNumber, 100_000)
    .option("--keep", "leaves the database, to look into a failure")
    .parse()
    .opts();

await (options.operations > MOST_OPERATIONS_PER_COMPANY ? runCompanies : runCompany)(options);
