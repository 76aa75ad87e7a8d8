import { expect, test } from "vitest";
import { inTransaction } from "../../../server/db/transaction";
import { listHolds } from "../../../server/holds/findHolds";
import { holdOpenSales, rejectHold, releaseHold } from "../../../server/holds/holds";
import { sendBankFile } from "../../support/bank";
import { closeDay } from "../../support/trading";
import { STAFF } from "../../support/world";
import { expectRefusal, givenInvestor, givenNewInvestor } from "../orders/investor";

const statusOf = async (reply) => (await reply).body.status;
const stamp = (world, column) =>
    world.db
        .updateTable("users")
        .set({ [column]: world.services.clock.now() })
        .execute();

test("exactly $50,000.00 passes, and shares are valued at the latest NAV", async () => {
    const { buy, mailSubjects } = await givenInvestor();

    expect(await statusOf(buy({ amount: "50000.00" }))).toBe("submitted");
    expect(await statusOf(buy({ shares: "2000" }))).toBe("submitted");
    expect(await mailSubjects()).toEqual([]);

    expect((await buy({ amount: "50000.01" })).body).toMatchObject({
        status: "held",
        holdReason: "it is over $50,000",
        cancellableUntil: null,
    });
    expect(await statusOf(buy({ shares: "2000.0004" }))).toBe("held");
    expect(await mailSubjects()).toEqual(Array(2).fill("An order is on hold for review"));
});

test("one trade date's sales and exchanges count together, and held ones reserve shares", async () => {
    const { world, owner, sell, exchange } = await givenInvestor({ amount: "100000" });
    const { body: cancelled } = await sell({ amount: "40000" });
    await owner.post(`/orders/${cancelled.id}/cancel`);

    expect(await statusOf(sell({ amount: "30000" }))).toBe("submitted");
    expect(await statusOf(exchange({ shares: "800" }))).toBe("submitted");
    expect((await sell({ amount: "100" })).body.holdReason).toBe(
        "your sales for Jan 5 total over $50,000",
    );
    expect(await listHolds(world.services)).toMatchObject([
        { description: "sell $100.00 of GROW Fund", deadline: "2027-01-12", isLarge: true },
    ]);

    world.at("2027-01-05", 16);
    expectRefusal(await sell({ amount: "49900.01" }), "not_enough_shares", "amount");
    expect(await statusOf(sell({ amount: "49900" }))).toBe("submitted");
});

test.each([
    ["addressChangedAt", "your address changed on Jan 5"],
    ["bankChangedAt", "your bank changed on Jan 5"],
])("for ten days after %s, sales are held and review says so", async (column, holdReason) => {
    const { world, buy, sell, review } = await givenInvestor();
    await stamp(world, column);

    world.at("2027-01-15", 23, 59);
    expect((await review({ type: "sell", amount: "100" })).body.holdReason).toBe(holdReason);
    expect((await sell({ amount: "100" })).body).toMatchObject({ status: "held", holdReason });
    expect(await statusOf(buy({ amount: "100" }))).toBe("submitted");
    expect(await listHolds(world.services)).toMatchObject([{ isLarge: false }]);

    world.at("2027-01-16", 0);
    expect(await statusOf(sell({ amount: "100" }))).toBe("submitted");
});

test("a held sale whose bank has since been removed can only be rejected", async () => {
    const { world, sell } = await givenInvestor();
    await stamp(world, "bankChangedAt");
    const { body: held } = await sell({ amount: "100" });
    expect(await listHolds(world.services)).toMatchObject([{ isBankRemoved: false }]);

    await world.db
        .updateTable("bankLinks")
        .set({ removedAt: world.services.clock.now() })
        .execute();

    expect(await listHolds(world.services)).toMatchObject([
        { bankLast4: "0042", isBankRemoved: true },
    ]);
    await expect(releaseHold(world.services, held.orderNo, STAFF)).rejects.toThrow(
        "removed this order’s bank",
    );
    await rejectHold(world.services, held.orderNo, STAFF);
    expect(await listHolds(world.services)).toEqual([]);
});

test("a sale that waits for a debit is not due before the day that its owner was shown", async () => {
    const { world, sell, review } = await givenInvestor();
    await sendBankFile(world.services);
    await stamp(world, "addressChangedAt");
    const { paymentDate } = (await review({ type: "sell", amount: "100" })).body;
    await sell({ amount: "100" });

    expect(paymentDate).toBe("2027-01-13");
    for (const day of ["2027-01-05", "2027-01-13"]) {
        world.at(day, 12);
        expect(await listHolds(world.services)).toMatchObject([{ deadline: paymentDate }]);
    }
});

test("a released order is priced at once at its own day's NAV, and only once", async () => {
    const { world, owner, sell } = await givenInvestor({ amount: "100000" });
    const { body: held } = await sell({ shares: "3000" });
    expect((await owner.post(`/orders/${held.id}/cancel`)).status).toBe(409);
    await closeDay(world, "2027-01-05", { GROW: "25.50" });
    await closeDay(world, "2027-01-06", { GROW: "26.00" });

    const release = () => releaseHold(world.services, held.orderNo, STAFF);
    const outcomes = await Promise.allSettled([release(), release()]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
    expect((await owner.get(`/orders/${held.id}`)).body).toMatchObject({
        status: "priced",
        price: "25.5000",
        pricedAmount: "76500.00",
    });
    await expect(releaseHold(world.services, "no such order", STAFF)).rejects.toThrow(
        "couldn’t find",
    );
});

test("rejecting an opening purchase closes its account, and keeps the reason among staff", async () => {
    const { world, openingOrder, list, events } = await givenNewInvestor({ amount: "60000" });

    await rejectHold(world.services, openingOrder.orderNo, {
        actor: "clerk",
        reason: "Stolen identity",
    });

    expect(await list("/orders")).toMatchObject([{ status: "rejected" }]);
    expect(await list("/accounts")).toMatchObject([{ status: "closed" }]);
    expect(JSON.stringify([await events(), await list("/orders")])).not.toContain("Stolen");
    const actions = await world.db
        .selectFrom("staffActions")
        .selectAll()
        .where("actor", "=", "clerk")
        .execute();
    expect(actions).toMatchObject([{ reason: "Stolen identity" }]);
});

test("a dispute holds open and future sales, and blocks their release", async () => {
    const { world, owner, buy, sell, list } = await givenInvestor();
    const { body: sale } = await sell({ amount: "100" });
    await buy({ amount: "100" });

    await stamp(world, "disputedAt");
    await inTransaction(world.services, (tx) => holdOpenSales(tx, owner.id));
    await sell({ amount: "200" });

    expect((await list("/orders?state=open")).map(({ status }) => status)).toEqual([
        "held",
        "submitted",
        "held",
    ]);
    await expect(releaseHold(world.services, sale.orderNo, STAFF)).rejects.toThrow(
        "Clear that report",
    );
});
