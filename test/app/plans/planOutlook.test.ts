import { planOutlook } from "../../../src/screens/plans/planOutlook";
import { scheduleWords } from "../../../src/screens/plans/planWords";
import { samplePlan } from "./samplePlan";

const TODAY = "2027-01-07";

test("the outlook starts next month once this month's runs are made", () => {
    const quarterly = samplePlan({
        amount: "1500.00",
        frequency: "quarterly",
        nextDate: "2027-04-04",
    });
    const { months, flows } = planOutlook([samplePlan(), quarterly], TODAY);

    expect([months[0], months.at(-1)]).toEqual(["2027-02-01", "2028-01-01"]);
    expect(flows).toMatchObject([{ kind: "aip", total: "12000.00" }]);
    expect(flows[0].amounts.slice(0, 3)).toEqual(["500.00", "500.00", "2000.00"]);
});

test("a plan for the 31st counts once in each month, this one included", () => {
    const monthEnd = samplePlan({ kind: "swp", startDate: "2026-12-31", nextDate: "2027-01-31" });
    const { months, flows } = planOutlook([monthEnd], TODAY);

    expect(months[0]).toBe("2027-01-01");
    expect(flows).toEqual([{ kind: "swp", amounts: Array(12).fill("500.00"), total: "6000.00" }]);
});

test("paused plans, and plans that start years from now, add nothing", () => {
    const plans = [samplePlan({ status: "paused" }), samplePlan({ nextDate: "2030-02-04" })];
    expect(planOutlook(plans, TODAY).flows).toEqual([]);
});

test.each([
    ["monthly", "2027-02-01", "Monthly on the 1st"],
    ["monthly", "2027-02-12", "Monthly on the 12th"],
    ["quarterly", "2027-02-23", "Quarterly on the 23rd"],
    ["monthly", "2027-01-31", "Monthly on the 31st, or a shorter month’s last day"],
    ["annually", "2027-04-15", "Every year on April 15"],
])("a plan that runs %s from %s reads “%s”", (frequency, startDate, words) => {
    expect(scheduleWords(frequency, startDate)).toBe(words);
});
