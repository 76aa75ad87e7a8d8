import { describe, expect, test } from "vitest";
import { addDays } from "../../../rules/days";
import { correctNav } from "../../../server/corrections/correctNav";
import { postFee } from "../../../server/corrections/fees";
import { givenFund, givenNavs, givenShareholder } from "../../support/fixtures";
import { addAccount, columns, givenSaver } from "../../support/saver";
import { STAFF } from "../../support/world";
import { startBooks } from "../ledger/books";

async function givenInvested(amount, day = "2027-01-04") {
    const world = await startBooks();
    world.at(day);
    const saver = await givenSaver(world, amount);
    await world.close(day);
    const priceAt = (laterDay, nav) => {
        world.at(laterDay, 18);
        return givenNavs(world, laterDay, { GROW: nav });
    };
    return { world, saver, priceAt };
}

describe("performance", () => {
    test("is empty until a trade is priced, and not found for another user", async () => {
        const world = await startBooks();
        const saver = await givenSaver(world, "1000");
        expect(await saver.read("performance")).toMatchObject({
            earnings: "0.00",
            periodReturn: null,
            points: [],
        });
        const stranger = await givenShareholder(world);
        expect((await stranger.get(`/accounts/${saver.account.id}/performance`)).status).toBe(404);
    });

    test("does not show a deposit as a gain, and carries the last price forward", async () => {
        const { world, saver } = await givenInvested("10000", "2027-01-08");
        await saver.buy("GROW", { amount: "500" });
        await world.close("2027-01-11");

        const result = await saver.read("performance");
        expect(result).toMatchObject({ netMoneyIn: "10500.00", earnings: "0.00", periodReturn: 0 });
        expect(columns(result.points, "date", "value", "netMoneyIn")).toEqual([
            ["2027-01-08", "10000.00", "10000.00"],
            ["2027-01-09", "10000.00", "10000.00"],
            ["2027-01-10", "10000.00", "10000.00"],
            ["2027-01-11", "10500.00", "10500.00"],
        ]);
    });

    test("does not annualise a fall over two weeks", async () => {
        const { saver, priceAt } = await givenInvested("1000", "2027-01-05");
        await priceAt("2027-01-19", "20.00");
        expect(await saver.read("performance?range=1y")).toMatchObject({
            earnings: "-200.00",
            periodReturn: expect.closeTo(-0.2, 9),
            annualReturn: null,
        });
    });

    test("measures each range from the value that it opened with", async () => {
        const { saver, priceAt } = await givenInvested("1000");
        await priceAt("2028-03-01", "30.00");
        await priceAt("2028-12-29", "31.00");
        await priceAt("2029-02-01", "34.00");
        await priceAt("2029-03-01", "33.00");

        const ranges = ["1m", "ytd", "1y", "5y", "all"];
        const results = await Promise.all(
            ranges.map((range) => saver.read(`performance?range=${range}`)),
        );
        const sinceStart = expect.closeTo(1.32 ** (365 / 787) - 1, 9);
        expect(columns(results, "openingValue", "netMoneyIn", "earnings", "annualReturn")).toEqual([
            ["1360.00", "0.00", "-40.00", null],
            ["1240.00", "0.00", "80.00", null],
            ["1200.00", "0.00", "120.00", expect.closeTo(0.1, 9)],
            ["0.00", "1000.00", "320.00", sinceStart],
            ["0.00", "1000.00", "320.00", sinceStart],
        ]);
    });

    test("counts a cash dividend as money out, but not a reinvested one or a fee", async () => {
        const { world, saver } = await givenInvested("5000");
        await world.declare("GROW", "2027-01-05", "0.50");
        await world.close("2027-01-05");
        expect(await saver.read("performance")).toMatchObject({
            netMoneyIn: "5000.00",
            earnings: "100.00",
        });

        await saver.elect("GROW", { payout: "cash" });
        await world.declare("GROW", "2027-01-06", "0.25");
        await world.close("2027-01-06");
        await postFee(
            world.services,
            { accountNo: saver.account.accountNo, ticker: "GROW", amount: "20" },
            STAFF,
        );
        expect(await saver.read("performance")).toMatchObject({
            value: "5080.00",
            netMoneyIn: "4949.00",
            earnings: "131.00",
        });
    });

    test("counts an exchange between accounts for each, and not in the total", async () => {
        const { world, saver } = await givenInvested("5000");
        const second = await addAccount(world, saver, "1000");
        await world.close("2027-01-05");
        await saver.exchange("GROW", "BOND", { amount: "1500", toAccountId: second.account.id });
        await world.close("2027-01-06", { GROW: "26.37", BOND: "10.07" });

        const total = (await saver.get("/performance")).body;
        const results = [await saver.read("performance"), await second.read("performance"), total];
        expect(columns(results, "netMoneyIn", "earnings")).toEqual([
            ["3500.00", "274.00"],
            ["2500.00", "54.80"],
            ["6000.00", "328.80"],
        ]);
        expect(total.value).toBe((await saver.get("/accounts")).body.totalValue);
    });

    test("reads after a correction as if the mistake had not been made", async () => {
        const { world, saver, priceAt } = await givenInvested("1000");
        await priceAt("2027-01-05", "25.00");
        await correctNav(world.services, { ticker: "GROW", day: "2027-01-04", nav: "20" }, STAFF);
        expect(await saver.read("performance")).toMatchObject({
            netMoneyIn: "1000.00",
            earnings: "250.00",
        });
    });

    test("thins ten years to a small chart, valuing lots older than any NAV at cost", async () => {
        const { world, saver } = await givenInvested("1000");
        const lots = Array.from({ length: 2000 }, (_, index) => ({
            acquired: addDays("2017-01-03", Math.floor(index * 1.8)),
            shares: "10.0000",
            basis: "80.00",
        }));
        await saver.bringLots("BOND", lots);
        await world.close("2027-01-05");

        const { body, raw } = await saver.get("/performance?range=all");
        expect(raw.length).toBeLessThan(40_000);
        expect(body.points[0]).toEqual({ date: "2017-01-03", value: "80.00", netMoneyIn: "80.00" });
        expect(body.points.at(-1)).toEqual({
            date: "2027-01-05",
            value: "201000.00",
            netMoneyIn: "161000.00",
        });
    });
});

test("a fund's chart gives NAVs on their own dates, from the one that opens the range", async () => {
    const { world, saver, priceAt } = await givenInvested("1000");
    await priceAt("2027-02-26", "26.00");
    await priceAt("2027-03-01", "26.50");
    const navsOf = async (fund, range) =>
        (await saver.get(`/funds/${fund.id}/navs?range=${range}`)).body;

    expect(columns((await navsOf(world.funds.GROW, "1m")).points, "date", "nav")).toEqual([
        ["2027-01-04", "25.0000"],
        ["2027-02-26", "26.0000"],
        ["2027-03-01", "26.5000"],
    ]);
    expect((await navsOf(world.funds.GROW, "all")).points[0].date).toBe("2026-12-31");
    expect(await navsOf(await givenFund(world, "NEWF", { nav: null }), "all")).toEqual({
        points: [],
    });
    expect((await navsOf(saver.account, "all")).code).toBe("not_found");
});
