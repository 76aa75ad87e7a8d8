import { describe, expect, test } from "vitest";
import { givenFund, givenShareholder } from "../../support/fixtures";
import { closeDay, openAccountFor } from "../../support/trading";
import { expectRefusal, givenInvestor, givenNewInvestor, givenSecondBank } from "./investor";

describe("buying", () => {
    test("keeps typed dollars exactly, estimates the shares and writes the audit event", async () => {
        const { buy, events } = await givenInvestor({ nav: "612.19" });

        expect((await buy({ amount: "75.35" })).body.amount).toBe("75.35");
        expect((await buy({ amount: " $1,024.10 " })).body.amount).toBe("1024.10");
        const { body: order } = await buy({ amount: "100" });

        expect(order).toMatchObject({
            status: "submitted",
            tradeDate: "2027-01-05",
            price: null,
            estimatedAmount: "100.00",
            estimatedShares: "0.1633",
        });
        expect((await events()).at(-1)).toBe(
            `You placed order ${order.orderNo} to buy $100.00 of GROW Fund in account ••••\u00A04821, at the Jan 5 price.`,
        );
    });

    test("needs the initial minimum in a new fund, and the smaller one after", async () => {
        const { buy, exchange, bond } = await givenInvestor();

        expectRefusal(await buy({ amount: "49.99" }), "below_minimum", "amount");
        expectRefusal(await buy({ shares: "1.9990" }), "below_minimum", "shares");
        expectRefusal(await exchange({ amount: "999.99" }), "below_minimum", "amount");
        expect((await buy({ fundId: bond.id, amount: "999.99" })).body.message).toBe(
            "The minimum first purchase of BOND Fund is $1,000.",
        );

        expect((await buy({ shares: "2" })).status).toBe(200);
        expect((await buy({ fundId: bond.id, amount: "1000" })).status).toBe(200);
    });

    test("a fund with no NAV yet takes dollars only, and a closed fund can only be sold", async () => {
        const { world, grow, buy, sell } = await givenInvestor();
        const { id: fundId } = await givenFund(world, "NEWF", { nav: null });
        await world.db
            .updateTable("funds")
            .set({ status: "closed" })
            .where("id", "=", grow.id)
            .execute();

        expectRefusal(await buy({ fundId, shares: "100" }), "no_price", "shares");
        expect((await buy({ fundId, amount: "1000" })).body.estimatedShares).toBeNull();
        expectRefusal(await buy({ amount: "100" }), "fund_closed", "fundId");
        expect((await sell({ amount: "100" })).status).toBe(200);
    });
});

describe("selling", () => {
    test("cannot exceed the shares held, less those that open orders reserve", async () => {
        const { sell, review, list } = await givenInvestor({ amount: "1000", nav: "100.00" });

        expect((await review({ type: "sell", shares: "11" })).body.fields).toEqual({
            shares: "You have only 10.0000 shares available.",
        });
        await sell({ amount: "250" });
        await sell({ shares: "1.5" });

        expect((await list("/accounts"))[0].positions[0]).toMatchObject({
            shares: "10.0000",
            availableShares: "6.0000",
            availableValue: "600.00",
        });
        expectRefusal(await sell({ shares: "6.0001" }), "not_enough_shares", "shares");
        expectRefusal(await sell({ amount: "600.01" }), "not_enough_shares", "amount");
        expect((await sell({ allShares: true })).body.estimatedAmount).toBe("600.00");
        expectRefusal(await sell({ allShares: true }), "not_enough_shares", "allShares");
    });

    test("the displayed value can be sold, and leaves no shares", async () => {
        const { world, sell, list } = await givenInvestor({ amount: "1031.24" });
        await closeDay(world, "2027-01-05", { GROW: "24.31" });
        expect((await list("/accounts"))[0].positions[0]).toMatchObject({
            shares: "41.2496",
            value: "1002.78",
        });

        expect((await sell({ amount: "1002.78" })).body.estimatedShares).toBe("41.2496");
        await closeDay(world, "2027-01-06", { GROW: "24.31" });

        expect((await list("/accounts"))[0]).toMatchObject({ value: "0.00", positions: [] });
    });

    test("review shows the estimate, the gain and the wait for a debit, and places nothing", async () => {
        const { world, review, list, bond } = await givenInvestor();
        await closeDay(world, "2027-01-05", { GROW: "26.00" });

        expect((await review({ type: "sell", amount: "2,600" })).body).toMatchObject({
            tradeDate: "2027-01-06",
            cutoff: "2027-01-06T21:00:00.000Z",
            nav: "26.0000",
            estimatedShares: "100.0000",
            estimatedGain: { short: "100.00", long: "0.00" },
            withholding: null,
            holdReason: null,
            awaitsDebit: true,
        });
        expect(
            (await review({ type: "exchange", toFundId: bond.id, allShares: true })).body,
        ).toMatchObject({ estimatedAmount: "10400.00", estimatedToShares: "1040.0000" });
        expect(await list("/orders?state=open")).toEqual([]);
    });
});

