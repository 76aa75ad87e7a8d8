import { readFile } from "node:fs/promises";
import { INVESTOR } from "../../dev/sample/logins";
import { button, choose } from "./support/controls";
import { openTab, signIn } from "./support/signIn";
import { expect, test } from "./support/test";

const TUESDAY_AT_4_05_PM = "2027-03-16T16:05:00-04:00";

async function reviewPurchase(page, amount) {
    await button(page, "Buy").click();
    await expect(page.getByRole("textbox", { name: "Amount" })).toBeFocused();
    await page.keyboard.type(amount);
    await button(page, "Review order").click();
}

async function startWithTenShares(page, server, quickLink) {
    await signIn(page, server, INVESTOR);
    await button(page, quickLink).click();
    await choose(page, "From account", "Joint");
    await choose(page, "From fund", "Small Company Growth");
}

test("selling 11 of 10 shares is blocked at review, and selling 10 can be placed and cancelled", async ({
    page,
    server,
}) => {
    await startWithTenShares(page, server, "Sell");
    await page.getByRole("radio", { name: "Shares", exact: true }).click();
    await page.getByRole("textbox", { name: "Number of shares" }).fill("11");
    await button(page, "Review order").click();
    await expect(page.getByRole("alert")).toHaveText("You have only 10.0000 shares available.");
    await expect(button(page, "Place order")).toHaveCount(0);

    await page.getByRole("textbox", { name: "Number of shares" }).fill("10");
    await button(page, "Review order").click();
    await expect(page.getByRole("dialog")).toContainText(/Short-term (gain|loss) \(estimate\)/);
    await button(page, "Place order").click();
    await button(page, "View order").click();
    await button(page, "Cancel order").click();
    await button(page, "Yes, cancel it").click();
    await expect(page.getByText("You cancelled it.")).toBeVisible();
});

test("a buy at 4:05 pm Eastern on a Tuesday trades on Wednesday", async ({ page, server }) => {
    await server.setClock(TUESDAY_AT_4_05_PM);
    await signIn(page, server, INVESTOR);
    await reviewPurchase(page, "250");
    await expect(page.getByText("Trades on Wednesday, March 17.")).toBeVisible();
    await button(page, "Place order").click();

    await expect(page.getByRole("dialog", { name: "Order placed" })).toContainText(
        "Trade dateWed, Mar 17",
    );
});

test("exchanging all shares leaves a matching exchange out and exchange in once settled", async ({
    page,
    server,
}) => {
    await startWithTenShares(page, server, "Exchange");
    await choose(page, "To fund", "International Stock");
    await page.getByRole("radio", { name: "All shares" }).click();
    await button(page, "Review order").click();
    await button(page, "Place order").click();
    const confirmation = await page.getByRole("dialog", { name: "Order placed" }).textContent();
    const [, orderNo] = /Order number(\d+)/.exec(confirmation);
    await button(page, "Done").click();

    await server.closeTheDay();
    await openTab(page, "Activity");
    await page.getByRole("searchbox").fill(orderNo);
    await expect(page.getByRole("button", { name: /shares/ })).toHaveCount(2);
    const goingOut = page.getByRole("button", {
        name: /^Exchange out.*Small Company Growth.*10\.0000 shares/,
    });
    const [, amount] = /−(\$[\d,]+\.\d\d)/.exec(await goingOut.textContent());
    await expect(
        page.getByRole("button", { name: /^Exchange in.*International Stock/ }),
    ).toContainText(`+${amount}`);

    await button(page, "Export").click();
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        button(page, "Export CSV").click(),
    ]);
    const [, ...rows] = (await readFile(await download.path(), "utf8")).trim().split("\n");
    expect(rows).toEqual([expect.stringContaining(orderNo), expect.stringContaining(orderNo)]);
});

test("a double tap places one order, and a deliberate second one goes through @phone", async ({
    page,
    server,
}) => {
    await signIn(page, server, INVESTOR);

    for (const orderCount of [1, 2]) {
        await reviewPurchase(page, "75.35");
        await button(page, "Place order").dblclick({ delay: 40 });
        await button(page, "Done").click();
        await expect(page.getByRole("button", { name: "Buy $75.35" })).toHaveCount(orderCount);
    }
    const texts = async () =>
        (await server.messages(INVESTOR.mobile)).filter(({ body }) => body.includes("$75.35"));
    await expect.poll(texts).toHaveLength(2);
});

test("an order whose reply is lost is looked up, also after a reload, and never sent again @phone", async ({
    page,
    server,
}) => {
    let sentCount = 0;
    await signIn(page, server, INVESTOR);
    await page.route("**/api/orders", async (route) => {
        if (route.request().method() !== "POST") return route.continue();
        sentCount += 1;
        await route.fetch();
        return route.abort();
    });

    await reviewPurchase(page, "61");
    await button(page, "Place order").click();
    await expect(page.getByText("this order reached us, and only once")).toBeVisible();
    await button(page, "Done").click();

    const lookup = /clientId=/;
    await page.route(lookup, (route) => route.fulfill({ status: 504 }));
    await reviewPurchase(page, "62");
    await button(page, "Place order").click();
    await expect(button(page, "Check again")).toHaveAttribute("aria-busy", "false");
    await page.unroute(lookup);
    await page.reload();
    await expect(
        page.getByRole("status").filter({ hasText: "Your earlier order reached us." }),
    ).toContainText("buy $62.00");

    await button(page, "Back").click();
    await expect(page.getByRole("button", { name: /^Buy \$6[12]\.00/ })).toHaveCount(2);
    expect(sentCount).toBe(2);
});
