import { INVESTOR } from "../../dev/sample/logins";
import { choose } from "./support/controls";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";

test("a monthly plan of $100 starting tomorrow is listed as active with its next date, and can be managed", async ({
    page,
    server,
}) => {
    await signIn(page, server, INVESTOR, "/plans");
    await page.getByRole("button", { name: "Add a plan" }).click();
    await page.getByRole("textbox", { name: "Amount" }).fill("100");
    await choose(page, "Frequency", "Monthly");
    await page.getByLabel("Start date").fill("2027-03-11");
    await page.getByRole("button", { name: "Save plan" }).click();

    const listed = page.getByRole("button", { name: "$100.00" });
    await expect(listed).toContainText("monthly");
    await expect(listed).toContainText("Active");
    await expect(listed).toContainText("Next Thu, Mar 11");

    await listed.click();
    await page.getByRole("button", { name: "Pause" }).click();
    await page.getByRole("button", { name: "Resume" }).click();
    await expect(page.getByText("Plan resumed")).toBeVisible();

    const deleteButton = page.getByRole("button", { name: "Delete plan" });
    await deleteButton.press("Enter");
    await expect(page.getByRole("dialog").getByRole("button", { name: "Close" })).toBeFocused();
    await page.keyboard.press("Escape");
    await expect(deleteButton).toBeFocused();

    await deleteButton.click();
    await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
    await expect(page.getByRole("heading", { name: "Automatic investments" })).toBeVisible();
    await expect(listed).toHaveCount(0);
});
