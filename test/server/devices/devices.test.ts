import { expect, test } from "vitest";
import { DAY_MS } from "../../../rules/days";
import { labelDevice } from "../../../server/devices/labels";
import { isSignedIn, logIn, repeat, resetPasswordTo, signInWithCode } from "../../support/codes";
import { givenShareholder } from "../../support/fixtures";
import { sharedWorld } from "../../support/world";

const world = await sharedWorld();

const fail = (owner, times) => repeat(times, () => logIn(world, { ...owner, password: "wrong" }));

async function needsCode(owner, deviceToken) {
    const { status, body } = await logIn(world, owner, { deviceToken });
    expect(status).toBe(200);
    await world.messages();
    return body.token === undefined;
}

test("a remembered device skips the code, and is reported by e-mail only when new", async () => {
    const owner = await givenShareholder(world);
    const { deviceToken } = await signInWithCode(world, owner, { deviceLabel: "Dana’s iPhone" });
    await fail(owner, 2);
    world.advance(29 * DAY_MS);
    expect(await needsCode(owner, deviceToken)).toBe(false);
    world.advance(29 * DAY_MS);
    expect(await needsCode(owner, deviceToken)).toBe(false);

    const mails = await world.messages(owner.email);
    expect(mails.map(({ body }) => body)).toEqual([
        expect.stringContaining("new device: Dana’s iPhone"),
    ]);
});

test("a browser that is not remembered gets no secret", async () => {
    const owner = await givenShareholder(world);
    expect(await signInWithCode(world, owner, { remember: false })).not.toHaveProperty(
        "deviceToken",
    );
});

test("one user’s device is not trusted for another, nor in place of the password", async () => {
    const [owner, other] = await repeat(2, () => givenShareholder(world));
    const { deviceToken } = await signInWithCode(world, owner);
    expect(await needsCode(other, deviceToken)).toBe(true);
    expect((await logIn(world, { ...owner, password: "wrong" }, { deviceToken })).status).toBe(401);
});

test.each([
    ["three failures", (owner) => fail(owner, 3)],
    ["a reset", (owner) => resetPasswordTo(world, owner, owner.password)],
    ["thirty days away", () => world.advance(30 * DAY_MS)],
])("after %s a trusted device is asked for a code until it gives one", async (_risk, risk) => {
    const owner = await givenShareholder(world);
    const { deviceToken } = await signInWithCode(world, owner);
    await risk(owner);
    expect(await repeat(2, () => needsCode(owner, deviceToken))).toEqual([true, true]);

    expect((await logIn(world, owner, { deviceToken })).body.remembered).toBe(true);

    const renewed = await signInWithCode(world, owner, { deviceToken });
    expect(await needsCode(owner, renewed.deviceToken)).toBe(false);
    expect((await world.call("GET", "/devices", renewed)).body.items).toHaveLength(1);
});

test("removing a device ends its sign-ins at once, and its trust", async () => {
    const owner = await givenShareholder(world);
    const lost = await signInWithCode(world, owner, { deviceLabel: "Old phone" });
    world.advance(1_000);
    const { token } = await signInWithCode(world, owner, { deviceLabel: "New phone" });

    const { items } = (await world.call("GET", "/devices", { token })).body;
    expect(items).toMatchObject([
        { label: "New phone", current: true },
        { label: "Old phone", current: false },
    ]);
    await world.call("DELETE", `/devices/${items[1].id}`, { token });
    expect(await isSignedIn(world, lost.token)).toBe(false);
    expect(await needsCode(owner, lost.deviceToken)).toBe(true);
    expect(await isSignedIn(world, token)).toBe(true);
});

test.each([
    [
        "Edge on Windows",
        "Mozilla/5.0 (Windows NT 10.0; Win64; x64) Chrome/140.0 Safari/537.36 Edg/140.0",
    ],
    ["Safari on iPhone", "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1"],
    ["Chrome on Android", "Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0 Mobile Safari/537.36"],
    ["Unnamed device", undefined],
])("a browser is labelled %s", (label, userAgent) => {
    expect(labelDevice(undefined, userAgent)).toBe(label);
});

test("no name for a device blocks a sign-in", async () => {
    const deviceLabel = `Dana’s\0\n\ud83d phone ${"🔔".repeat(100)}`;
    const { token } = await signInWithCode(world, await givenShareholder(world), { deviceLabel });
    const [device] = (await world.call("GET", "/devices", { token })).body.items;
    expect(device.label).toBe(`Dana’s phone ${"🔔".repeat(67)}`);
});
