import { press } from "./console/clerk";
import { tourConsole } from "./console/tour";
import { axeFaults, COLOR_RULES } from "./support/axe";
import { expect, test } from "./support/test";

const PHONE = { width: 320, height: 844 };
const DESKTOP = { width: 1280, height: 800 };

function widestOverflow() {
    const boxes = [document.documentElement, ...document.querySelectorAll(".table")];
    return Math.max(...boxes.map((box) => box.scrollWidth - box.clientWidth));
}

// The markup is the same in every theme and width, so a dark phone needs only these rules.
const COLOR_AND_LAYOUT = {
    runOnly: [...COLOR_RULES, "target-size", "scrollable-region-focusable"],
};

async function checkAs(page, name, { colorScheme, rules, ...size }) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    expect.soft(await axeFaults(page, rules), `${name}, ${colorScheme}`).toEqual([]);
    expect.soft(await page.evaluate(widestOverflow), `${name}, ${size.width} wide`).toBe(0);
}

async function check(page, name) {
    await page.waitForLoadState();
    await page.evaluate("document.fonts.ready");
    await checkAs(page, name, { ...PHONE, colorScheme: "dark", rules: COLOR_AND_LAYOUT });
    await checkAs(page, name, { ...DESKTOP, colorScheme: "light" });
}

test("every page of the console passes axe in both themes, and fits its window @desktop", async ({
    page,
    server,
}) => {
    test.slow();
    await tourConsole(page, server, (name) => check(page, name));

    await page.setViewportSize(PHONE);
    await press(page, "Menu");
    await checkAs(page, "the menu", { ...PHONE, colorScheme: "dark" });
    await checkAs(page, "the menu", { ...PHONE, colorScheme: "light" });
});
