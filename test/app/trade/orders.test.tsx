import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { fieldRefusal } from "../../../rules/refusal";
import { ApiError, OFFLINE_MESSAGE } from "../../../src/api/apiError";
import { DOUBLE_TAP_MS } from "../../../src/screens/trade/TapShield";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { CODE } from "../support/fakeApi/fixedData";
import { orderCalls, placeOrder } from "../support/fakeApi/orderCalls";
import { setDeviceOnline } from "../support/phone";
import { choose, chooseDate } from "../support/pickers";
import { expectText, fill, launchApp, press, renderApp, wait } from "../support/renderApp";

const PURCHASE = {
    clientId: "earlier",
    type: "buy",
    accountId: "individual",
    fundId: "bond",
    amount: "500",
    bankLinkId: "prairie",
};

async function review() {
    await press("Review order");
    await screen.findByRole("button", { name: "Place order" });
    await wait(DOUBLE_TAP_MS);
}

async function reviewPurchase(amount = "500") {
    const app = await renderApp({ path: "/trade" });
    await fill("Amount", amount);
    await review();
    return { ...app, sending: jest.spyOn(app.api, "placeOrder") };
}

describe("the trade form", () => {
    test("a purchase starts from the last one, with its estimate and the cutoff", async () => {
        const api = createFakeApi();
        placeOrder(api.state, PURCHASE);
        await renderApp({ api, path: "/trade" });

        await fill("Amount", "25,00");
        await press("Review order");
        await expectText(/^Use commas only between thousands/);

        await fill("Amount", "$2,500");
        await expectText("About 240.3846 shares (estimate)");
        await expectText(/^1 h 48 min to today’s cutoff/);
        await review();
        await press("Place order");
        await expectText("100002");
        expect(api.state.orders[0]).toMatchObject({ fundId: "bond", amount: "2500.00" });
    });

    test("an amount is grouped once it is left, and never while it is typed", async () => {
        await renderApp({ path: "/trade" });
        const field = await screen.findByLabelText("Amount");
        for (const [typed, left] of [
            ["25000", "25,000.00"],
            ["25,00", "25,00"],
        ]) {
            await fill("Amount", typed);
            expect(field).toHaveDisplayValue(typed);
            await act(async () => fireEvent(field, "blur"));
            expect(field).toHaveDisplayValue(left);
        }
    });

    test("going from Sell to Buy keeps the fund that was on show", async () => {
        const { api } = await renderApp({ path: "/trade?type=sell&accountId=ira&fundId=bond" });
        await press("Buy", "radio");
        await fill("Amount", "100");
        await review();
        await press("Place order");

        await expectText("Order placed");
        expect(api.state.orders).toMatchObject([{ type: "buy", fundId: "balanced" }]);
    });

    test("a refusal shows beside the shares, and only the unit on screen is sent", async () => {
        const { api } = await renderApp({
            path: "/trade?type=sell&accountId=individual&fundId=small",
        });
        await fill("Amount", "100");
        await press("Shares", "radio");
        await fill("Number of shares", "11");
        await press("Review order");
        await expectText("You can sell at most 10.0000 shares.");

        await press("All shares", "radio");
        await review();
        await press("Place order");
        await expectText("Order placed");
        expect(api.state.orders).toMatchObject([{ allShares: true, amount: null, shares: null }]);
    });

    test("a large IRA sale is reviewed with its hold, withholding and net", async () => {
        await renderApp({ path: "/trade?type=sell&accountId=ira" });
        await fill("Amount", "60,000");
        await fill("Federal tax to withhold", "20");
        await review();

        await expectText(/We’ll review this sale first because it is over \$50,000/);
        await expectText("$12,000.00");
        await expectText("$48,000.00");
    });

    test("an exchange into a new account needs a fund and the agreement", async () => {
        const { api } = await renderApp({ path: "/trade?type=exchange&accountId=individual" });
        const sending = jest.spyOn(api, "placeOrder");
        await fill("Amount", "1000");
        await press("Review order");
        await expectText("Choose the fund to exchange into.");

        await choose("To fund", "Balanced");
        await choose("To account", "A new account");
        await review();
        await press("Place order");
        await expectText("Agree to the terms to open the account.");
        await press(/^I have read/, "checkbox");
        await press("Place order");

        await expectText("Order placed");
        expect(sending.mock.calls).toMatchObject([
            [{ toFundId: "balanced", toNewAccount: true, consent: true }],
        ]);
    });

    test("with nothing to sell and no bank, each state leads on", async () => {
        const api = createFakeApi();
        api.state.bankLinks = [];
        for (const account of api.state.accounts) account.positions = [];
        await renderApp({ api, path: "/trade?type=sell" });

        await press("Buy a fund");
        await press("Set up a bank");
        expect(await screen.findByRole("heading", { name: "Banks" })).toBeOnTheScreen();
    });

    test("offline blocks the trade, and neither that nor Back loses the amount", async () => {
        await renderApp({ path: "/trade" });
        await fill("Amount", "500");

        await setDeviceOnline(false);
        await expectText(OFFLINE_MESSAGE);
        await expectText(/^Offline\. Values as of/);
        expect(screen.getByRole("button", { name: "Review order" })).toBeDisabled();

        await press("Back");
        await press("Keep editing");
        expect(screen.getByLabelText("Amount")).toHaveDisplayValue("500");
    });
});

