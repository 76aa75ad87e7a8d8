import { checkBirthDate } from "./contact";
import { addMonths, type Day } from "./days";
import { type Checked, invalid } from "./refusal";

const ADULT_AGE = 18;

export function checkCoOwnerBirthDate(text: string, today: Day): Checked<Day> {
    const birthDate = checkBirthDate(text, today);
    const isMinor = birthDate.ok && addMonths(birthDate.value, 12 * ADULT_AGE) > today;
    return isMinor ? invalid(`A co-owner must be at least ${ADULT_AGE} years old.`) : birthDate;
}
