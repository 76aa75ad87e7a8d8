import { describe, expect, it } from "vitest";
import { fileOf } from "../../../server/files/sourceFile";
import { readDistributionFile } from "../../../server/funds/distributionFile";
import {
    listDistributions,
    loadDistributions,
    withdrawDistribution,
} from "../../../server/funds/distributions";
import { fundByTicker, updateFund } from "../../../server/funds/funds";
import { readNavFile } from "../../../server/funds/navFile";
import { loadNavs } from "../../../server/funds/navs";
import { givenFund, givenShareholder } from "../../support/fixtures";
import { closeDay, openAccountFor } from "../../support/trading";
import { STAFF, startWorld } from "../../support/world";

async function worldWithFund() {
    const world = await startWorld();
    const fund = await givenFund(world, "GROW");
    const { services } = world;
    return {
        world,
        fund,
        navs: async (rows, acceptMoves) =>
            loadNavs(
                services,
                {
                    entries: await readNavFile(
                        services,
                        fileOf("navs.csv", `ticker,date,nav\n${rows}`),
                    ),
                    acceptMoves,
                },
                STAFF,
            ),
        distributions: async (rows) =>
            loadDistributions(
                services,
                await readDistributionFile(
                    services,
                    fileOf("paid.csv", `ex date,pay date,income\n${rows}`),
                    "GROW",
                ),
                STAFF,
            ),
    };
}

describe("funds", () => {
    it("are listed with no NAV before their first", async () => {
        const world = await startWorld();
        await givenFund(world, "new", { nav: null, minInitial: "$2,500", expenseRatio: "0.14%" });
        const { body } = await (await givenShareholder(world)).get("/funds");
        expect(body.items).toMatchObject([
            { ticker: "NEW", nav: null, minInitial: "2500.00", expenseRatio: "0.001400" },
        ]);
    });

    it("refuse a taken ticker and a link that is not https", async () => {
        const { world } = await worldWithFund();
        await expect(givenFund(world, "grow")).rejects.toThrow(/already a fund GROW/);
        await expect(
            updateFund(world.services, "GROW", { prospectusUrl: "javascript:void(0)" }, STAFF),
        ).rejects.toThrow(/https/);
    });
});

describe("loading NAVs", () => {
    it("keeps the newest on the fund, in whatever order they come, and can be repeated", async () => {
        const { world, navs } = await worldWithFund();
        world.at("2027-01-05", 16);
        const rows = "GROW,2027-01-05,25.499996\nGROW,2027-01-04,25.10\n";
        expect(await navs(rows)).toEqual({ added: 2, alreadyLoaded: 0 });
        expect(await navs(rows)).toEqual({ added: 0, alreadyLoaded: 2 });
        expect(await fundByTicker(world.services, "GROW")).toMatchObject({
            nav: "25.5000",
            navDate: "2027-01-05",
            previousNav: "25.1000",
        });
    });

    it("names every bad line and loads nothing", async () => {
        const { world, navs } = await worldWithFund();
        world.at("2027-01-05", 15, 59);
        const rows = [
            "GROW,2027-01-04,25.10",
            "GROW,2027-01-01,25",
            "GROW,2027-01-05,25",
            "NONE,2027-01-04,25",
            "GROW,2026-12-31,25.01",
            "GROW,2027-01-04,25.11",
            "GROW,2026-12-30,0",
        ];
        await expect(navs(rows.join("\n"))).rejects.toThrow(
            /line 3: The exchange was closed.*\n.*line 4: The cutoff.*\n.*line 5: There is no fund.*\n.*line 6: .*correction.*\n.*line 7: .*two NAVs.*\n.*line 8: .*above 0/,
        );
        expect((await fundByTicker(world.services, "GROW")).navDate).toBe("2026-12-31");
    });

    it("passes a move of exactly 5%, and wants a larger one accepted", async () => {
        const { world, navs } = await worldWithFund();
        world.at("2027-01-06");
        await navs("GROW,2027-01-04,26.25");
        await expect(navs("GROW,2027-01-05,24.93")).rejects.toThrow(/line 2: GROW moves −5.03%/);
        expect((await navs("GROW,2027-01-05,24.93", true)).added).toBe(1);
    });
});

describe("loading distributions", () => {
    it("names every bad line and loads nothing", async () => {
        const { world, distributions } = await worldWithFund();
        const rows = [
            "2027-01-05,,0.45",
            "2027-01-09,,0.45",
            "2027-01-07,2027-01-06,0.45",
            "2027-01-08,,45",
            "2027-01-05,,0.54",
        ];
        await expect(distributions(rows.join("\n"))).rejects.toThrow(
            /line 3: .*closed.*\n.*line 4: .*before the ex-date.*\n.*line 5: .*more than a share.*\n.*line 6: .*another distribution/,
        );
        expect(await listDistributions(world.services)).toEqual([]);
    });

    it("lets one be withdrawn only until it is paid", async () => {
        const { world, fund, distributions } = await worldWithFund();
        const withdraw = () =>
            withdrawDistribution(world.services, { ticker: "GROW", exDate: "2027-01-05" }, STAFF);
        await openAccountFor(await givenShareholder(world), fund, "5000");
        await closeDay(world, "2027-01-04", { GROW: "25" });
        await distributions("2027-01-05,,0.54");
        await withdraw();
        await distributions("2027-01-05,,0.45");
        expect(await distributions("2027-01-05,,0.450")).toMatchObject({
            added: 0,
            alreadyLoaded: 1,
        });
        await closeDay(world, "2027-01-05", { GROW: "24.55" });
        await expect(withdraw()).rejects.toThrow(/no unpaid distribution/);
    });
});
