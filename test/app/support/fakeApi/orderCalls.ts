import { randomUUID } from "node:crypto";
import { withholdingOn } from "../../../../rules/ira";
import { sharesFor, valueOf } from "../../../../rules/money";
import { isEndedOrder, isOpenOrder } from "../../../../rules/orders/status";
import { fieldRefusal } from "../../../../rules/refusal";
import { checkDollars, checkShares } from "../../../../rules/typedAmounts";
import { withTotals } from "./accountCalls";
import { account } from "./fixedData";
import { byId, matching, pageOf, refuse } from "./replies";

const HELD_OVER = 50_000;

function review(state, draft) {
    const { nav, navDate } = byId(state.funds, draft.fundId);
    const source = state.accounts.find(({ id }) => id === draft.accountId);
    const held =
        source?.positions.find(({ fundId }) => fundId === draft.fundId)?.availableShares ??
        "0.0000";
    const amount = draft.amount && checkDollars(draft.amount).value;
    const shares = amount ? sharesFor(amount, nav) : checkShares(draft.shares ?? held).value;
    if (draft.type !== "buy" && Number(shares) > Number(held)) {
        refuse(
            fieldRefusal(
                "not_enough_shares",
                amount ? "amount" : "shares",
                `You can sell at most ${held} shares.`,
            ),
        );
    }

    const estimatedAmount = amount ?? valueOf(shares, nav);
    const isWithdrawal = draft.type === "sell" && source.registration === "ira";
    const percent = draft.withholdingPercent ?? 10;
    const { withheld, net } = withholdingOn(estimatedAmount, percent);
    return {
        tradeDate: state.market.tradeDate,
        cutoff: state.market.cutoff,
        nav,
        navDate,
        estimatedAmount,
        estimatedShares: shares,
        estimatedToShares: draft.toFundId
            ? sharesFor(estimatedAmount, byId(state.funds, draft.toFundId).nav)
            : null,
        estimatedGain: null,
        withholding: isWithdrawal ? { percent, amount: withheld, net } : null,
        isEarlyWithdrawal: isWithdrawal && state.iraStanding.isEarlyWithdrawal,
        holdReason: Number(estimatedAmount) > HELD_OVER ? "it is over $50,000" : null,
        paymentDate: "2027-01-08",
        awaitsDebit: false,
    };
}

/** Places an order behind the app's back, as if its reply had been lost. */
export function placeOrder(state, request) {
    const [earlier] = matching(state.orders, { clientId: request.clientId });
    if (earlier) return earlier;

    const { tradeDate, cutoff, holdReason, estimatedAmount, estimatedShares, withholding } = review(
        state,
        request,
    );
    const {
        clientId,
        accountId,
        type,
        fundId,
        toFundId = null,
        bankLinkId = null,
        contribution,
    } = request;
    const order = {
        id: randomUUID(),
        orderNo: String(100_001 + state.orders.length),
        clientId,
        accountId,
        type,
        fundId,
        toFundId,
        bankLinkId,
        tradeDate,
        holdReason,
        estimatedAmount,
        estimatedShares,
        fundName: byId(state.funds, fundId).name,
        toAccountId: toFundId && (request.toAccountId ?? accountId),
        toFundName: toFundId && byId(state.funds, toFundId).name,
        bankLast4: bankLinkId && byId(state.bankLinks, bankLinkId).last4,
        amount: request.amount ? estimatedAmount : null,
        shares: request.shares ? estimatedShares : null,
        allShares: request.allShares ?? false,
        contributionYear: typeof contribution === "number" ? contribution : null,
        isRollover: contribution === "rollover",
        withholdingPercent: withholding?.percent ?? null,
        status: holdReason ? "held" : "submitted",
        cancellableUntil: holdReason ? null : cutoff,
        planId: null,
        endReason: null,
        isReversed: false,
        price: null,
        pricedAmount: null,
        pricedShares: null,
        withheld: null,
        createdAt: state.market.now,
    };
    state.orders.unshift(order);
    return order;
}

const IN_STATE = {
    open: isOpenOrder,
    ended: isEndedOrder,
};

export function orderCalls(state) {
    return {
        reviewOrder: (draft) => review(state, draft),
        placeOrder: (request) => placeOrder(state, request),
        order: (id) => byId(state.orders, id),
        orders({ clientId, accountId, planId, state: wanted, ...page }) {
            const rows = matching(state.orders, { clientId, accountId, planId });
            return pageOf(wanted ? rows.filter(IN_STATE[wanted]) : rows, page);
        },
        cancelOrder: (id) =>
            Object.assign(byId(state.orders, id), { status: "cancelled", cancellableUntil: null }),

        reviewAccount: (draft) => review(state, { ...draft, type: "buy" }),
        openAccount(request) {
            const opened = account(randomUUID(), "70009055", request.registration, [], "pending");
            state.accounts.push({ ...opened, coOwnerName: request.coOwner?.name ?? null });
            const order = placeOrder(state, { ...request, type: "buy", accountId: opened.id });
            return { order, account: withTotals(state, byId(state.accounts, opened.id)) };
        },
    };
}
