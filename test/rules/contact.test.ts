import { expect, test } from "vitest";
import {
    checkEmail,
    checkName,
    checkState,
    checkTaxId,
    checkUnit,
    checkZip,
    formatPhone,
    maskedContact,
} from "../../rules/contact";
import { checkMobile } from "../../rules/mobile";

const CHECKS = {
    name: checkName,
    unit: checkUnit,
    email: checkEmail,
    mobile: checkMobile,
    state: checkState,
    zip: checkZip,
    taxId: checkTaxId,
};

test.each([
    ["name", "  Łucja   Nguye\u0302\u0303n-Dvořák ", "Łucja Nguyễn-Dvořák"],
    ["unit", " ", null],
    ["email", " Maria.Lopez+funds@Example.COM ", "maria.lopez+funds@example.com"],
    ["mobile", "(202) 555-0123", "+12025550123"],
    ["mobile", "202.555.0123", "+12025550123"],
    ["mobile", "1-202-555-0123", "+12025550123"],
    ["mobile", "\u202a+1 202‑555‑0123\u202c", "+12025550123"],
    ["mobile", "+44 7400 123456", "+447400123456"],
    ["state", "ny", "NY"],
    ["state", " N.Y. ", "NY"],
    ["state", "new  york", "NY"],
    ["state", "Calif.", "CA"],
    ["state", "Washington", "WA"],
    ["state", "Washington, D.C.", "DC"],
    ["zip", " 02134 ", "02134"],
    ["zip", "021341000", "02134-1000"],
    ["zip", "02134 – 1000", "02134-1000"],
    ["taxId", "078-05-1120", "078051120"],
    ["taxId", "078 05 1120", "078051120"],
])("the %s %j reads as %j", (kind, text, value) => {
    expect(CHECKS[kind](text)).toEqual({ ok: true, value });
});

test.each([
    ["name", " - ", "full name"],
    ["name", "Maria\r\nBcc: x", "one line"],
    ["name", "x".repeat(101), "100 characters"],
    ["email", "maria@example", "e-mail address"],
    ["email", "maria@example.com, other@example.com", "e-mail address"],
    ["email", "maria@example.com\nBcc: other@example.com", "e-mail address"],
    ["mobile", "555-0123", "area code"],
    ["mobile", "(102) 555-0123", "area code"],
    ["mobile", "202-555-01234", "area code"],
    ["mobile", "202-555-0123 x12", "extension"],
    ["state", "Ontario", "US state"],
    ["state", "constructor", "US state"],
    ["zip", "2134", "leading zeros"],
    ["taxId", "78051120", "leading zeros"],
    ["taxId", "000-00-0000", "9 digits"],
])("the %s %j is refused", (kind, text, reason) => {
    expect(CHECKS[kind](text).message).toContain(reason);
});

test("contact details are shown whole or masked", () => {
    expect(formatPhone("+12025550123")).toBe("(202) 555-0123");
    expect(formatPhone("+447400123456")).toBe("+447400123456");
    expect(maskedContact("+12025550123")).toBe("••••\u00A00123");
    expect(maskedContact("maria@example.com")).toBe("m•••@example.com");
});
