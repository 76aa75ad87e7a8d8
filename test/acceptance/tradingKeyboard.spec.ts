import { INVESTOR } from "../../dev/sample/logins";
import { keyboardOn } from "./support/keyboard";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";

test("an IRA sale is placed and cancelled by keyboard, and the focus is never lost @desktop", async ({
    page,
    server,
}) => {
    const { press, type, expectHeldBy } = keyboardOn(page);
    const named = (role) => (name) => page.getByRole(role, { name, exact: true });
    const [button, radio, field, menu] = ["button", "radio", "textbox", "combobox"].map(named);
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
