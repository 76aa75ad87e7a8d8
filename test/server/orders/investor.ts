// A world with two funds and one investor, for the tests of orders, holds, plans and IRAs.

import { expect } from "vitest";
import { insertBankLink, markBankVerified } from "../../../server/banks/links";
import { releaseHold } from "../../../server/holds/holds";
import { givenFund, givenShareholder } from "../../support/fixtures";
import { closeDay, openAccountFor, sendOrder } from "../../support/trading";
import { STAFF, startWorld } from "../../support/world";

/** Opens an account with `amount` of GROW on Monday 2027-01-04, which is still pending. */
export async function givenNewInvestor({
    amount = "10000.00",
    nav = "25.00",
    person,
    opening,
} = {}) {
    const world = await startWorld();
    const grow = await givenFund(world, "GROW", { nav });
    const bond = await givenFund(world, "BOND", { nav: "10.00" });
    const owner = await givenShareholder(world, person);
    const { account, order } = await openAccountFor(owner, grow, amount, opening);
    const holding = { accountId: account.id, fundId: grow.id };
    return {
        world,
        grow,
        bond,
        owner,
        account,
        openingOrder: order,
        buy: (terms) => sendOrder(owner, { type: "buy", ...holding, ...terms }),
        sell: (terms) => sendOrder(owner, { type: "sell", ...holding, ...terms }),
        exchange: (terms) =>
            sendOrder(owner, { type: "exchange", ...holding, toFundId: bond.id, ...terms }),
        review: (terms) =>
            owner.post("/orders/review", { ...holding, bankLinkId: owner.bankLinkId, ...terms }),
        plan: (terms) =>
            owner.post("/plans", {
                ...holding,
                kind: "aip",
                amount: "100.00",
                frequency: "monthly",
                startDate: "2027-01-15",
                bankLinkId: owner.bankLinkId,
                ...terms,
            }),
        list: async (path) => (await owner.get(path)).body.items,
        /** What the owner's audit trail says, oldest first. */
        events: async () => {
            const events = await world.db
                .selectFrom("auditEvents")
                .select("detail")
                .where("userId", "=", owner.id)
                .orderBy("seq")
                .execute();
            return events.map(({ detail }) => detail);
        },
        mailSubjects: async () => (await world.messages(owner.email)).map(({ subject }) => subject),
    };
}

/** The same once that purchase has settled, at 10 am on Tuesday 2027-01-05. */
export async function givenInvestor(options = {}) {
    const investor = await givenNewInvestor(options);
    const { world, openingOrder } = investor;
    if (openingOrder.status === "held")
        await releaseHold(world.services, openingOrder.orderNo, STAFF);
    await closeDay(world, "2027-01-04", { GROW: options.nav ?? "25.00", BOND: "10.00" });
    world.at("2027-01-05");
    return investor;
}

export async function givenSecondBank(world, owner, { verified }) {
    const bank = {
        bankName: "Second Bank",
        routingNumber: "012345672",
        accountNumber: "000420099",
        accountType: "savings",
    };
    const id = await insertBankLink(world.services, owner.id, bank);
    if (verified) await markBankVerified(world.services, id);
    return id;
}

export function expectRefusal(reply, code, field) {
    expect(reply.body.code).toBe(code);
    expect(reply.body.fields).toEqual({ [field]: reply.body.message });
}
