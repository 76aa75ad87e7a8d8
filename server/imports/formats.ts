// The three files of an import. docs/back-office.md lists their columns.

import Big from "big.js";
import {
    checkCity,
    checkEmail,
    checkName,
    checkState,
    checkStreet,
    checkTaxId,
    checkUnit,
    checkZip,
} from "../../rules/contact";
import { type Day } from "../../rules/days";
import { checkMobile } from "../../rules/mobile";
import { type Dollars, type Shares } from "../../rules/money";
import { type Choices, DEFAULT_CHOICES } from "../../rules/pricing/elections";
import { type Checked, invalid, valid } from "../../rules/refusal";
import {
    BASIS_METHODS,
    PAYOUTS,
    REGISTRATION_NAMES,
    REGISTRATIONS,
    type Registration,
} from "../../rules/terms";
import { checkDollars, checkShares } from "../../rules/typedAmounts";
import { type Column } from "../files/header";
import { type Row } from "../files/table";
import { type ShareholderDetails } from "../shareholders/records";

const EARLIEST_DAY = "1900-01-01";
const HIGHEST_PRICE = "999999";

const shareholderId = { name: "shareholder ID", headings: [/^(shareholder|owner)(id|no|number)$/] };
const accountNo = { name: "account number", headings: [/^(account|acct)(no|num|number|id)?$/] };

export const SHAREHOLDER_COLUMNS = {
    shareholderId,
    name: { name: "name", headings: [/^(full|shareholder)?name$/] },
    birthDate: { name: "birth date", headings: [/^(birthdate|dateofbirth|dob)$/] },
    taxId: { name: "tax ID", headings: [/^(taxid|ssn|tin)$/] },
    email: { name: "e-mail", headings: [/^email(address)?$/] },
    mobile: {
        name: "mobile",
        headings: [/^(mobile|cell)(phone|number)?$/, /^phone$/],
        optional: true,
    },
    line1: { name: "address", headings: [/^(street|(street)?address)(line)?1?$/] },
    line2: {
        name: "address line 2",
        headings: [/^((street|address)(line)?2|unit)$/],
        optional: true,
    },
    city: { name: "city", headings: [/^city$/] },
    state: { name: "state", headings: [/^state$/] },
    zip: { name: "ZIP code", headings: [/^(zip|postal)(code)?$/] },
} satisfies Record<string, Column>;

export const ACCOUNT_COLUMNS = {
    accountNo,
    shareholderId,
    registration: { name: "registration", headings: [/^registration(type)?$/, /^(account)?type$/] },
    opened: {
        name: "opening date",
        headings: [/^(opened|dateopened|open(ing)?date)$/],
        optional: true,
    },
    basisMethod: { name: "basis method", headings: [/^(cost)?basismethod$/], optional: true },
    payout: {
        name: "distributions choice",
        headings: [/^(distributions|dividends)$/],
        optional: true,
    },
    coOwnerName: { name: "co-owner name", headings: [/^coowner(name)?$/], optional: true },
    coOwnerBirthDate: {
        name: "co-owner birth date",
        headings: [/^coowner(birthdate|dateofbirth|dob)$/],
        optional: true,
    },
    coOwnerTaxId: {
        name: "co-owner tax ID",
        headings: [/^coowner(taxid|ssn|tin)$/],
        optional: true,
    },
} satisfies Record<string, Column>;

export const LOT_COLUMNS = {
    accountNo,
    ticker: { name: "ticker", headings: [/^(ticker|symbol)$/, /^fund$/] },
    acquired: {
        name: "date acquired",
        headings: [/^(acquired|dateacquired|(acquisition|acquired|purchase)date)$/, /^date$/],
    },
    shares: { name: "shares", headings: [/^(shares|quantity|units)$/] },
    basis: { name: "basis", headings: [/^((cost)?basis|totalcost)$/] },
} satisfies Record<string, Column>;

