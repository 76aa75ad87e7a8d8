import { defineConfig } from "@playwright/test";
import { CHROMIUM_FLAGS, findChromium } from "./test/acceptance/support/chromium";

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
        launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
        contextOptions: { reducedMotion: "reduce" },
        timezoneId: "America/Chicago",
        screenshot: "only-on-failure",
    },
    projects: [
        { name: "phone", grepInvert: /@desktop/, use: { viewport: { width: 390, height: 844 } } },
        { name: "desktop", grepInvert: /@phone/, use: { viewport: { width: 1280, height: 800 } } },
    ],
});
