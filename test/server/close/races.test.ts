import { expect, it } from "vitest";
import { easternInstant } from "../../../server/clock";
import { closeThrough } from "../../../server/close/closeDays";
import { preview } from "../../../server/db/transaction";
import { cancelOrder } from "../../../server/orders/cancelOrder";
import { givenNavs } from "../../support/fixtures";
import { STAFF } from "../../support/world";
import { FLAT, startBooks } from "../ledger/books";

const DAY = "2027-01-05";
const AFTER_THE_DAY = [["GROW", "30.4000", "760.00"]];

/** Ten holders of 40 shares, each owed a dividend and selling 10 on a day that is ready to close. */
async function busyDay() {
    const world = await startBooks();
    const owners = await Promise.all(
        Array.from({ length: 10 }, () => world.investor("GROW", "1000.00")),
    );
    await world.close("2027-01-04");
    await world.declare("GROW", DAY, "0.25");
    const sales = await Promise.all(
        owners.map((owner) => owner.sell("GROW", { shares: "10.0000" })),
    );
    world.at(DAY, 18);
    await givenNavs(world, DAY, FLAT);
    return { world, owners, sales };
}

function closeOwnerByOwner(services, onProgress) {
    return closeThrough(services, DAY, STAFF, onProgress, 1);
}

async function expectEachBookedOnce(world, owners) {
    for (const owner of owners) {
        expect(await owner.positions()).toEqual(AFTER_THE_DAY);
        expect(await owner.payments()).toHaveLength(2);
    }
    await world.expectProof();
}

it("books each order and dividend once when two closes and a preview run together", async () => {
    const { world, owners } = await busyDay();
    const [first, second] = await Promise.all([
        closeOwnerByOwner(world.services),
        closeOwnerByOwner(world.services),
        preview(world.services, closeOwnerByOwner),
    ]);
    const days = [...first.days, ...second.days];
    expect(days.reduce((count, day) => count + day.ordersSettled, 0)).toBe(owners.length);
    await expectEachBookedOnce(world, owners);
});

it("finishes a close that died part-way", async () => {
    const { world, owners } = await busyDay();
    const die = () => {
        throw new Error("killed");
    };
    await expect(closeOwnerByOwner(world.services, die)).rejects.toThrow("killed");

    const rerun = await closeOwnerByOwner(world.services);
    expect(rerun.lastClosed).toBe(DAY);
    expect(rerun.days[0].ordersSettled).toBeLessThan(owners.length);
    await expectEachBookedOnce(world, owners);
});

it("either cancels an order or prices it, never both", async () => {
    const { world, owners, sales } = await busyDay();
    const slowServer = { ...world.services, clock: { now: () => easternInstant(DAY, 15, 59) } };
    const cancelAll = () =>
        Promise.allSettled(
            sales.map((sale, index) => cancelOrder(slowServer, owners[index].id, sale.id)),
        );
    let cancelling;
    await closeOwnerByOwner(world.services, () => (cancelling ??= cancelAll()));

    for (const [index, cancel] of (await cancelling).entries()) {
        const wasCancelled = cancel.status === "fulfilled";
        if (!wasCancelled) expect(cancel.reason).toHaveProperty("refusal");
        expect((await owners[index].statuses()).at(-1)).toBe(
            wasCancelled ? "cancelled" : "settled",
        );
        expect(await owners[index].positions()).toEqual(
            wasCancelled ? [["GROW", "40.4000", "1010.00"]] : AFTER_THE_DAY,
        );
    }
    await world.expectProof();
});
