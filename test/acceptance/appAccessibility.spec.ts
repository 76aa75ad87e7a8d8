import { tourAccess } from "./app/accessTour";
import { tourMoney } from "./app/moneyTour";
import { tourEveryAddress, tourStates } from "./app/readingTour";
import { axeFaults, axeFaultsInBothThemes } from "./support/axe";
import { expect, test } from "./support/test";

function lookAt(page, findFaults) {
    async function look(name) {
        await page.getByRole("heading").first().waitFor();
        await expect(page.getByRole("progressbar", { name: /^Loading/ })).toHaveCount(0);
        expect.soft(await findFaults(page), name).toEqual([]);
    }

    /** A sheet must also have taken the focus. */
    look.atSheet = async (title) => {
        const sheet = page.getByRole("dialog", { name: title });
        await expect(sheet.locator(":focus")).toBeVisible();
        await look(await sheet.getAttribute("aria-label"));
    };
    return look;
}

// Screens are laid out anew for a desktop, so pairing each theme with a width covers both of each.
test("every screen passes axe: dark on a phone, and light on a desktop", async ({ page, server }, {
    project,
}) => {
    test.slow();
    await page.emulateMedia({ colorScheme: project.name === "phone" ? "dark" : "light" });
    await tourEveryAddress(page, server, lookAt(page, axeFaults));
});

// Sheets and forms only change their frame.
const STEPS = {
    "opening an account, trading and planning": tourMoney,
    "signing in and changing settings": tourAccess,
    "a failure, being offline and the idle warning": tourStates,
};

for (const [name, tour] of Object.entries(STEPS)) {
    test(`every step passes axe in both themes: ${name} @phone`, async ({ page, server }) => {
        test.slow();
        await tour(page, server, lookAt(page, axeFaultsInBothThemes));
    });
}
