// Pressing, typing and choosing by the words that a person sees.

export function button(page, name) {
    return page.getByRole("button", { name, exact: true });
}

/** Presses the first button whose name holds `name`. */
export function press(page, name) {
    return page.getByRole("button", { name }).first().click();
}

export async function fill(page, fields) {
    for (const [name, text] of Object.entries(fields)) {
        await page.getByRole("textbox", { name, exact: true }).fill(text);
    }
}

export async function choose(page, label, optionText) {
    const menu = page.getByRole("combobox", { name: label, exact: true });
    await menu.selectOption(
        await menu.locator("option", { hasText: optionText }).getAttribute("value"),
    );
}

export function pick(page, name) {
    return page.getByRole("radio", { name }).click();
}
