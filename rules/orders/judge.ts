// The one way to judge an order. Review, submission, account opening and plan runs all come here,
// so the review screen shows what submission will do.

import Big from "big.js";
import { type Dollars } from "../money";
import { type Refusal } from "../refusal";
import { accountRefusal, bankRefusal, purchaseRefusal, targetRefusal } from "./eligibility";
import { type OrderFacts, type OrderTerms } from "./facts";
import { holdReason } from "./holds";
import { contributionRefusal, type IraTerms, iraTermsOf } from "./iraTerms";
import {
    type Estimate,
    estimateOrder,
    extremeSizeRefusal,
    oversaleRefusal,
    sizeRefusal,
} from "./size";

export interface Acceptance {
    ok: true;
    estimate: Estimate;
    ira: IraTerms;
    holdReason: string | null;
}

type Verdict = Acceptance | { ok: false; refusal: Refusal };

export function judgeOrder(terms: OrderTerms, facts: OrderFacts): Verdict {
    const sells = terms.type !== "buy";
    const buys = terms.type !== "sell";

    const unworkable =
        sizeRefusal(terms, facts) ??
        accountRefusal(facts) ??
        targetRefusal(terms, facts) ??
        bankRefusal(terms, facts) ??
        (sells ? oversaleRefusal(terms, facts) : undefined);
    if (unworkable) return { ok: false, refusal: unworkable };

    const estimate = estimateOrder(terms, facts);
    const outOfBounds =
        (buys ? purchaseRefusal(terms, facts, estimate.amount) : undefined) ??
        extremeSizeRefusal(terms, estimate) ??
        contributionRefusal(terms, facts, estimate.amount);
    if (outOfBounds) return { ok: false, refusal: outOfBounds };

    return {
        ok: true,
        estimate,
        ira: iraTermsOf(terms, facts),
        holdReason: holdReason(terms.type, estimate.amount, facts),
    };
}

/**
 * What stops a plan for such orders from being saved. The holding's value and the IRA limit will
 * have changed by the day of a run, so they are left for the run to meet.
 */
export function planRefusal(
    terms: OrderTerms & { amount: Dollars },
    facts: OrderFacts,
): Refusal | undefined {
    const refusal = accountRefusal(facts) ?? bankRefusal(terms, facts);
    if (refusal) return refusal;
    if (terms.type === "buy") return purchaseRefusal(terms, facts, terms.amount);
    const willHoldShares = facts.isOnOrder || new Big(facts.holding.shares).gt(0);
    return willHoldShares ? undefined : oversaleRefusal(terms, facts);
}
