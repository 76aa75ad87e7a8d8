import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { inTransaction, preview } from "../../../server/db/transaction";
import { estimateGain } from "../../../server/ledger/estimateGain";
import { postOpeningLots } from "../../../server/ledger/openingLots";
import { listOpenLots } from "../../../server/ledger/openLots";
import { proveBooks } from "../../../server/ledger/proof";
import { FLAT, startBooks } from "./books";

/** 100 shares at $20, then 10 at $31. */
async function twoLots(method) {
    const world = await startBooks();
    const owner = await world.investor("GROW", "2000.00");
    if (method) await owner.electMethod("GROW", method);
    await world.close("2027-01-04", { GROW: "20.00" });
    await owner.buy("GROW", { amount: "310.00" });
    await world.close("2027-01-05", { GROW: "31.00" });
    return { world, owner };
}

describe("lots and gains", () => {
    it("estimates a sale's gain as the close then books it", async () => {
        const { world, owner } = await twoLots();
        const sale = {
            ...owner.holding("GROW"),
            shares: "105.0000",
            nav: "31.0000",
            day: "2027-01-06",
        };
        expect(await estimateGain(world.services, sale)).toEqual({
            short: "1050.00",
            long: "0.00",
        });

        await owner.sell("GROW", { shares: "105.0000" });
        await world.close("2027-01-06", { GROW: "31.00" });
        expect(await owner.positions()).toEqual([["GROW", "5.0000", "105.00"]]);
        expect(await owner.gains()).toEqual([
            ["2027-01-06", "short", "5.0000", "155.00", "105.00", "0.00"],
            ["2027-01-06", "short", "100.0000", "3100.00", "2100.00", "0.00"],
        ]);
        expect(await listOpenLots(world.services, sale)).toMatchObject([
            { shares: "5.0000", basis: "105.00" },
        ]);
    });

    it("sells each lot at its own cost once FIFO is elected", async () => {
        const { world, owner } = await twoLots("fifo");
        await owner.sell("GROW", { shares: "50.0000" });
        await world.close("2027-01-06", { GROW: "31.00" });
        expect(await owner.positions()).toEqual([["GROW", "60.0000", "1310.00"]]);
    });

    it("does not apply an election made after the cutoff to that day's sale", async () => {
        const { world, owner } = await twoLots("fifo");
        await owner.sell("GROW", { shares: "50.0000" });
        world.at("2027-01-06", 17);
        await owner.electMethod("GROW", "average");
        await world.close("2027-01-06", { GROW: "31.00" });
        expect(await owner.gains()).toEqual([
            ["2027-01-06", "short", "50.0000", "1550.00", "1000.00", "0.00"],
        ]);
    });

    it("washes a booked loss when shares are bought back in a later close", async () => {
        const { world, owner } = await twoLots();
        await owner.sell("GROW", { allShares: true });
        await world.close("2027-01-06", { GROW: "20.00" });
        expect(await owner.positions()).toEqual([["GROW", "0.0000", "0.00"]]);

        world.at("2027-02-05");
        await owner.buy("GROW", { amount: "1000.00" });
        await world.close("2027-02-05", { GROW: "20.00" });
        expect(await owner.lots()).toEqual([
            ["GROW", "2027-02-05", "2027-02-03", "50.0000", "1050.00"],
        ]);
        expect(await owner.gains()).toContainEqual([
            "2027-01-06",
            "short",
            "100.0000",
            "2000.00",
            "2100.00",
            "50.00",
        ]);
    });
});

describe("opening lots", () => {
    it("keep their dates and basis, and earn only distributions after the import", async () => {
        const { world, owner } = await twoLots();
        const bring = (ticker, acquired, shares, basis) =>
            inTransaction(world.services, (tx) =>
                postOpeningLots(tx, [
                    { userId: owner.id, ...owner.holding(ticker), acquired, shares, basis },
                ]),
            );
        await bring("BOND", "2026-09-01", "100.0000", "900.00");
        await bring("BOND", "2019-03-04", "100.0000", "700.00");
        await expect(bring("GROW", "2019-03-04", "1.0000", "9.00")).rejects.toThrow(
            "already traded",
        );
        await world.declare("BOND", "2026-12-31", "0.50");
        await world.declare("BOND", "2027-01-06", "0.10");
        await owner.sell("BOND", { shares: "101.0000" });
        await world.close("2027-01-06", FLAT);

        expect((await owner.history()).filter(([, , kind]) => kind === "dividend")).toEqual([
            ["2027-01-06", "BOND", "dividend", "2.0000", "20.00", "10.0000"],
        ]);
        expect(await owner.gains()).toEqual([
            ["2027-01-06", "short", "1.0000", "10.00", "8.02", "0.00"],
            ["2027-01-06", "long", "100.0000", "1000.00", "801.98", "0.00"],
        ]);
        await world.expectProof();
    });
});

describe("the proof", () => {
    it("names each kind of damage, and the database refuses the rest", async () => {
        const { world, owner } = await twoLots();
        await owner.exchange("GROW", "BOND", { amount: "1000.00" });
        await world.close("2027-01-06");
        expect(await proveBooks(world.services)).toEqual({
            positions: 2,
            faultCount: 0,
            faults: [],
        });

        const faultsAfter = (damage) =>
            preview(world.services, async (tx) => {
                await sql.raw(damage).execute(tx.db);
                return (await proveBooks(tx)).faults.join("\n");
            });
        const strayLeg = `
            insert into transactions (user_id, account_id, fund_id, kind, date, shares, amount, price, order_id, created_at)
            select user_id, account_id, fund_id, kind, date, 0, 0.01, price, order_id, created_at
            from transactions where kind = 'exchange_in'`;
        expect(await faultsAfter("update positions set shares = shares + 0.0001")).toContain(
            `Account ${owner.account.accountNo}, GROW: It holds 70.0001 shares, but its transactions add up to 70.0000.`,
        );
        expect(await faultsAfter("delete from lots")).toContain("its lots add up to 0");
        expect(await faultsAfter("update gains set basis = basis + 0.01")).toContain("cost basis");
        expect(await faultsAfter("update payments set amount = 310.01")).toContain(
            "payments to $310.01",
        );
        expect(await faultsAfter("update navs set nav = 9")).toContain("the NAV is 9.0000");
        expect(await faultsAfter(strayLeg)).toContain("differ by $0.01");
        await expect(faultsAfter("update positions set shares = -1")).rejects.toThrow(
            "check constraint",
        );
        await expect(faultsAfter("update transactions set amount = 1")).rejects.toThrow(
            "cannot be changed",
        );
        await expect(faultsAfter("delete from transactions")).rejects.toThrow("cannot be changed");
    });

    it("stops a close from booking onto a damaged position", async () => {
        const { world, owner } = await twoLots();
        await sql`update positions set shares = shares + 1`.execute(world.db);
        await owner.buy("GROW", { amount: "100.00" });
        await expect(world.close("2027-01-06")).rejects.toThrow("The books do not prove");
        expect((await owner.statuses()).at(-1)).toBe("submitted");
    });
});
