// Works the app as someone without a pointer does: a control is reached only by the Tab key.

import { expect } from "@playwright/test";

const MOST_TAB_STOPS = 40;

const hasFocus = (element) => element.evaluate((node) => node === document.activeElement);

export function keyboardOn(page) {
    async function tabTo(control) {
        const element = await control.elementHandle();
        for (let stop = 0; stop < MOST_TAB_STOPS && !(await hasFocus(element)); stop++)
            await page.keyboard.press("Tab");
        await expect(control).toBeFocused();
    }

    async function press(control, key = "Enter") {
        await tabTo(control);
        await page.keyboard.press(key);
    }

    async function type(control, text) {
        await tabTo(control);
        await page.keyboard.type(text);
    }

    /** Waits for a sheet to take the focus, which then cannot be tabbed out at either end. */
    async function expectHeldBy(title) {
        const sheet = page.getByRole("dialog", { name: title });
        const close = sheet.getByRole("button", { name: "Close" });
        await expect(sheet.locator(":focus")).toBeVisible();
        await press(close, "Shift+Tab");
        await expect(sheet.locator(":focus")).toBeVisible();
        await page.keyboard.press("Tab");
        await expect(close).toBeFocused();
    }

    return { press, type, expectHeldBy };
}
