// Dollars and shares as people type them. The app's forms and the server's schemas both read here.

import Big from "big.js";
import { type Dollars, type Shares } from "./money";
import { type Checked, invalid, valid } from "./refusal";

export const LARGEST_AMOUNT = "100000000";

const DECIMAL = /^(\d+|[1-9]\d{0,2}(,\d{3})+)?(\.\d*)?$/;
const NEGATIVE = /^[-−(]/;

interface Unit {
    places: number;
    missing: string;
    unreadable: string;
    notPositive: string;
    tooFine: string;
    tooLarge: string;
}

const DOLLARS: Unit = {
    places: 2,
    missing: "Enter an amount.",
    unreadable: "Enter the amount in digits, like 2,500.00.",
    notPositive: "Enter an amount greater than $0.",
    tooFine: "Enter whole cents: two digits at most after the point.",
    tooLarge: "Enter $100,000,000 or less.",
};

const SHARES: Unit = {
    places: 4,
    missing: "Enter a number of shares.",
    unreadable: "Enter the shares in digits, like 12.5.",
    notPositive: "Enter more than 0 shares.",
    tooFine: "Shares have four digits at most after the point.",
    tooLarge: "Enter 100,000,000 shares or fewer.",
};

function checkQuantity(text: string, unit: Unit): Checked<string> {
    if (text === "") return invalid(unit.missing);
    if (NEGATIVE.test(text)) return invalid(unit.notPositive);
    if (!DECIMAL.test(text) || text === ".") {
        const hasStrayComma = /^[\d.]*,[\d,.]*$/.test(text);
        return invalid(
            hasStrayComma
                ? "Use commas only between thousands, and a point for decimals, like 2,500.00."
                : unit.unreadable,
        );
    }
    const quantity = new Big(text.replaceAll(",", ""));
    if (quantity.eq(0)) return invalid(unit.notPositive);
    if (!quantity.round(unit.places).eq(quantity)) return invalid(unit.tooFine);
    if (quantity.gt(LARGEST_AMOUNT)) return invalid(unit.tooLarge);
    return valid(quantity.toFixed(unit.places));
}

export function checkDollars(text: string): Checked<Dollars> {
    return checkQuantity(text.trim().replace(/^\$\s*/, ""), DOLLARS);
}

export function checkShares(text: string): Checked<Shares> {
    return checkQuantity(text.trim(), SHARES);
}
