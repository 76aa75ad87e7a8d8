import { expect, test } from "vitest";
import { quotient } from "../../rules/money";

test.each([
    ["1000", "24.53", 4, "40.7664"],
    ["1", "8", 2, "0.13"],
    ["-1", "8", 2, "-0.13"],
    ["0.12499", "1", 2, "0.12"],
])("%s over %s to %i places is %s", (dividend, divisor, places, expected) => {
    expect(quotient(dividend, divisor, places).toString()).toBe(expected);
});

test("a quotient's places do not limit what is worked out from it", () => {
    expect(quotient(1, 1, 2).div(16).toString()).toBe("0.0625");
});
