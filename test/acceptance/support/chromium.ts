import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

// The address bar's pop-ups are pages of their own, and take a second to start in every test.
const ADDRESS_BAR = ["WebUIOmniboxPopup", "WebUIOmniboxAimPopup"];
// Naming any feature drops Playwright's list, so these are the parts of it that matter here.
const UNSTEADY = [
    "AvoidUnnecessaryBeforeUnloadCheckSync",
    "DestroyProfileOnBrowserClose",
    "HttpsUpgrades",
    "PaintHolding",
    "ThirdPartyStoragePartitioning",
];
const CALLING_HOME = [
    "AimEnabled",
    "LensOverlay",
    "MediaRouter",
    "NetworkTimeServiceQuerying",
    "OptimizationHints",
    "PreconnectToSearch",
];

export const CHROMIUM_FLAGS = [
    // Without a graphics card, Chromium would emulate one, which is slower than drawing directly.
    "--disable-gpu",
    `--disable-features=${[...ADDRESS_BAR, ...UNSTEADY, ...CALLING_HOME].join()}`,
];

export function findChromium() {
    const onPath = (process.env.PATH ?? "")
        .split(delimiter)
        .flatMap((folder) => NAMES.map((name) => join(folder, name)));
    const found = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
    if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
    return found;
}
