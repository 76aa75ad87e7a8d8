// Walks through what a shareholder reads, stopping at each screen and sheet with `look(name)`.

import { INVESTOR, RETIREE } from "../../../dev/sample/logins";
import { ROUTES } from "../../../src/navigation/routes";
import { button, choose, press } from "../support/controls";
import { signIn } from "../support/signIn";
import { expect } from "../support/test";

/** By screen, how to open each of its sheets that only reading leads to. */
const SHEETS = {
    Events: [(page) => press(page, /new device/)],
    Activity: [
        (page) => press(page, /Dividend reinvested|purchase/),
        (page) => choose(page, "Dates", "Choose dates"),
    ],
    History: [(page) => press(page, "Export")],
    Documents: [
        async (page) => {
            const taxForms = page.getByRole("switch", { name: "Tax form e-delivery" });
            await taxForms.click();
            await page.getByText("Tax form e-delivery is off").waitFor();
            await taxForms.click();
        },
    ],
};

/** Signs in, and gives the ids that fill the screens' addresses. */
async function signInForIds(page, server, person) {
    const reply = page.waitForResponse("**/verify-code");
    await signIn(page, server, person);
    const { token } = await (await reply).json();
    const firstOf = async (path) => (await server.call("GET", `/api${path}`, { token })).items[0];
    const account = await firstOf("/accounts");
    return {
        accountId: account.id,
        fundId: account.positions[0].fundId,
        orderId: (await firstOf("/orders")).id,
        planId: (await firstOf("/plans")).id,
    };
}

/** As Forward does. Loading the app and axe anew for each screen would take three times as long. */
function goWithinPage(address) {
    history.pushState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
}

export async function tourEveryAddress(page, server, look) {
    const ids = await signInForIds(page, server, INVESTOR);
    for (const [name, { path, title }] of Object.entries(ROUTES)) {
        await page.evaluate(goWithinPage, `/${path.replace(/:(\w+)/g, (_match, id) => ids[id])}`);
        await expect(page).toHaveTitle(`${title} · Fourbell`);
        await look(name);
        for (const openSheet of SHEETS[name] ?? []) {
            await openSheet(page);
            await look.atSheet();
            await page.keyboard.press("Escape");
        }
    }
}

export async function tourStates(page, server, look) {
    await page.clock.install();
    await signIn(page, server, RETIREE);
    await press(page, /^Traditional IRA/);
    await look("an IRA with a required distribution");

    await page.route("**/api/devices", (route) => route.fulfill({ status: 500 }));
    await page.goto("/settings/devices");
    await button(page, "Try again").waitFor();
    await look("a failed read");

    await page.goto("/");
    await page.getByText("Total value").waitFor();
    await page.context().setOffline(true);
    await page.getByText(/^Offline/).waitFor();
    await look("Home, offline");
    await page.context().setOffline(false);

    await page.clock.fastForward("09:00");
    await look.atSheet("Still there?");
}
