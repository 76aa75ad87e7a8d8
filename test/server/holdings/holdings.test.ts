import { describe, expect, test } from "vitest";
import { givenShareholder } from "../../support/fixtures";
import { columns, givenSaver } from "../../support/saver";
import { startBooks } from "../ledger/books";

/** 100 shares at $20, then 10 at $31. */
async function givenTwoLots() {
    const world = await startBooks();
    const saver = await givenSaver(world, "2000");
    await world.close("2027-01-04", { GROW: "20.00" });
    await saver.buy("GROW", { shares: "10" });
    await world.close("2027-01-05", { GROW: "31.00" });
    return { world, saver, holding: () => saver.read(`holdings/${world.funds.GROW.id}`) };
}

describe("a holding", () => {
    test("shows its lots at the weighted average, long-term after a full year", async () => {
        const { world, holding } = await givenTwoLots();
        world.at("2028-01-05");
        expect(await holding()).toEqual({
            basisMethod: "average",
            payout: "reinvest",
            lots: [
                {
                    acquired: "2027-01-04",
                    term: "long",
                    shares: "100.0000",
                    basis: "2100.00",
                    value: "3100.00",
                },
                {
                    acquired: "2027-01-05",
                    term: "short",
                    shares: "10.0000",
                    basis: "210.00",
                    value: "310.00",
                },
            ],
        });
    });

    test("takes both elections, with one audit event for each real change", async () => {
        const { world, saver, holding } = await givenTwoLots();
        const choices = { basisMethod: "fifo", payout: "cash" };
        expect((await saver.elect("GROW", choices)).body).toMatchObject(choices);
        await saver.elect("GROW", choices);
        expect(await holding()).toMatchObject(choices);

        const { items } = (await saver.get("/audit-events")).body;
        expect(columns(items.slice(0, 3), "category", "detail")).toEqual([
            ["maintenance", expect.stringContaining("will now be paid in cash")],
            ["maintenance", expect.stringContaining("is now first in, first out")],
            ["transaction", expect.any(String)],
        ]);

        await world.declare("GROW", "2027-01-06", "0.10");
        await world.close("2027-01-06", { GROW: "31.00" });
        const dividends = (await saver.read("transactions?type=dividend")).items;
        expect(columns(dividends, "title", "shares", "amount")).toEqual([
            ["Dividend paid in cash", "0.0000", "11.00"],
        ]);
    });

    test("refuses both elections in an IRA", async () => {
        const world = await startBooks();
        const saver = await givenSaver(world, "2000", { registration: "ira" });
        await world.close("2027-01-04");
        for (const change of [{ basisMethod: "fifo" }, { payout: "cash" }]) {
            expect((await saver.elect("GROW", change)).body.code).toBe("not_for_ira");
        }
    });

    test("refuses cash without a verified bank, and then changes nothing", async () => {
        const { world, saver, holding } = await givenTwoLots();
        await world.db.updateTable("bankLinks").set({ verified: false }).execute();
        const reply = await saver.elect("GROW", { basisMethod: "fifo", payout: "cash" });
        expect(reply.body.fields.payout).toContain("Verify a bank");
        expect(await holding()).toMatchObject({ basisMethod: "average", payout: "reinvest" });
    });

    test("is not found by another user, nor for a fund never held", async () => {
        const { world, saver } = await givenTwoLots();
        const stranger = await givenShareholder(world);
        const account = `/accounts/${saver.account.id}`;
        const replies = [
            await stranger.get(`${account}/holdings/${world.funds.GROW.id}`),
            await stranger.patch(`${account}/holdings/${world.funds.GROW.id}`, { payout: "cash" }),
            await stranger.get(`${account}/gains`),
            await saver.elect("BOND", { payout: "cash" }),
        ];
        expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    });
});

test("gains come a row for each sale, by year, less what a wash sale disallowed", async () => {
    const { world, saver } = await givenTwoLots();
    await saver.sell("GROW", { allShares: true });
    await world.close("2027-01-06", { GROW: "19.00" });
    await saver.buy("GROW", { amount: "1045" });
    await world.close("2027-01-07", { GROW: "19.00" });

    const gains = await saver.read("gains");
    expect(gains).toMatchObject({ years: [2027], shortGain: "-110.00", longGain: "0.00" });
    expect(
        columns(gains.items, "term", "shares", "proceeds", "basis", "washDisallowed", "gain"),
    ).toEqual([["short", "110.0000", "2090.00", "2310.00", "110.00", "-110.00"]]);
    expect(await saver.read("gains?year=2026")).toMatchObject({ years: [2027], items: [] });
});
