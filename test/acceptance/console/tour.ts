// Walks through every page of the console on a busy day, stopping at each with `look(name)`.

import { text } from "node:stream/consumers";
import { INVESTOR, RETIREE } from "../../../dev/sample/logins";
import { entriesIn, returnsFile } from "../../support/bank";
import {
    chooseFile,
    downloadBankFile,
    follow,
    openSection,
    press,
    signInToConsole,
    todaysNavs,
    traderFor,
} from "./clerk";

async function tourDailyClose(page, look, navs) {
    await look("the day, before its NAVs");
    for (const { name, nav } of navs) await page.getByLabel(`NAV of ${name}`).fill(nav);
    await page.getByLabel("NAV of Balanced").fill("53,08");
    await press(page, "Save NAVs");
    await look("a refused NAV");
    await page.getByLabel("NAV of Balanced").fill("53.08");
    await press(page, "Save NAVs");
    await look("the day, with a large move");
    await follow(page, "Load a file");
    await look("loading NAVs");
    await follow(page, "Daily close");
    await press(page, /^Preview/);
    await page.getByRole("heading", { name: "What the close would do" }).waitFor();
    await look("a preview");
    await press(page, "Run the close");
    await page.getByRole("heading", { name: "What the close did" }).waitFor();
    await look("a finished close");
    await follow(page, "Back to the day");
    await look("the day, closed");
    await press(page, "Prove all the books");
    await page.getByText("The books balance").waitFor();
    await look("the proof");
}

async function tourBankFiles(page, look) {
    await openSection(page, "Bank files");
    await press(page, "Write the bank file");
    await look("a bank file to download");
    const [credit] = entriesIn(await downloadBankFile(page)).filter(({ code }) => code === "22");
    await chooseFile(
        page.getByLabel("File from the bank"),
        "returns.ach",
        await text(returnsFile([[credit, "R02"]]).open()),
    );
    await press(page, "Preview returns");
    await look("a preview of returns");
    await press(page, "Read the returns");
    await look("bank files");
    await follow(page, "Returned payment");
    await look("an item to follow up");
}

async function tourFunds(page, look) {
    await openSection(page, "Funds and NAVs");
    await look("funds");
    await follow(page, "Add a fund");
    await press(page, "Add the fund");
    await look("a refused new fund");
    await follow(page, "Cancel");
    await follow(page, "Core Bond");
    await follow(page, "Edit");
    await look("editing a fund");
    await follow(page, "Cancel");
    await page.getByText("Correct a NAV").click();
    await look("a fund");
    await page.getByLabel("The right NAV").fill("10.75");
    await press(page, "Preview the correction");
    await look("a correction's preview");
    await page.getByLabel("Reason").fill("The fund accountant sent a revised price");
    await press(page, "Ask for approval");
    await look("one's own requests");
    await openSection(page, "Distributions");
    await look("distributions");
    await follow(page, "Declare");
    await look("declaring a distribution");
    await page.getByLabel("Fund").first().selectOption("FBCBX");
    await page.getByLabel("Ex-date").fill("2027-03-03");
    await page.getByLabel("Income").fill("0.09");
    await press(page, "Preview");
    await look("a late distribution's preview");
}

async function tourPeople(page, look) {
    await openSection(page, "Held orders");
    await look("held orders");
    await follow(page, "Buy Total Market Index");
    await look("a held order");
    await openSection(page, "Shareholders");
    await look("shareholders");
    await follow(page, "Add someone");
    await look("adding a shareholder");
    await follow(page, "Cancel");
    await follow(page, RETIREE.name);
    await page.getByText("Post a fee").click();
    await look("a shareholder");
}

async function tourTheRest(page, server, look) {
    for (const section of ["Unsent messages", "Calendar", "IRA limits", "Audit trail", "Staff"]) {
        await openSection(page, section);
        await look(section);
    }
    await page.getByLabel("Full name").fill("Nora Whitlock");
    await page.getByLabel("Login").fill("nora");
    await press(page, "Add to the staff");
    await look("a set-up link");
    const setUpLink = await page.locator("code").textContent();
    await follow(page, "Done");
    await follow(page, "Nora Whitlock");
    await look("a member of staff");
    await page.goto(`${server.consoleUrl}/nowhere`);
    await look("a page that does not exist");
    await follow(page, "Signed in as");
    await look("one's own login");
    await press(page, "Sign out");
    await look("signing in");
    await page.goto(setUpLink);
    await look("setting up a login");
    await signInToConsole(page, server, "clerk");
    await openSection(page, "Approvals");
    await look("requests to decide");
}

export async function tourConsole(page, server, look) {
    const [investor, retiree] = await Promise.all(
        [INVESTOR, RETIREE].map((person) => traderFor(server, person)),
    );
    await investor.order("buy", "FBTMX", "72000.00");
    await investor.order("buy", "FBINX", "4000.00");
    await investor.order("sell", "FBCBX", "1500.00");
    await retiree.order("sell", "FBDIX", "2500.00");
    const [event] = (await retiree.call("GET", "/audit-events")).items;
    await retiree.call("POST", `/audit-events/${event.id}/dispute`);
    const navs = await todaysNavs(investor);

    await signInToConsole(page, server, "admin");
    await tourDailyClose(page, look, navs);
    await tourBankFiles(page, look);
    await tourFunds(page, look);
    await tourPeople(page, look);
    await tourTheRest(page, server, look);
}
