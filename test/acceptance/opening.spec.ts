import { NEWCOMER } from "../../dev/sample/logins";
import { button } from "./support/controls";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";

test("a new user starts from an empty Home, and opening an account with $2,500 leaves it pending with a submitted buy", async ({
    page,
    server,
}) => {
    await signIn(page, server, NEWCOMER);
    await expect(page.getByRole("heading", { name: "No accounts yet" })).toBeVisible();
    await button(page, "Open an account").click();

    await page.getByRole("radio", { name: "Individual" }).click();
    await button(page, "Continue").click();

    await page.getByRole("radio", { name: /Core Bond.*\$1,000 minimum/ }).click();
    await button(page, "Details of Core Bond").click();
    await expect(page.getByText("Seeks steady income")).toBeVisible();
    await page.goBack();
    await button(page, "Continue").click();

    await page.getByRole("textbox", { name: "Amount" }).fill("999.99");
    await button(page, "Continue").click();
    await expect(page.getByRole("alert")).toHaveText(
        "The minimum first purchase of Core Bond is $1,000.",
    );
    await page.getByRole("textbox", { name: "Amount" }).fill("$2,500");
    await button(page, "Continue").click();

    await page.getByRole("checkbox", { name: "I have read and accept" }).click();
    await button(page, "Open account").dblclick();
    await expect(page.getByRole("dialog", { name: "Account opened" })).toContainText(
        /Order number\d+/,
    );
    await button(page, "Done").click();

    const account = page.getByRole("group", { name: "Individual" });
    const order = page.getByRole("button", { name: "Buy $2,500.00" });
    await expect(account).toContainText("Pending");
    await expect(order).toContainText("Submitted");

    await server.closeTheDay();
    await button(page, "Refresh").click();
    await expect(account).toContainText(/Core Bond.*\$2,500\.00/);
    await expect(account).not.toContainText("Pending");
    await expect(order).toHaveCount(0);
});
