// Names, addresses and tax IDs as people type them, and contact details as they are shown.
// Reading a phone number needs a large library, so that is in mobile.ts.

import { checkDay, type Day } from "./days";
import { masked } from "./format";
import { type Checked, invalid, valid } from "./refusal";
import { STATE_NAMES, STATE_SPELLINGS } from "./states";

const LONGEST_NAME = 100;
const LONGEST_STREET = 100;
const LONGEST_CITY = 60;
const LONGEST_EMAIL = 254;
const EARLIEST_BIRTH = "1900-01-01";

const EMAIL =
    /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/;

function lettersOf(text: string): string {
    return text.toLowerCase().replace(/[\s.,'‘’ʻ]/g, "");
}

const STATES_BY_SPELLING = new Map([
    ...Object.entries(STATE_SPELLINGS),
    ...Object.entries(STATE_NAMES).flatMap(([code, name]): [string, string][] => [
        [lettersOf(code), code],
        [lettersOf(name), code],
    ]),
]);

/** A number without the spaces, dots and dashes that people group it with. */
export function withoutSeparators(text: string): string {
    return text.replace(/[\s.\u2010-\u2015-]/g, "");
}

function checkLine(text: string, longest: number, whenMissing: string): Checked<string> {
    if (/[\p{Cc}\p{Cs}]/u.test(text.trim())) return invalid("Use one line of plain text.");
    const line = text.normalize("NFC").trim().replace(/\s+/g, " ");
    if (!/[\p{L}\d]/u.test(line)) return invalid(whenMissing);
    return line.length <= longest ? valid(line) : invalid(`Use ${longest} characters or fewer.`);
}

export function checkName(text: string): Checked<string> {
    return checkLine(text, LONGEST_NAME, "Enter the full name.");
}

export function checkBirthDate(text: string, today: Day): Checked<Day> {
    const day = checkDay(text);
    const isImpossible = day.ok && (day.value < EARLIEST_BIRTH || day.value > today);
    return isImpossible ? invalid("Enter a date of birth between 1900 and today.") : day;
}

export function checkStreet(text: string): Checked<string> {
    return checkLine(text, LONGEST_STREET, "Enter the street address.");
}

/** The optional second line of an address. */
export function checkUnit(text: string): Checked<string | null> {
    if (text.trim() === "") return valid(null);
    return checkLine(text, LONGEST_STREET, "Enter an apartment or suite, or leave this empty.");
}

export function checkCity(text: string): Checked<string> {
    return checkLine(text, LONGEST_CITY, "Enter the city.");
}

/** "ny", "N.Y." and "New York" are all NY. */
export function checkState(text: string): Checked<string> {
    const code = STATES_BY_SPELLING.get(lettersOf(text));
    return code ? valid(code) : invalid("Enter a US state, like NY or New York.");
}

/** Gives 02134 or 02134-1000. */
export function checkZip(text: string): Checked<string> {
    const digits = withoutSeparators(text);
    if (/^\d{5}$/.test(digits)) return valid(digits);
    if (/^\d{9}$/.test(digits)) return valid(`${digits.slice(0, 5)}-${digits.slice(5)}`);
    return invalid("Enter a ZIP code of 5 or 9 digits, with any leading zeros, like 02134.");
}

export function checkEmail(text: string): Checked<string> {
    const email = text.trim().toLowerCase();
    return email.length <= LONGEST_EMAIL && EMAIL.test(email)
        ? valid(email)
        : invalid("Enter an e-mail address, like name@example.com.");
}

/** A Social Security or other taxpayer number, as nine digits. */
export function checkTaxId(text: string): Checked<string> {
    const digits = withoutSeparators(text);
    return /^\d{9}$/.test(digits) && Number(digits) > 0
        ? valid(digits)
        : invalid("Enter all 9 digits of the tax ID, with any leading zeros.");
}

export function checkTaxIdLast4(text: string): Checked<string> {
    const digits = withoutSeparators(text);
    return /^\d{4}$/.test(digits)
        ? valid(digits)
        : invalid("Enter the last 4 digits of your tax ID.");
}

/** +12025550123 is (202) 555-0123; a number abroad stays as it is. */
export function formatPhone(e164: string): string {
    return e164.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");
}

/** •••• 0123 for a phone, m•••@example.com for an e-mail address. */
export function maskedContact(phoneOrEmail: string): string {
    return phoneOrEmail.includes("@")
        ? phoneOrEmail.replace(/^(.).*@/, "$1•••@")
        : masked(phoneOrEmail);
}
