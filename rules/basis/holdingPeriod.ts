import { type Day, addMonths } from "../days";

export type Term = "short" | "long";

/** Long-term is more than one calendar year, so a sale on the anniversary is still short. */
export function termOf(holdingFrom: Day, soldOn: Day): Term {
    return soldOn > addMonths(holdingFrom, 12) ? "long" : "short";
}
