import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { correctNav } from "../../../server/corrections/correctNav";
import { postFee } from "../../../server/corrections/fees";
import { reversePurchase } from "../../../server/corrections/reversePurchase";
import { inTransaction, preview } from "../../../server/db/transaction";
import { STAFF } from "../../support/world";
import { startBooks } from "../ledger/books";

const correct = (services, day, nav) => correctNav(services, { ticker: "GROW", day, nav }, STAFF);

/** 40 shares bought at $25 and all sold the next day at $25, with both payments sent. */
async function boughtAndSold() {
    const world = await startBooks();
    const owner = await world.investor("GROW", "1000.00");
    await world.close("2027-01-04");
    await owner.sell("GROW", { allShares: true });
    await world.close("2027-01-05");
    await world.sendPayments();
    return { world, owner };
}

describe("a corrected NAV", () => {
    it("can be previewed, links the rebooking, tells the owner and reissues the confirmation", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "1000.00");
        await world.close("2027-01-04", { GROW: "25.43" });

        const previewed = await preview(world.services, (tx) => correct(tx, "2027-01-04", "24.53"));
        expect(previewed).toMatchObject({
            reversed: 1,
            booked: 1,
            documents: 1,
            changes: [{ ticker: "GROW", sharesBefore: "39.3236", sharesAfter: "40.7664" }],
        });
        expect(await correct(world.services, "2027-01-04", "24.53")).toEqual(previewed);
        expect((await correct(world.services, "2027-01-04", "24.53")).positions).toBe(0);

        const [original, ...later] = await world.db
            .selectFrom("transactions")
            .selectAll()
            .orderBy("seq")
            .execute();
        expect(later).toMatchObject([
            { reversesId: original.id, shares: "-39.3236", date: "2027-01-04" },
            { replacesId: original.id, shares: "40.7664", note: expect.stringContaining("$24.53") },
        ]);
        expect((await world.messages(owner.email)).map(({ subject }) => subject)).toContain(
            "We corrected your account",
        );
        const fund = world.db.selectFrom("funds").select("nav").where("ticker", "=", "GROW");
        expect(await fund.execute()).toEqual([{ nav: "24.5300" }]);
        await expect(correct(world.services, "2027-01-04", "0")).rejects.toThrow("above 0");
        await expect(correct(world.services, "2026-12-30", "25")).rejects.toThrow("no NAV");
    });

    it("pays what was paid short, lists what was overpaid, and nets one correction against the next", async () => {
        const { world, owner } = await boughtAndSold();
        expect(await correct(world.services, "2027-01-05", "24.00")).toMatchObject({
            cashOverpaid: "40.00",
        });
        expect(await owner.staffItems()).toEqual([["overpaid", "40.00"]]);

        expect(await correct(world.services, "2027-01-05", "25.50")).toMatchObject({
            cashOwed: "20.00",
        });
        expect(await owner.staffItems()).toEqual([]);
        await world.sendPayments();
        await correct(world.services, "2027-01-05", "25.60");
        expect((await owner.payments()).slice(1)).toEqual([
            ["credit", "redemption", "1000.00", "sent"],
            ["credit", "correction", "4.00", "due"],
            ["credit", "correction", "20.00", "sent"],
        ]);
        await world.expectProof();
    });

    it("still collects an unsent debit from a bank that has since been removed", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "1000.00");
        await world.close("2027-01-04", { GROW: "25.43" });
        const removedAt = world.services.clock.now();
        await world.db.updateTable("bankLinks").set({ removedAt }).execute();

        await correct(world.services, "2027-01-04", "24.53");
        expect(await owner.payments()).toContainEqual(["debit", "purchase", "1000.00", "due"]);
        expect(await owner.staffItems()).toEqual([]);
        await world.expectProof();
    });

    it("fills a sale that the wrong price had left no shares for", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "1000.00");
        await world.close("2027-01-04");
        await owner.sell("GROW", { amount: "900.00" });
        await owner.sell("GROW", { amount: "50.00" });
        await world.close("2027-01-05", { GROW: "2.50" });
        await correct(world.services, "2027-01-05", "25.00");
        await world.close("2027-01-06");

        expect(await owner.statuses()).toEqual(["settled", "settled", "settled"]);
        expect(await owner.positions()).toEqual([["GROW", "2.0000", "50.00"]]);
        expect(await owner.payments()).toContainEqual(["credit", "redemption", "50.00", "due"]);
    });
});

describe("a returned debit", () => {
    it("leaves no gain, and lists the proceeds already paid out of it", async () => {
        const { world, owner } = await boughtAndSold();
        await sql`update payments set status = 'returned' where direction = 'debit'`.execute(
            world.db,
        );
        const reverse = () =>
            inTransaction(world.services, (tx) =>
                reversePurchase(tx, owner.openingOrder.id, "It was returned."),
            );

        expect(await reverse()).toMatchObject({ reversed: 2, booked: 0, cashOverpaid: "1000.00" });
        expect(await reverse()).toMatchObject({ reversed: 0 });
        expect(await owner.books()).toEqual([[["GROW", "0.0000", "0.00"]], [], [], []]);
        expect(await owner.statuses()).toEqual(["rejected", "rejected"]);
        expect(await owner.staffItems()).toEqual([["overpaid", "1000.00"]]);
        expect((await owner.events()).at(-1)).toContain("was reversed. It was returned.");
        await world.expectProof();
    });
});

describe("a fee", () => {
    it("sells shares at the last close, and cannot take more than the holding", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "1000.00");
        await world.close("2027-01-04");
        const charge = (amount) =>
            postFee(
                world.services,
                { accountNo: owner.account.accountNo, ticker: "grow", amount },
                STAFF,
            );

        await charge("$25");
        expect((await owner.history()).at(-1)).toEqual([
            "2027-01-04",
            "GROW",
            "fee",
            "-1.0000",
            "-25.00",
            "25.0000",
        ]);
        expect(await owner.positions()).toEqual([["GROW", "39.0000", "975.00"]]);
        await expect(charge("975.01")).rejects.toThrow("worth only $975.00");
        await world.expectProof();
    });
});
