import { INVESTOR } from "../../dev/sample/logins";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";

async function addPrimary(page, fullName, percent) {
    await page.getByRole("button", { name: "Add a primary beneficiary" }).click();
    await page.getByRole("textbox", { name: "Full name" }).fill(fullName);
    await page.getByRole("combobox", { name: "Relationship" }).selectOption("Child");
    await page.getByLabel("Date of birth").fill("2012-03-15");
    await page.getByRole("textbox", { name: "Percent" }).fill(percent);
    await page.getByRole("button", { name: "Add to the list" }).click();
}

test("primary beneficiaries at 60% and 30% are refused until they total 100%", async ({
    page,
    server,
}) => {
    await signIn(page, server, INVESTOR);
    await page.getByRole("button", { name: /^Individual/ }).click();
    await page.getByRole("button", { name: /^Beneficiaries/ }).click();
    await addPrimary(page, "Lucía Vega", "60");
    await addPrimary(page, "Mateo Vega", "30");
    await page.getByRole("button", { name: "Save beneficiaries" }).click();
    await expect(page.getByRole("alert")).toContainText("must total 100%");

    await page.getByRole("button", { name: "Split evenly" }).click();
    await page.getByRole("button", { name: "Save beneficiaries" }).click();
    await expect(page.getByText("Beneficiaries saved")).toBeVisible();

    await page.reload();
    await expect(page.getByRole("button", { name: "Lucía Vega" })).toContainText("50%");
    await expect(page.getByRole("button", { name: "Mateo Vega" })).toContainText("50%");
});
