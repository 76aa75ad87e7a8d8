// Steps that the console's tests share.

import { readFile } from "node:fs/promises";
import { randomUUID } from "node:crypto";
import { SAMPLE_STAFF, TEST_PASSWORD } from "../../../dev/sample/logins";
import { authenticatorCode } from "../../../server/staff/authenticator";
import { button } from "../support/controls";
import { expect } from "../support/test";

/** The evening of the day on which every test starts. */
const EVENING = "2027-03-10T17:30:00-05:00";

export const press = (page, name) => button(page, name).click();
export const follow = (page, name) =>
    page.getByRole("main").getByRole("link", { name }).first().click();

export async function openSection(page, name) {
    const menu = page.getByRole("button", { name: "Menu" });
    if (await menu.isVisible()) await menu.click();
    await page.getByRole("navigation", { name: "Sections" }).getByRole("link", { name }).click();
}

export async function signInToConsole(page, server, loginId) {
    const { secret } = SAMPLE_STAFF.find((member) => member.loginId === loginId);
    await page.goto(server.consoleUrl);
    await page.getByLabel("Login").fill(loginId);
    await page.getByLabel("Password").fill(TEST_PASSWORD);
    await page.getByLabel("Authenticator code").fill(authenticatorCode(secret, new Date(EVENING)));
    await server.setClock(EVENING);
    await press(page, "Sign in");
    await expect(page.getByRole("heading", { name: "Wednesday, March 10" })).toBeVisible();
}

/** A sample shareholder who trades in their individual account, through the API. */
export async function traderFor(server, { loginId, mobile }) {
    const { challengeId } = await server.call("POST", "/api/auth/login", {
        body: { loginId, password: TEST_PASSWORD },
    });
    const code = await server.latestCode(mobile);
    const { token } = await server.call("POST", "/api/auth/verify-code", {
        body: { challengeId, code },
    });
    const call = (method, path, body) => server.call(method, `/api${path}`, { body, token });
    const list = async (path) => (await call("GET", path)).items;
    const [accounts, funds, [bank]] = await Promise.all(
        ["/accounts", "/funds", "/bank-links"].map(list),
    );

    return {
        call,
        order: (type, ticker, amount) =>
            call("POST", "/orders", {
                clientId: randomUUID(),
                accountId: accounts.find(({ registration }) => registration === "individual").id,
                fundId: funds.find((fund) => fund.ticker === ticker).id,
                bankLinkId: bank.id,
                type,
                amount,
            }),
    };
}

/** Each fund with a NAV one cent above its last. */
export async function todaysNavs(trader) {
    const { items } = await trader.call("GET", "/funds");
    return items.map(({ name, ticker, nav }) => ({
        name,
        ticker,
        nav: (Number(nav) + 0.01).toFixed(2),
    }));
}

export async function downloadBankFile(page) {
    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: /^Download file \d+$/ }).click();
    return readFile(await (await download).path(), "utf8");
}

export function chooseFile(field, name, content) {
    return field.setInputFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}
