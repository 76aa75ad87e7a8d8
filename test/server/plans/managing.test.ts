import { describe, expect, test } from "vitest";
import { inTransaction } from "../../../server/db/transaction";
import { movePlansOffBank } from "../../../server/plans/planBanks";
import {
    expectRefusal,
    givenInvestor,
    givenNewInvestor,
    givenSecondBank,
} from "../orders/investor";

describe("setting up a plan", () => {
    test("works on a pending account, stores the authorization and mails a copy", async () => {
        const { world, plan, list, events, mailSubjects } = await givenNewInvestor();

        const { body: made } = await plan({ startDate: "2027-01-05" });

        expect(made).toMatchObject({
            status: "active",
            nextDate: "2027-01-05",
            amount: "100.00",
            withholdingPercent: null,
        });
        expect(await list("/plans")).toEqual([made]);
        expect((await events()).at(-1)).toBe(
            "You set up your automatic investment plan for GROW Fund ($100.00 monthly). It next runs on Jan 5, 2027.",
        );
        expect(await mailSubjects()).toEqual(["Authorization for recurring debits"]);
        expect(
            await world.db
                .selectFrom("consents")
                .select("subject")
                .where("subjectId", "=", made.id)
                .execute(),
        ).toEqual([{ subject: "plan_debits" }]);
    });

    test("is refused for terms that could not run", async () => {
        const { world, owner, bond, plan, list } = await givenInvestor();
        const unverified = await givenSecondBank(world, owner, { verified: false });

        expectRefusal(await plan({ kind: "swp", amount: "49.99" }), "invalid_input", "amount");
        expectRefusal(await plan({ startDate: "2027-01-04" }), "invalid_input", "startDate");
        expectRefusal(await plan({ fundId: bond.id, amount: "999" }), "below_minimum", "amount");
        expectRefusal(await plan({ fundId: bond.id, kind: "swp" }), "not_enough_shares", "amount");
        expectRefusal(await plan({ bankLinkId: unverified }), "bank_not_verified", "bankLinkId");
        expect(await list("/plans")).toEqual([]);
    });

    test("twice under one client id makes one plan", async () => {
        const { plan, list } = await givenInvestor();

        const [first, second] = await Promise.all([
            plan({ clientId: "tap" }),
            plan({ clientId: "tap" }),
        ]);

        expect(second.body).toEqual(first.body);
        expect((await plan({ clientId: "tap", amount: "200" })).status).toBe(409);
        expect(await list("/plans")).toHaveLength(1);
    });

    test("stops at a hundred, until one is deleted", async () => {
        const { owner, plan } = await givenInvestor();

        const replies = await Promise.all(Array.from({ length: 101 }, () => plan()));

        expect(replies.filter(({ body }) => body.code === "too_many_plans")).toHaveLength(1);
        await owner.delete(`/plans/${replies.find(({ status }) => status === 200).body.id}`);
        expect((await plan()).status).toBe(200);
    });
});

test("a plan can be edited, paused, resumed and deleted, each with its audit event", async () => {
    const { world, owner, plan, list, events } = await givenInvestor();
    const path = `/plans/${(await plan()).body.id}`;

    expectRefusal(await owner.patch(path, { amount: "20" }), "invalid_input", "amount");
    expectRefusal(
        await owner.patch(path, { startDate: "2027-01-04" }),
        "invalid_input",
        "startDate",
    );
    const edit = { amount: "250.00", frequency: "quarterly", startDate: "2027-01-31" };
    expect((await owner.patch(path, edit)).body).toMatchObject({ ...edit, nextDate: "2027-01-31" });
    await owner.patch(path, edit);
    expect((await owner.patch(path, { status: "paused" })).body).toMatchObject({
        status: "paused",
        pausedOn: "2027-01-05",
        pauseReason: null,
    });

    world.at("2027-03-10");
    expect(
        (await owner.patch(path, { status: "active", startDate: "2027-04-30" })).body,
    ).toMatchObject({
        status: "active",
        startDate: "2027-01-31",
        nextDate: "2027-04-30",
        pausedOn: null,
    });
    expect((await owner.delete(path)).body.status).toBe("ended");

    expect(await list("/plans")).toEqual([]);
    expect((await owner.patch(path, { status: "active" })).status).toBe(404);
    expect((await events()).slice(-5).map((detail) => detail.split(" ")[1])).toEqual([
        "set",
        "changed",
        "paused",
        "resumed",
        "deleted",
    ]);
});

test("plans follow their owner to another bank, or pause when there is none", async () => {
    const { world, owner, plan, list } = await givenInvestor();
    const second = await givenSecondBank(world, owner, { verified: true });
    await plan();

    await inTransaction(world.services, (tx) => movePlansOffBank(tx, owner.bankLinkId, second));
    expect(await list("/plans")).toMatchObject([{ status: "active", bankLinkId: second }]);

    await inTransaction(world.services, (tx) => movePlansOffBank(tx, second, null));
    expect(await list("/plans")).toMatchObject([
        {
            status: "paused",
            pauseReason: "Bank account ••••\u00A00099 was removed. Choose another.",
        },
    ]);
});
