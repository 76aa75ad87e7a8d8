// A shareholder with one account, who trades and reads their reports through the API.

import { expect } from "vitest";
import { inTransaction } from "../../server/db/transaction";
import { postOpeningLots } from "../../server/ledger/openingLots";
import { givenShareholder } from "./fixtures";
import { openAccountFor, sendOrder } from "./trading";

/** Opens an account in GROW, one of `world.funds`. */
export async function addAccount(world, owner, amount, details = {}) {
    const { funds } = world;
    const { account, order } = await openAccountFor(owner, funds.GROW, amount, details);
    const place = async (type, ticker, rest) => {
        const reply = await sendOrder(owner, {
            type,
            accountId: account.id,
            fundId: funds[ticker].id,
            ...rest,
        });
        expect(reply.body).toHaveProperty("orderNo");
        return reply.body;
    };
    return {
        ...owner,
        account,
        openingOrder: order,
        buy: (ticker, rest) => place("buy", ticker, rest),
        sell: (ticker, rest) => place("sell", ticker, rest),
        exchange: (from, to, rest) => place("exchange", from, { toFundId: funds[to].id, ...rest }),
        elect: (ticker, change) =>
            owner.patch(`/accounts/${account.id}/holdings/${funds[ticker].id}`, change),
        /** Lots from a previous system, in a fund that the account has not traded. */
        bringLots(ticker, lots) {
            const holding = { userId: owner.id, accountId: account.id, fundId: funds[ticker].id };
            const owned = lots.map((lot) => ({ ...holding, ...lot }));
            return inTransaction(world.services, (tx) => postOpeningLots(tx, owned));
        },
        /** The body of GET /accounts/:id/`path`. */
        read: async (path) => (await owner.get(`/accounts/${account.id}/${path}`)).body,
    };
}

export async function givenSaver(world, amount, { person, ...details } = {}) {
    return addAccount(world, await givenShareholder(world, person), amount, details);
}

/** Each item as an array of the named fields. */
export function columns(items, ...fields) {
    return items.map((item) => fields.map((field) => item[field]));
}