describe("placing an order", () => {
    test("a double tap sends once, after the client id is stored", async () => {
        const { api, sending } = await reviewPurchase();
        let storedAtSending;
        sending.mockImplementation(async (request) => {
            storedAtSending = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
            return placeOrder(api.state, request);
        });

        const button = screen.getByRole("button", { name: "Place order" });
        await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

        await expectText("Order placed");
        expect(sending).toHaveBeenCalledTimes(1);
        expect(storedAtSending.flat()).toContain(api.state.orders[0].clientId);
    });

    test("after a timeout it is looked up, and sent again only by hand, under the same id", async () => {
        const { api, sending } = await reviewPurchase();
        api.switches.timeout = true;
        await press("Place order");
        await expectText(/^We haven’t heard back about this order/);

        api.switches.timeout = false;
        await press("Check again");
        await expectText(/^Your order wasn’t placed/);
        expect(sending).toHaveBeenCalledTimes(1);

        await press("Try again");
        await expectText("Order placed");
        expect(api.state.orders).toMatchObject([{ clientId: sending.mock.calls[0][0].clientId }]);
    });

    test("when the connection drops after sending, it is found on reconnecting", async () => {
        const { api, sending } = await reviewPurchase();
        sending.mockImplementation(async (request) => {
            placeOrder(api.state, request);
            api.switches.offline = true;
            throw new ApiError("offline");
        });
        await press("Place order");
        await expectText(/^We haven’t heard back about this order/);

        api.switches.offline = false;
        await setDeviceOnline(true);

        await expectText("Order placed");
        expect(sending).toHaveBeenCalledTimes(1);
    });

    test("closing the sheet of an order in doubt leads Home, which goes on looking", async () => {
        const { api } = await reviewPurchase();
        api.switches.serverError = true;
        await press("Place order");
        await press("Close");

        await expectText(/^We haven’t heard back about an earlier order/);
        expect(screen.queryByLabelText("Amount")).toBeNull();
    });

    test.each([
        ["arrived", true, /^Your earlier order reached us/, "View order"],
        ["never arrived", false, /^Your earlier order wasn’t placed/, "Dismiss"],
    ])(
        "after a restart Home reports one that %s, once",
        async (_fate, hasArrived, report, action) => {
            const { api, sending, unmount } = await reviewPurchase();
            sending.mockImplementation(
                (request) => new Promise(() => hasArrived && placeOrder(api.state, request)),
            );
            await press("Place order");
            unmount();

            await launchApp({ api });
            await expectText(report);
            await press(action);

            expect(sending).toHaveBeenCalledTimes(1);
            expect((await AsyncStorage.getAllKeys()).join()).not.toContain("sentOrders");
        },
    );

    test("a purchase whose debit came back reads as reversed, not as rejected or paid", async () => {
        const api = createFakeApi();
        const { id } = Object.assign(placeOrder(api.state, PURCHASE), {
            status: "rejected",
            isReversed: true,
            endReason: "Your bank returned the payment.",
            cancellableUntil: null,
        });
        await renderApp({ api, path: `/orders/${id}` });

        await expectText("We reversed this purchase. Your bank returned the payment.");
        await expectText(/^Its shares were taken back out of your account/);
        expect(screen.queryByText(/Rejected|Paid from/)).toBeNull();
    });

    test("a held order's page gives the reason, and no way to cancel", async () => {
        const api = createFakeApi();
        const { id } = placeOrder(api.state, { ...PURCHASE, amount: "50000.01" });
        await renderApp({ api, path: `/orders/${id}` });

        await expectText(/because it is over \$50,000\. It still gets the Jan 7 price/);
        await expectText("Under review");
        expect(screen.queryByRole("button", { name: "Cancel order" })).toBeNull();
    });
});

