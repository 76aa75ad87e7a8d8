import { expect } from "@playwright/test";
import axe from "axe-core";

// WCAG 2.2's one rule, target size, is off unless asked for.
const EVERY_RULE = { rules: { "target-size": { enabled: true } } };
export const COLOR_RULES = ["color-contrast", "link-in-text-block"];

async function runAxe(options) {
    const { violations } = await window.axe.run({ resultTypes: ["violations"], ...options });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

const pageColors = () =>
    [document.documentElement, document.body]
        .map((element) => getComputedStyle(element).backgroundColor)
        .join();

async function switchTheme(page) {
    const before = await page.evaluate(pageColors);
    const isDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
    await page.emulateMedia({ colorScheme: isDark ? "light" : "dark" });
    await expect.poll(() => page.evaluate(pageColors), { intervals: [10] }).not.toBe(before);
    return isDark ? "light" : "dark";
}

/** Each fault that axe finds on the page as it stands. */
export async function axeFaults(page, rules = EVERY_RULE) {
    if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
    return page.evaluate(runAxe, rules);
}

/** A theme changes only colors, so the second runs only those rules. The page is left in it. */
export async function axeFaultsInBothThemes(page) {
    const faults = await axeFaults(page);
    const theme = await switchTheme(page);
    const colorFaults = await axeFaults(page, { runOnly: COLOR_RULES });
    return [...faults, ...colorFaults.map((fault) => `${theme}, ${fault}`)];
}
