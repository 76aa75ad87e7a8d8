import Constants from "expo-constants";

// An iPhone also says "Mac", and an Android phone "Linux", so the order matters.
const SYSTEMS = ["iPhone", "iPad", "Android", "Windows", "Mac", "Linux"];

/** How this browser appears in the list of devices: Firefox on Windows. */
export function deviceLabel(): string {
    const browser = Constants.deviceName?.replace("Chromium ", "") ?? "Browser";
    const system = SYSTEMS.find((name) => navigator.userAgent.includes(name));
    return system ? `${browser} on ${system}` : browser;
}
