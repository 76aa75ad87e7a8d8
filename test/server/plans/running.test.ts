import { expect, test } from "vitest";
import { runDuePlans, runTodaysPlans } from "../../../server/plans/runPlans";
import { givenNavs, givenShareholder } from "../../support/fixtures";
import { closeDay, openAccountFor } from "../../support/trading";
import { givenInvestor, givenNewInvestor } from "../orders/investor";

test("a run is made in the morning, and cancelling it skips that date only", async () => {
    const { world, owner, plan, list } = await givenInvestor();
    const { body: made } = await plan();

    world.at("2027-01-15", 7, 59);
    expect(await runTodaysPlans(world.services)).toBe(0);
    world.at("2027-01-15", 8);
    expect(await runTodaysPlans(world.services)).toBe(1);

    const [run] = await list(`/orders?planId=${made.id}`);
    expect(run).toMatchObject({ type: "buy", amount: "100.00", tradeDate: "2027-01-15" });
    await owner.post(`/orders/${run.id}/cancel`);
    expect(await runDuePlans(world.services, "2027-01-15")).toBe(0);
    expect(await list("/plans")).toMatchObject([{ status: "active", nextDate: "2027-02-15" }]);
});

test("run after a crash, twice and at once, each plan makes one order and one debit", async () => {
    const { world, grow, plan } = await givenInvestor();
    const { body: terms } = await plan();
    for (let count = 0; count < 5; count++) {
        const other = await givenShareholder(world);
        const { account } = await openAccountFor(other, grow, "1000");
        await other.post("/plans", {
            ...terms,
            withholdingPercent: undefined,
            accountId: account.id,
            bankLinkId: other.bankLinkId,
        });
    }
    await closeDay(world, "2027-01-05", { GROW: "25.00" });
    world.at("2027-01-15");

    const crash = () => {
        throw new Error("Killed");
    };
    await expect(runDuePlans(world.services, "2027-01-15", crash, 1)).rejects.toThrow("Killed");
    await Promise.all([
        runTodaysPlans(world.services),
        runTodaysPlans(world.services),
        runDuePlans(world.services, "2027-01-15"),
    ]);
    await closeDay(world, "2027-01-15", { GROW: "25.00" });

    const debits = await world.db
        .selectFrom("payments")
        .select("userId")
        .where("amount", "=", "100")
        .execute();
    expect([debits.length, new Set(debits.map(({ userId }) => userId)).size]).toEqual([6, 6]);
});

test("after downtime, missed withdrawals are judged at their own days' values", async () => {
    const { world, plan, list } = await givenInvestor({ amount: "1000" });
    const { body: made } = await plan({ kind: "swp", amount: "490" });

    world.at("2027-02-17");
    expect(await runTodaysPlans(world.services)).toBe(0);
    await givenNavs(world, "2027-01-15", { GROW: "24.00" });
    await closeDay(world, "2027-02-17", { GROW: "24.00" });

    expect(await list(`/orders?planId=${made.id}`)).toMatchObject([
        { tradeDate: "2027-01-15", price: "24.0000" },
    ]);
    expect((await list("/plans"))[0].pauseReason).toContain("only $470.00");
});

test("a withdrawal plan that ran dry resumes only once it is lowered or money is on its way", async () => {
    const { world, owner, buy, plan } = await givenInvestor({ amount: "1000" });
    const tooLarge = async () => `/plans/${(await plan({ kind: "swp", amount: "1200" })).body.id}`;
    const [lowered, refilled] = [await tooLarge(), await tooLarge()];
    await closeDay(world, "2027-01-15", { GROW: "25.00" });
    world.at("2027-01-19");

    expect((await owner.patch(lowered, { status: "active" })).body).toEqual({
        code: "not_enough_shares",
        message:
            "This plan would pause again on Feb 15. You have only $1,000.00 of GROW Fund available. Edit it first.",
    });
    expect((await owner.patch(lowered, { status: "active", amount: "1000" })).status).toBe(200);
    await buy({ amount: "5000" });
    expect((await owner.patch(refilled, { status: "active" })).body.status).toBe("active");
});

test("a withdrawal is not paused because yesterday's first purchase is unpriced", async () => {
    const { world, plan, list } = await givenNewInvestor();
    await plan({ kind: "swp", startDate: "2027-01-05" });

    world.at("2027-01-05");
    await runTodaysPlans(world.services);
    await givenNavs(world, "2027-01-04", { GROW: "25.00" });
    await closeDay(world, "2027-01-05", { GROW: "25.00" });

    expect(await list("/accounts")).toMatchObject([{ value: "9900.00" }]);
});

test("a plan set up after the cutoff cannot get the price already fixed", async () => {
    const { world, plan, list } = await givenInvestor();
    world.at("2027-01-05", 16);
    await plan({ startDate: "2027-01-05" });

    await closeDay(world, "2027-01-05", { GROW: "24.00" });
    await closeDay(world, "2027-01-06", { GROW: "25.00" });

    expect((await list("/orders"))[0]).toMatchObject({
        tradeDate: "2027-01-06",
        price: "25.0000",
        amount: "100.00",
    });
});

test("a run that was missed cannot be enlarged or dodged once its price is known", async () => {
    const { world, owner, plan, list } = await givenInvestor();
    const [{ body: enlarged }, { body: deleted }] = [await plan(), await plan()];

    world.at("2027-01-15", 17);
    await owner.patch(`/plans/${enlarged.id}`, { amount: "9000" });
    await owner.delete(`/plans/${deleted.id}`);

    expect(await list("/orders?state=open")).toMatchObject(
        Array(2).fill({ amount: "100.00", tradeDate: "2027-01-15" }),
    );
});

test("moving a plan back to a date that it has run for does not run it again", async () => {
    const { world, owner, plan } = await givenInvestor();
    const path = `/plans/${(await plan({ startDate: "2027-01-05" })).body.id}`;
    await runTodaysPlans(world.services);

    await owner.patch(path, { startDate: "2027-01-20" });

    expect((await owner.patch(path, { startDate: "2027-01-05" })).body.nextDate).toBe("2027-02-05");
    expect(await runTodaysPlans(world.services)).toBe(0);
});

test("a run is held like any sale, and a plan whose fund has closed pauses and says why", async () => {
    const { world, owner, plan, list, mailSubjects } = await givenInvestor();
    await plan({ kind: "swp" });
    const { body: investing } = await plan();
    await world.db
        .updateTable("users")
        .set({ addressChangedAt: world.services.clock.now() })
        .execute();
    await world.db.updateTable("funds").set({ status: "closed" }).execute();

    world.at("2027-01-15");
    await runTodaysPlans(world.services);

    expect(await list("/orders?state=open")).toMatchObject([{ type: "sell", status: "held" }]);
    expect(await list("/plans")).toMatchObject([
        {
            status: "paused",
            pausedOn: "2027-01-15",
            pauseReason: "GROW Fund is closed to new purchases.",
        },
        { status: "active" },
    ]);
    expect(await mailSubjects()).toContain("We paused one of your plans");
    expect((await owner.patch(`/plans/${investing.id}`, { status: "active" })).body.code).toBe(
        "fund_closed",
    );
});
