// A plan as its form holds it: where it starts, which funds it may use, and what is sent.

import Big from "big.js";
import type { BankLink } from "../../../contract/banks";
import type { Fund } from "../../../contract/funds";
import type { NewPlan, Plan, PlanChange } from "../../../contract/plans";
import { unique } from "../../../rules/collections";
import { addDays, type Day, dayOf, yearOf } from "../../../rules/days";
import { type Dollars, toDollars } from "../../../rules/money";
import { minimumPurchase } from "../../../rules/orders/eligibility";
import {
    firstDateFrom,
    scheduleOf,
    SMALLEST_PLAN_AMOUNT,
    upcomingDates,
} from "../../../rules/plans";
import type { Frequency, PlanKind } from "../../../rules/terms";
import { checkDollars } from "../../../rules/typedAmounts";
import { cleaned } from "../../components/fields/cleaned";
import { checkWithholding, USUAL_WITHHOLDING } from "../../components/ira/iraChoices";
import { accountOf, type Holdings, isHeldOrOnOrder, type PlanTarget } from "./planHoldings";

/** The fields are named as the server names them, so its refusals land beside them. */
export interface PlanDraft {
    kind: PlanKind;
    accountId: string;
    fundId: string;
    amount: string;
    frequency: Frequency;
    startDate: Day;
    bankLinkId: string;
    withholdingPercent: string;
}

/** What a plan can be made from. */
export interface PlanChoices extends Holdings {
    funds: Fund[];
    banks: BankLink[];
    today: Day;
}

/** Funds held or on order come first. Only they can be withdrawn from, and only open ones bought. */
export function fundsFor(target: PlanTarget, choices: PlanChoices): Fund[] {
    const owned = choices.funds.filter(({ id }) =>
        isHeldOrOnOrder({ ...target, fundId: id }, choices),
    );
    if (target.kind === "swp") return owned;
    return unique([...owned, ...choices.funds]).filter(({ status }) => status === "open");
}

/** The chosen fund while the plan may use it, or else the first that it may. */
export function usableFundId(target: PlanTarget, choices: PlanChoices): string {
    const funds = fundsFor(target, choices);
    return (funds.find(({ id }) => id === target.fundId) ?? funds[0])?.id ?? "";
}

export function smallestAmount(target: PlanTarget, choices: PlanChoices): Dollars {
    const fund = choices.funds.find(({ id }) => id === target.fundId);
    if (!fund || target.kind === "swp") return SMALLEST_PLAN_AMOUNT;
    const minimum = minimumPurchase(fund, !isHeldOrOnOrder(target, choices));
    return new Big(minimum).gt(SMALLEST_PLAN_AMOUNT) ? minimum : SMALLEST_PLAN_AMOUNT;
}

export function withholdsTax(target: PlanTarget, choices: PlanChoices): boolean {
    return target.kind === "swp" && accountOf(target, choices)?.registration === "ira";
}

/** What the plan would move from its start to the end of this year, once it is filled in. */
export function restOfYear(
    { amount, frequency, startDate }: PlanDraft,
    today: Day,
): Dollars | undefined {
    const dollars = checkDollars(amount);
    if (!dollars.ok || startDate < today) return undefined;
    const schedule = scheduleOf({ frequency, startDate, nextDate: startDate });
    const runCount = upcomingDates(schedule, dayOf(yearOf(today), 12, 31)).length;
    return toDollars(new Big(dollars.value).times(runCount));
}

export function blankDraft(wanted: Partial<PlanTarget>, choices: PlanChoices): PlanDraft {
    const { accounts, banks, today } = choices;
    const kind = wanted.kind === "swp" ? "swp" : "aip";
    const accountId = (accounts.find(({ id }) => id === wanted.accountId) ?? accounts[0])?.id ?? "";
    return {
        kind,
        accountId,
        fundId: usableFundId({ kind, accountId, fundId: wanted.fundId ?? "" }, choices),
        amount: "",
        frequency: "monthly",
        startDate: addDays(today, 1),
        bankLinkId: banks[0]?.id ?? "",
        withholdingPercent: USUAL_WITHHOLDING,
    };
}

export function draftOf(plan: Plan, { banks, today }: PlanChoices): PlanDraft {
    const { kind, accountId, fundId, amount, frequency } = plan;
    return {
        kind,
        accountId,
        fundId,
        amount,
        frequency,
        startDate: firstDateFrom(scheduleOf(plan), today),
        bankLinkId: banks.find(({ id }) => id === plan.bankLinkId)?.id ?? "",
        withholdingPercent: String(plan.withholdingPercent ?? USUAL_WITHHOLDING),
    };
}

export function newPlanFrom(draft: PlanDraft, choices: PlanChoices): NewPlan {
    const { withholdingPercent, ...terms } = draft;
    return withholdsTax(draft, choices)
        ? { ...terms, withholdingPercent: cleaned(checkWithholding(withholdingPercent)) }
        : terms;
}

/** An untouched date is not sent, so a plan for the 31st that is edited in February keeps its day. */
export function planChangeFrom(
    draft: PlanDraft,
    opened: PlanDraft,
    choices: PlanChoices,
): PlanChange {
    const { kind, accountId, startDate, ...terms } = newPlanFrom(draft, choices);
    return startDate === opened.startDate ? terms : { ...terms, startDate };
}
