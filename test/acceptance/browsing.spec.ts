import { INVESTOR } from "../../dev/sample/logins";
import { openTab, signIn } from "./support/signIn";
import { expect, test } from "./support/test";

test("offline: Home shows saved values under a banner, and a purchase is blocked", async ({
    page,
    context,
    server,
}) => {
    await signIn(page, server, INVESTOR);
    const total = page.getByText(/^\$[\d,]+\.\d\d$/).first();
    const savedTotal = await total.textContent();
    await page.waitForFunction(() =>
        sessionStorage.getItem("fourbell.cache")?.includes("supportPhone"),
    );

    await context.setOffline(true);

    await expect(page.getByText(/^Offline\. Values as of/)).toBeVisible();
    await expect(total).toHaveText(savedTotal);
    await page.getByRole("button", { name: "Buy", exact: true }).click();
    await page.getByRole("textbox", { name: /amount/i }).fill("100");
    await expect(page.getByText("You're offline. Try again when connected.").first()).toBeVisible();
    await page.getByRole("button", { name: "Review order" }).click({ force: true });
    await expect(page.getByRole("dialog")).toHaveCount(0);

    await context.setOffline(false);
    await expect(page.getByText(/offline/i)).toHaveCount(0);
    await page.getByRole("button", { name: "Review order" }).click();
    await expect(page.getByRole("dialog")).toContainText("$100.00");
});

test("addresses, Back, Forward and reload work as on any site @desktop", async ({
    page,
    server,
}) => {
    async function expectPage(address, title) {
        await expect(page).toHaveURL(address);
        await expect(page).toHaveTitle(`${title} · Fourbell`);
        await expect(page.getByRole("heading", { level: 1 })).toBeFocused();
    }

    await signIn(page, server, INVESTOR);
    await page
        .getByRole("button", { name: /^Individual/ })
        .first()
        .click();
    await expectPage(/\/accounts\/[\w-]+$/, "Account");
    await openTab(page, "Settings");
    await page.getByRole("button", { name: "Devices" }).press("Enter");
    await expectPage("/settings/devices", "Devices");

    await page.goBack();
    await expectPage("/settings", "Settings");
    await page.goBack();
    await expectPage(/\/accounts\//, "Account");
    await page.goForward();
    await expectPage("/settings", "Settings");
    await page.reload();
    await expectPage("/settings", "Settings");
    await page.goBack();
    await expectPage(/\/accounts\//, "Account");
    await page.goBack();
    await expectPage("/", "Home");
});

test("refreshes don't keep an idle browser signed in @desktop", async ({ page, server }) => {
    await page.clock.install();
    await signIn(page, server, INVESTOR, "/trade");
    await page.getByRole("button", { name: "Review order" }).waitFor();
    await page.waitForFunction(() =>
        sessionStorage.getItem("fourbell.cache")?.includes("supportPhone"),
    );

    const refresh = page.waitForRequest("**/api/market");
    await page.clock.fastForward("09:00");
    expect((await refresh).headers()["x-background"]).toBe("1");
    await expect(page.getByRole("dialog", { name: "Still there?" })).toBeVisible();

    await page.clock.fastForward("01:00");
    await expect(page.getByText("We signed you out after 10 minutes")).toBeVisible();
    await expect.poll(() => page.evaluate(() => sessionStorage.length)).toBe(0);
});
