// The auditor counts in whole units: cents, and ten-thousandths of a share or of a NAV's dollar.

const SHARE_NAV_UNITS_PER_CENT = 1_000_000n;

function unitsOf(text, places) {
    const [whole, decimals = ""] = text.split(".");
    if (decimals.length > places) throw new Error(`${text} has more than ${places} decimals`);
    return BigInt(whole + decimals.padEnd(places, "0"));
}

function textOf(units, places) {
    const digits = String(units < 0 ? -units : units).padStart(places + 1, "0");
    return `${units < 0 ? "-" : ""}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

export const centsOf = (text) => unitsOf(text, 2);
export const sharesOf = (text) => unitsOf(text, 4);
export const dollarText = (cents) => textOf(cents, 2);
export const shareText = (shares) => textOf(shares, 4);
export const navText = (nav) => textOf(nav, 4);
export const rateText = (millionths) => textOf(millionths, 6);

export const least = (first, second) => (first < second ? first : second);
export const total = (items, field) => items.reduce((sum, item) => sum + item[field], 0n);

/** `amount` × `part` ÷ `whole`, rounded half up. None may be negative. */
export const portion = (amount, part, whole) => (2n * amount * part + whole) / (2n * whole);

export const worth = (shares, nav) => portion(shares, nav, SHARE_NAV_UNITS_PER_CENT);
export const sharesBought = (cents, nav) => portion(cents, SHARE_NAV_UNITS_PER_CENT, nav);
export const earned = (shares, millionths) => portion(shares, millionths, 100_000_000n);
