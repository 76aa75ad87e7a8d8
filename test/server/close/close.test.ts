import { describe, expect, it } from "vitest";
import { closeThrough } from "../../../server/close/closeDays";
import { closeStatus } from "../../../server/close/closeStatus";
import { preview } from "../../../server/db/transaction";
import { givenNavs } from "../../support/fixtures";
import { STAFF } from "../../support/world";
import { FLAT, startBooks } from "../ledger/books";

describe("pricing and settling", () => {
    it("settles a first purchase for exactly its dollars, and activates the account", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "1000.00");
        const summary = await world.close("2027-01-04", { GROW: "612.19" });

        expect(summary).toMatchObject({
            lastClosed: "2027-01-04",
            days: [{ ordersSettled: 1 }],
            waiting: [],
        });
        expect(await owner.positions()).toEqual([["GROW", "1.6335", "1000.00"]]);
        expect(await owner.payments()).toEqual([["debit", "purchase", "1000.00", "due"]]);
        expect(await world.db.selectFrom("accounts").select("status").execute()).toEqual([
            { status: "active" },
        ]);
        expect(await world.db.selectFrom("documents").select("form").execute()).toEqual([
            { form: "confirm" },
        ]);
        expect((await owner.events()).at(-1)).toContain(
            "bought 1.6335 shares of GROW Fund at $612.19 for $1,000.00",
        );
    });

    it("pays an IRA sale less its withholding, and records no gain", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "5000.00", {
            registration: "ira",
            contribution: "rollover",
        });
        await world.close("2027-01-04");
        await owner.sell("GROW", { amount: "1000.00" });
        await world.close("2027-01-05", { GROW: "26.00" });

        expect(await owner.payments()).toContainEqual(["credit", "redemption", "900.00", "due"]);
        expect(await owner.gains()).toEqual([]);
    });

    it("keeps a recent loss when the next day's sale finds no shares", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "2500.00");
        await world.close("2027-01-04");
        await owner.sell("GROW", { amount: "2400.00" });
        world.at("2027-01-05", 16);
        await owner.sell("GROW", { shares: "1.0000" });
        await world.close("2027-01-05", { GROW: "20.00" });
        await world.close("2027-01-06", { GROW: "20.00" });

        expect(await owner.statuses()).toEqual(["settled", "settled", "rejected"]);
        expect(await owner.gains()).toEqual([
            ["2027-01-05", "short", "100.0000", "2000.00", "2500.00", "0.00"],
        ]);
    });

    it("funds and activates a new account by an exchange", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "2000.00");
        await world.close("2027-01-04");
        await owner.exchange("GROW", "BOND", {
            allShares: true,
            toNewAccount: true,
            consent: true,
        });
        await world.close("2027-01-05", { GROW: "25.11", BOND: "10.03" });

        expect((await owner.history()).slice(1)).toEqual([
            ["2027-01-05", "BOND", "exchange_in", "200.2792", "2008.80", "10.0300"],
            ["2027-01-05", "GROW", "exchange_out", "-80.0000", "-2008.80", "25.1100"],
        ]);
        const accounts = await world.db.selectFrom("accounts").select("status").execute();
        expect(accounts).toEqual([{ status: "active" }, { status: "active" }]);
    });

    it("rejects a sale that a fall in price has left nothing for", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "1000.00");
        await world.close("2027-01-04");
        await owner.sell("GROW", { amount: "980.00" });
        await owner.sell("GROW", { amount: "20.00" });
        await world.close("2027-01-05", { GROW: "24.00" });

        expect(await owner.statuses()).toEqual(["settled", "settled", "rejected"]);
        expect(await owner.payments()).toContainEqual(["credit", "redemption", "960.00", "due"]);
        expect(await owner.positions()).toEqual([["GROW", "0.0000", "0.00"]]);
    });

    it("waits for the cutoff, leaves nothing after a preview, and does nothing twice", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "1000.00");
        const close = (services) => closeThrough(services, "2027-01-04", STAFF);
        await expect(close(world.services)).rejects.toThrow("before its cutoff, 4:00 pm ET");

        world.at("2027-01-04", 16);
        await givenNavs(world, "2027-01-04", FLAT);
        const previewed = await preview(world.services, close);
        expect(await closeStatus(world.services)).toMatchObject({
            lastClosed: undefined,
            submitted: 1,
        });
        expect(await close(world.services)).toEqual(previewed);
        expect((await close(world.services)).days).toEqual([]);
        expect(await owner.payments()).toHaveLength(1);
    });

    it("catches up a month, each day at its own price", async () => {
        const world = await startBooks();
        const owner = await world.investor("GROW", "5000.00");
        world.at("2027-01-20");
        await owner.buy("GROW", { amount: "1000.00" });
        await world.declare("GROW", "2027-01-20", "0.45");
        world.at("2027-02-06");
        await givenNavs(world, "2027-01-04", { GROW: "25.00" });
        await givenNavs(world, "2027-01-20", { GROW: "24.55" });

        expect((await closeThrough(world.services, "2027-02-06", STAFF)).lastClosed).toBe(
            "2027-02-05",
        );
        expect(await owner.history()).toEqual([
            ["2027-01-04", "GROW", "purchase", "200.0000", "5000.00", "25.0000"],
            ["2027-01-20", "GROW", "dividend", "3.6660", "90.00", "24.5500"],
            ["2027-01-20", "GROW", "purchase", "40.7332", "1000.00", "24.5500"],
        ]);
    });
});

