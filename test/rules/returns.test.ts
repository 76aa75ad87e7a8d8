import { describe, expect, test } from "vitest";
import { personalReturn } from "../../rules/returns";

function returnOn(amountsByDay) {
    return personalReturn(Object.entries(amountsByDay).map(([date, amount]) => ({ date, amount })));
}

describe("the money-weighted return", () => {
    test("matches the XIRR example in Excel's help", () => {
        const { annualReturn } = returnOn({
            "2008-01-01": -10000,
            "2008-03-01": 2750,
            "2008-10-30": 4250,
            "2009-02-15": 3250,
            "2009-04-01": 2750,
        });
        expect(annualReturn).toBeCloseTo(0.373362535, 8);
    });

    test("takes flows in any order", () => {
        const { annualReturn } = returnOn({
            "2010-10-01": -1000,
            "2011-01-01": 4300,
            "2010-07-01": -1000,
            "2010-01-01": -1000,
            "2010-04-01": -1000,
        });
        expect(annualReturn).toBeCloseTo(0.1212676, 6);
    });

    test("gives a fall from $1,000 to $800 in two weeks as −20%, not annualised", () => {
        expect(returnOn({ "2027-03-01": -1000, "2027-03-15": 800 })).toEqual({
            periodReturn: expect.closeTo(-0.2, 10),
            annualReturn: null,
        });
    });

    test("is annualised from one calendar year on, however many days that is", () => {
        expect(returnOn({ "2027-03-01": -1000, "2028-02-29": 1100 }).annualReturn).toBeNull();
        expect(returnOn({ "2026-03-01": -1000, "2027-03-01": 1100 }).annualReturn).toBeCloseTo(0.1);
    });

    test("stops counting time once everything is sold", () => {
        expect(returnOn({ "2020-01-02": -1000, "2020-07-01": 1100, "2027-01-04": 0 })).toEqual({
            periodReturn: expect.closeTo(0.1, 10),
            annualReturn: null,
        });
    });

    test("picks the rate nearer to zero when two fit", () => {
        const flows = { "2021-06-08": -1_000_000, "2022-06-29": 5000, "2023-06-08": -3 };
        expect(returnOn(flows).annualReturn).toBeCloseTo(-0.99378505, 7);
    });

    test("is −100% when nothing is left", () => {
        expect(returnOn({ "2010-01-01": -1000, "2011-01-01": 0 }).annualReturn).toBe(-1);
    });

    test.each([
        ["nothing happened", {}],
        ["money only went in", { "2010-01-01": -1000, "2010-05-01": -1000 }],
        ["money only came out", { "2010-01-01": 1000, "2010-05-01": 1000, "2010-09-01": 0 }],
    ])("does not exist when %s", (_, flows) => {
        expect(returnOn(flows)).toEqual({ periodReturn: null, annualReturn: null });
    });
});