export interface AccountDetails {
    registration: Registration;
    opened: Day;
    coOwner?: { name: string; birthDate: Day; taxId: string };
}

export interface LotDetails {
    acquired: Day;
    shares: Shares;
    basis: Dollars;
}

/** An id from the previous system. */
export function checkReference(text: string): Checked<string> {
    return /^\P{Cc}{1,64}$/u.test(text)
        ? valid(text.toUpperCase())
        : invalid("Use up to 64 plain characters.");
}

function checkRegistration(text: string): Checked<Registration> {
    const written = text.toLowerCase();
    const registration = REGISTRATIONS.find(
        (each) => written === each || written === REGISTRATION_NAMES[each].toLowerCase(),
    );
    return registration ? valid(registration) : invalid("Write individual, joint or IRA.");
}

/** Reads "Average cost" as average, and "Reinvested" as reinvest. */
function oneOf<Word extends string>(words: readonly Word[]): (text: string) => Checked<Word> {
    return (text) => {
        const word = words.find((each) => text.toLowerCase().startsWith(each));
        return word ? valid(word) : invalid(`Write ${words.join(" or ")}.`);
    };
}

function pastDay<Key extends string>(row: Row<Key>, key: Key, today: Day): Day {
    const day = row.day(key);
    return row.get(key, () =>
        day >= EARLIEST_DAY && day <= today
            ? valid(day)
            : invalid(`${day} is not between 1900 and today.`),
    );
}

export function shareholderIn(
    row: Row<keyof typeof SHAREHOLDER_COLUMNS>,
    today: Day,
): ShareholderDetails {
    return {
        name: row.get("name", checkName),
        birthDate: pastDay(row, "birthDate", today),
        taxId: row.get("taxId", checkTaxId),
        email: row.get("email", checkEmail),
        mobile: row.has("mobile") ? row.get("mobile", checkMobile) : null,
        address: {
            line1: row.get("line1", checkStreet),
            line2: row.has("line2") ? row.get("line2", checkUnit) : null,
            city: row.get("city", checkCity),
            state: row.get("state", checkState),
            zip: row.get("zip", checkZip),
        },
    };
}

export function accountIn(row: Row<keyof typeof ACCOUNT_COLUMNS>, today: Day): AccountDetails {
    const registration = row.get("registration", checkRegistration);
    const opened = row.has("opened") ? pastDay(row, "opened", today) : today;
    if (registration !== "joint") {
        return row.has("coOwnerName")
            ? row.reject("Only a joint account has a co-owner.")
            : { registration, opened };
    }
    const coOwner = {
        name: row.get("coOwnerName", checkName),
        birthDate: pastDay(row, "coOwnerBirthDate", today),
        taxId: row.get("coOwnerTaxId", checkTaxId),
    };
    return { registration, opened, coOwner };
}

/** Undefined for an account on the defaults. */
export function choicesIn(
    row: Row<keyof typeof ACCOUNT_COLUMNS>,
    registration: Registration,
): Choices | undefined {
    const usual = DEFAULT_CHOICES;
    const basisMethod = row.has("basisMethod")
        ? row.get("basisMethod", oneOf(BASIS_METHODS))
        : usual.basisMethod;
    const payout = row.has("payout") ? row.get("payout", oneOf(PAYOUTS)) : usual.payout;
    if (basisMethod === usual.basisMethod && payout === usual.payout) return undefined;
    return registration === "ira"
        ? row.reject("An IRA always reinvests, and has no basis method.")
        : { basisMethod, payout };
}

export function lotIn(row: Row<keyof typeof LOT_COLUMNS>, today: Day): LotDetails {
    const shares = row.get("shares", () => checkShares(row.number("shares")));
    const cost = row.number("basis");
    const basis = cost === "0" ? "0.00" : row.get("basis", () => checkDollars(cost));
    if (new Big(shares).times(HIGHEST_PRICE).lt(basis))
        row.reject("The basis is too large for so few shares.");
    return { acquired: pastDay(row, "acquired", today), shares, basis };
}
