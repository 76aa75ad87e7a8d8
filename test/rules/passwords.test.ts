import { describe, expect, test } from "vitest";
import { checkLoginId, checkPassword, passwordChecklist } from "../../rules/passwords";

describe("a new password", () => {
    test.each(["abcdefghijk1", " spaces count 1 ", "пароль-надёжный-7", "a1".repeat(64)])(
        "%s is kept as typed",
        (password) => {
            expect(checkPassword(password, "maria")).toEqual({ ok: true, value: password });
        },
    );

    test.each([
        ["abcdefghij1", "at least 12"],
        ["a1🔔🔔🔔🔔🔔", "at least 12"],
        ["abcdefghijkl", "a digit"],
        ["123456789012", "a letter"],
        ["a1".repeat(64) + "x", "128 characters or fewer"],
        ["Maria.Lopez.1961", "user ID"],
    ])("%s is refused", (password, reason) => {
        expect(checkPassword(password, "maria.lopez.1961").message).toContain(reason);
    });

    test("the checklist starts empty and fills as one types", () => {
        const met = (password) => passwordChecklist(password, "maria").map((line) => line.met);
        expect(met("")).toEqual([false, false, false, false]);
        expect(met("maria")).toEqual([false, true, false, false]);
        expect(met("maria and 4 bells")).toEqual([true, true, true, true]);
    });
});

describe("a new user ID", () => {
    test("ignores case and outer spaces", () => {
        expect(checkLoginId("  Maria.Lopez ")).toEqual({ ok: true, value: "maria.lopez" });
    });

    test.each(["ab", "x".repeat(65), "maria lopez", "mаria"])("%s is refused", (loginId) => {
        expect(checkLoginId(loginId).ok).toBe(false);
    });
});
