// The set of beneficiaries as it is being edited. Nothing is sent until the whole set is saved.

import type { Beneficiary } from "../../../contract/beneficiaries";
import { type BeneficiaryType, percentTotal, splitEvenly } from "../../../rules/beneficiaries";

export type Person = Omit<Beneficiary, "id">;

/** One person as their form holds them, with the percent still as typed. */
export interface PersonValues extends Omit<Person, "percent"> {
    percent: string;
}

export const TYPE_WORDS: Record<BeneficiaryType, { name: string; meaning: string }> = {
    primary: { name: "Primary", meaning: "They inherit this account." },
    contingent: {
        name: "Contingent",
        meaning: "They inherit if no primary beneficiary outlives you.",
    },
};

export const RELATIONSHIPS = [
    "Spouse",
    "Partner",
    "Child",
    "Grandchild",
    "Parent",
    "Sibling",
    "Other relative",
    "Friend",
    "Other",
];

/** A new person starts with whatever share of their group is not yet given out. */
export function newPersonValues(people: readonly Person[], type: BeneficiaryType): PersonValues {
    const unassigned = 100 - percentTotal(people, type);
    return {
        fullName: "",
        relationship: "",
        birthDate: "",
        type,
        percent: unassigned > 0 ? String(unassigned) : "",
    };
}

export function withEvenSplit(people: readonly Person[], type: BeneficiaryType): Person[] {
    const group = people.filter((person) => person.type === type);
    const percents = splitEvenly(group.length);
    return people.map((person) => ({
        ...person,
        percent: percents[group.indexOf(person)] ?? person.percent,
    }));
}
