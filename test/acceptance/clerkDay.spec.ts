import { INVESTOR } from "../../dev/sample/logins";
import { entriesIn } from "../support/bank";
import {
    chooseFile,
    downloadBankFile,
    follow,
    openSection,
    press,
    signInToConsole,
    todaysNavs,
    traderFor,
} from "./console/clerk";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";

test("a clerk's whole day, with a second person's approval, reaches the shareholder @desktop", async ({
    page,
    browser,
    server,
}) => {
    const investor = await traderFor(server, INVESTOR);
    const held = await investor.order("buy", "FBTMX", "72000.00");
    const sale = await investor.order("sell", "FBCBX", "1500.00");
    const navs = await todaysNavs(investor);
    const navOf = (ticker) => navs.find((fund) => fund.ticker === ticker).nav;
    await signInToConsole(page, server, "clerk");

    await test.step("load the NAVs, and put a mistyped one right", async () => {
        const rows = navs.map(
            ({ ticker, nav }) => `${ticker};3/10/2027;${ticker === "FBCBX" ? "105.40" : nav}`,
        );
        await follow(page, "Load a file");
        await chooseFile(
            page.getByLabel("NAV file"),
            "navs.csv",
            ["Ticker;Date;NAV", ...rows].join("\r\n"),
        );
        await press(page, "Load NAVs");
        await expect(page.getByText("Core Bond moved more than 5%.")).toBeVisible();
        await page.getByLabel("NAV of Core Bond").fill(navOf("FBCBX"));
        await page.keyboard.press("Enter");
        await expect(page.getByText(`${navs.length} of ${navs.length} accepted`)).toBeVisible();
    });

    await test.step("ask to release the held purchase, and have it approved", async () => {
        await follow(page, "Over $50,000");
        await page.getByLabel("Reason").fill("Called the number on file");
        // Enter must decide nothing where there are two decisions to pick from.
        await page.keyboard.press("Enter");
        await press(page, "Ask to release");
        await expect(page.getByRole("status")).toContainText("waits for a second person");

        const colleague = await browser.newPage({ viewport: { width: 390, height: 844 } });
        await signInToConsole(colleague, server, "admin");
        await openSection(colleague, "Approvals");
        await press(colleague, "Approve");
        await expect(colleague.getByRole("status")).toContainText(
            `Approved and done: Release order ${held.orderNo}`,
        );
        await colleague.close();
    });

    await test.step("preview, close, send the bank file and prove", async () => {
        await openSection(page, "Daily close");
        await press(page, "Preview 2 orders");
        await press(page, "Run the close");
        await expect(page.getByText("Closed and balanced through Mar 10, 2027.")).toBeVisible();

        await follow(page, "Go to the bank file");
        await press(page, "Write the bank file");
        expect(entriesIn(await downloadBankFile(page))).toMatchObject([
            { reference: held.orderNo, cents: 7_200_000 },
            { reference: sale.orderNo, cents: 150_000 },
        ]);

        await openSection(page, "Daily close");
        await expect(page.getByRole("img", { name: "Done" })).toHaveCount(6);
        await press(page, "Prove all the books");
        await expect(page.getByText("The books balance")).toBeVisible();
        await openSection(page, "Audit trail");
        await expect(page.getByRole("row", { name: /^Released order/ })).toContainText(
            /Called the number on file.*clerk Approved by admin/,
        );
    });

    await test.step("the shareholder sees the purchase settled at the day's NAV", async () => {
        await signIn(page, server, INVESTOR, `/orders/${held.id}`);
        await expect(page.getByRole("main")).toContainText(`$${navOf("FBTMX")} a share`);
        await expect(page.getByRole("main")).toContainText("Complete");
    });
});
