import { defineConfig } from "@playwright/test";
import { findChromium } from "./test/acceptance/support/chromium";

export default defineConfig({
    testDir: "test/acceptance",
    globalSetup: "./test/acceptance/support/globalSetup.ts",
    fullyParallel: true,
    workers: 2,
    forbidOnly: true,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: "list",
    use: {
        // Without a graphics card, Chromium would emulate one, which is slower than drawing directly.
        launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
        contextOptions: { reducedMotion: "reduce" },
        timezoneId: "America/Chicago",
        screenshot: "only-on-failure",
    },
    projects: [
        { name: "phone", grepInvert: /@desktop/, use: { viewport: { width: 390, height: 844 } } },
        { name: "desktop", grepInvert: /@phone/, use: { viewport: { width: 1280, height: 800 } } },
    ],
});
