// The review step: the verdict that placing the order would get, and what else to know first.

import { type OrderReview } from "../../contract/orders";
import { nextBankDay } from "../../rules/calendar";
import { isEarlyWithdrawal, withholdingOn } from "../../rules/ira";
import { type Acceptance } from "../../rules/orders/judge";
import { requireRoomForAccount } from "../accounts/lifecycle";
import { cutoffOn } from "../calendar/cutoff";
import { estimateGain } from "../ledger/estimateGain";
import { type ProceedsDate, proceedsDate } from "../payments/clearing";
import { type Services } from "../services";
import { type AcceptedOrder, acceptOrRefuse, gatherCase, type OrderIntent } from "./intents";

async function gainOf(
    services: Services,
    { intent, facts, verdict }: AcceptedOrder,
): Promise<OrderReview["estimatedGain"]> {
    const { accountId, fundId } = intent;
    const { shares } = verdict.estimate;
    const { nav } = facts.holding.fund;
    if (intent.type === "buy" || !shares || !nav) return null;
    return estimateGain(services, { accountId, fundId, shares, nav, day: facts.tradeDate });
}

async function paymentOf(
    services: Services,
    { intent, facts, verdict }: AcceptedOrder,
): Promise<ProceedsDate> {
    const { type, userId, accountId, fundId } = intent;
    const { tradeDate, bank } = facts;
    const { shares } = verdict.estimate;
    if (type === "sell" && shares) {
        return proceedsDate(services, { userId, accountId, fundId, shares, tradeDate });
    }
    const isDebited = type === "buy" && bank?.isVerified;
    return { paymentDate: isDebited ? nextBankDay(tradeDate) : null, awaitsDebit: false };
}

function withholdingOf({ estimate, ira }: Acceptance): OrderReview["withholding"] {
    const percent = ira.withholdingPercent;
    if (percent === null) return null;
    const { withheld, net } = withholdingOn(estimate.amount, percent);
    return { percent, amount: withheld, net };
}

export async function reviewOrder(services: Services, intent: OrderIntent): Promise<OrderReview> {
    const order = acceptOrRefuse(await gatherCase(services, intent));
    if (intent.opens || intent.toNewAccount) await requireRoomForAccount(services, intent.userId);

    const { tradeDate, holding, owner } = order.facts;
    const { estimate, holdReason } = order.verdict;
    const withholding = withholdingOf(order.verdict);
    const [estimatedGain, payment] = await Promise.all([
        gainOf(services, order),
        paymentOf(services, order),
    ]);
    return {
        tradeDate,
        cutoff: cutoffOn(tradeDate).toISOString(),
        nav: holding.fund.nav,
        navDate: holding.fund.navDate,
        estimatedAmount: estimate.amount,
        estimatedShares: estimate.shares,
        estimatedToShares: estimate.toShares,
        estimatedGain,
        withholding,
        isEarlyWithdrawal: withholding !== null && isEarlyWithdrawal(owner.birthDate, tradeDate),
        holdReason,
        ...payment,
    };
}
