import { expect, test } from "vitest";
import { checkBankAccountNumber, checkRoutingNumber } from "../../rules/banks";

test("bank numbers keep their leading zeros and lose their grouping", () => {
    expect(checkRoutingNumber(" 0123-4567-2 ")).toEqual({ ok: true, value: "012345672" });
    expect(checkBankAccountNumber("000 420 042")).toEqual({ ok: true, value: "000420042" });
});

test.each(["012345673", "021345672", "12345672", "000000000", "01234567a"])(
    "the routing number %s is refused",
    (text) => {
        expect(checkRoutingNumber(text).ok).toBe(false);
    },
);

test.each(["123", "1".repeat(18), "0000", "4.2E+11"])(
    "the account number %s is refused",
    (text) => {
        expect(checkBankAccountNumber(text).ok).toBe(false);
    },
);
