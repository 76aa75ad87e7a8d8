import { expect, test } from "vitest";
import { proveBooks } from "../../../server/ledger/proof";
import { readReturns } from "../../../server/payments/returns";
import { returnsFile, sendBankFile } from "../../support/bank";
import { closeDay } from "../../support/trading";
import { STAFF } from "../../support/world";
import { givenInvestor } from "../orders/investor";

test("a returned debit reverses its run and pauses that plan alone, until it is resumed", async () => {
    const { world, owner, plan, list, mailSubjects } = await givenInvestor();
    const { body: bounced } = await plan({ amount: "100.00" });
    const { body: other } = await plan({ amount: "75.00" });
    const runsOf = async ({ id }) =>
        (await list(`/orders?planId=${id}`)).map((run) => `${run.tradeDate} ${run.status}`);
    await closeDay(world, "2027-01-15", { GROW: "25.00" });
    const debit = (await sendBankFile(world.services)).entries.find(
        ({ cents }) => cents === 100_00,
    );

    world.at("2027-01-20");
    await readReturns(world.services, returnsFile([[debit, "R01"]]), STAFF);

    expect((await list("/plans")).find(({ id }) => id === bounced.id)).toMatchObject({
        status: "paused",
        pausedOn: "2027-01-20",
        pauseReason: expect.stringContaining("insufficient funds"),
    });
    expect(await mailSubjects()).toContain("We paused one of your plans");
    expect((await owner.get("/accounts")).body.totalValue).toBe("10075.00");

    await closeDay(world, "2027-02-16", { GROW: "25.00" });
    await owner.patch(`/plans/${bounced.id}`, { status: "active" });
    await closeDay(world, "2027-03-15", { GROW: "25.00" });

    expect(await runsOf(bounced)).toEqual(["2027-03-15 settled", "2027-01-15 rejected"]);
    expect(await list(`/orders?planId=${bounced.id}`)).toMatchObject([
        { isReversed: false },
        { isReversed: true },
    ]);
    expect(await runsOf(other)).toEqual([
        "2027-03-15 settled",
        "2027-02-16 settled",
        "2027-01-15 settled",
    ]);
    expect((await proveBooks(world.services)).faults).toEqual([]);
});
