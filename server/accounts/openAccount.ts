// Opening an account by purchase: an order like any other, which brings its account with it.

import { type z } from "zod";
import {
    type accountDraft,
    type accountRequest,
    type OpenedAccount,
} from "../../contract/accounts";
import { type OrderReview } from "../../contract/orders";
import { orderedId } from "../db/ids";
import { type OrderIntent } from "../orders/intents";
import { type Opening, placeOnce } from "../orders/placeOnce";
import { reviewOrder } from "../orders/reviewOrder";
import { notFound } from "../refusals";
import { type Services } from "../services";
import { requireFitCoOwner } from "./coOwner";
import { openPendingAccount } from "./lifecycle";
import { loadPortfolio } from "./portfolio";

type Draft = z.output<typeof accountDraft>;

function openingPurchase(services: Services, userId: string, draft: Draft): OrderIntent {
    return {
        userId,
        placedAt: services.clock.now(),
        type: "buy",
        accountId: orderedId(),
        opens: draft.registration,
        fundId: draft.fundId,
        amount: draft.amount,
        bankLinkId: draft.bankLinkId,
        contribution: draft.contribution,
    };
}

function openingOf({ userId, accountId }: OrderIntent, { registration, coOwner }: Draft): Opening {
    return {
        particulars: coOwner && [coOwner.name, coOwner.birthDate, coOwner.taxId.slice(-4)],
        open: (tx) =>
            openPendingAccount(tx, {
                id: accountId,
                userId,
                registration,
                coOwnerName: coOwner?.name,
                coOwnerBirthDate: coOwner?.birthDate,
                coOwnerTaxIdSealed: coOwner && tx.keys.seal(coOwner.taxId),
            }),
    };
}

export async function reviewOpening(
    services: Services,
    userId: string,
    draft: Draft,
): Promise<OrderReview> {
    await requireFitCoOwner(services, userId, draft);
    return reviewOrder(services, openingPurchase(services, userId, draft));
}

export async function openAccount(
    services: Services,
    userId: string,
    request: z.output<typeof accountRequest>,
): Promise<OpenedAccount> {
    const intent = { ...openingPurchase(services, userId, request), clientId: request.clientId };
    await requireFitCoOwner(services, userId, request);
    const order = await placeOnce(services, intent, openingOf(intent, request));
    const { items } = await loadPortfolio(services, userId);
    return {
        account: items.find(({ id }) => id === order.accountId) ?? notFound("account"),
        order,
    };
}
