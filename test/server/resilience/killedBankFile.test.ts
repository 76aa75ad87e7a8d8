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

/** Starts `bank-file write` on two debits, and stops it just short of its commit. */
async function startWriting() {
    const world = await startFirm(2);
    await sendAll(
        world,
        world.owners.map((owner) => orderBy(owner)),
    );
    await closeDay(world, TODAY, { GROW: "25.00" });
    const folder = await mkdtemp(join(tmpdir(), "fourbell-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    const path = join(folder, "today.ach");

    const release = await holdLock(world, "lock staff_actions in share mode");
    const command = startCommand(world, "bank-file", "write", "--out", path);
    await eventually(() => countBlocked(world)).toBe(1);
    return { world, path, command, release };
}

/** The lock queues behind the command's commit, and so stops its next use of that table. */
async function killAfterCommit({ world, command, release }, lock) {
    const nextHold = holdLock(world, lock);
    await eventually(() => countBlocked(world)).toBe(2);
    await release();
    const releaseNext = await nextHold;
    await eventually(() => countBlocked(world)).toBe(1);
    await command.kill();
    await releaseNext();
    expect(await countRows(world, "payments where status = 'due'")).toBe(0);
}

async function expectRerunToFinish({ world, path }) {
    expect(await runCommand(world, "bank-file", "write", "--out", path)).toEqual({
        code: 0,
        output: expect.stringContaining(`Saved as ${path}.`),
    });
    await expectPurchases(world, 2, entriesIn(await readFile(path, "utf8")));
    expect(await sendBankFile(world.services)).toEqual({ entries: [] });
}

test("killed before its commit, a bank file leaves its payments due", async () => {
    const writing = await startWriting();
    await writing.command.kill();
    await writing.release();
    expect(existsSync(writing.path)).toBe(false);
    expect(await countRows(writing.world, "payments where status = 'due'")).toBe(2);
    await expectRerunToFinish(writing);
});

test("killed while it is being saved, a bank file is saved whole by the rerun", async () => {
    const writing = await startWriting();
    await killAfterCommit(writing, "lock bank_file_parts");
    expect(existsSync(writing.path)).toBe(false);
    await expectRerunToFinish(writing);
});

test("killed just after it is saved, a bank file stays the only one with its payments", async () => {
    const writing = await startWriting();
    await killAfterCommit(writing, "lock bank_files in share mode");
    const saved = await readFile(writing.path, "utf8");
    await expectRerunToFinish(writing);
    expect(await readFile(writing.path, "utf8")).toBe(saved);
});
