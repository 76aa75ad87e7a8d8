// An intent is an order that someone means to place. Here it meets the facts that it is judged by.

import { type Day } from "../../rules/days";
import {
    type AccountFacts,
    type HoldingFacts,
    type OrderFacts,
    type OrderTerms,
} from "../../rules/orders/facts";
import { type Acceptance, judgeOrder } from "../../rules/orders/judge";
import { type Registration } from "../../rules/terms";
import { tradeDateAt } from "../calendar/cutoff";
import { easternDay } from "../clock";
import { notFound, refuse } from "../refusals";
import { type Services } from "../services";
import { type FactKeys, queryFacts, type StoredAccount, type StoredFacts } from "./factsQuery";

const NO_SHARES = "0.0000";

export interface OrderIntent extends OrderTerms {
    userId: string;
    /** The moment that decides its trade date. */
    placedAt: Date;
    clientId?: string;
    /** The plan and the scheduled date that it is the run of. */
    run?: { planId: string; planDate: Day };
    accountId: string;
    /** Set when `accountId` is not open yet, and this purchase would open it. */
    opens?: Registration;
    fundId: string;
    toAccountId?: string;
    /** Set when `toAccountId` is not open yet, and this exchange would open it. */
    toNewAccount?: boolean;
    toFundId?: string;
    bankLinkId?: string;
}

interface OrderCase extends Pick<StoredFacts, "earlier" | "forSaving"> {
    intent: OrderIntent;
    facts: OrderFacts;
}

export interface AcceptedOrder extends OrderCase {
    verdict: Acceptance;
}

function keysOf(intent: OrderIntent): FactKeys {
    const { userId, isPlanned, clientId, accountId, fundId, toAccountId, toFundId, bankLinkId } =
        intent;
    const placedOn = easternDay(intent.placedAt);
    return {
        userId,
        placedOn,
        isPlanned,
        clientId,
        accountId,
        fundId,
        toAccountId,
        toFundId,
        bankLinkId,
    };
}

function existingAccount({ keys }: Services, stored: StoredAccount | null): AccountFacts {
    const { coOwnerName, coOwnerTaxIdSealed, ...account } = stored ?? notFound("account");
    return {
        coOwnerKey: coOwnerTaxIdSealed ? keys.open(coOwnerTaxIdSealed) : coOwnerName,
        ...account,
    };
}

function unopenedAccount(registration: Registration, coOwnerKey: string | null): AccountFacts {
    return { accountNo: null, registration, status: "pending", coOwnerKey };
}

function holdingOf(services: Services, intent: OrderIntent, stored: StoredFacts): HoldingFacts {
    return {
        account: intent.opens
            ? unopenedAccount(intent.opens, null)
            : existingAccount(services, stored.account),
        fund: stored.fund ?? notFound("fund"),
        shares: stored.position?.shares ?? NO_SHARES,
    };
}

function targetOf(
    services: Services,
    intent: OrderIntent,
    stored: StoredFacts,
    from: HoldingFacts,
): HoldingFacts {
    const account = intent.toNewAccount
        ? unopenedAccount(from.account.registration, from.account.coOwnerKey)
        : existingAccount(services, stored.toAccount);
    // Naming no fund is like naming the same one, and is refused in the same words.
    const fund = intent.toFundId ? (stored.toFund ?? notFound("fund")) : from.fund;
    return { account, fund, shares: stored.toShares ?? NO_SHARES };
}

function factsOf(services: Services, intent: OrderIntent, stored: StoredFacts): OrderFacts {
    const holding = holdingOf(services, intent, stored);
    const tradeDate = tradeDateAt(intent.placedAt, new Set(stored.closures));
    return {
        placedOn: easternDay(intent.placedAt),
        tradeDate,
        owner: {
            birthDate: stored.birthDate,
            addressChangedOn: stored.addressChangedAt && easternDay(stored.addressChangedAt),
            bankChangedOn: stored.bankChangedAt && easternDay(stored.bankChangedAt),
            isDisputed: stored.isDisputed,
        },
        holding,
        reservedShares: stored.position?.reservedShares ?? NO_SHARES,
        isOnOrder: stored.isOnOrder,
        target: intent.toAccountId ? targetOf(services, intent, stored, holding) : null,
        bank: intent.bankLinkId ? (stored.bank ?? notFound("bank")) : null,
        soldThatDay: stored.soldByDay?.[tradeDate] ?? "0.00",
        contributions: stored.contributions,
    };
}

/** No two intents may share an owner, since neither would see the other. */
export async function gatherCases(
    services: Services,
    intents: readonly OrderIntent[],
): Promise<OrderCase[]> {
    const rows = await queryFacts(services, intents.map(keysOf));
    return intents.map((intent, index) => {
        const stored = rows[index];
        if (!stored) throw new Error("An order was intended by a user who does not exist");
        const { earlier, forSaving } = stored;
        return { intent, facts: factsOf(services, intent, stored), earlier, forSaving };
    });
}

export async function gatherCase(services: Services, intent: OrderIntent): Promise<OrderCase> {
    const [orderCase] = await gatherCases(services, [intent]);
    if (!orderCase) throw new Error("An intent came back without its facts");
    return orderCase;
}

export function acceptOrRefuse(orderCase: OrderCase): AcceptedOrder {
    const verdict = judgeOrder(orderCase.intent, orderCase.facts);
    return verdict.ok ? { verdict, ...orderCase } : refuse(verdict.refusal);
}
