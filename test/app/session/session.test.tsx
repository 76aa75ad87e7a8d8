// Getting in, staying in, and what the phone keeps in between.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { Buffer } from "node:buffer";
import { Platform } from "react-native";
import { MINUTE_MS } from "../../../rules/days";
import { readCache } from "../../../src/device/cacheStorage";
import { watchNetwork } from "../../../src/device/network";
import { userNote } from "../../../src/session/userNotes";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { CODE, LOGIN_ID, PASSWORD } from "../support/fakeApi/fixedData";
import { network } from "../support/nativeModules";
import { phone, setAppState, setDeviceOnline } from "../support/phone";
import {
    expectText,
    expectToast,
    fill,
    flip,
    launchApp,
    press,
    renderApp,
    wait,
} from "../support/renderApp";

const TOTAL = "$184,721.07";
const OFFLINE = "You're offline. Try again when connected.";
const UNLOCK = Platform.OS === "ios" ? "Unlock with Face ID" : "Unlock with biometrics";

async function enterPassword(loginId = LOGIN_ID, password = PASSWORD) {
    await fill("User ID", loginId);
    await fill("Password", password);
    await press("Sign in");
}

async function enterCode(code = CODE) {
    await fill("Code", code);
    await press("Continue");
}

async function signOut() {
    await press("Settings", "tab");
    await press("Sign out");
}

/** Opens Home, and quits once the cache is saved. */
async function visitAndQuit() {
    const { api, unmount } = await renderApp();
    await expectText(TOTAL);
    await wait(2_000);
    unmount();
    return api;
}

function skipMinutes(count) {
    jest.setSystemTime(Date.now() + count * MINUTE_MS);
}

describe("signing in", () => {
    test("a new phone is asked for a code once, and is trusted after that", async () => {
        await launchApp();
        await enterPassword();
        await enterCode("111111");
        await expectText("That code isn’t right.");
        await enterCode();
        await expectText(TOTAL);

        await signOut();
        await enterPassword(" MVega ");

        await expectText(TOTAL);
    });

    test("the fifth wrong password shows when the lock ends", async () => {
        await launchApp();
        for (let tries = 1; tries < 5; tries++) await enterPassword(LOGIN_ID, "guess");
        await expectText("That user ID or password isn’t right.");

        await press("Sign in");

        await expectText(/locked until 2:27 pm ET/);
    });

    test("the user ID is typed once, and the password is not kept", async () => {
        await launchApp();
        await enterPassword();
        await press("Back");
        expect(screen.getByLabelText("User ID")).toHaveDisplayValue(LOGIN_ID);
        expect(screen.getByLabelText("Password")).toHaveDisplayValue("");

        await fill("User ID", "another");
        await press("Forgot password");

        await expectText("Last 4 digits of your tax ID");
        expect(screen.getByLabelText("User ID")).toHaveDisplayValue("another");
    });

    test("a code can be sent again only after 30 seconds", async () => {
        await launchApp();
        await enterPassword();
        await expectText("You can resend it in 30 seconds");
        expect(screen.queryByRole("button", { name: "Send it again" })).toBeNull();

        await wait(30_000);
        await press("Send it again");

        await expectText(/A new code is on its way/);
    });

    test("a reset checks the new password as it is typed, and returns to Sign In", async () => {
        const { api } = await launchApp({ path: "/forgot-password" });
        await fill("User ID", LOGIN_ID);
        await fill("Last 4 digits of your tax ID", "1001");
        await press("Send code");
        await fill("Code", CODE);
        await fill("New password", "no digits in here");
        expect(screen.getByLabelText("At least 12 characters: done")).toBeOnTheScreen();
        expect(screen.getByLabelText("A digit: not yet")).toBeOnTheScreen();
        await press("Save password");
        await expectText("Include a digit.");

        await fill("New password", "1 digit in here");
        await press("Save password");

        await expectToast("Password changed. Sign in with your new one.");
        expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
        expect(screen.getByLabelText("User ID")).toHaveDisplayValue(LOGIN_ID);
        expect(api.state.password).toBe("1 digit in here");
    });

    test("an invitation's link fills in its code, and a taken user ID is said beside the field", async () => {
        await launchApp({ path: "/enroll?invitation=WELCOME" });
        expect(screen.getByLabelText("Invitation code")).toHaveDisplayValue("WELCOME");
        await fill("Last 4 digits of your tax ID", "1001");
        await fill("Mobile number", "608 555 0111");
        await fill("User ID", LOGIN_ID);
        await fill("Password", PASSWORD);
        await press("Send code");
        await expectText("That user ID is taken.");

        await fill("User ID", "marisol.v");
        await press("Send code");
        await enterCode();

        await expectText(TOTAL);
    });

    test("a 401 returns to Sign In and erases the figures, but not an unanswered order's id", async () => {
        const { api } = await renderApp();
        await wait(2_000);
        await userNote("marisol", "sent").write("an id");

        api.state.token = undefined;
        await press("Plans", "tab");
        await wait(2_000);

        await expectText("Your sign-in has ended. Please sign in again.");
        expect(await readCache()).toBeNull();
        expect(await userNote("marisol", "sent").read()).toBe("an id");
    });
});

