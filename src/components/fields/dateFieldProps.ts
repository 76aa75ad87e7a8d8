import type { Day } from "../../../rules/days";
import type { InputProps } from "./Field";

/** The value is "" until a whole day is chosen. */
export interface DateFieldProps extends InputProps<Day> {
    min?: Day;
    max?: Day;
}
