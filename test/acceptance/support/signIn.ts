import { expect } from "@playwright/test";

export async function enterPassword(page, { loginId, password }) {
    await page.getByRole("textbox", { name: "User ID" }).fill(loginId);
    await page.getByRole("textbox", { name: "Password", exact: true }).fill(password);
    await page.getByRole("button", { name: "Sign in" }).click();
}

/** Types the newest code that went to a phone or an e-mail address. */
export async function enterCode(page, server, sentTo) {
    const field = page.getByRole("textbox", { name: "Code", exact: true });
    await field.waitFor();
    await field.fill(await server.latestCode(sentTo));
}

/** Signs in from a new browser, and arrives at `path`. */
export async function signIn(page, server, person, path = "/") {
    await page.goto(path);
    await enterPassword(page, person);
    await enterCode(page, server, person.mobile);
    await page.getByRole("button", { name: "Continue" }).click();
    await expect(page).not.toHaveTitle(/^Sign in/);
}

export function openTab(page, name) {
    return page.getByRole("navigation").getByRole("link", { name }).click();
}
