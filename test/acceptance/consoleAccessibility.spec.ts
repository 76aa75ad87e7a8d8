import { press } from "./console/clerk";
import { tourConsole } from "./console/tour";
import { axeFaults } from "./support/axe";
import { expect, test } from "./support/test";

// Pairing each theme with a width covers both of each in two passes over a page.
const DARK_PHONE = { colorScheme: "dark", width: 390 };
const LIGHT_DESKTOP = { colorScheme: "light", width: 1280 };

function widestOverflow() {
    const boxes = [document.documentElement, ...document.querySelectorAll(".table")];
    return Math.max(...boxes.map((box) => box.scrollWidth - box.clientWidth));
}

async function check(page, name, { colorScheme, width }) {
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    await page.waitForLoadState();
    await page.evaluate("document.fonts.ready");
    expect.soft(await axeFaults(page), `${name}, ${colorScheme}`).toEqual([]);
    expect.soft(await page.evaluate(widestOverflow), `${name}, ${width} wide`).toBe(0);
}

test("every page of the console passes axe in both themes, and fits its window @desktop", async ({
    page,
    server,
}) => {
    test.slow();
    await tourConsole(page, server, async (name) => {
        await check(page, name, DARK_PHONE);
        await check(page, name, LIGHT_DESKTOP);
    });

    await page.setViewportSize({ width: DARK_PHONE.width, height: 844 });
    await press(page, "Menu");
    await check(page, "the menu", DARK_PHONE);
});
