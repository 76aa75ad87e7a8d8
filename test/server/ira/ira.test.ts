import { describe, expect, test } from "vitest";
import { listIraLimits, setIraLimit } from "../../../server/ira/limits";
import { runTodaysPlans } from "../../../server/plans/runPlans";
import { closeDay, openAccountFor } from "../../support/trading";
import { STAFF } from "../../support/world";
import { expectRefusal, givenInvestor } from "../orders/investor";

const ROLLOVER = { registration: "ira", contribution: "rollover" };
const standing = async (owner) => (await owner.get("/ira")).body;

describe("contributions", () => {
    test("are limited per person and year; rollovers, exchanges and cancelled orders do not count", async () => {
        const { owner, bond, buy, exchange } = await givenInvestor({ opening: ROLLOVER });
        await openAccountFor(owner, bond, "5000", { registration: "ira" });
        await exchange({ amount: "3000" });
        await buy({ amount: "7500", contribution: 2026 });
        const { body: cancelled } = await buy({ amount: "2500" });
        await owner.post(`/orders/${cancelled.id}/cancel`);

        expect((await standing(owner)).contributionYears).toEqual([
            { year: 2027, limit: "7500.00", used: "5000.00", remaining: "2500.00" },
            { year: 2026, limit: "7500.00", used: "7500.00", remaining: "0.00" },
        ]);
        expect((await buy({ amount: "2500.01" })).body.message).toBe(
            "You have $2,500.00 left of your $7,500 IRA contribution limit for 2027.",
        );
        expectRefusal(await buy({ shares: "100" }), "ira_limit", "shares");
        expect((await buy({ amount: "2500" })).body.contributionYear).toBe(2027);
    });

    test("count for last year only until filing day", async () => {
        const { world, buy } = await givenInvestor({ opening: ROLLOVER });

        world.at("2027-04-15", 23);
        expect((await buy({ amount: "100", contribution: 2026 })).status).toBe(200);
        world.at("2027-04-16", 0);
        expectRefusal(
            await buy({ amount: "100", contribution: 2026 }),
            "contribution_year",
            "contribution",
        );
        expectRefusal(
            await buy({ amount: "100", contribution: 2028 }),
            "contribution_year",
            "contribution",
        );
    });

    test("follow the limits that staff keep, with the catch-up from 50", async () => {
        const { world, owner } = await givenInvestor({ person: { birthDate: "1978-12-31" } });
        const limits = async () =>
            (await standing(owner)).contributionYears.map(({ limit }) => limit);
        world.at("2028-01-05");
        expect(await limits()).toEqual(["8600.00", "7500.00"]);

        await setIraLimit(
            world.services,
            { year: "2028", contribution: "$8,000", catchUp: "1200" },
            STAFF,
        );

        expect(await limits()).toEqual(["9200.00", "7500.00"]);
        expect((await listIraLimits(world.services))[0]).toEqual({
            year: 2028,
            contribution: "8000.00",
            catchUp: "1200.00",
        });
    });

    test("by two plans on one day stop at the limit, and the newer plan pauses", async () => {
        const { world, plan, list } = await givenInvestor({ opening: ROLLOVER });
        await plan({ amount: "4000" });
        await plan({ amount: "3600" });

        world.at("2027-01-15");
        expect(await runTodaysPlans(world.services)).toBe(1);

        expect(await list("/plans")).toMatchObject([
            { status: "paused", pauseReason: expect.stringContaining("$3,500.00 left") },
            { status: "active" },
        ]);
    });
});

test("a sale withholds 10% unless the owner picks another percent, and warns under 59½", async () => {
    const { world, review, sell, list } = await givenInvestor({ opening: ROLLOVER });

    expect((await review({ type: "sell", amount: "1000.05" })).body).toMatchObject({
        withholding: { percent: 10, amount: "100.01", net: "900.04" },
        isEarlyWithdrawal: true,
        estimatedGain: null,
    });
    expectRefusal(
        await sell({ amount: "100", withholdingPercent: 7.5 }),
        "invalid_input",
        "withholdingPercent",
    );
    await sell({ amount: "1000.05" });
    await sell({ amount: "500", withholdingPercent: 0 });
    await closeDay(world, "2027-01-05", { GROW: "25.00" });

    expect((await list("/orders?limit=2")).map(({ withheld }) => withheld)).toEqual([
        "0.00",
        "100.01",
    ]);
});

test("at 74 with $306,000, $12,000 is required, and $800 a month leaves $2,400 to take", async () => {
    const { world, owner, plan, sell } = await givenInvestor({
        amount: "300000",
        opening: ROLLOVER,
        person: { birthDate: "1954-06-01" },
    });
    const required = async () => (await standing(owner)).requiredDistribution;
    await closeDay(world, "2027-12-31", { GROW: "25.50" });
    world.at("2028-01-04");
    await plan({ kind: "swp", amount: "800", startDate: "2028-01-05" });
    const year = {
        year: 2028,
        deadline: "2028-12-31",
        lastTradeDate: "2028-12-29",
        due: "12000.00",
        missedLastYear: "0.00",
    };

    expect(await required()).toEqual({
        ...year,
        taken: "0.00",
        scheduled: "9600.00",
        remaining: "2400.00",
    });

    world.at("2028-01-05");
    await runTodaysPlans(world.services);
    expect(await required()).toMatchObject({ scheduled: "9600.00", remaining: "2400.00" });

    await closeDay(world, "2028-01-05", { GROW: "26.00" });
    expect(await required()).toEqual({
        ...year,
        taken: "800.00",
        scheduled: "8800.00",
        remaining: "2400.00",
    });

    await sell({ amount: "3000" });
    expect(await required()).toMatchObject({ scheduled: "11800.00", remaining: "0.00" });

    // That leaves $1,200 in the fund, which pays for one more run.
    await sell({ amount: "307000" });
    expect(await required()).toMatchObject({ scheduled: "310800.00" });
});

test("a required distribution that was missed is added to the next year's", async () => {
    const { world, owner } = await givenInvestor({
        amount: "300000",
        opening: ROLLOVER,
        person: { birthDate: "1954-06-01" },
    });
    await closeDay(world, "2027-12-31", { GROW: "25.50" });
    world.at("2029-01-02");

    expect((await standing(owner)).requiredDistribution).toMatchObject({
        year: 2029,
        due: "12439.02",
        missedLastYear: "12000.00",
        remaining: "24439.02",
    });
});
