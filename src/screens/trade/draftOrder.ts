import type { OrderDraft } from "../../../contract/orders";
import { checkDollars, checkShares } from "../../../rules/typedAmounts";
import { cleaned } from "../../components/fields/cleaned";
import { checkWithholding, toContribution } from "../../components/ira/iraChoices";
import type { Ticket } from "./ticket";

function sizeOf({ unit, values }: Ticket): Partial<OrderDraft> {
    if (unit === "all") return { allShares: true };
    return unit === "dollars"
        ? { amount: cleaned(checkDollars(values.amount)) }
        : { shares: cleaned(checkShares(values.shares)) };
}

function counterpartOf({ type, account, toAccount, toFund, bank }: Ticket): Partial<OrderDraft> {
    if (type !== "exchange") return { bankLinkId: bank?.id };
    if (!toAccount) return { toFundId: toFund?.id, toNewAccount: true };
    return { toFundId: toFund?.id, toAccountId: toAccount === account ? undefined : toAccount.id };
}

function iraTermsOf({ type, account, values }: Ticket): Partial<OrderDraft> {
    if (account?.registration !== "ira" || type === "exchange") return {};
    return type === "buy"
        ? { contribution: toContribution(values.contribution) }
        : { withholdingPercent: cleaned(checkWithholding(values.withholdingPercent)) };
}

/** The order that a checked form asks for, without what was typed into fields no longer shown. */
export function draftOrder(ticket: Ticket): OrderDraft {
    const { type, account, fund } = ticket;
    if (!account || !fund) throw new Error("An order needs an account and a fund");
    return {
        type,
        accountId: account.id,
        fundId: fund.id,
        ...sizeOf(ticket),
        ...counterpartOf(ticket),
        ...iraTermsOf(ticket),
    };
}
