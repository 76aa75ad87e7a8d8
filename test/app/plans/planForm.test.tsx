import { screen } from "@testing-library/react-native";
import { fieldRefusal } from "../../../rules/refusal";
import { ApiError } from "../../../src/api/apiError";
import { blankDraft } from "../../../src/screens/plans/planDraft";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { account } from "../support/fakeApi/fixedData";
import { refuse } from "../support/fakeApi/replies";
import { choose, chooseDate } from "../support/pickers";
import { expectToast, fill, press, renderApp } from "../support/renderApp";
import { samplePlan } from "./samplePlan";

const FORM = "/plans/set-up";

test("a new plan is listed as active with its next date", async () => {
    const { api } = await renderApp({ path: `${FORM}?accountId=individual` });
    await choose("Fund", "Core Bond");
    await fill("Amount", "100");
    await choose("Frequency", "Quarterly");
    await chooseDate("Start date", "2027-01-15");
    await press("Save plan");

    expect(await screen.findByText("Next Fri, Jan 15")).toBeOnTheScreen();
    expect(screen.getByText("Active")).toBeOnTheScreen();
    expect(api.state.plans).toMatchObject([
        {
            kind: "aip",
            accountId: "individual",
            fundId: "bond",
            frequency: "quarterly",
            bankLinkId: "prairie",
        },
    ]);
});

test("under $50, or a date in the past, is refused beside its field", async () => {
    const { api } = await renderApp({ path: FORM });
    await fill("Amount", "49.99");
    await chooseDate("Start date", "2027-01-06");
    await press("Save plan");

    expect(await screen.findByText(/must be at least \$50/)).toBeOnTheScreen();
    expect(screen.getByText("Choose today or a later date.")).toBeOnTheScreen();
    expect(api.state.plans).toEqual([]);
});

test("a fund not yet held shows its first minimum, and the server's refusal keeps what was typed", async () => {
    const { api } = await renderApp({ path: `${FORM}?accountId=individual` });
    const message = "The first purchase of Balanced must be at least $1,000.";
    jest.spyOn(api, "createPlan").mockImplementation(async () =>
        refuse(fieldRefusal("below_minimum", "amount", message)),
    );
    await choose("Fund", "Balanced");
    expect(screen.getByText("At least $1,000 each time")).toBeOnTheScreen();

    await fill("Amount", "100");
    await press("Save plan");
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("100");
});

test("a pending account's form starts on the fund that is on order", () => {
    const { funds, bankLinks } = createFakeApi().state;
    const choices = {
        accounts: [account("new", "70009055", "individual", [], "pending")],
        funds,
        banks: bankLinks,
        openOrders: [
            { type: "buy", accountId: "new", fundId: "small", toAccountId: null, toFundId: null },
        ],
        today: "2027-01-07",
    };
    expect(blankDraft({}, choices)).toMatchObject({ fundId: "small", startDate: "2027-01-08" });
});

test("an IRA plan shows when this year's runs would pass the limit", async () => {
    await renderApp({ path: `${FORM}?accountId=ira` });
    await fill("Amount", "600");
    expect(await screen.findByText("$8,700 of $7,500")).toBeOnTheScreen();
    expect(screen.getByText(/^\$1,200 over the limit/)).toBeOnTheScreen();
});

test("an IRA withdrawal warns a young owner, and sends the withholding chosen", async () => {
    const { api } = await renderApp({ path: FORM });
    await choose("Account", "Traditional IRA ••••\u00A07730");
    await press("Withdraw", "radio");
    await fill("Amount", "800");
    await fill("Federal tax to withhold", "15");
    expect(screen.getByText("$120.00 goes to the IRS and $680.00 to your bank.")).toBeOnTheScreen();
    expect(await screen.findByText("You’re under 59½.")).toBeOnTheScreen();

    await press("Save plan");
    await expectToast("Plan saved");
    expect(api.state.plans).toMatchObject([
        { kind: "swp", fundId: "balanced", withholdingPercent: 15 },
    ]);
});

test("changing the amount in a short month keeps a plan on the 31st", async () => {
    const api = createFakeApi();
    api.state.plans = [samplePlan({ startDate: "2026-12-31", nextDate: "2027-02-28" })];
    await renderApp({ api, path: "/plans/monthly" });
    await press("Edit");
    await fill("Amount", "750.00");
    await press("Save plan");

    expect(await screen.findByText("$750.00")).toBeOnTheScreen();
    expect(api.state.plans[0].startDate).toBe("2026-12-31");
});

test("trying again after a lost reply sends the same client id", async () => {
    const { api } = await renderApp({ path: FORM });
    const createPlan = jest.spyOn(api, "createPlan").mockRejectedValueOnce(new ApiError("timeout"));
    await fill("Amount", "100");
    await press("Save plan");
    await press("Try again");
    await expectToast("Plan saved");

    const [[first], [second]] = createPlan.mock.calls;
    expect(first.clientId).toEqual(expect.any(String));
    expect(second.clientId).toBe(first.clientId);
});

test("Back asks before losing a half-made plan", async () => {
    await renderApp({ path: FORM });
    await fill("Amount", "100");
    await press("Back");
    await press("Keep editing");
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("100");

    await press("Back");
    await press("Discard");
    expect(await screen.findByText("No plans yet")).toBeOnTheScreen();
});

test("with no verified bank, the form leads to Banks", async () => {
    const api = createFakeApi();
    api.state.bankLinks[0].verified = false;
    await renderApp({ api, path: FORM });
    await press("Add or verify a bank");
    expect(await screen.findByRole("heading", { name: "Banks" })).toBeOnTheScreen();
});
