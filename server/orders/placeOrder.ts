import { type z } from "zod";
import { type Order, type orderDraft, type orderRequest } from "../../contract/orders";
import { AGREEMENT_NEEDED } from "../../rules/consents";
import { fieldRefusal } from "../../rules/refusal";
import { openAccountLike } from "../accounts/lifecycle";
import { orderedId } from "../db/ids";
import { refuse } from "../refusals";
import { type Services } from "../services";
import { type OrderIntent } from "./intents";
import { placeOnce } from "./placeOnce";

type Draft = z.output<typeof orderDraft>;

/** An exchange stays in its own account unless it names another, or asks for a new one. */
function targetAccountId({
    accountId,
    toFundId,
    toAccountId,
    toNewAccount,
}: Draft): string | undefined {
    if (!toNewAccount) return toAccountId ?? (toFundId && accountId);
    if (toAccountId) {
        const message = "Choose either an existing account or a new one.";
        refuse(fieldRefusal("invalid_input", "toAccountId", message), 400);
    }
    return orderedId();
}

export function tradeIntent(services: Services, userId: string, draft: Draft): OrderIntent {
    return {
        ...draft,
        userId,
        placedAt: services.clock.now(),
        toAccountId: targetAccountId(draft),
    };
}

export async function placeOrder(
    services: Services,
    userId: string,
    request: z.output<typeof orderRequest>,
): Promise<Order> {
    const intent = tradeIntent(services, userId, request);
    const newAccountId = intent.toNewAccount && intent.toAccountId;
    if (!newAccountId) return placeOnce(services, intent);

    if (!request.consent) refuse(fieldRefusal("invalid_input", "consent", AGREEMENT_NEEDED), 400);
    return placeOnce(services, intent, {
        open: (tx) => openAccountLike(tx, intent.accountId, newAccountId),
    });
}
