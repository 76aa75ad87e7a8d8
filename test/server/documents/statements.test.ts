import { describe, expect, test } from "vitest";
import { addDays } from "../../../rules/days";
import { inTransaction } from "../../../server/db/transaction";
import { issueDueDocuments } from "../../../server/documents/issue";
import { postOpeningLots } from "../../../server/ledger/openingLots";
import { givenShareholder } from "../../support/fixtures";
import { addAccount, columns, givenSaver } from "../../support/saver";
import { startBooks } from "../ledger/books";
import { documentsOf, download, pagesOf, textOf } from "./reading";

async function givenQuarterEnding(details) {
    const world = await startBooks();
    world.at("2027-03-29");
    const saver = await givenSaver(world, "5000", details);
    await world.close("2027-03-29");
    return { world, saver, issue: (day = "2027-03-31") => issueDueDocuments(world.services, day) };
}

describe("a statement", () => {
    test("reconciles to the cent, and the next opens where it closed", async () => {
        const { world, saver, issue } = await givenQuarterEnding();
        await saver.elect("GROW", { payout: "cash" });
        await world.declare("GROW", "2027-03-30", "0.45");
        await saver.sell("GROW", { amount: "125.50" });
        await saver.exchange("GROW", "BOND", { amount: "1000" });
        await world.close("2027-03-30", { GROW: "24.55", BOND: "10.00" });
        await world.close("2027-03-31", { GROW: "24.81", BOND: "10.02" });
        await saver.buy("GROW", { amount: "500" });
        await world.close("2027-04-01");
        await world.close("2027-06-30");
        await issue("2027-06-30");

        const first = await textOf(saver, "Q1 2027 statement");
        expect(first).toContain(
            "Opening value $0.00 + Additions $5,000.00 − Withdrawals $215.50 + Earnings $42.08 = Closing value $4,826.58",
        );
        expect(first).toContain("GROW Fund 154.1548 $24.81 $3,824.58");
        expect(first).toContain("Total $4,826.58");
        expect(first).toContain("Mar 30 Sale GROW Fund −5.1120 $24.55 −$125.50");
        expect(first).toContain(world.services.company.address);
        expect(first).not.toContain("Apr 1");
        expect(await textOf(saver, "Q2 2027 statement")).toContain(
            "Opening value $4,826.58 + Additions $500.00 − Withdrawals $0.00 + Earnings $27.29 = Closing value $5,353.87",
        );
    });

    test("runs a 300-row quarter over numbered pages, for a long accented name", async () => {
        const name = "Łucja Nguyễn-Dvořák de la Peña y Guðmundsdóttir Öztürk-O’Brien";
        const { world, saver, issue } = await givenQuarterEnding({ person: { name } });
        const lots = Array.from({ length: 299 }, (_, index) => ({
            acquired: addDays("2027-01-04", Math.floor(index / 4)),
            shares: "10.0000",
            basis: `${101 + index}.00`,
        }));
        await saver.bringLots("BOND", lots);
        await world.close("2027-03-31");
        await issue();

        const [statement] = await documentsOf(saver, "kind=statement");
        const pages = await pagesOf(await download(saver, statement));
        expect(pages[0]).toContain(name);
        expect(pages.length).toBeGreaterThan(5);
        pages.forEach((page, index) =>
            expect(page).toContain(`Page ${index + 1} of ${pages.length}`),
        );
        expect(pages[4]).toContain("Date Transaction Fund Shares NAV Amount");
        const amounts = [...pages.join(" ").matchAll(/BOND Fund 10\.0000 \S+ \$(\S+)/g)];
        expect(amounts.map((match) => match[1])).toEqual(lots.map((lot) => lot.basis));
    });

    test("waits for the books, and is issued once though two workers try", async () => {
        const { world, saver, issue } = await givenQuarterEnding();
        await saver.buy("GROW", { amount: "100" });
        await world.close("2027-03-31");
        expect(await issue()).toEqual({
            issued: 0,
            waiting: ["Q1 2027 statement waits until the books are closed through Mar 31, 2027."],
        });

        await world.close("2027-03-30");
        await world.close("2027-03-31");
        const unfunded = await givenSaver(world, "1000");
        expect(await issue("2027-03-30")).toEqual({ issued: 0, waiting: [] });
        const results = await Promise.all([issue(), issue()]);
        expect(results.map(({ issued }) => issued).sort()).toEqual([0, 1]);
        expect(await documentsOf(saver, "kind=statement")).toMatchObject([{ period: "2027-Q1" }]);
        expect(await documentsOf(unfunded)).toEqual([]);
    });

    test("is issued on Friday's books for a quarter that ends on a weekend", async () => {
        const world = await startBooks();
        world.at("2028-09-29");
        await givenSaver(world, "1000");
        await world.close("2028-09-29");
        expect((await issueDueDocuments(world.services, "2028-09-30")).issued).toBe(1);
    });

    test("reaches every account when a run is cut short and resumed", async () => {
        const { world, saver, issue } = await givenQuarterEnding();
        await givenImportedAccounts(world, saver, 1200);
        await world.close("2027-03-31");
        await givenImportedAccounts(world, saver, 5);

        const crash = () => {
            throw new Error("killed");
        };
        await expect(issueDueDocuments(world.services, "2027-03-31", crash)).rejects.toThrow(
            "killed",
        );
        expect((await issue()).issued).toBeLessThan(1000);
        const issued = await world.db
            .selectFrom("documents")
            .select("accountId")
            .where("form", "=", "statement")
            .execute();
        // The five that were imported after the quarter had its statement from their old system.
        expect(issued).toHaveLength(1201);
    });
});

