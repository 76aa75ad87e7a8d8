import { mkdtemp, readFile, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { issueDueDocuments } from "../../../server/documents/issue";
import { writePrintBatch } from "../../../server/documents/printBatch";
import { givenShareholder } from "../../support/fixtures";
import { addAccount } from "../../support/saver";
import { STAFF } from "../../support/world";
import { startBooks } from "../ledger/books";
import { pagesOf } from "./reading";

/** Each person gets a confirmation, a statement and a Form 1099-DIV. */
async function givenYearIssued(preferencesByName) {
    const world = await startBooks();
    world.at("2027-12-30");
    const people = [];
    for (const [name, preferences] of Object.entries(preferencesByName)) {
        const owner = await givenShareholder(world, { name });
        await owner.put("/preferences", preferences);
        people.push(await addAccount(world, owner, "5000"));
    }
    await world.close("2027-12-30");
    await world.declare("GROW", "2027-12-31", "0.45");
    await world.close("2027-12-31");
    await Promise.all([1, 2].map(() => issueDueDocuments(world.services, "2028-01-15")));
    return { world, people };
}

async function emptyDirectory() {
    const directory = await mkdtemp(join(tmpdir(), "fourbell-print-"));
    onTestFinished(() => rm(directory, { recursive: true }));
    return directory;
}

test("e-delivery sends one notice of each kind, with no figures, to those who chose it", async () => {
    const { world, people } = await givenYearIssued({
        "Ada Online": { edeliveryStatements: true, edeliveryTax: true },
        "Ben Paper": { edeliveryStatements: false, edeliveryTax: false },
    });
    const [online, paper] = people;
    const noticesTo = async ({ email }) =>
        (await world.messages(email)).filter(({ body }) => body.startsWith("New in Fourbell"));

    const notices = await noticesTo(online);
    expect(notices.map(({ subject }) => subject).sort()).toEqual([
        "IMPORTANT TAX RETURN DOCUMENT AVAILABLE",
        "Your statement is ready",
        "Your trade confirmation is ready",
    ]);
    for (const { body } of notices) {
        expect(body).toContain(world.services.company.appUrl);
        expect(body).not.toMatch(/\$|\d\.\d\d/);
        expect(body).not.toContain(online.account.accountNo.slice(-4));
    }
    expect(await noticesTo(paper)).toEqual([]);
});

test("the print batch holds every other document, once", async () => {
    const { world } = await givenYearIssued({
        "Ada Online": { edeliveryStatements: true, edeliveryTax: true },
        "Ben Paper": { edeliveryStatements: false, edeliveryTax: false },
        "Cy Mixed": { edeliveryStatements: true, edeliveryTax: false },
    });
    const directory = await emptyDirectory();
    const print = () => writePrintBatch(world.services, directory, STAFF);

    const batches = await Promise.all([print(), print()]);
    expect(batches.map(({ documentCount }) => documentCount).sort()).toEqual([0, 4]);
    const pages = await pagesOf(await readFile(batches.flatMap(({ files }) => files)[0]));
    expect(pages).toHaveLength(4);
    expect(pages.filter((page) => /Ben Paper.*Page 1 of 1/.test(page))).toHaveLength(3);
    expect(pages.find((page) => page.includes("Cy Mixed"))).toContain("Form 1099-DIV");
    expect(await print()).toEqual({ documentCount: 0, files: [] });
});

test("a print batch that fails after writing a file writes that same file again", async () => {
    const { world } = await givenYearIssued({ "Ben Paper": { edeliveryStatements: false } });
    const directory = await emptyDirectory();
    const unrecordable = { ...STAFF, actor: null };
    await expect(writePrintBatch(world.services, directory, unrecordable)).rejects.toThrow();
    const leftBehind = await readdir(directory);

    expect((await writePrintBatch(world.services, directory, STAFF)).documentCount).toBe(3);
    expect(leftBehind).toHaveLength(1);
    expect(await readdir(directory)).toEqual(leftBehind);
});
