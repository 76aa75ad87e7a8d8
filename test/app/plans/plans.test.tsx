import { screen } from "@testing-library/react-native";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { refuse } from "../support/fakeApi/replies";
import { setDeviceOnline } from "../support/phone";
import { expectToast, press, renderApp } from "../support/renderApp";
import { IN_THE_IRA, samplePlan } from "./samplePlan";

function renderWith(state, options = {}) {
    const api = createFakeApi();
    Object.assign(api.state, state);
    return renderApp({ api, path: "/plans", ...options });
}

test("someone with no account is sent to open one", async () => {
    await renderWith({ accounts: [] });
    await press("Open an account");
    expect(await screen.findByText("Step 1 of 4")).toBeOnTheScreen();
});

test("the list shows the year ahead, an IRA's limit, and why a plan paused itself", async () => {
    const pauseReason = "The fund’s value is too low for this withdrawal.";
    await renderWith({
        plans: [
            samplePlan(),
            samplePlan({ id: "ira", ...IN_THE_IRA, amount: "1500.00", frequency: "quarterly" }),
            samplePlan({
                id: "dry",
                kind: "swp",
                status: "paused",
                pausedOn: "2026-11-20",
                pauseReason,
            }),
        ],
    });

    expect(await screen.findByText("$12,000 going in")).toBeOnTheScreen();
    expect(
        screen.getByLabelText(/^February: \$2,000 going in\. March: \$500 going in\./),
    ).toBeOnTheScreen();
    expect(await screen.findByText("2027: $1,500 of $7,500 contributed")).toBeOnTheScreen();
    expect(screen.getByText(pauseReason)).toBeOnTheScreen();
});

test("an account's own plans can be widened to all", async () => {
    const plans = [samplePlan(), samplePlan({ id: "ira", ...IN_THE_IRA })];
    await renderWith({ plans }, { path: "/plans?accountId=ira" });
    await screen.findByText("Balanced");
    expect(screen.queryByText("Total Market Index")).toBeNull();

    await press("All accounts", "radio");
    expect(await screen.findByText("Total Market Index")).toBeOnTheScreen();
});

test("a retiree is told what an $800 monthly plan leaves of a $12,000 required distribution", async () => {
    await renderWith({
        plans: [
            samplePlan({ ...IN_THE_IRA, kind: "swp", amount: "800.00", withholdingPercent: 10 }),
        ],
        iraStanding: {
            ...createFakeApi().state.iraStanding,
            isEarlyWithdrawal: false,
            requiredDistribution: {
                year: 2027,
                deadline: "2027-12-31",
                lastTradeDate: "2027-12-31",
                missedLastYear: "0.00",
                due: "12000.00",
                taken: "800.00",
                scheduled: "8800.00",
                remaining: "2400.00",
            },
        },
    });
    expect(await screen.findByText("$2,400 left to take by Dec 31, 2027.")).toBeOnTheScreen();
    expect(screen.getByText(/\$12,000: \$800 taken and \$8,800 scheduled/)).toBeOnTheScreen();

    await press(/Balanced/);
    expect(await screen.findByText("$720.00")).toBeOnTheScreen();
});

test("a plan is paused and resumed from its page", async () => {
    const { api } = await renderWith({ plans: [samplePlan()] }, { path: "/plans/monthly" });
    await press("Pause");
    expect(await screen.findByText("Paused on")).toBeOnTheScreen();

    await press("Resume");
    await expectToast("Plan resumed");
    expect(api.state.plans[0].status).toBe("active");
});

test("a plan that cannot resume says why", async () => {
    const paused = samplePlan({ status: "paused", pausedOn: "2026-11-20" });
    const { api } = await renderWith({ plans: [paused] }, { path: "/plans/monthly" });
    const message = "That fund is closed to purchases.";
    jest.spyOn(api, "changePlan").mockImplementation(async () =>
        refuse({ code: "fund_closed", message, fields: { fundId: message } }),
    );

    await press("Resume");
    expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("deleting asks first, and then ends the plan", async () => {
    const { api } = await renderWith({ plans: [samplePlan()] }, { path: "/plans/monthly" });
    await press("Delete plan");
    await press("Keep it");
    expect(api.state.plans[0].status).toBe("active");

    await press("Delete plan");
    await press("Delete");
    expect(await screen.findByText("No plans yet")).toBeOnTheScreen();
    expect(api.state.plans[0].status).toBe("ended");
});

test("offline, a plan can be read but not paused", async () => {
    const { api } = await renderWith({ plans: [samplePlan()] }, { path: "/plans/monthly" });
    await screen.findByText("Monthly on the 4th");
    await setDeviceOnline(false);
    await press("Pause");

    expect(await screen.findByText(/offline\. Try again when connected\./)).toBeOnTheScreen();
    expect(api.state.plans[0].status).toBe("active");
});
