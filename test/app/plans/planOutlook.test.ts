import { forecastYear, planOutlook } from "../../../src/screens/plans/planOutlook";
import { scheduleWords } from "../../../src/screens/plans/planWords";
import { samplePlan } from "./samplePlan";

const TODAY = "2027-01-07";

function forecast(plans, { value = "90000.00", registration = "individual", ...facts } = {}) {
    const positions = [{ fundId: "market", availableValue: value }];
    const accounts = [{ id: "individual", registration, positions }];
    return forecastYear(plans, { accounts, openOrders: [], today: TODAY, ...facts });
}

const outlookOf = (plans, facts) => planOutlook(forecast(plans, facts).runs, TODAY);
const pauseDates = (plans, facts) => forecast(plans, facts).pauses.map(({ date }) => date);

test("the outlook starts next month once this month's runs are made", () => {
    const quarterly = samplePlan({
        amount: "1500.00",
        frequency: "quarterly",
        nextDate: "2027-04-04",
    });
    const { months, flows } = outlookOf([samplePlan(), quarterly]);

    expect([months[0], months.at(-1)]).toEqual(["2027-02-01", "2028-01-01"]);
    expect(flows).toMatchObject([{ kind: "aip", total: "12000.00" }]);
    expect(flows[0].amounts.slice(0, 3)).toEqual(["500.00", "500.00", "2000.00"]);
});

test("a plan for the 31st counts once in each month, this one included", () => {
    const monthEnd = samplePlan({ kind: "swp", startDate: "2026-12-31", nextDate: "2027-01-31" });
    const { months, flows } = outlookOf([monthEnd]);

    expect(months[0]).toBe("2027-01-01");
    expect(flows).toEqual([{ kind: "swp", amounts: Array(12).fill("500.00"), total: "6000.00" }]);
});

test("paused plans, and plans that start years from now, add nothing", () => {
    const plans = [samplePlan({ status: "paused" }), samplePlan({ nextDate: "2030-02-04" })];
    expect(outlookOf(plans).flows).toEqual([]);
});

test("withdrawals stop at the first that the holding cannot fund", () => {
    const plans = [samplePlan({ kind: "swp" })];

    expect(outlookOf(plans, { value: "1500.00" }).flows).toMatchObject([{ total: "1500.00" }]);
    expect(pauseDates(plans, { value: "1500.00" })).toEqual(["2027-05-04"]);
    expect(pauseDates(plans, { value: "1499.99" })).toEqual(["2027-04-04"]);
});

test("open purchases and earlier investments fund a withdrawal, but not the same day's", () => {
    const plans = [samplePlan({ kind: "swp" }), samplePlan()];
    const purchase = { ...samplePlan(), type: "buy", price: null, estimatedAmount: "500.00" };

    expect(pauseDates(plans, { value: "0.00" })).toEqual(["2027-02-04"]);
    expect(pauseDates(plans, { value: "0.00", openOrders: [purchase] })).toEqual([]);
});

test("investments in an IRA stop at the year's limit", () => {
    const contributionYears = [{ year: 2027, limit: "7500.00", remaining: "1000.00" }];
    const facts = { registration: "ira", standing: { contributionYears } };

    expect(outlookOf([samplePlan()], facts).flows).toMatchObject([{ total: "1000.00" }]);
    expect(pauseDates([samplePlan()], facts)).toEqual(["2027-04-04"]);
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
