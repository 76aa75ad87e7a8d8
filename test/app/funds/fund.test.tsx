import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { press, renderApp } from "../support/renderApp";

test("a fund's page gives its objective, cost, minimums and prospectus", async () => {
    const api = createFakeApi();
    api.state.funds[0].prospectusUrl = "https://funds.example/market.pdf";
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderApp({ api, path: "/funds/market" });

    for (const fact of [
        "Seeks long-term growth.",
        "Diversified",
        "0.14%",
        "$14",
        "$1,000",
        "$50",
    ]) {
        expect(await screen.findByText(fact)).toBeOnTheScreen();
    }
    await press("Read the prospectus");
    expect(openUrl).toHaveBeenCalledWith("https://funds.example/market.pdf");
});

test("the price chart changes range, and a screen reader can step through it", async () => {
    const { api } = await renderApp({ path: "/funds/bond" });
    const chart = await screen.findByRole("slider", { name: "Price per share" });
    expect(chart).toHaveAccessibilityValue({ text: "Jan 6, 2027: NAV $10.40" });
    fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
    expect(chart).toHaveAccessibilityValue({ text: "Jan 6, 2026: NAV $10.00" });
    expect(screen.getByText(/^\+4\.0% since Jan 6, 2026/)).toBeOnTheScreen();

    const navHistory = jest.spyOn(api, "navHistory");
    await press("5Y", "radio");
    await waitFor(() => expect(navHistory).toHaveBeenCalledWith("bond", "5y"));
});

test("a closed fund says so, and offers no prospectus that staff did not give", async () => {
    await renderApp({ path: "/funds/frontier" });
    expect(await screen.findByText("Closed to purchases.")).toBeOnTheScreen();
    expect(screen.queryByText("Read the prospectus")).toBeNull();
});

test("a link to no fund says so", async () => {
    await renderApp({ path: "/funds/unknown" });
    expect(await screen.findByText("Fund not found")).toBeOnTheScreen();
});

test("a fund's page leads on to buying it, but not from inside that order", async () => {
    await renderApp({ path: "/funds/balanced" });
    await press("Buy");
    await press("Details of Balanced");
    await screen.findByText("Objective");
    expect(screen.queryByRole("button", { name: "Buy" })).toBeNull();
});