describe("a cash dividend", () => {
    it("is due on its pay date, or goes to staff when the owner has no bank", async () => {
        const world = await startBooks();
        const banked = await world.investor("GROW", "5000.00");
        const unbanked = await world.investor("GROW", "1000.00");
        await world.close("2027-01-04");
        for (const owner of [banked, unbanked]) await owner.electPayout("GROW", "cash");
        const removedAt = world.services.clock.now();
        await world.db
            .updateTable("bankLinks")
            .set({ removedAt })
            .where("userId", "=", unbanked.id)
            .execute();
        await world.declare("GROW", "2027-01-05", "0.45", { payDate: "2027-01-08" });
        await world.close("2027-01-05");

        expect(await banked.positions()).toEqual([["GROW", "200.0000", "5000.00"]]);
        const paid = world.db
            .selectFrom("payments")
            .select(["amount", "dueOn"])
            .where("purpose", "=", "dividend");
        expect(await paid.execute()).toEqual([{ amount: "90.00", dueOn: "2027-01-08" }]);
        expect(await unbanked.staffItems()).toEqual([["unpaid", "18.00"]]);
    });
});

describe("a missing NAV", () => {
    async function exchangeThenSell(growNavs) {
        const world = await startBooks();
        const owner = await world.investor("GROW", "5000.00");
        const bystander = await world.investor("BOND", "1000.00");
        await owner.buy("BOND", { amount: "1000.00" });
        await world.close("2027-01-04");
        await world.declare("BOND", "2027-01-06", "0.10");
        await owner.exchange("GROW", "BOND", { allShares: true });
        await owner.buy("INTL", { amount: "1000.00" });
        await world.close("2027-01-05", { BOND: "10.00", INTL: "40.00", ...growNavs });
        await owner.sell("BOND", { allShares: true });
        return { world, owner, bystander, summary: await world.close("2027-01-06") };
    }

    it("holds up a distribution only if someone has earned it", async () => {
        const world = await startBooks();
        await world.investor("GROW", "1000.00");
        await world.close("2027-01-04");
        for (const ticker of ["GROW", "INTL"]) await world.declare(ticker, "2027-01-05", "0.10");
        expect(await world.close("2027-01-05", { BOND: "10.00" })).toMatchObject({
            lastClosed: "2027-01-04",
            waiting: [{ ticker: "GROW", orders: 0, hasDistribution: true }],
        });
    });

    it("holds up its exchange and what follows, nothing else, until it arrives", async () => {
        const { world, owner, bystander, summary } = await exchangeThenSell({});
        expect(summary).toMatchObject({
            lastClosed: "2027-01-04",
            waiting: [{ day: "2027-01-05", ticker: "GROW", orders: 1 }],
        });
        expect((await owner.statuses()).slice(2)).toEqual(["submitted", "settled", "submitted"]);
        expect(await bystander.positions()).toEqual([["BOND", "101.0000", "1010.00"]]);

        await givenNavs(world, "2027-01-05", { GROW: "26.00" });
        expect((await closeThrough(world.services, "2027-01-06", STAFF)).lastClosed).toBe(
            "2027-01-06",
        );
        const onTime = await exchangeThenSell({ GROW: "26.00" });
        expect(await owner.books()).toEqual(await onTime.owner.books());
        expect(await owner.payments()).toEqual(await onTime.owner.payments());
        expect(await bystander.books()).toEqual(await onTime.bystander.books());
    });
});
