import { expect, test } from "vitest";
import { CONSENTS } from "../../../rules/consents";
import { closeDay, openAccountFor } from "../../support/trading";
import {
    expectRefusal,
    givenInvestor,
    givenNewInvestor,
    givenSecondBank,
} from "../orders/investor";

const SPOUSE = { name: "Lee Whitfield", birthDate: "1/2/1981", taxId: "987-65-4321" };

test("an account opens pending, with its order and consent, and is active once that settles", async () => {
    const { world, account, openingOrder, list } = await givenNewInvestor({ amount: "2,500" });

    expect(account).toMatchObject({
        status: "pending",
        value: "0.00",
        openOrderCount: 1,
        positions: [],
    });
    expect(openingOrder).toMatchObject({
        type: "buy",
        status: "submitted",
        amount: "2500.00",
        accountId: account.id,
    });
    expect(await world.db.selectFrom("consents").selectAll().execute()).toMatchObject([
        {
            subjectId: account.id,
            version: CONSENTS.account_opening.version,
            createdAt: world.services.clock.now(),
        },
    ]);

    await closeDay(world, "2027-01-04", { GROW: "25.00" });
    expect(await list("/accounts")).toMatchObject([
        { status: "active", value: "2500.00", openOrderCount: 0 },
    ]);
});

test("a refused opening leaves no account behind", async () => {
    const { owner, grow, list } = await givenNewInvestor();
    const request = {
        clientId: "one",
        registration: "individual",
        fundId: grow.id,
        amount: "1000",
        bankLinkId: owner.bankLinkId,
        consent: true,
    };
    const open = (changes) => owner.post("/accounts", { ...request, ...changes });
    const openWith = (coOwner) =>
        open({ registration: "joint", coOwner: { ...SPOUSE, ...coOwner } });

    expectRefusal(await open({ amount: "999.99" }), "below_minimum", "amount");
    expectRefusal(
        await owner.post("/accounts/review", { ...request, amount: "999.99" }),
        "below_minimum",
        "amount",
    );
    expectRefusal(await open({ consent: false }), "invalid_input", "consent");
    expectRefusal(await open({ registration: "joint" }), "invalid_input", "coOwner");
    expectRefusal(await open({ coOwner: SPOUSE }), "invalid_input", "coOwner");
    expectRefusal(
        await openWith({ birthDate: "2009-01-05" }),
        "invalid_input",
        "coOwner.birthDate",
    );
    expectRefusal(await openWith({ taxId: "1234" }), "invalid_input", "coOwner.taxId");
    expectRefusal(await openWith({ taxId: owner.taxId }), "invalid_input", "coOwner.taxId");
    expect(await list("/accounts")).toHaveLength(1);
});

test("the opening purchase may name a bank that is still being verified", async () => {
    const { world, owner, grow } = await givenNewInvestor();
    const bankLinkId = await givenSecondBank(world, owner, { verified: false });
    const draft = { registration: "individual", fundId: grow.id, amount: "1000" };

    expect(
        (await owner.post("/accounts/review", { ...draft, bankLinkId })).body.paymentDate,
    ).toBeNull();
    expect(
        (await owner.post("/accounts/review", { ...draft, bankLinkId: owner.bankLinkId })).body
            .paymentDate,
    ).toBe("2027-01-05");
    expect((await openAccountFor(owner, grow, "1000", { bankLinkId })).order.bankLast4).toBe(
        "0099",
    );
});

test("a pending account left with no open order closes, and its plans end", async () => {
    const { owner, openingOrder, buy, plan, list } = await givenNewInvestor();
    const { body: second } = await buy({ amount: "1000" });
    await plan();

    await owner.post(`/orders/${openingOrder.id}/cancel`);
    expect(await list("/accounts")).toMatchObject([{ status: "pending" }]);
    expect(await list("/plans")).toHaveLength(1);

    await owner.post(`/orders/${second.id}/cancel`);
    expect(await list("/accounts")).toMatchObject([{ status: "closed" }]);
    expect(await list("/plans")).toEqual([]);
    expectRefusal(await buy({ amount: "1000" }), "account_closed", "accountId");
});

test("an exchange can open an account with the same owners, once", async () => {
    const { world, exchange, list } = await givenInvestor({
        opening: { registration: "joint", coOwner: SPOUSE },
    });
    const request = { clientId: "tap", amount: "4000", toNewAccount: true };
    expectRefusal(await exchange(request), "invalid_input", "consent");

    const { body: order } = await exchange({ ...request, consent: true });
    expect((await exchange({ ...request, consent: true })).body).toEqual(order);
    expect(await list("/accounts")).toMatchObject([
        { id: order.toAccountId, status: "pending", openOrderCount: 1 },
        { openOrderCount: 1 },
    ]);
    expect(await list(`/orders?accountId=${order.toAccountId}`)).toEqual([order]);

    await closeDay(world, "2027-01-05", { GROW: "25.00", BOND: "10.00" });
    expect(await list("/accounts")).toMatchObject([
        { registration: "joint", coOwnerName: "Lee Whitfield", status: "active", value: "4000.00" },
        { value: "6000.00" },
    ]);
    expect(
        JSON.stringify(await world.db.selectFrom("accounts").selectAll().execute()),
    ).not.toContain("987654321");
});

test("the fifty-first account is refused", async () => {
    const { owner, grow, exchange } = await givenInvestor();
    await Promise.all(Array.from({ length: 49 }, () => openAccountFor(owner, grow, "1000")));

    const reply = await exchange({ amount: "1000", toNewAccount: true, consent: true });

    expect(reply.body.message).toBe("You can have at most 50 accounts.");
});
