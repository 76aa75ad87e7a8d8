import { INVESTOR, SPARE } from "../../dev/sample/logins";
import { fill, press } from "./support/controls";
import { enterCode, enterPassword, openTab, signIn } from "./support/signIn";
import { expect, test } from "./support/test";

async function confirmByCode(page, server, sentTo, label) {
    await press(page, "Send code");
    await enterCode(page, server, sentTo);
    await press(page, label);
}

test("lockout: five wrong passwords lock the account, and the message shows until when", async ({
    page,
}) => {
    await page.goto("/");
    for (let tries = 1; tries < 5; tries++) {
        await enterPassword(page, { ...SPARE, password: `guess ${tries}` });
        await expect(page.getByRole("alert")).toHaveText("That user ID or password isn’t right.");
    }

    await enterPassword(page, { ...SPARE, password: "guess 5" });
    await expect(page.getByRole("alert")).toHaveText(/locked until 10:1[5-7] am ET/);

    await enterPassword(page, SPARE);
    await expect(page.getByRole("alert")).toHaveText(/locked until/);
});

test("password reset: a code sets a new password, which then signs in", async ({
    page,
    server,
}) => {
    const password = "twelve-chr-1";
    await page.goto("/");
    await press(page, "Forgot password");
    await expect(page).toHaveTitle(/^Forgot password/);
    await fill(page, {
        "User ID": SPARE.loginId,
        "Last 4 digits of your tax ID": SPARE.taxId.slice(-4),
    });
    await page.getByRole("radio", { name: "E-mail" }).click();
    await press(page, "Send code");
    await enterCode(page, server, SPARE.email);
    await fill(page, { "New password": password });
    await press(page, "Save password");
    await expect(page).toHaveTitle(/^Sign in/);

    await signIn(page, server, { ...SPARE, password });

    await expect(page.getByRole("heading", { name: SPARE.name })).toBeVisible();
});

test("profile alert: a new mobile number is audited, and the old number is told", async ({
    page,
    server,
}) => {
    await signIn(page, server, INVESTOR, "/settings/alerts");
    await expect(page.getByRole("switch", { name: "Profile changes" })).toBeChecked();
    await press(page, "Mobile number");
    await fill(page, { "New mobile number": "(608) 555-0199" });

    await confirmByCode(page, server, INVESTOR.mobile, "Save number");

    await expect
        .poll(async () => (await server.messages(INVESTOR.mobile))[0].body)
        .toMatch(/mobile number was changed.*0199/);
    await page.getByRole("button", { name: "Verify number" }).waitFor();
    await enterCode(page, server, "+16085550199");
    await press(page, "Verify number");
    await expect(page.getByText("(608) 555-0199 · verified")).toBeVisible();
    await press(page, "Back");
    await press(page, "Notifications");
    await expect(page.getByRole("button", { name: /mobile number was changed/ })).toContainText(
        "Texted",
    );
});

test("an invitation leads all the way to a verified bank @phone", async ({ page, server }) => {
    const mobile = "+16085550177";
    await server.ops(
        ...["shareholders", "add", "--name", "Ines Duarte", "--birth-date", "1990-06-02"],
        ...["--tax-id", "123-45-2077", "--email", "ines@example.com"],
        ...["--street", "5 Mill Road", "--city", "Madison", "--state", "WI", "--zip", "53703"],
    );
    const [invitation] = await server.messages("ines@example.com");

    await page.goto(/\/enroll\?\S+/.exec(invitation.body)[0]);
    await fill(page, {
        "Last 4 digits of your tax ID": "2077",
        "Mobile number": "608-555-0177",
        "User ID": "iduarte",
        Password: "a long walk home 7",
    });
    await confirmByCode(page, server, mobile, "Continue");
    await expect(page.getByRole("heading", { name: "Ines Duarte" })).toBeVisible();
    await expect(page).toHaveURL("/");

    await openTab(page, "Settings");
    await press(page, "Banks");
    await press(page, "Add a bank");
    await fill(page, {
        "Bank name": "Lakeshore",
        "Routing number": "012345672",
        "Account number": "000420099",
    });
    await confirmByCode(page, server, mobile, "Add bank");
    await press(page, "Enter the deposits");
    const [, first, second] = /Lakeshore.*?\$(0\.\d\d) and \$(0\.\d\d)/s.exec(
        await server.call("GET", "/dev"),
    );
    await fill(page, { "First deposit": first, "Second deposit": second });
    await press(page, "Verify bank");

    await expect(page.getByText("Verified", { exact: true })).toBeVisible();
    await expect(page.getByRole("heading", { name: "Banks" })).toBeFocused();
});

test("a remembered browser keeps nothing else, needs no second code, and stays remembered after a risky sign-in @desktop", async ({
    page,
    server,
}) => {
    await page.goto("/settings");
    await enterPassword(page, INVESTOR);
    await enterCode(page, server, INVESTOR.mobile);
    await page.getByRole("checkbox", { name: "Remember this browser" }).click();
    await press(page, "Continue");
    await page.waitForFunction(() => sessionStorage.getItem("fourbell.cache"));

    await press(page, "Sign out");

    await expect
        .poll(() => page.evaluate(() => Object.keys({ ...sessionStorage, ...localStorage })))
        .toEqual([expect.stringMatching(/^fourbell\.deviceToken\.[0-9a-f]{64}$/)]);
    await enterPassword(page, INVESTOR);
    await expect(page).toHaveTitle("Home · Fourbell");

    await openTab(page, "Settings");
    await press(page, "Sign out");
    for (let tries = 0; tries < 3; tries++) {
        await enterPassword(page, { ...INVESTOR, password: `guess ${tries}` });
        await expect(page.getByRole("alert")).toHaveText(/isn’t right/);
    }
    await enterPassword(page, INVESTOR);
    await expect(page.getByRole("checkbox", { name: "Remember this browser" })).toBeChecked();
});
