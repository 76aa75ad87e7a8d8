import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { closeThrough } from "../../server/close/closeDays";
import { givenNavs } from "./fixtures";
import { STAFF } from "./world";

/** Opens an account through the API, and gives `{ account, order }`. */
export async function openAccountFor(owner, fund, amount, details = {}) {
    const reply = await owner.post("/accounts", {
        clientId: randomUUID(),
        registration: "individual",
        fundId: fund.id,
        amount,
        bankLinkId: owner.bankLinkId,
        consent: true,
        ...details,
    });
    expect(reply.body).toHaveProperty("account");
    return reply.body;
}

/** Sends an order with a new client id and the owner's bank, and gives the reply. */
export function sendOrder(owner, order) {
    const bank = order.type === "exchange" ? {} : { bankLinkId: owner.bankLinkId };
    return owner.post("/orders", { clientId: randomUUID(), ...bank, ...order });
}

/** Moves to 6 pm on `day`, loads these NAVs by ticker, and closes through it. */
export async function closeDay(world, day, navs = {}) {
    world.at(day, 18);
    await givenNavs(world, day, navs);
    return closeThrough(world.services, day, STAFF);
}
