// What an order asks for, and everything that is known when it is judged.

import { type Day } from "../days";
import { type IraLimit } from "../ira";
import { type Dollars, type Nav, type Shares } from "../money";
import { type AccountStatus, type OrderType, type Registration } from "../terms";

export interface OrderTerms {
    type: OrderType;
    amount?: Dollars;
    shares?: Shares;
    allShares?: boolean;
    /** On a purchase in an IRA: the tax year, or a rollover. */
    contribution?: number | "rollover";
    withholdingPercent?: number;
    /** Set on a plan's run. */
    isPlanned?: boolean;
}

export interface AccountFacts {
    /** Null for an account that this order would open. */
    accountNo: string | null;
    registration: Registration;
    status: AccountStatus;
    /** The same on two joint accounts only if their co-owner is the same person. */
    coOwnerKey: string | null;
}

export interface FundFacts {
    id: string;
    name: string;
    nav: Nav | null;
    navDate: Day | null;
    minInitial: Dollars;
    minSubsequent: Dollars;
    isOpen: boolean;
}

export interface HoldingFacts {
    account: AccountFacts;
    fund: FundFacts;
    shares: Shares;
}

interface OwnerFacts {
    birthDate: Day;
    addressChangedOn: Day | null;
    bankChangedOn: Day | null;
    isDisputed: boolean;
}

export interface ContributionFacts {
    limits: IraLimit[];
    /** Across all the owner's IRAs, open orders included. */
    usedByYear: Partial<Record<number, Dollars>>;
}

export interface OrderFacts {
    placedOn: Day;
    tradeDate: Day;
    owner: OwnerFacts;
    holding: HoldingFacts;
    /** What open sales and exchanges already claim of the holding. */
    reservedShares: Shares;
    /** An open purchase or exchange will add to the holding. Known only for plans. */
    isOnOrder: boolean;
    /** Where an exchange goes. */
    target: HoldingFacts | null;
    bank: { last4: string; isVerified: boolean; isRemoved: boolean } | null;
    /** The owner's other sales and exchanges for the trade date, in every account. */
    soldThatDay: Dollars;
    contributions: ContributionFacts;
}
