// Whether an order's account, bank and funds can take part in it.

import Big from "big.js";
import { formatDollars, formatRoundDollars, masked } from "../format";
import { type Dollars } from "../money";
import { fieldRefusal, type Refusal } from "../refusal";
import { type FundFacts, type OrderFacts, type OrderTerms } from "./facts";
import { sizeField } from "./size";

export function accountRefusal({ holding, target }: OrderFacts): Refusal | undefined {
    if (holding.account.status === "closed") {
        return fieldRefusal("account_closed", "accountId", "This account is closed.");
    }
    if (target?.account.status === "closed") {
        return fieldRefusal("account_closed", "toAccountId", "That account is closed.");
    }
    return undefined;
}

export function bankRemovedMessage(last4: string): string {
    return `Bank account ${masked(last4)} was removed. Choose another.`;
}

/** Only an account's opening purchase may name a bank that is still being verified. */
export function bankRefusal(
    { type }: OrderTerms,
    { bank, holding }: OrderFacts,
): Refusal | undefined {
    if (type === "exchange") return undefined;
    if (!bank) return fieldRefusal("invalid_input", "bankLinkId", "Choose a bank.");
    if (bank.isRemoved) {
        return fieldRefusal("bank_removed", "bankLinkId", bankRemovedMessage(bank.last4));
    }
    const opensAccount = holding.account.accountNo === null;
    if (bank.isVerified || opensAccount) return undefined;
    const message = `Bank account ${masked(bank.last4)} is not verified yet. Verify it in Settings, or choose another.`;
    return fieldRefusal("bank_not_verified", "bankLinkId", message);
}

export function targetRefusal(
    { type }: OrderTerms,
    { holding, target }: OrderFacts,
): Refusal | undefined {
    if (type !== "exchange") {
        const message = "Only an exchange goes to another fund or account.";
        return target ? fieldRefusal("invalid_input", "type", message) : undefined;
    }
    if (!target || target.fund.id === holding.fund.id) {
        return fieldRefusal("invalid_input", "toFundId", "Choose another fund to exchange into.");
    }
    const [from, to] = [holding.account, target.account];
    if (from.registration === to.registration && from.coOwnerKey === to.coOwnerKey)
        return undefined;
    const message = "An exchange can only go to an account with the same registration and owners.";
    return fieldRefusal("registration_differs", "toAccountId", message);
}

export function minimumPurchase(
    { minInitial, minSubsequent }: Pick<FundFacts, "minInitial" | "minSubsequent">,
    isFirst: boolean,
): Dollars {
    return isFirst && new Big(minInitial).gt(minSubsequent) ? minInitial : minSubsequent;
}

/** Judges a purchase, or the buying leg of an exchange, that comes to `amount`. */
export function purchaseRefusal(
    terms: OrderTerms,
    facts: OrderFacts,
    amount: Dollars,
): Refusal | undefined {
    const { fund, shares } = facts.target ?? facts.holding;
    if (!fund.isOpen) {
        const field = facts.target ? "toFundId" : "fundId";
        return fieldRefusal("fund_closed", field, `${fund.name} is closed to new purchases.`);
    }

    const isFirst = new Big(shares).eq(0) && !(terms.isPlanned && facts.isOnOrder);
    const minimum = minimumPurchase(fund, isFirst);
    if (new Big(amount).gte(minimum)) return undefined;

    const purchase = minimum === fund.minSubsequent ? "purchase" : "first purchase";
    const worth = terms.amount ? "" : ` These shares are worth about ${formatDollars(amount)}.`;
    const message = `The minimum ${purchase} of ${fund.name} is ${formatRoundDollars(minimum)}.${worth}`;
    return fieldRefusal("below_minimum", sizeField(terms), message);
}
