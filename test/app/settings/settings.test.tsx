import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { bankLink, CODE, PASSWORD } from "../support/fakeApi/fixedData";
import { expectText, expectToast, fill, flip, press, renderApp } from "../support/renderApp";

async function confirmByCode(label) {
    await press("Send code");
    await fill("Code", CODE);
    await press(label);
}

describe("profile", () => {
    test("an address is checked as typed, kept when the sheet closes, and saved by a code", async () => {
        await renderApp({ path: "/settings/profile" });
        await press(/^Mailing address/);
        await fill("Street address", "9 Birch Court");
        await fill("ZIP code", "537");
        await press("Send code");
        expect(screen.queryByLabelText("Code")).toBeNull();
        await press("Close");

        await press(/^Mailing address/);
        await fill("ZIP code", "53711");
        await confirmByCode("Save address");

        await expectText("9 Birch Court Madison, WI 53711");
    });

    test("a wrong code changes nothing", async () => {
        const { api } = await renderApp({ path: "/settings/profile" });
        await press(/^E-mail address/);
        await fill("New e-mail address", "marisol@example.org");
        await press("Send code");
        await fill("Code", "000000");
        await press("Save e-mail");

        await expectText("That code isn’t right.");
        expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
        expect(api.state.profile.email).toBe("mvega@example.com");
    });
});

test("no alert can be turned on until a new mobile number is verified", async () => {
    const { api } = await renderApp({ path: "/settings/alerts" });
    await press(/^Mobile number/);
    await fill("New mobile number", "608.555.0199");
    await confirmByCode("Save number");
    await expectText("Verify your new number");
    expect(await screen.findByLabelText("Code")).toBeOnTheScreen();
    await press("Close");
    await expectText("(608) 555-0199 · not verified");
    await flip("Account maintenance", true);
    expect(api.state.preferences.smsMaintenance).toBe(false);

    await press("Verify it now");
    await confirmByCode("Verify number");
    await expectText("(608) 555-0199 · verified");
    await flip("Account maintenance", true);

    expect(api.state.preferences.smsMaintenance).toBe(true);
});

describe("banks", () => {
    test("a bank is added with its leading zeros, and verified by its two deposits", async () => {
        const api = createFakeApi();
        api.state.bankLinks = [];
        const add = jest.spyOn(api, "addBankLink");
        await renderApp({ api, path: "/settings/banks" });
        await press("Add a bank");
        await press("Savings", "radio");
        await fill("Bank name", "Lakeshore");
        await fill("Routing number", "012345672");
        await fill("Account number", "000420099");
        await confirmByCode("Add bank");
        expect(add.mock.lastCall[0]).toMatchObject({
            routingNumber: "012345672",
            accountNumber: "000420099",
        });
        await expectText("Savings •••• 0099");

        await press("Enter the deposits");
        await fill("First deposit", "34");
        await fill("Second deposit", "0.12");
        await press("Verify bank");
        await expectText("It’s under $1, such as 0.32.");
        expect(api.state.bankLinks[0].triesLeft).toBe(3);
        await fill("First deposit", "0.34");
        await press("Verify bank");

        await expectText("Verified");
    });

    test("Home’s reminder opens the form for the deposits", async () => {
        const api = createFakeApi();
        api.state.bankLinks[0].verified = false;
        await renderApp({ api });

        await press("Verify this bank");

        expect(await screen.findByLabelText("First deposit")).toBeOnTheScreen();
    });

    test("the last wrong try at the deposits takes the button away", async () => {
        const api = createFakeApi();
        Object.assign(api.state.bankLinks[0], { verified: false, triesLeft: 1 });
        await renderApp({ api, path: "/settings/banks?verify=prairie" });
        await fill("First deposit", "0.01");
        await fill("Second deposit", "0.02");

        await press("Verify bank");

        await waitFor(() => expect(screen.queryByText("Verify bank")).toBeNull());
        await expectText("Those amounts don’t match the deposits.");
    });

    test("removing a plan’s bank says to verify the new one first", async () => {
        const api = createFakeApi();
        api.state.bankLinks[0].planCount = 1;
        api.state.bankLinks.push(
            bankLink({ id: "new", bankName: "Lakeshore", last4: "0099", verified: false }),
        );
        await renderApp({ api, path: "/settings/banks" });

        await press("Remove Prairie Credit Union");

        await expectText(/will pause.*verify Lakeshore first/);
    });

    test.each([
        [/^Move to Lakeshore/, "lakeshore"],
        [/^Pause for now/, undefined],
    ])("removing a bank offers %s for its plans", async (choice, movePlansTo) => {
        const api = createFakeApi();
        api.state.bankLinks[0].planCount = 2;
        api.state.bankLinks.push(
            bankLink({ id: "lakeshore", bankName: "Lakeshore", last4: "0099" }),
            bankLink({ id: "unproven", bankName: "Unproven", last4: "0100", verified: false }),
        );
        const remove = jest.spyOn(api, "removeBankLink");
        await renderApp({ api, path: "/settings/banks" });

        await press("Remove Prairie Credit Union");
        expect(screen.queryByText("Move to Unproven")).toBeNull();
        await press(choice, "radio");
        await confirmByCode("Remove bank");

        await expectToast("Prairie Credit Union was removed.");
        expect(remove).toHaveBeenLastCalledWith("prairie", {
            movePlansTo,
            challengeId: "challenge",
            code: CODE,
        });
    });
});

test("removing another device drops its row, and removing this one signs out", async () => {
    const { api } = await renderApp({ path: "/settings/devices" });

    await press("Remove Firefox on Windows");
    await press("Remove device");
    expect(api.state.devices.map(({ id }) => id)).toEqual(["phone"]);

    await press("Remove Marisol’s phone");
    await press("Remove device");
    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("“This wasn’t me” asks first, and then leads to a new password", async () => {
    const { api } = await renderApp({ path: "/notifications" });
    await press(/A new device signed in/);
    await press("This wasn’t me");
    expect(api.state.profile.disputed).toBe(false);
    await press("Report it and hold sales");
    await expectText(/Sales are on hold.*\(800\) 555-0144/);

    await press("Choose a new password");
    await fill("Current password", "not it");
    await fill("New password", "a fresh start 2027");
    await press("Save password");
    await expectText("That isn’t your current password.");
    await fill("Current password", PASSWORD);
    await press("Save password");

    await expectToast("Password changed.");
    expect(api.state.password).toBe("a fresh start 2027");
});

test("the chosen theme is kept", async () => {
    await renderApp({ path: "/settings" });

    await press("Dark", "radio");

    expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
    expect(await AsyncStorage.getItem("fourbell.appearance")).toBe("dark");
});
