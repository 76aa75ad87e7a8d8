import { press } from "./console/clerk";
import { tourConsole } from "./console/tour";
import { axeFaults } from "./support/axe";
import { expect, test } from "./support/test";

const PHONE = { width: 320, height: 844 };
const DESKTOP = { width: 1280, height: 800 };

function widestOverflow() {
    const boxes = [document.documentElement, ...document.querySelectorAll(".table")];
    return Math.max(...boxes.map((box) => box.scrollWidth - box.clientWidth));
}

// Markup and colors are the same at every width, so a phone needs only the rules about layout.
async function layoutFaults() {
    const { violations } = await window.axe.run({
        runOnly: ["target-size", "scrollable-region-focusable"],
        resultTypes: ["violations"],
    });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function check(page, name) {
    await page.waitForLoadState();
    await page.evaluate("document.fonts.ready");
    expect.soft(await axeFaults(page), name).toEqual([]);
    expect.soft(await page.evaluate(widestOverflow), name).toBe(0);

    await page.setViewportSize(PHONE);
    expect.soft(await page.evaluate(layoutFaults), `${name}, on a phone`).toEqual([]);
    expect.soft(await page.evaluate(widestOverflow), `${name}, on a phone`).toBe(0);
    await page.setViewportSize(DESKTOP);
}

test("every page of the console passes axe in both themes, and fits its window @desktop", async ({
    page,
    server,
}) => {
    test.slow();
    await tourConsole(page, server, (name) => check(page, name));

    await page.setViewportSize(PHONE);
    await press(page, "Menu");
    await check(page, "the menu");
});
