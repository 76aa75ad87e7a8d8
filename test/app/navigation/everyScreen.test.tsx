import { screen } from "@testing-library/react-native";
import { ROUTES, SCREEN_NAMES } from "../../../src/navigation/routes";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { placeOrder } from "../support/fakeApi/orderCalls";
import { press, renderApp } from "../support/renderApp";

/** Something that each screen shows only once its data has come. */
const SHOWS = {
    Home: "$184,721.07",
    Events: /A new device signed in/,
    Account: "$63,265.57",
    Holding: /Jan 8, 2024/,
    Gains: /2026/,
    History: "Automatic purchase",
    Beneficiaries: /No beneficiaries/,
    Trade: /cutoff/,
    OpenAccount: "Joint",
    Fund: "Seeks long-term growth.",
    Activity: "Dividend reinvested",
    Orders: /\$500\.00/,
    Order: /100001/,
    Plans: /No plans/,
    Plan: /ended/,
    PlanForm: "Frequency",
    Documents: /1099-DIV/,
    Settings: "(800) 555-0144",
    Profile: "mvega@example.com",
    Banks: "Checking •••• 0042",
    Alerts: "(608) 555-0111 · verified",
    Devices: "Firefox on Windows",
    ChangePassword: "mvega",
};

describe.each([390, 1180])("%i points wide", (width) => {
    test.each(SCREEN_NAMES)("%s opens from its link", async (name) => {
        const api = createFakeApi();
        const purchase = {
            clientId: "first",
            type: "buy",
            accountId: "individual",
            fundId: "market",
            amount: "500",
            bankLinkId: "prairie",
        };
        const ids = { ...purchase, planId: "gone", orderId: placeOrder(api.state, purchase).id };
        const path = `/${ROUTES[name].path.replace(/:(\w+)/g, (_match, id) => ids[id])}`;

        await renderApp({ api, path, width });

        expect(await screen.findAllByText(SHOWS[name])).not.toHaveLength(0);
    });
});

test("Back from a linked screen leads to its tab's first screen", async () => {
    await renderApp({ path: "/settings/devices" });

    await press("Back");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
});

test("a trade takes the whole screen, and gives the tabs back", async () => {
    await renderApp();

    await press("Buy");
    expect(screen.queryByRole("tab")).toBeNull();

    await press("Back");
    expect(screen.getAllByRole("tab")).toHaveLength(5);
});
