// The product's fixed vocabulary, and what people call each term.

export const REGISTRATIONS = ["individual", "joint", "ira"] as const;
export type Registration = (typeof REGISTRATIONS)[number];

export const REGISTRATION_NAMES: Record<Registration, string> = {
    individual: "Individual",
    joint: "Joint",
    ira: "Traditional IRA",
};

export const ACCOUNT_STATUSES = ["pending", "active", "closed"] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export const ORDER_TYPES = ["buy", "sell", "exchange"] as const;
export type OrderType = (typeof ORDER_TYPES)[number];

export const ORDER_STATUSES = [
    "submitted",
    "held",
    "priced",
    "settled",
    "cancelled",
    "rejected",
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const TRANSACTION_KINDS = [
    "purchase",
    "redemption",
    "exchange_in",
    "exchange_out",
    "dividend",
    "fee",
] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const PLAN_KINDS = ["aip", "swp"] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

export const FREQUENCIES = ["monthly", "quarterly", "annually"] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const BASIS_METHODS = ["average", "fifo"] as const;
export type BasisMethod = (typeof BASIS_METHODS)[number];

export const PAYOUTS = ["reinvest", "cash"] as const;
export type Payout = (typeof PAYOUTS)[number];

export const AUDIT_CATEGORIES = ["transaction", "maintenance", "profile", "security"] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];
