// Walks through signing in and the changes that need a code, stopping at each with `look(name)`.

import { INVESTOR } from "../../../dev/sample/logins";
import { button, fill, press } from "../support/controls";
import { enterCode, enterPassword } from "../support/signIn";

const codeField = (page) => page.getByRole("textbox", { name: "Code", exact: true });

async function tourSigningIn(page, server, look) {
    await page.goto("/enroll");
    await look("Set up online access");
    await page.goto("/forgot-password");
    await look("Forgot password");
    await fill(page, { "User ID": "nobody", "Last 4 digits of your tax ID": "0000" });
    await button(page, "Send code").click();
    await codeField(page).waitFor();
    await look("a new password");

    await page.goto("/settings/profile");
    await enterPassword(page, { ...INVESTOR, password: "a wrong guess" });
    await page.getByRole("alert").waitFor();
    await look("Sign in, refused");
    await enterPassword(page, INVESTOR);
    await enterCode(page, server, INVESTOR.mobile);
    await look("the sign-in code");
    await button(page, "Continue").click();
}

async function tourSettings(page, server, look) {
    async function visitSheet(opener, title) {
        await press(page, opener);
        await look.atSheet(title);
        await page.keyboard.press("Escape");
    }

    await visitSheet("Mailing address", "Change address");
    await visitSheet("E-mail address", "Change e-mail");
    await visitSheet("Mobile number", "Change mobile number");

    await page.goto("/settings/devices");
    await visitSheet(/^Remove/, "Remove this device?");

    await page.goto("/settings/banks");
    await visitSheet(/^Remove/, "Remove this bank?");
    await press(page, "Add a bank");
    await look.atSheet("Add a bank");
    await fill(page, {
        "Bank name": "Lakeshore",
        "Routing number": "012345672",
        "Account number": "000420099",
    });
    await button(page, "Send code").click();
    await enterCode(page, server, INVESTOR.mobile);
    await look("a sheet's code step");
    await button(page, "Add bank").click();
    await button(page, "Enter the deposits").waitFor();
    await look("a bank to verify");
    await visitSheet("Enter the deposits", "Verify your bank");

    await page.goto("/notifications");
    await press(page, /bank was added/);
    await press(page, "This wasn’t me");
    await look("reporting an event");
}

export async function tourAccess(page, server, look) {
    await tourSigningIn(page, server, look);
    await tourSettings(page, server, look);
}
