import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { loadPortfolio } from "../../../server/accounts/portfolio";
import { inTransaction } from "../../../server/db/transaction";
import { loadDistributions } from "../../../server/funds/distributions";
import { givenShareholder } from "../../support/fixtures";
import { closeDay } from "../../support/trading";
import { STAFF, startWorld } from "../../support/world";
import { givenInvestor } from "../orders/investor";

const home = async (owner) => (await owner.get("/accounts")).body;

test("a new user has no accounts", async () => {
    const owner = await givenShareholder(await startWorld());

    expect(await home(owner)).toEqual({
        totalValue: "0.00",
        dayChange: "0.00",
        dayReturn: null,
        asOf: null,
        items: [],
    });
});

test("a total is the sum of the rounded rows under it", async () => {
    const { world, owner, bond, buy } = await givenInvestor({ amount: "1012.50" });
    await buy({ fundId: bond.id, amount: "1005" });
    await closeDay(world, "2027-01-05", { GROW: "25.00", BOND: "10.00" });
    await closeDay(world, "2027-01-06", { GROW: "25.01", BOND: "10.01" });

    expect(await home(owner)).toMatchObject({
        totalValue: "2018.92",
        items: [
            {
                value: "2018.92",
                costBasis: "2017.50",
                positions: [
                    { ticker: "GROW", shares: "40.5000", nav: "25.0100", value: "1012.91" },
                    { ticker: "BOND", shares: "100.5000", nav: "10.0100", value: "1006.01" },
                ],
            },
        ],
    });
});

describe("the day's change", () => {
    test("counts neither a purchase as a gain nor a sale as a loss", async () => {
        const { world, owner, buy, exchange } = await givenInvestor();
        await buy({ amount: "5050" });
        await closeDay(world, "2027-01-05", { GROW: "25.25" });
        expect(await home(owner)).toMatchObject({
            totalValue: "15150.00",
            dayChange: "100.00",
            dayReturn: 0.01,
            asOf: "2027-01-05",
        });

        await exchange({ allShares: true });
        await closeDay(world, "2027-01-06", { GROW: "25.00", BOND: "10.40" });
        expect(await home(owner)).toMatchObject({ totalValue: "15000.00", dayChange: "-150.00" });
    });

    test("counts a distribution, so its drop in price is no loss", async () => {
        const { world, owner } = await givenInvestor();
        const payout = {
            place: "GROW",
            ticker: "GROW",
            exDate: "2027-01-05",
            payDate: "2027-01-05",
            income: "0.25",
            shortGain: "0",
            longGain: "0.75",
        };
        await loadDistributions(world.services, [payout], STAFF);

        await closeDay(world, "2027-01-05", { GROW: "24.10" });

        expect(await home(owner)).toMatchObject({ totalValue: "10040.00", dayChange: "40.00" });
    });

    test("does not repeat the last move of a fund whose NAV is late", async () => {
        const { world, owner, bond, buy } = await givenInvestor();
        await buy({ fundId: bond.id, amount: "1000" });
        await closeDay(world, "2027-01-05", { GROW: "26.00", BOND: "10.00" });

        await closeDay(world, "2027-01-06", { BOND: "10.10" });

        expect(await home(owner)).toMatchObject({ dayChange: "10.00", asOf: "2027-01-06" });
    });
});

test("Home reads no one else's orders, though the statistics say that none are open", async () => {
    const { world, owner } = await givenInvestor();
    const other = await givenShareholder(world);
    const addOrders = (status) =>
        sql`
            with account as (
                insert into accounts (user_id, registration, opened_at)
                values (${other.id}, 'individual', now()) returning id, user_id
            )
            insert into orders (user_id, account_id, type, fund_id, amount, estimated_amount,
                bank_link_id, status, trade_date, created_at)
            select account.user_id, account.id, 'sell', fund_id, 1, 1,
                bank_link_id, ${status}, trade_date, now()
            from account, (select * from orders limit 1) model, generate_series(1, 3000)
        `.execute(world.db);
    await addOrders("settled");
    await sql`vacuum analyze orders`.execute(world.db);
    await addOrders("submitted");

    const rowsRead = sql`
        select sum(pg_stat_get_xact_tuples_returned(oid))::integer as count from pg_class
        where relname = 'orders' or relname like 'open\\_%'`;
    await inTransaction(world.services, async (tx) => {
        const [before] = (await rowsRead.execute(tx.db)).rows;
        await loadPortfolio(tx, owner.id);
        const [after] = (await rowsRead.execute(tx.db)).rows;
        expect(after.count - before.count).toBeLessThan(10);
    });
});
