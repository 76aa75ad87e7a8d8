// In an IRA a purchase is a contribution or a rollover, and a sale has tax withheld. An exchange
// stays inside, and is neither.

import Big from "big.js";
import { type Day, yearOf } from "../days";
import { formatDollars, formatRoundDollars } from "../format";
import { contributionLimit, contributionYears, DEFAULT_WITHHOLDING_PERCENT } from "../ira";
import { atLeastZero, type Dollars, toDollars } from "../money";
import { fieldRefusal, type Refusal } from "../refusal";
import { type ContributionFacts, type OrderFacts, type OrderTerms } from "./facts";
import { sizeField } from "./size";

// A purchase in shares may cost more than its estimate, so it must leave room for a day's rise.
const PRICE_RISE_ALLOWANCE = "1.05";

export interface IraTerms {
    contributionYear: number | null;
    isRollover: boolean;
    withholdingPercent: number | null;
}

interface ContributionRoom {
    year: number;
    limit: Dollars;
    used: Dollars;
    remaining: Dollars;
}

const NO_IRA_TERMS: IraTerms = {
    contributionYear: null,
    isRollover: false,
    withholdingPercent: null,
};

export function iraTermsOf(terms: OrderTerms, { holding, placedOn }: OrderFacts): IraTerms {
    if (holding.account.registration !== "ira" || terms.type === "exchange") return NO_IRA_TERMS;
    const { contribution = yearOf(placedOn), withholdingPercent = DEFAULT_WITHHOLDING_PERCENT } =
        terms;
    if (terms.type === "sell") return { ...NO_IRA_TERMS, withholdingPercent };
    if (contribution === "rollover") return { ...NO_IRA_TERMS, isRollover: true };
    return { ...NO_IRA_TERMS, contributionYear: contribution };
}

export function contributionRoom(
    { limits, usedByYear }: ContributionFacts,
    year: number,
    birthDate: Day,
): ContributionRoom {
    const limit = contributionLimit(limits, year, birthDate);
    const used = usedByYear[year] ?? "0.00";
    return { year, limit, used, remaining: toDollars(atLeastZero(new Big(limit).minus(used))) };
}

export function contributionRefusal(
    terms: OrderTerms,
    facts: OrderFacts,
    amount: Dollars,
): Refusal | undefined {
    const year = iraTermsOf(terms, facts).contributionYear;
    if (year === null) return undefined;
    const openYears = contributionYears(facts.placedOn);
    if (!openYears.includes(year)) {
        const message = `A contribution made now can count only for ${openYears.join(" or ")}.`;
        return fieldRefusal("contribution_year", "contribution", message);
    }

    const { limit, remaining } = contributionRoom(facts.contributions, year, facts.owner.birthDate);
    if (new Big(amount).gt(remaining)) {
        const message =
            `You have ${formatDollars(remaining)} left of your ${formatRoundDollars(limit)} ` +
            `IRA contribution limit for ${year}.`;
        return fieldRefusal("ira_limit", sizeField(terms), message);
    }
    if (terms.shares && new Big(amount).times(PRICE_RISE_ALLOWANCE).gt(remaining)) {
        const message = `A rise in price could take these shares past your IRA limit. Buy in dollars, up to ${formatDollars(remaining)}.`;
        return fieldRefusal("ira_limit", "shares", message);
    }
    return undefined;
}
