import { expect, test } from "vitest";
import { checkWholePercent } from "../../rules/typedPercent";

test.each(["60", " 60 ", "60%", "60 %"])("reads %j as sixty percent", (text) => {
    expect(checkWholePercent(text, 1)).toEqual({ ok: true, value: 60 });
});

test.each(["", "0", "101", "33.3", "-5", "1e2", "half"])("refuses %j", (text) => {
    expect(checkWholePercent(text, 1)).toEqual({
        ok: false,
        message: "Enter a whole percent from 1 to 100.",
    });
});

test("takes zero where zero is allowed", () => {
    expect(checkWholePercent("0", 0)).toEqual({ ok: true, value: 0 });
});