describe("biometric unlock", () => {
    async function turnOnAndSignOut() {
        const { api } = await renderApp({ path: "/settings" });
        await flip(UNLOCK, true);
        await signOut();
        return api;
    }

    test("is not offered until it is turned on", async () => {
        await renderApp();
        await signOut();

        await expectText("You’re signed out.");
        expect(screen.queryByText(UNLOCK)).toBeNull();
    });

    test("stays off on the server too when the phone will not keep its secret", async () => {
        const { api } = await renderApp({ path: "/settings" });
        phone.isOwnerPresent = false;

        await flip(UNLOCK, true);

        await expectText("Your phone didn’t confirm that it’s you.");
        expect(api.state.unlockSecret).toBeUndefined();
    });

    test("lets in the phone's owner and nobody else", async () => {
        const api = await turnOnAndSignOut();
        phone.isOwnerPresent = false;
        await press(UNLOCK);
        await expectText("Your phone didn’t confirm that it’s you.");
        expect(api.state.token).toBeUndefined();

        phone.isOwnerPresent = true;
        await press(UNLOCK);

        await press("Home", "tab");
        await expectText("Marisol Vega");
    });

    test("outlasts a lockout, but is dropped once the server revokes it", async () => {
        const api = await turnOnAndSignOut();
        api.state.failedLogins = 5;
        await press(UNLOCK);
        await expectText(/locked until/);

        api.state.unlockSecret = undefined;
        await press(UNLOCK);

        await expectText("Sign in with your password.");
        expect(screen.queryByText(UNLOCK)).toBeNull();
        expect(phone.secureStore.size).toBe(0);
    });
});

test("a late answer about the network does not undo a newer event", async () => {
    let answer;
    const late = new Promise((resolve) => (answer = resolve));
    jest.spyOn(network, "getNetworkStateAsync").mockReturnValueOnce(late);
    const onChange = jest.fn();
    const stop = watchNetwork(onChange);

    await setDeviceOnline(true);
    answer({ isConnected: false });
    await late;
    stop();

    expect(onChange.mock.calls).toEqual([[true]]);
});

describe("the idle limit", () => {
    test("warns at nine minutes, and at ten ends the sign-in on the server too", async () => {
        const { api } = await renderApp({ path: "/settings" });
        skipMinutes(8.9);
        await wait(1_000);
        expect(screen.queryByText("Still there?")).toBeNull();
        await wait(6_000);
        await expectText("Still there?");

        await wait(MINUTE_MS);

        await expectText("We signed you out after 10 minutes without activity.");
        expect(api.state.token).toBeUndefined();
    });

    test.each([
        ["a touch", 8, () => fireEvent(screen.getByText("Version 1.0.0"), "touchStart")],
        ["answering the warning", 9.5, () => press("Stay signed in")],
    ])("%s renews it, here and on the server", async (_name, idleMinutes, respond) => {
        const { api } = await renderApp({ path: "/settings" });
        const report = jest.spyOn(api, "reportActivity");
        skipMinutes(idleMinutes);
        await wait(1_000);
        expect(report).not.toHaveBeenCalled();

        await respond();
        skipMinutes(8);
        await wait(2_000);

        expect(report).toHaveBeenCalledTimes(1);
        expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
    });

    test.each([11, -60])(
        "coming back with the clock %i minutes on shows no balance",
        async (minutes) => {
            await renderApp();
            await expectText(TOTAL);
            await setAppState("background");
            skipMinutes(minutes);

            await setAppState("active");

            expect(screen.queryByText(TOTAL)).toBeNull();
        },
    );
});