describe("opening an account", () => {
    test("a purchase into a new account carries its fund and amount into an IRA rollover", async () => {
        const { api } = await renderApp({ path: "/trade?fundId=bond" });
        await fill("Amount", "9,000");
        await choose("Into account", "A new account");
        await press("Open an account");

        await press(/^Traditional IRA/, "radio");
        await press("Continue");
        await press("Continue");
        await press("Rollover", "radio");
        await press("Continue");
        await press(/^I have read/, "checkbox");
        await press("Back");
        await press("Continue");
        await press("Open account");
        await expectText("Agree to the terms to open the account.");
        await press(/^I have read/, "checkbox");
        await press("Open account");
        await expectText("Account opened");
        await wait(DOUBLE_TAP_MS);
        await press("Done");

        expect(api.state.orders).toMatchObject([
            { fundId: "bond", amount: "9000.00", isRollover: true },
        ]);
        expect(
            within(await screen.findByLabelText(/^Traditional IRA.*9055/)).getByText("Pending"),
        ).toBeOnTheScreen();
    });

    test("cancelling the opening purchase warns that the account closes with it", async () => {
        const api = createFakeApi();
        const opening = { ...PURCHASE, registration: "individual" };
        const { order } = orderCalls(api.state).openAccount(opening);
        await renderApp({ api, path: `/orders/${order.id}` });

        await press("Cancel order");
        await expectText(/Your new account has nothing else in it, so it will close/);
    });

    test("a joint application survives adding a bank, and a refusal returns to its step", async () => {
        const api = createFakeApi();
        api.state.bankLinks = [];
        const ownTaxId = fieldRefusal("invalid_input", "coOwner.taxId", "That is your own tax ID.");
        jest.spyOn(api, "reviewAccount").mockRejectedValueOnce(
            new ApiError("refused", 422, ownTaxId),
        );
        await renderApp({ api, path: "/open-account?fundId=bond" });

        await press(/^Joint/, "radio");
        await fill("Co-owner’s full name", "Daniel Vega");
        await chooseDate("Co-owner’s date of birth", "2020-09-02");
        await fill("Co-owner’s tax ID", "123-45-1001");
        await press("Continue");
        await expectText("A co-owner must be at least 18 years old.");

        await chooseDate("Co-owner’s date of birth", "1980-09-02");
        await press("Continue");
        await press("Continue");
        await fill("Amount", "2500");
        await press("Continue");
        await expectText("Add a bank to pay from.");

        await press("Add a bank");
        await fill("Bank name", "Lakeside Bank");
        await fill("Routing number", "012345672");
        await fill("Account number", "000427788");
        await press("Send code");
        await fill("Code", CODE);
        await press("Add bank");
        await press("Continue");
        await expectText("That is your own tax ID.");

        await fill("Co-owner’s tax ID", "123-45-1009 ");
        for (let step = 1; step < 4; step++) await press("Continue");
        await expectText("Daniel Vega");
        await expectText("Sep 2, 1980");
        await expectText(/^••••\s1009$/);
        await expectText("$2,500.00");
        await expectText(/7788$/);
    });
});
