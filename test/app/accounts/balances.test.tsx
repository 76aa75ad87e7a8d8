import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, RefreshControl } from "react-native";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { transaction } from "../support/fakeApi/fixedData";
import { placeOrder } from "../support/fakeApi/orderCalls";
import { phone } from "../support/phone";
import { choose, chooseDate } from "../support/pickers";
import { expectText, fill, press, renderApp, wait } from "../support/renderApp";

const PURCHASE = {
    clientId: "elsewhere",
    type: "buy",
    accountId: "individual",
    fundId: "bond",
    amount: "500",
};

const REQUIRED = {
    year: 2027,
    deadline: "2027-12-31",
    lastTradeDate: "2027-12-31",
    due: "12000.00",
    missedLastYear: "0.00",
    taken: "0.00",
    scheduled: "9600.00",
    remaining: "2400.00",
};

async function expectTexts(...texts) {
    for (const text of texts) await expectText(text);
}

function expectRows(...titles) {
    const shown = () =>
        screen
            .queryAllByText(/^(Automatic purchase|Dividend reinvested|Sale)$/)
            .map(({ props }) => props.children);
    return waitFor(() => expect(shown()).toEqual(titles));
}

describe("Home", () => {
    test("it shows the total, each holding and the mix, and a pull brings new orders", async () => {
        const { api } = await renderApp();
        await expectTexts(
            "$184,721.07",
            "+$612.40 (0.33%) on the day",
            "As of Jan 6, 4:00 pm ET",
            "812.4410 shares × $58.12",
            "65.8%",
        );

        placeOrder(api.state, PURCHASE);
        await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

        await expectTexts("Buy $500.00", "Core Bond · at today’s price", /4821 · 1 pending/);
    });

    test("it refreshes by itself while an order is open", async () => {
        const api = createFakeApi();
        const order = placeOrder(api.state, PURCHASE);
        await renderApp({ api });
        await expectTexts("$184,721.07", "Buy $500.00");

        order.status = "settled";
        api.state.accounts[0].positions[1].value = "16121.50";
        await wait(20_000);

        await expectTexts("$185,221.07");
        expect(screen.queryByText("Buy $500.00")).toBeNull();
    });

    test("it tells of a required distribution only as its deadline nears", async () => {
        const api = createFakeApi();
        api.state.iraStanding.requiredDistribution = REQUIRED;
        await renderApp({ api });
        await expectTexts("$184,721.07");
        expect(screen.queryByText(/left to take/)).toBeNull();

        const soon = { deadline: "2027-02-28", lastTradeDate: "2027-02-26" };
        api.state.iraStanding.requiredDistribution = { ...REQUIRED, ...soon };
        await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
        await expectTexts("$2,400 left to take by Feb 26, 2027.");

        await press("Sell from your IRA");
        await expectTexts("Federal tax to withhold");
    });

    test("a timeout offers another try", async () => {
        const api = createFakeApi();
        api.switches.timeout = true;
        await renderApp({ api });
        await expectTexts("The server is taking too long to answer.");
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            expect.stringContaining("too long to answer"),
        );

        api.switches.timeout = false;
        await press("Try again");

        await expectTexts("$184,721.07", "Marisol Vega");
    });
});

