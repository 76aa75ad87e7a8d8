// The six forms of document, and what each is called.

import { type AccountDocument } from "../../contract/documents";
import { type Day, monthOf, yearOf } from "../../rules/days";

export const TAX_FORMS = ["1099-DIV", "1099-B", "1099-R", "5498"] as const;
type TaxForm = (typeof TAX_FORMS)[number];
export type PeriodicForm = "statement" | TaxForm;
export type Form = "confirm" | PeriodicForm;

type Kind = AccountDocument["kind"];

/** One form for one period. `date` is the trade date, or the last day of the quarter or year. */
export interface Edition<OfForm extends Form = Form> {
    form: OfForm;
    date: Day;
}

export function kindOf(form: Form): Kind {
    return form === "confirm" || form === "statement" ? form : "tax_form";
}

export function formsOfKind(kind: Kind): readonly Form[] {
    return kind === "tax_form" ? TAX_FORMS : [kind];
}

function quarterOf(day: Day): string {
    return `Q${Math.ceil(monthOf(day) / 3)}`;
}

/** 2026-Q4, 2026, or a day */
export function periodOf({ form, date }: Edition): string {
    if (form === "confirm") return date;
    return form === "statement" ? `${yearOf(date)}-${quarterOf(date)}` : `${yearOf(date)}`;
}

export function titleOf({ form, date }: Edition): string {
    if (form === "confirm") return "Trade confirmation";
    if (form === "statement") return `${quarterOf(date)} ${yearOf(date)} statement`;
    return `${yearOf(date)} Form ${form}`;
}
