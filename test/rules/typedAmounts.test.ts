import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatDollars, formatNav, formatSignedDollars } from "../../rules/format";
import { sharesFor, toDollars, valueOf } from "../../rules/money";
import { checkDollars, checkShares } from "../../rules/typedAmounts";

const fixed = (units, places) =>
    `${units / 10n ** places}.${String(units % 10n ** places).padStart(Number(places), "0")}`;
const halfUp = (top, bottom) => (2n * top + bottom) / (2n * bottom);
const cents = fc.bigInt(1n, 10_000_000_000n);
const tenThousandths = fc.bigInt(1n, 9_999_999_999n);

describe("amounts as people type them", () => {
    it.each([
        ["2,500", "2500.00"],
        ["$2,500.00", "2500.00"],
        [" 2500 ", "2500.00"],
        ["75.35", "75.35"],
        ["1024.10", "1024.10"],
        [".5", "0.50"],
        ["50.", "50.00"],
        ["100,000,000", "100000000.00"],
    ])("reads %j as %s", (text, value) => {
        expect(checkDollars(text)).toEqual({ ok: true, value });
    });

    it.each([
        ["25,00", /commas only between thousands/],
        ["1e3", /in digits/],
        ["0", /greater than \$0/],
        ["-5", /greater than \$0/],
        ["1.005", /whole cents/],
        ["100000000.01", /\$100,000,000 or less/],
        ["", /Enter an amount/],
    ])("says what is wrong with %j", (text, message) => {
        expect(checkDollars(text).message).toMatch(message);
    });

    it("takes shares to four places and no further", () => {
        expect(checkShares("1,502.0673").value).toBe("1502.0673");
        expect(checkShares("1.00001").message).toMatch(/four digits/);
    });

    it("reads back any amount that the app shows", () => {
        const property = fc.property(cents, (units) => {
            expect(checkDollars(formatDollars(fixed(units, 2n))).value).toBe(fixed(units, 2n));
        });
        fc.assert(property, { seed: 4 });
    });
});

describe("rounding", () => {
    it("agrees with whole-number arithmetic that rounds half up", () => {
        const property = fc.property(cents, tenThousandths, (units, nav) => {
            expect(sharesFor(fixed(units, 2n), fixed(nav, 4n))).toBe(
                fixed(halfUp(units * 1_000_000n, nav), 4n),
            );
            expect(valueOf(fixed(units, 4n), fixed(nav, 4n))).toBe(
                fixed(halfUp(units * nav, 1_000_000n), 2n),
            );
        });
        fc.assert(property, { seed: 4, numRuns: 1000 });
    });

    it("never shows a negative zero", () => {
        expect(toDollars("-0.004")).toBe("0.00");
        expect(formatSignedDollars("-0.004")).toBe("$0.00");
    });

    it("shows a NAV's last two places only when they count", () => {
        expect(["58.1200", "1058.1234"].map(formatNav)).toEqual(["$58.12", "$1,058.1234"]);
    });
});
