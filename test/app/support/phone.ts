// The phone that screen tests run on: what it has, what it holds, and what it was asked to do.

import { act } from "@testing-library/react-native";

function newPhone() {
    return {
        hasNetwork: true,
        hasScreenLock: true,
        hasBiometrics: true,
        /** Whether the next face, fingerprint or passcode is accepted. */
        isOwnerPresent: true,
        isHiddenInSwitcher: false,
        /** Name to { value, options }. */
        secureStore: new Map(),
        /** Address to bytes. */
        files: new Map(),
        /** { uri, mimeType } of each file handed to the share sheet. */
        shared: [],
        /** Android's own toasts. On iOS they are drawn on the screen. */
        toasts: [],
        networkListeners: new Set(),
        appStateListeners: new Set(),
    };
}

export const phone = newPhone();

export function resetPhone() {
    Object.assign(phone, newPhone());
}

export async function setDeviceOnline(isConnected) {
    phone.hasNetwork = isConnected;
    await act(async () => phone.networkListeners.forEach((listener) => listener({ isConnected })));
}

export async function setAppState(state) {
    await act(async () => phone.appStateListeners.forEach((listener) => listener(state)));
}
