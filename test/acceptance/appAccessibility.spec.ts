import { INVESTOR } from "../../dev/sample/logins";
import { ROUTES } from "../../src/navigation/routes";
import { axeFaults } from "./support/axe";
import { enterCode, enterPassword } from "./support/signIn";
import { expect, test } from "./support/test";

const pressing = (name) => (page) => page.getByRole("button", { name }).first().click();

/** By screen, how to open a sheet that is checked too. */
const SHEETS = {
    Events: pressing(/new device/),
    Activity: pressing(/Dividend reinvested|purchase/),
    History: pressing(/Export/),
    Beneficiaries: pressing(/^Add a/),
    Plan: pressing("Delete plan"),
    Profile: pressing("Mailing address"),
    Banks: pressing("Add a bank"),
    Devices: pressing(/^Remove/),
    async Trade(page) {
        await page.getByRole("textbox", { name: "Amount" }).fill("60,000");
        await pressing("Review order")(page);
    },
};

async function idsToVisit(server, token) {
    const firstOf = async (path) => (await server.call("GET", `/api${path}`, { token })).items[0];
    const account = await firstOf("/accounts");
    return {
        accountId: account.id,
        fundId: account.positions[0].fundId,
        orderId: (await firstOf("/orders")).id,
        planId: (await firstOf("/plans")).id,
    };
}

// Pairing each theme with a width covers both of each in the two runs of this test.
test("every screen passes axe: dark on a phone, and light on a desktop", async ({ page, server }, {
    project,
}) => {
    test.slow();
    await page.emulateMedia({ colorScheme: project.name === "phone" ? "dark" : "light" });

    async function check(name) {
        await page.getByRole("heading").first().waitFor();
        await expect(page.getByRole("progressbar", { name: /^Loading/ })).toHaveCount(0);
        expect.soft(await axeFaults(page), name).toEqual([]);
    }

    for (const path of ["/enroll", "/forgot-password", "/sign-in"]) {
        await page.goto(path);
        await check(path);
    }
    await enterPassword(page, INVESTOR);
    await enterCode(page, server, INVESTOR.mobile);
    await check("The code");
    const reply = page.waitForResponse("**/verify-code");
    await page.getByRole("button", { name: "Continue" }).click();
    const ids = await idsToVisit(server, (await (await reply).json()).token);
    await page.getByRole("navigation").waitFor();

    for (const [name, { path }] of Object.entries(ROUTES)) {
        await page.goto(`/${path.replace(/:(\w+)/g, (_match, id) => ids[id])}`);
        await check(name);
        if (!SHEETS[name]) continue;
        await SHEETS[name](page);
        await page.getByRole("dialog").waitFor();
        await check(`${name}'s sheet`);
    }
});
