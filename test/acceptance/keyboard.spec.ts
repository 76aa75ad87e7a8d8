import { INVESTOR, NEWCOMER } from "../../dev/sample/logins";
import { keyboardOn } from "./support/keyboard";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";

function controlsOn(page) {
    const named = (role) => (name) => page.getByRole(role, { name, exact: true });
    return {
        button: named("button"),
        field: named("textbox"),
        heading: named("heading"),
        link: named("link"),
        menu: named("combobox"),
        radio: named("radio"),
    };
}

test("a new investor does everything by keyboard alone, and never loses the focus @desktop", async ({
    page,
    server,
}) => {
    const { press, type, expectHeldBy } = keyboardOn(page);
    const { button, link, field, heading } = controlsOn(page);

    async function typeCode() {
        await expect(field("Code")).toBeFocused();
        await page.keyboard.type(`${await server.latestCode(NEWCOMER.mobile)}\n`);
    }

    await test.step("sign in", async () => {
        await page.goto("/");
        await type(field("User ID"), `${NEWCOMER.loginId}\n`);
        await type(field("Password"), `${NEWCOMER.password}\n`);
        await typeCode();
    });

    await test.step("open an account", async () => {
        async function continueTo(step, focused = heading("Open an account")) {
            await press(button("Continue"));
            await expect(heading(step)).toBeVisible();
            await expect(focused).toBeFocused();
        }
        await press(button("Open an account"));
        await continueTo("Choose a fund");
        await press(page.getByRole("radio", { name: "Core Bond" }), "Space");
        await continueTo("Make your first investment", field("Amount"));
        await type(field("Amount"), "2500");
        await continueTo("Review and sign");
        await press(page.getByRole("checkbox"), "Space");
        await press(button("Open account"));
        await expectHeldBy("Account opened");
        await press(button("Done"));
        await expect(heading(NEWCOMER.name)).toBeFocused();
    });

    await test.step("buy, after backing out of the review once", async () => {
        await press(button("Buy"));
        await type(field("Amount"), "1200\n");
        await expectHeldBy("Review order");
        await page.keyboard.press("Escape");
        await expect(field("Amount")).toBeFocused();
        await press(button("Review order"));
        await expectHeldBy("Review order");
        await press(button("Place order"));
        await expectHeldBy("Order placed");
        await press(button("Done"));
        await expect(button(/^Buy \$1,200\.00/)).toContainText("Submitted");
    });

    await test.step("name a beneficiary", async () => {
        await press(button(/^Individual/));
        await press(button(/^Beneficiaries/));
        await press(button("Add a primary beneficiary"));
        await expectHeldBy(/beneficiary/);
        await type(field("Full name"), "Ada Okafor");
        await type(page.getByRole("combobox", { name: "Relationship" }), "Child");
        await type(page.getByLabel("Date of birth"), "03152020");
        await press(button("Add to the list"));
        await expect(heading("Beneficiaries")).toBeFocused();
        await press(button("Save beneficiaries"));
        await expect(page.getByText("Beneficiaries saved")).toBeVisible();
        await expect(heading("Beneficiaries")).toBeFocused();
    });

    await test.step("set up a plan", async () => {
        await press(link("Plans"));
        await press(button("Set up a plan"));
        await type(field("Amount"), "150");
        await type(page.getByRole("combobox", { name: "Frequency" }), "Quarterly");
        await type(page.getByLabel("Start date"), "04012027");
        await press(button("Save plan"));
        await expect(heading("Plans")).toBeFocused();
        await expect(button(/\$150\.00/)).toContainText(/quarterly.*Next Thu, Apr 1/);
    });

    await test.step("change the address", async () => {
        await press(link("Settings"));
        await press(button(/^Profile/));
        await press(button(/^Mailing address/));
        await expectHeldBy("Change address");
        await type(field("Street address"), "12 Elm Street");
        await press(field("ZIP code"));
        await typeCode();
        await expect(button(/^Mailing address/)).toContainText("12 Elm Street");
        await expect(button(/^Mailing address/)).toBeFocused();
    });
});

test("an IRA sale is placed and cancelled by keyboard, and the focus is never lost @desktop", async ({
    page,
    server,
}) => {
    const { press, type, expectHeldBy } = keyboardOn(page);
    const { button, radio, field, menu } = controlsOn(page);
    await signIn(page, server, INVESTOR, "/trade?type=exchange");

    await press(button("Review order"));
    await expect(menu("To fund")).toBeFocused();

    await press(radio("Exchange"), "ArrowLeft");
    await expect(radio("Sell")).toBeChecked();
    await expect(radio("Sell")).toBeFocused();
    await type(menu("From account"), "Traditional");
    await type(field("Amount"), "1500");
    await press(field("Federal tax to withhold"));
    await expectHeldBy("Review order");

    await press(button("Place order"));
    await press(button("View order"));
    await press(button("Cancel order"));
    await press(button("Yes, cancel it"));
    await expect(page.getByText("You cancelled it.")).toBeVisible();
    await expect(page.getByRole("heading", { name: "Order", exact: true })).toBeFocused();
});

test("the Tab key walks a long history in order @desktop", async ({ page, server }) => {
    await signIn(page, server, INVESTOR, "/activity");
    const rows = page.locator("button", { hasText: "$" });
    await keyboardOn(page).press(rows.first(), "Tab");

    for (let row = 1; row <= 30; row++) {
        await expect(rows.nth(row)).toBeFocused();
        await rows.nth(row + 1).waitFor();
        await page.keyboard.press("Tab");
    }
});
