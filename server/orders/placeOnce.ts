// Placing an order is safe to repeat. Its client id is stored with a hash of the request: the same
// request again gets the first order back, and a different one under that id is refused.

import { createHash } from "node:crypto";
import { type Order } from "../../contract/orders";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { findOrder } from "./findOrders";
import { acceptOrRefuse, gatherCase, type OrderIntent } from "./intents";
import { saveOrder } from "./saveOrders";

/** An account that is opened only if its first order is accepted. */
export interface Opening {
    /** What else tells this request from another. Its hash is not keyed, so nothing secret. */
    particulars?: unknown;
    open: (tx: Services) => Promise<void>;
}

/** Of what the order means, so `allShares: false` and no `allShares` are the same request. */
function hashRequest(intent: OrderIntent, particulars: unknown): string {
    const meaning = [
        [intent.type, intent.amount, intent.shares, intent.allShares ?? false],
        [intent.opens ?? intent.accountId, intent.fundId, intent.bankLinkId],
        [intent.toNewAccount ? "new" : intent.toAccountId, intent.toFundId],
        [intent.contribution, intent.withholdingPercent, particulars],
    ];
    return createHash("sha256").update(JSON.stringify(meaning)).digest("base64");
}

export function placeOnce(
    services: Services,
    intent: OrderIntent,
    opening?: Opening,
): Promise<Order> {
    const requestHash = hashRequest(intent, opening?.particulars);
    return inTransaction(services, async (tx) => {
        await lockUser(tx, intent.userId);
        const orderCase = await gatherCase(tx, intent);

        const { earlier } = orderCase;
        if (earlier?.requestHash === requestHash) return findOrder(tx, intent.userId, earlier.id);
        if (earlier) {
            const message = "A different order was already placed with this client order id.";
            refuse({ code: "client_id_reused", message }, 409);
        }

        const accepted = acceptOrRefuse(orderCase);
        await opening?.open(tx);
        return saveOrder(tx, accepted, requestHash);
    });
}
