import { tourAccess } from "./app/accessTour";
import { tourMoney } from "./app/moneyTour";
import { tourEveryAddress, tourStates } from "./app/readingTour";
import { axeFaults } from "./support/axe";
import { expect, test } from "./support/test";

// Screens are laid out anew for a desktop. Sheets and forms only change their frame.
const TOURS = {
    "every screen, by its address": tourEveryAddress,
    "every step of opening an account, trading and planning @phone": tourMoney,
    "every step of signing in and changing settings @phone": tourAccess,
    "a failure, being offline and the idle warning @phone": tourStates,
};

function lookAt(page) {
    async function look(name) {
        await page.getByRole("heading").first().waitFor();
        await expect(page.getByRole("progressbar", { name: /^Loading/ })).toHaveCount(0);
        expect.soft(await axeFaults(page), name).toEqual([]);
    }

    /** A sheet must also have taken the focus. */
    look.atSheet = async (title) => {
        const sheet = page.getByRole("dialog", { name: title });
        await expect(sheet.locator(":focus")).toBeVisible();
        await look(await sheet.getAttribute("aria-label"));
    };
    return look;
}

for (const [name, tour] of Object.entries(TOURS)) {
    test(`axe passes in both themes: ${name}`, async ({ page, server }) => {
        test.slow();
        await tour(page, server, lookAt(page));
    });
}
