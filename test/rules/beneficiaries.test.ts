import { expect, test } from "vitest";
import { judgeBeneficiaries, splitEvenly } from "../../rules/beneficiaries";

const primary = (percent: number) => ({ type: "primary" as const, percent });
const contingent = (percent: number) => ({ type: "contingent" as const, percent });

test("a set may be empty, or total 100% in each type that it names", () => {
    expect(judgeBeneficiaries([])).toBeUndefined();
    expect(judgeBeneficiaries([primary(60), primary(40)])).toBeUndefined();
    expect(judgeBeneficiaries([contingent(100), primary(100)])).toBeUndefined();
});

test("any other total is refused, with the total", () => {
    expect(judgeBeneficiaries([primary(60), primary(30)])?.message).toBe(
        "Primary beneficiaries must total 100%. They now total 90%.",
    );
    expect(judgeBeneficiaries([primary(100), contingent(60), contingent(41)])?.fields).toEqual({
        contingent: "Contingent beneficiaries must total 100%. They now total 101%.",
    });
});

test("contingent beneficiaries need a primary one", () => {
    expect(judgeBeneficiaries([contingent(100)])?.code).toBe("primary_needed");
});

test("an even split hands out the leftover percents one each", () => {
    expect(splitEvenly(1)).toEqual([100]);
    expect(splitEvenly(3)).toEqual([34, 33, 33]);
    expect(splitEvenly(6)).toEqual([17, 17, 17, 17, 16, 16]);
});