describe("an account", () => {
    test("it shows earnings and its last 20 transactions", async () => {
        const api = createFakeApi();
        api.state.transactions = Array.from({ length: 21 }, (_row, index) =>
            transaction({ id: `row-${index}`, date: "2027-01-04" }),
        );
        await renderApp({ api, path: "/accounts/individual" });

        await expectTexts("Cost basis $53,518.20", "$49,500.00");
        expect(await screen.findAllByText("Purchase")).toHaveLength(20);
    });

    test("an IRA shows its meter and required distribution, and asks for a beneficiary", async () => {
        const api = createFakeApi();
        api.state.iraStanding.requiredDistribution = REQUIRED;
        await renderApp({ api, path: "/accounts/ira" });

        await expectTexts(
            "$1,500 of $7,500",
            /^\$2,400 left to take/,
            /^This IRA has no beneficiary/,
            "No transactions yet.",
        );
        expect(screen.queryByText("Realized gains")).toBeNull();
    });

    test("an IRA says what was missed last year", async () => {
        const api = createFakeApi();
        api.state.iraStanding.requiredDistribution = { ...REQUIRED, missedLastYear: "500.00" };
        await renderApp({ api, path: "/accounts/ira" });

        await expectTexts(/\$12,000, plus \$500 not taken for 2026: .* make it up soon/);
    });

    test("a holding's choices are saved, and one that fails springs back", async () => {
        const { api } = await renderApp({ path: "/accounts/individual/holdings/bond" });
        await press("Pay in cash", "radio");
        await waitFor(() => expect(api.state.elections.payout).toBe("cash"));

        api.switches.serverError = true;
        await press("FIFO", "radio");

        await expectTexts("Something went wrong on our side.");
        expect(screen.getByRole("radio", { name: "Average cost" })).toBeChecked();
    });

    test("gains open on the last year with a sale, with any wash sale", async () => {
        const api = createFakeApi();
        Object.assign(api.state.sales[0], {
            basis: "1250.00",
            washDisallowed: "20.00",
            gain: "-30.00",
        });
        await renderApp({ api, path: "/accounts/individual/gains" });

        await expectTexts(/Wash sale: \$20\.00 disallowed/);
        expect(screen.getAllByText("−$30.00")).toHaveLength(2);

        await press("2027", "radio");
        await expectTexts("No sales in 2027");
    });
});

describe("the history", () => {
    test("search, type and dates narrow it, and a range keeps its last day", async () => {
        await renderApp({ path: "/activity" });
        await expectTexts("Mon, Jan 4", "Fri, Dec 18, 2026");

        await fill(/^Search/, " bond ");
        await expectRows("Dividend reinvested", "Sale");
        await choose("Type", "Purchases");
        await press("Clear filters");
        await expectRows("Automatic purchase", "Dividend reinvested", "Sale");

        await choose("Dates", "Choose dates…");
        await chooseDate("First day", "2026-12-01");
        await chooseDate("Last day", "2026-12-18");
        await press("Show these dates");
        await expectRows("Dividend reinvested");
    });

    test("an export keeps the filters and goes to the share sheet", async () => {
        const { api } = await renderApp({ path: "/accounts/individual/history" });
        const exporting = jest.spyOn(api, "exportHistory");
        await choose("Dates", "Last year");
        await press("Export");
        await press(/^OFX/, "radio");
        await press("Export OFX");

        await waitFor(() =>
            expect(phone.shared).toMatchObject([{ mimeType: "application/x-ofx" }]),
        );
        expect(exporting).toHaveBeenCalledWith("individual", {
            format: "ofx",
            from: "2026-01-01",
            to: "2026-12-31",
        });
    });

    test("a correction says what happened and why", async () => {
        const api = createFakeApi();
        const corrected = { date: "2027-01-04", note: "The NAV was corrected." };
        api.state.transactions = [
            transaction({ ...corrected, id: "new", correction: "rebooked" }),
            transaction({ ...corrected, id: "undo", correction: "reversal", amount: "-500.00" }),
            transaction({ ...corrected, id: "old", correction: "reversed" }),
        ];
        await renderApp({ api, path: "/activity" });
        await expectTexts("Reversed: purchase", "Reversal: purchase");

        await press(/^Corrected: purchase/);

        await expectTexts("This entry replaces one that was reversed. The NAV was corrected.");
    });
});

test("on the smallest phone the search field heads the list, and stays while it is typed in", async () => {
    await renderApp({ path: "/activity", width: 320 });
    const field = await screen.findByLabelText("Search");

    await fill("Search", "nothing like it");
    await wait(300);

    await expectTexts("Nothing matches");
    expect(field).toBeOnTheScreen();
});
