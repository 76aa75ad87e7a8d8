// Walks through opening an account, trading and plans, stopping at each step with `look(name)`.

import { NEWCOMER } from "../../../dev/sample/logins";
import { button, fill, pick, press } from "../support/controls";
import { openTab, signIn } from "../support/signIn";

async function tourOpening(page, look) {
    async function continueTo(step) {
        await button(page, "Continue").click();
        await page.getByRole("heading", { name: step }).waitFor();
        await look(step);
    }

    await look("an empty Home");
    await button(page, "Open an account").click();
    await pick(page, "Joint");
    await button(page, "Continue").click();
    await look("a joint account, with field errors");
    await pick(page, "IRA");
    await continueTo("Choose a fund");
    await pick(page, "Core Bond");
    await continueTo("Make your first investment");
    await fill(page, { Amount: "2500" });
    await continueTo("Review and sign");
    await page.getByRole("checkbox").click();
    await button(page, "Open account").click();
    await look.atSheet("Account opened");
    await button(page, "Done").click();
    await page.getByText("Total value").waitFor();
    await look("Home, with a pending account");
}

async function tourTrading(page, look) {
    await button(page, "Sell").click();
    await fill(page, { Amount: "500" });
    await look("a sale from an IRA");
    await pick(page, "Exchange");
    await look("an exchange");
    await button(page, "Back").click();
    await look.atSheet("Discard this order?");
    await button(page, "Keep editing").click();
    await pick(page, "Buy");
    await pick(page, "Rollover");
    await fill(page, { Amount: "60,000" });
    await button(page, "Review order").click();
    await button(page, "Place order").waitFor();
    await look.atSheet("Review order");
    await page.keyboard.press("Escape");
    await fill(page, { Amount: "600" });
    await button(page, "Review order").click();
    await button(page, "Place order").click();
    await look.atSheet("Order placed");
    await button(page, "View order").click();
    await button(page, "Cancel order").click();
    await look.atSheet("Cancel this order?");
    await button(page, "Keep order").click();
    await look("an open order");
}

async function tourPlans(page, look) {
    await openTab(page, "Plans");
    await look("no plans");
    await button(page, "Set up a plan").click();
    await fill(page, { Amount: "49" });
    await pick(page, "Withdraw");
    await button(page, "Save plan").click();
    await look("a withdrawal plan, with a field error");
    await fill(page, { Amount: "100" });
    await button(page, "Save plan").click();
    await press(page, "$100.00");
    await button(page, "Delete plan").click();
    await look.atSheet("Delete this plan?");
    await page.keyboard.press("Escape");
}

async function tourBeneficiaries(page, look) {
    await page.goto("/");
    await press(page, /^Traditional IRA/);
    await press(page, /^Beneficiaries/);
    await button(page, "Add a primary beneficiary").click();
    await fill(page, { "Full name": "Ada Okafor", Percent: "60" });
    await button(page, "Add to the list").click();
    await look.atSheet("Add a beneficiary");
    await page.getByRole("combobox", { name: "Relationship" }).selectOption("Child");
    await page.getByLabel("Date of birth").fill("2020-03-15");
    await button(page, "Add to the list").click();
    await button(page, "Save beneficiaries").click();
    await look("beneficiaries short of 100%");
    await press(page, "Ada Okafor");
    await look.atSheet("Edit beneficiary");
}

export async function tourMoney(page, server, look) {
    await signIn(page, server, NEWCOMER);
    await tourOpening(page, look);
    await server.closeTheDay();
    await page.reload();
    await tourTrading(page, look);
    await tourPlans(page, look);
    await tourBeneficiaries(page, look);
}
