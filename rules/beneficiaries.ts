// An account's beneficiaries are one set, which may be empty. The primary ones share the whole
// account; the contingent ones share it if no primary one survives.

import { fieldRefusal, type Refusal } from "./refusal";

export const BENEFICIARY_TYPES = ["primary", "contingent"] as const;
export type BeneficiaryType = (typeof BENEFICIARY_TYPES)[number];

interface Portion {
    type: BeneficiaryType;
    percent: number;
}

export function percentTotal(beneficiaries: readonly Portion[], type: BeneficiaryType): number {
    return beneficiaries
        .filter((beneficiary) => beneficiary.type === type)
        .reduce((total, beneficiary) => total + beneficiary.percent, 0);
}

/** What stops this set from being saved. The field at fault is "primary" or "contingent". */
export function judgeBeneficiaries(beneficiaries: readonly Portion[]): Refusal | undefined {
    const typesNamed = BENEFICIARY_TYPES.filter((type) =>
        beneficiaries.some((beneficiary) => beneficiary.type === type),
    );
    if (typesNamed[0] === "contingent") {
        const message = "Add a primary beneficiary before naming contingent ones.";
        return fieldRefusal("primary_needed", "primary", message);
    }
    const unbalanced = typesNamed.find((type) => percentTotal(beneficiaries, type) !== 100);
    if (!unbalanced) return undefined;
    const who = unbalanced === "primary" ? "Primary" : "Contingent";
    const total = percentTotal(beneficiaries, unbalanced);
    return fieldRefusal(
        "percent_total",
        unbalanced,
        `${who} beneficiaries must total 100%. They now total ${total}%.`,
    );
}

/** Whole percents that total 100, the larger ones first: 34, 33, 33. */
export function splitEvenly(count: number): number[] {
    return Array.from(
        { length: count },
        (_, index) => Math.floor(100 / count) + (index < 100 % count ? 1 : 0),
    );
}
