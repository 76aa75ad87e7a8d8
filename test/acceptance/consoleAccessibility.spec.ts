import { press } from "./console/clerk";
import { tourConsole } from "./console/tour";
import { axeFaults } from "./support/axe";
import { expect, test } from "./support/test";

const PHONE = 390;
const DESKTOP = 1280;

function widestOverflow() {
    const boxes = [document.documentElement, ...document.querySelectorAll(".table")];
    return Math.max(...boxes.map((box) => box.scrollWidth - box.clientWidth));
}

async function check(page, name, width) {
    await page.setViewportSize({ width, height: 844 });
    await page.waitForLoadState();
    await page.evaluate("document.fonts.ready");
    expect.soft(await axeFaults(page), `${name}, ${width} wide`).toEqual([]);
    expect.soft(await page.evaluate(widestOverflow), `${name}, ${width} wide`).toBe(0);
}

test("every page of the console passes axe in both themes, and fits its window @desktop", async ({
    page,
    server,
}) => {
    test.slow();
    await tourConsole(page, server, async (name) => {
        await check(page, name, PHONE);
        await check(page, name, DESKTOP);
    });

    await page.setViewportSize({ width: PHONE, height: 844 });
    await press(page, "Menu");
    await check(page, "the menu", PHONE);
});