test("an exchange stays within one registration and one pair of owners", async () => {
    const spouse = { name: "Lee Whitfield", birthDate: "1981-01-01", taxId: "987-65-4321" };
    const { owner, grow, bond, exchange } = await givenInvestor({
        opening: { registration: "joint", coOwner: spouse },
    });
    const into = async (details) => {
        const { account } = await openAccountFor(owner, bond, "1000", details);
        return exchange({ amount: "1000", toAccountId: account.id });
    };

    expectRefusal(
        await exchange({ amount: "1000", toFundId: grow.id }),
        "invalid_input",
        "toFundId",
    );
    expectRefusal(
        await into({ registration: "individual" }),
        "registration_differs",
        "toAccountId",
    );
    const namesake = { ...spouse, taxId: "987-65-0000" };
    expectRefusal(
        await into({ registration: "joint", coOwner: namesake }),
        "registration_differs",
        "toAccountId",
    );
    expect((await into({ registration: "joint", coOwner: spouse })).body.status).toBe("submitted");
});

test("a malformed order is refused beside the field at fault", async () => {
    const { world, owner, bond, buy, sell, exchange, list } = await givenInvestor();
    const unverified = await givenSecondBank(world, owner, { verified: false });

    expectRefusal(await buy({}), "invalid_input", "amount");
    expectRefusal(await buy({ amount: "100", shares: "4" }), "invalid_input", "amount");
    expectRefusal(await buy({ amount: "1e3" }), "invalid_input", "amount");
    expectRefusal(await buy({ allShares: true }), "invalid_input", "allShares");
    expectRefusal(await buy({ shares: "4000001" }), "too_large", "shares");
    expectRefusal(await sell({ shares: "0.0001" }), "too_small", "shares");
    expectRefusal(await sell({ amount: "100", toFundId: bond.id }), "invalid_input", "type");
    expectRefusal(
        await exchange({ amount: "1000", toFundId: undefined }),
        "invalid_input",
        "toFundId",
    );
    expectRefusal(
        await sell({ amount: "100", bankLinkId: undefined }),
        "invalid_input",
        "bankLinkId",
    );
    expectRefusal(
        await sell({ amount: "100", bankLinkId: unverified }),
        "bank_not_verified",
        "bankLinkId",
    );
    expectRefusal(
        await buy({ amount: "100", bankLinkId: unverified }),
        "bank_not_verified",
        "bankLinkId",
    );
    expect(await list("/orders?state=open")).toEqual([]);
});

test("another user's account, bank, order or plan is not found", async () => {
    const { world, owner, grow, buy, exchange, plan } = await givenInvestor();
    const other = await givenShareholder(world);
    const { account, order } = await openAccountFor(other, grow, "1000");
    const { body: ownPlan } = await plan();

    const replies = await Promise.all([
        buy({ amount: "1", accountId: account.id }),
        buy({ amount: "1", bankLinkId: other.bankLinkId }),
        exchange({ amount: "1", toAccountId: account.id }),
        plan({ accountId: account.id }),
        plan({ bankLinkId: other.bankLinkId }),
        owner.patch(`/plans/${ownPlan.id}`, { bankLinkId: other.bankLinkId }),
        owner.patch(`/plans/${ownPlan.id}`, { accountId: account.id, status: "paused" }),
        owner.get(`/orders/${order.id}`),
        owner.post(`/orders/${order.id}/cancel`),
        owner.get(`/orders?accountId=${account.id}`),
        owner.get(`/beneficiaries?accountId=${account.id}`),
        owner.put("/beneficiaries", { accountId: account.id, items: [] }),
        other.get(`/orders?planId=${ownPlan.id}`),
        other.patch(`/plans/${ownPlan.id}`, { status: "paused" }),
        other.delete(`/plans/${ownPlan.id}`),
    ]);

    expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
    expect((await owner.get(`/orders?clientId=${order.clientId}`)).body.items).toEqual([]);
});

test("an order can be cancelled until its cutoff, and the cutoff itself is late", async () => {
    const { world, owner, sell, list } = await givenInvestor();
    const { body: first } = await sell({ allShares: true });
    expect(first.cancellableUntil).toBe("2027-01-05T21:00:00.000Z");

    world.setNow("2027-01-05T20:59:59.999Z");
    expect((await owner.post(`/orders/${first.id}/cancel`)).body.status).toBe("cancelled");
    expect((await owner.post(`/orders/${first.id}/cancel`)).body.message).toBe(
        "This order was already cancelled.",
    );
    const { body: second } = await sell({ allShares: true });

    world.advance(1);
    expect((await owner.post(`/orders/${second.id}/cancel`)).status).toBe(409);
    expect(await list("/orders?state=open")).toMatchObject([
        { id: second.id, cancellableUntil: null },
    ]);
    expect(await list("/orders?state=ended")).toMatchObject([{ id: first.id }]);
});

test("orders are listed newest first, a page at a time", async () => {
    const { owner, buy } = await givenNewInvestor();
    for (const amount of ["1001", "1002"]) await buy({ amount });

    const { body: first } = await owner.get("/orders?limit=2");
    const { body: second } = await owner.get(`/orders?limit=2&cursor=${first.next}`);

    expect([...first.items, ...second.items].map(({ amount }) => amount)).toEqual([
        "1002.00",
        "1001.00",
        "10000.00",
    ]);
    expect(second.next).toBeUndefined();
});
