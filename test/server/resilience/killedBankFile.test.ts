import { existsSync } from "node:fs";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { entriesIn, sendBankFile } from "../../support/bank";
import { closeDay } from "../../support/trading";
import { countRows, expectPurchases, orderBy, sendAll, startFirm, TODAY } from "./support/firm";
import { countBlocked, eventually, holdLock } from "./support/obstacles";
import { runCommand, startCommand } from "./support/processes";

const BEFORE_COMMIT = "lock staff_actions in share mode";
const WHILE_SAVING = "lock bank_file_parts";
const AFTER_SAVING = "lock bank_files in share mode";

const OTHER_TRANSACTIONS = `pg_stat_activity where datname = current_database()
    and backend_type = 'client backend' and xact_start is not null and pid <> pg_backend_pid()`;

async function freePath() {
    const folder = await mkdtemp(join(tmpdir(), "fourbell-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    return join(folder, "today.ach");
}

async function killWhenBlocked(world, command, release) {
    await eventually(() => countBlocked(world)).toBe(1);
    await command.kill();
    await release();
    // PostgreSQL notices the kill only once the statement that waited has run.
    await eventually(() => countRows(world, OTHER_TRANSACTIONS)).toBe(0);
}

test("a bank file killed at each of its steps ends as one file, with each payment once", async () => {
    const world = await startFirm(2);
    await sendAll(
        world,
        world.owners.map((owner) => orderBy(owner)),
    );
    await closeDay(world, TODAY, { GROW: "25.00" });
    const path = await freePath();
    const write = ["bank-file", "write", "--out", path];
    const progress = async () => ({
        due: await countRows(world, "payments where status = 'due'"),
        isSaved: existsSync(path),
    });

    const releaseFirst = await holdLock(world, BEFORE_COMMIT);
    await killWhenBlocked(world, startCommand(world, ...write), releaseFirst);
    expect(await progress()).toEqual({ due: 2, isSaved: false });

    // Writing needs the parts too, so their lock has to queue behind the command's commit.
    const releaseCommit = await holdLock(world, BEFORE_COMMIT);
    const second = startCommand(world, ...write);
    await eventually(() => countBlocked(world)).toBe(1);
    const queuedLock = holdLock(world, WHILE_SAVING);
    await eventually(() => countBlocked(world)).toBe(2);
    await releaseCommit();
    await killWhenBlocked(world, second, await queuedLock);
    expect(await progress()).toEqual({ due: 0, isSaved: false });

    const releaseThird = await holdLock(world, AFTER_SAVING);
    await killWhenBlocked(world, startCommand(world, ...write), releaseThird);
    const saved = await readFile(path, "utf8");

    expect(await runCommand(world, ...write)).toEqual({
        code: 0,
        output: expect.stringContaining(
            "was written earlier, so check that the bank has not had it",
        ),
    });
    expect(await readFile(path, "utf8")).toBe(saved);
    await expectPurchases(world, 2, entriesIn(saved));
    expect(await sendBankFile(world.services)).toEqual({ entries: [] });
});
