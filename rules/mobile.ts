// Apart from contact.ts so that the phone library stays out of the app's first load.

import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { type Checked, invalid, valid } from "./refusal";

// Judged by shape, since new area codes open faster than the library's list is updated.
const NORTH_AMERICAN = /^\+1[2-9]\d{9}$/;

/** Gives E.164. A number is American unless it starts with a country code. */
export function checkMobile(text: string): Checked<string> {
    const phone = parsePhoneNumberFromString(text, "US");
    if (phone?.ext) return invalid("Enter a number that can receive texts, with no extension.");
    const isDialable =
        phone?.countryCallingCode === "1" ? NORTH_AMERICAN.test(phone.number) : phone?.isValid();
    return phone && isDialable
        ? valid(phone.number)
        : invalid("Enter a mobile number with its area code, like (202) 555-0123.");
}