describe("what the phone keeps", () => {
    test("the token is in secure storage, and the cache is unreadable without it", async () => {
        const api = await visitAndQuit();

        expect(phone.secureStore.get("signIn").value).toContain(api.state.token);
        expect(await AsyncStorage.getAllKeys()).toEqual(["fourbell.cache"]);
        const stored = await AsyncStorage.getItem("fourbell.cache");
        expect(stored + Buffer.from(stored, "base64")).not.toContain("Marisol");
        expect(await readCache()).toContain("Marisol");
    });

    test("only signed-in screens are hidden in the app switcher", async () => {
        await renderApp();
        expect(phone.isHiddenInSwitcher).toBe(true);
        await setAppState("inactive");
        const covers = screen.queryAllByText("Fourbell");
        expect(covers).toHaveLength(Platform.OS === "ios" ? 1 : 0);
        await setAppState("active");
        expect(screen.queryByText("Fourbell")).toBeNull();

        await signOut();

        expect(phone.isHiddenInSwitcher).toBe(false);
    });

    test("signing out, even offline, leaves no token, cache, note or file", async () => {
        await renderApp({ path: "/documents" });
        await press(/1099-DIV/);
        await userNote("marisol", "sent").write("an id");
        expect(phone.files.size).toBe(1);
        await setDeviceOnline(false);

        await signOut();
        await wait(5_000);

        expect([...phone.secureStore.keys(), ...phone.files.keys()]).toEqual([]);
        expect(await AsyncStorage.getAllKeys()).toEqual([]);
    });

    test("the next user finds nothing of one who never signed out", async () => {
        await visitAndQuit();
        await userNote("marisol", "sent").write("an id");
        skipMinutes(60);
        const api = createFakeApi();
        Object.assign(api.state.profile, { id: "tess", loginId: "tess", name: "Tess Okafor" });
        jest.spyOn(api, "portfolio").mockReturnValue(new Promise(() => {}));

        await launchApp({ api });
        await enterPassword("tess");
        await enterCode();
        await expectText("Tess Okafor");
        await setDeviceOnline(false);
        await wait(2_000);

        expect(screen.queryByText(TOTAL)).toBeNull();
        expect(await readCache()).not.toMatch(/Marisol|184721/);
        expect(await userNote("marisol", "sent").read()).toBeNull();
    });
});

describe("offline", () => {
    test("the app opens on saved values, again and again, and recovers by itself", async () => {
        const api = await visitAndQuit();
        skipMinutes(5);
        await setDeviceOnline(false);
        const { unmount } = await launchApp({ api });
        await wait(2_000);
        unmount();

        await launchApp({ api });
        await expectText(TOTAL);
        await expectText("Offline. Values as of Jan 7, 2:12 pm.");

        api.state.accounts.pop();
        await setDeviceOnline(true);
        await wait(100);
        expect(screen.queryByText(/Offline/)).toBeNull();
        expect(screen.queryByText(TOTAL)).toBeNull();
    });

    test("past the idle limit, reading needs the phone's own lock, and reconnecting a sign-in", async () => {
        const api = await visitAndQuit();
        skipMinutes(60);
        await setDeviceOnline(false);
        await launchApp({ api });

        phone.isOwnerPresent = false;
        await press("View saved values offline");
        await wait(1_000);
        expect(screen.queryByText(TOTAL)).toBeNull();

        phone.isOwnerPresent = true;
        await press("View saved values offline");
        await expectText(TOTAL);

        await setDeviceOnline(true);
        await expectText("You’re back online. Sign in to see today’s values.");
    });

    test("a phone with no lock keeps nothing past the idle limit", async () => {
        phone.hasScreenLock = false;
        const api = await visitAndQuit();
        skipMinutes(60);
        await setDeviceOnline(false);

        await launchApp({ api });

        expect(screen.queryByText("View saved values offline")).toBeNull();
        expect(await AsyncStorage.getAllKeys()).toEqual([]);
    });

    test("with the server out of reach, a write is blocked and never sent later", async () => {
        const { api } = await renderApp({ path: "/settings" });
        await wait(100);
        const write = jest.spyOn(api, "changePreferences");
        api.switches.offline = true;
        await press(/^Alerts/);

        await flip("Transactions", false);
        await expectText(OFFLINE);

        api.switches.offline = false;
        await wait(3_000);
        expect(screen.queryByText(/offline/i)).toBeNull();
        expect(write).not.toHaveBeenCalled();
    });
});

describe.each([
    ["timeout", "The server is taking too long to answer."],
    ["serverError", "Something went wrong on our side."],
])("after a %s", (failure, message) => {
    test("a read can be tried again", async () => {
        const { api } = await renderApp({ path: "/settings" });
        api.switches[failure] = true;
        await press(/^Devices/);
        await expectText(message);

        api.switches[failure] = false;
        await press("Try again");

        await expectText("Firefox on Windows");
    });

    test("a write can be tried again, unless its form has changed", async () => {
        const { api } = await launchApp();
        api.switches[failure] = true;
        await enterPassword(LOGIN_ID, "mistyped");
        await expectText(message);
        await fill("Password", PASSWORD);
        expect(screen.queryByText("Try again")).toBeNull();
        await press("Sign in");

        api.switches[failure] = false;
        await press("Try again");

        await expectText("Confirm it’s you");
    });
});
