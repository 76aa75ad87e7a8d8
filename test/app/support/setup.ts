// Puts a stand-in phone in the place of every native module, and resets it for each test.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { AppState } from "react-native";
import { forgetSignIn } from "../../../src/session/savedSession";
import { phone, resetPhone } from "./phone";

jest.mock("@react-native-async-storage/async-storage", () =>
    jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-constants", () => jest.requireActual("./nativeModules").constants);
jest.mock("expo-crypto", () => jest.requireActual("./nativeCrypto"));
jest.mock("expo-file-system", () => jest.requireActual("./nativeModules").fileSystem);
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock(
    "expo-local-authentication",
    () => jest.requireActual("./nativeModules").localAuthentication,
);
jest.mock("expo-network", () => jest.requireActual("./nativeModules").network);
jest.mock("expo-screen-capture", () => jest.requireActual("./nativeModules").screenCapture);
jest.mock("expo-secure-store", () => jest.requireActual("./nativeModules").secureStore);
jest.mock("expo-sharing", () => jest.requireActual("./nativeModules").sharing);
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: async () => true, hide: () => {} }));
jest.mock("react-native-simple-toast", () => jest.requireActual("./nativeModules").simpleToast);
jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}));

// Nothing is laid out here, so a list would find no room for its rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1500 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1500 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// React takes a stack for every element it makes, which at Jest's depth of 100 slows each render.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 2_000 });

beforeEach(async () => {
    // Time passes only while a test waits, so a slow machine changes no result.
    jest.useFakeTimers({ now: new Date("2027-01-07T14:12:00") });
    await forgetSignIn("signedOut");
    await AsyncStorage.clear();
    resetPhone();
    onlineManager.setOnline(true);
    jest.spyOn(AppState, "addEventListener").mockImplementation((_change, listener) => {
        const listeners = phone.appStateListeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
});
