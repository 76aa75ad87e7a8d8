import { expect, it } from "vitest";
import { correctDistribution } from "../../../server/corrections/correctDistribution";
import { STAFF } from "../../support/world";
import { startBooks } from "../ledger/books";

const correct = (world, income, exDate = "2027-01-06") =>
    correctDistribution(
        world.services,
        { ticker: "GROW", exDate, income, shortGain: "0", longGain: "0" },
        STAFF,
    );

/** One owner reinvests and then sells, one takes cash, and one has sold out by the ex-date. */
async function paidAt(income) {
    const world = await startBooks();
    const owners = [];
    for (let count = 0; count < 3; count++) owners.push(await world.investor("GROW", "1000.00"));
    const [reinvesting, inCash, gone] = owners;
    await world.close("2027-01-04");
    await inCash.electPayout("GROW", "cash");
    await gone.sell("GROW", { allShares: true });
    await world.close("2027-01-05");
    await world.declare("GROW", "2027-01-06", income);
    await world.close("2027-01-06");
    await reinvesting.sell("GROW", { shares: "10" });
    await world.close("2027-01-07", { GROW: "26.00" });
    await world.sendPayments();
    return { world, inCash, books: () => Promise.all(owners.map((owner) => owner.books())) };
}

it("leaves the books as if the right rate had been declared, and lists cash overpaid", async () => {
    const [wrong, right] = await Promise.all([paidAt("4.5"), paidAt("0.45")]);

    expect(await correct(wrong.world, "0.45")).toMatchObject({
        positions: 2,
        cashOverpaid: "162.00",
    });
    expect(await correct(wrong.world, "0.45")).toMatchObject({ positions: 0 });

    expect(await wrong.books()).toEqual(await right.books());
    expect(await wrong.inCash.staffItems()).toEqual([["overpaid", "162.00"]]);
    await wrong.world.expectProof();
});

it("takes a distribution back at zero, pays what was short, and refuses what cannot be", async () => {
    const { world, inCash } = await paidAt("0.45");

    expect(await correct(world, "0")).toMatchObject({ booked: 0, cashOverpaid: "18.00" });
    expect(await correct(world, "0.54")).toMatchObject({ cashOwed: "3.60" });
    expect(await inCash.staffItems()).toEqual([]);
    await world.expectProof();

    await expect(correct(world, "45")).rejects.toThrow("more than a share");
    await expect(correct(world, "0.45", "2027-01-07")).rejects.toThrow("no fully paid");
});
