import { INVESTOR } from "../../dev/sample/logins";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";

test("tax form e-delivery that is turned off is still off when the app is reopened", async ({
    page,
    server,
}) => {
    await signIn(page, server, INVESTOR, "/documents");
    const taxForms = page.getByRole("switch", { name: "Tax form e-delivery" });
    await expect(taxForms).toBeChecked();
    await taxForms.click();
    await expect(page.getByText("Tax form e-delivery is off")).toBeVisible();

    // A new tab starts with no session and nothing cached.
    const reopened = await page.context().newPage();
    await signIn(reopened, server, INVESTOR, "/documents");
    await expect(reopened.getByRole("switch", { name: "Statement e-delivery" })).toBeChecked();
    await expect(reopened.getByRole("switch", { name: "Tax form e-delivery" })).not.toBeChecked();
});

test("a statement found by its kind and year opens as a PDF in a new tab @desktop", async ({
    page,
    server,
}) => {
    await signIn(page, server, INVESTOR, "/documents");
    await page.getByRole("combobox", { name: "Kind" }).selectOption("Statements");
    await page.getByRole("combobox", { name: "Year" }).selectOption("2025");
    await expect(page).toHaveURL(/kind=statement&year=2025/);
    const newest = page.getByRole("button", { name: /statement|confirmation|Form/ }).first();
    await expect(newest).toContainText("Q4 2025 statement");

    const [file] = await Promise.all([
        page.waitForResponse("**/api/documents/*/file"),
        page.waitForEvent("popup"),
        newest.click(),
    ]);
    expect(file.headers()["content-type"]).toBe("application/pdf");
});
