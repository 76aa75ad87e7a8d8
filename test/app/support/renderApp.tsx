import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Dimensions, Linking, Platform } from "react-native";
import App from "../../../App";
import { keepSignIn } from "../../../src/session/savedSession";
import { createFakeApi } from "./fakeApi/createFakeApi";
import { phone } from "./phone";
// Compiled now rather than on first use, where it would count against a test's time.
import "../../../src/components/charts/Plot";
import "../../../src/navigation/SignedInApp";

/** Starts the app with whatever the phone already holds, and waits for its first screen. */
export async function launchApp({ api = createFakeApi(), path = "/", width = 390 } = {}) {
    const size = { width, height: 844, scale: 2, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
    jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`fourbell:/${path}`);
    const { unmount } = render(<App api={api} />);
    await screen.findAllByRole("heading");
    return { api, unmount };
}

/** Starts the app signed in, at `path`. */
export async function renderApp({ api = createFakeApi(), ...options } = {}) {
    await keepSignIn(api.startSession());
    return launchApp({ api, ...options });
}

export async function press(name, role = "button") {
    const control = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(control));
}

export async function fill(label, text) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
}

export async function flip(label, isOn) {
    const control = await screen.findByLabelText(label);
    const isDisabled = control.props.disabled || control.props.enabled === false;
    if (!isDisabled) await act(async () => fireEvent(control, "valueChange", isOn));
}

export async function wait(ms) {
    await act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function expectText(text) {
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export async function expectToast(message) {
    if (Platform.OS === "android") await waitFor(() => expect(phone.toasts).toContain(message));
    else expect(await screen.findByText(message)).toBeOnTheScreen();
}
