import { beforeAll, expect, test } from "vitest";
import { findShareholders, identifyShareholder } from "../../../server/shareholders/search";
import { givenFund, givenShareholder } from "../../support/fixtures";
import { openAccountFor } from "../../support/trading";
import { openWorld } from "../../support/world";

let world, lucja, opened;
beforeAll(async () => {
    world = await openWorld();
    const email = "household@example.com";
    lucja = await givenShareholder(world, {
        name: "Łucja Nguyễn-Dvořák",
        loginId: "bells",
        email,
        mobile: "+12025550123",
        taxId: "078059120",
    });
    await givenShareholder(world, { name: "Luke O’Brien", loginId: "whistles", email });
    opened = await openAccountFor(lucja, await givenFund(world, "GROW"), "1000");
    return () => world.stop();
});

async function found(text) {
    return (await findShareholders(world.services, text)).map(({ loginId }) => loginId).sort();
}

test.each([
    ["dvorak, lucja", ["bells"]],
    ["NGUYỄN", ["bells"]],
    ["o'bri", ["whistles"]],
    ["lu", ["bells", "whistles"]],
    ["", ["bells", "whistles"]],
    [" Household@example.com", ["bells", "whistles"]],
    ["BELLS", ["bells"]],
    ["(202) 555-0123", ["bells"]],
    ["9120", ["bells"]],
    ["luke nguyen", []],
    ["%_\\':* & !(\0", []],
])("searching for %j finds %j", async (text, loginIds) => {
    expect(await found(text)).toEqual(loginIds);
});

test("an account or order number finds its owner", async () => {
    expect(await found(opened.account.accountNo)).toEqual(["bells"]);
    expect(await found(opened.order.orderNo)).toEqual(["bells"]);
});

test("a command acts on exactly one shareholder, never on a near match", async () => {
    const identify = (text) => identifyShareholder(world.services, text);
    expect(await Promise.all([lucja.id, "Bells", opened.account.accountNo].map(identify))).toEqual(
        Array(3).fill(lucja.id),
    );
    await expect(identify("household@example.com")).rejects.toThrow("fits 2 shareholders");
    await expect(identify("Łucja")).rejects.toThrow("No shareholder");
});
