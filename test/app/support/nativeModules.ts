// As much of each native module as the app uses, acting on the stand-in phone.

import { Platform } from "react-native";
import appConfig from "../../../app.json";
import { phone } from "./phone";

export const constants = { deviceName: "Marisol’s phone", expoConfig: appConfig.expo };

export const network = {
    getNetworkStateAsync: async () => ({ isConnected: phone.hasNetwork }),
    addNetworkStateListener(listener) {
        const listeners = phone.networkListeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    },
};

export const secureStore = {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this device only",
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: "this device only, with a passcode",
    canUseBiometricAuthentication: () => phone.hasBiometrics,
    async setItemAsync(name, value, options) {
        if (options.requireAuthentication && !phone.isOwnerPresent)
            throw new Error("User canceled the authentication");
        phone.secureStore.set(name, { value, options });
    },
    deleteItemAsync: async (name) => void phone.secureStore.delete(name),
    async getItemAsync(name) {
        const item = phone.secureStore.get(name);
        if (item?.options.requireAuthentication && !phone.isOwnerPresent)
            throw new Error("User canceled the authentication");
        return item?.value ?? null;
    },
};

export const localAuthentication = {
    AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
    SecurityLevel: { NONE: 0, SECRET: 1 },
    supportedAuthenticationTypesAsync: async () => [2],
    getEnrolledLevelAsync: async () => (phone.hasScreenLock ? 1 : 0),
    authenticateAsync: async () => ({ success: phone.isOwnerPresent }),
};

function hidingOn(platform, isHidden) {
    return async () => {
        if (Platform.OS === platform) phone.isHiddenInSwitcher = isHidden;
    };
}

export const screenCapture = {
    enableAppSwitcherProtectionAsync: hidingOn("ios", true),
    disableAppSwitcherProtectionAsync: hidingOn("ios", false),
    preventScreenCaptureAsync: hidingOn("android", true),
    allowScreenCaptureAsync: hidingOn("android", false),
};

class Entry {
    constructor(parent, name) {
        this.uri = `${parent.uri}/${name}`;
    }

    contents() {
        return [...phone.files.keys()].filter((uri) => uri.startsWith(this.uri));
    }

    get exists() {
        return this.contents().length > 0;
    }

    create() {
        this.write(new Uint8Array());
    }

    write(bytes) {
        phone.files.set(this.uri, bytes);
    }

    delete() {
        this.contents().forEach((uri) => phone.files.delete(uri));
    }
}

export const fileSystem = {
    File: Entry,
    Directory: Entry,
    Paths: { cache: { uri: "file:///cache" } },
};

export const sharing = {
    shareAsync: async (uri, { mimeType }) => void phone.shared.push({ uri, mimeType }),
};

export const simpleToast = { default: { show: (message) => phone.toasts.push(message) } };
