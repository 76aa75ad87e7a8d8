import { expect, test } from "vitest";
import { openAccountFor } from "../../support/trading";
import { givenInvestor } from "./investor";

const atOnce = (count, send) => Promise.all(Array.from({ length: count }, send));
const accepted = (replies) => replies.filter(({ status }) => status === 200);

test("of twenty sales of the same ten shares, one is accepted", async () => {
    const { sell, list } = await givenInvestor({ amount: "1000", nav: "100.00" });

    const replies = await atOnce(20, () => sell({ shares: "10" }));

    expect(replies.filter(({ body }) => body.code === "not_enough_shares")).toHaveLength(19);
    expect(await list("/orders?state=open")).toHaveLength(1);
});

test("one client id sent fifty times makes one order and one text", async () => {
    const { world, owner, sell, list } = await givenInvestor();
    await world.db.updateTable("preferences").set({ smsTransactions: true }).execute();

    const replies = await atOnce(50, () => sell({ clientId: "tap", allShares: true }));

    const [order] = await list("/orders?clientId=tap");
    expect(replies.map(({ body }) => body)).toEqual(replies.map(() => order));
    expect(await list("/orders?state=open")).toHaveLength(1);
    expect(await world.messages(owner.mobile)).toHaveLength(1);
});

test("a client id serves one request however it is spelled, and a new id a second order", async () => {
    const { buy } = await givenInvestor();
    const { body: first } = await buy({ clientId: "tap", amount: "2500" });

    expect((await buy({ amount: "$2,500.00", allShares: false, clientId: "tap" })).body.id).toBe(
        first.id,
    );
    expect(await buy({ clientId: "tap", amount: "2500.01" })).toMatchObject({
        status: 409,
        body: { code: "client_id_reused" },
    });
    expect(Number((await buy({ amount: "2500" })).body.orderNo)).toBe(Number(first.orderNo) + 1);
});

test("a double tap on opening an account opens one", async () => {
    const { owner, bond, list } = await givenInvestor();

    const opened = await atOnce(10, () => openAccountFor(owner, bond, "2500", { clientId: "tap" }));

    expect(new Set(opened.map(({ account }) => account.id)).size).toBe(1);
    expect(await list("/accounts")).toHaveLength(2);
});

test("sales sent at once cannot slip under the day's hold together", async () => {
    const { sell } = await givenInvestor({ amount: "200000" });

    const replies = await atOnce(8, () => sell({ amount: "20000" }));

    expect(accepted(replies)).toHaveLength(8);
    expect(replies.filter(({ body }) => body.status === "submitted")).toHaveLength(2);
});

test("contributions sent at once cannot pass the IRA limit together", async () => {
    const { buy } = await givenInvestor({ amount: "1500", opening: { registration: "ira" } });

    expect(accepted(await atOnce(10, () => buy({ amount: "2000" })))).toHaveLength(3);
});