async function givenImportedAccounts(world, owner, count) {
    const account = {
        userId: owner.id,
        registration: "individual",
        status: "active",
        openedAt: "2020-01-02",
    };
    const accounts = await world.db
        .insertInto("accounts")
        .values(Array(count).fill(account))
        .returning("id")
        .execute();
    const lot = {
        userId: owner.id,
        fundId: world.funds.BOND.id,
        acquired: "2020-01-02",
        shares: "1.0000",
        basis: "9.00",
    };
    const lots = accounts.map(({ id }) => ({ ...lot, accountId: id }));
    await inTransaction(world.services, (tx) => postOpeningLots(tx, lots));
}

test("documents are listed by account, kind and year, and only to their owner", async () => {
    const { world, saver, issue } = await givenQuarterEnding();
    const second = await addAccount(world, saver, "1000");
    await world.close("2027-03-30");
    await world.close("2027-03-31");
    await issue();

    expect(
        columns(await documentsOf(saver, `accountId=${second.account.id}`), "kind", "period"),
    ).toEqual([
        ["statement", "2027-Q1"],
        ["confirm", "2027-03-30"],
    ]);
    expect(await documentsOf(saver, "kind=confirm&year=2027")).toHaveLength(2);
    expect((await saver.get("/documents?year=2026")).body).toEqual({ items: [], years: [2027] });
    const page = (await saver.get("/documents?limit=3")).body;
    expect([...page.items, ...(await documentsOf(saver, `cursor=${page.next}`))]).toEqual(
        await documentsOf(saver),
    );

    const stranger = await givenShareholder(world);
    expect(await documentsOf(stranger)).toEqual([]);
    expect((await stranger.get(`/documents?accountId=${second.account.id}`)).status).toBe(404);
    expect((await stranger.get(`/documents/${page.items[0].id}/file`)).status).toBe(404);
});

test("a PDF is drawn once, and is the same bytes ever after", async () => {
    const { world, saver } = await givenQuarterEnding();
    const [confirmation] = await documentsOf(saver);
    const [first, rival] = await Promise.all([
        download(saver, confirmation),
        download(saver, confirmation),
    ]);
    await world.db.updateTable("funds").set({ name: "Renamed Fund" }).execute();
    world.at("2027-06-01");

    const later = await saver.get(`/documents/${confirmation.id}/file`);
    expect([first.equals(rival), first.equals(later.raw)]).toEqual([true, true]);
    expect(later.headers).toMatchObject({
        "content-type": "application/pdf",
        "content-disposition": `inline; filename="${confirmation.fileName}"`,
        "cache-control": "no-store",
    });
});
