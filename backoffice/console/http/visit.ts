// What every part of a page may know about the request that it is drawn for.

import { createContext, use } from "react";
import { type Refusal } from "../../../rules/refusal";
import { hasRole, type StaffMember } from "../../../server/staff/roles";
import { type Workload } from "../../../server/staff/workload";

export const APPEARANCES = ["light", "dark", "system"] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The text of a request's address and form, by name. */
export type Input = Partial<Record<string, string>>;

export interface Visit {
    path: string;
    appearance: Appearance;
    formToken: string;
    input: Input;
    staff?: StaffMember;
    workload?: Workload;
    /** What the last action did. */
    notice?: string;
    /** Why the form that was just sent changed nothing. */
    refusal?: Refusal;
}

export const VisitContext = createContext<Visit>({
    path: "/",
    appearance: "system",
    formToken: "",
    input: {},
});

export function useVisit(): Visit {
    return use(VisitContext);
}

/** Viewers are shown no control that they could not use. */
export function useMayAct(): boolean {
    const { staff } = useVisit();
    return staff !== undefined && hasRole(staff, "operator");
}
