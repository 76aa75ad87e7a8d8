import { expect, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "../../../rules/days";
import { isSignedIn, logIn, repeat, resetPasswordTo, signInWithCode } from "../../support/codes";
import { givenShareholder } from "../../support/fixtures";
import { sharedWorld } from "../../support/world";

const world = await sharedWorld();

async function phoneWithUnlock() {
    const owner = await givenShareholder(world);
    const { token } = await signInWithCode(world, owner);
    const { body } = await world.call("POST", "/auth/unlock-secret", { token });
    const [device] = (await world.call("GET", "/devices", { token })).body.items;
    return { owner, token, device, unlock: () => world.call("POST", "/auth/unlock", { body }) };
}

test("the secret gives a new sign-in, and does not revive the expired one", async () => {
    const { owner, token, unlock } = await phoneWithUnlock();
    world.advance(DAY_MS);
    const { body } = await unlock();

    expect(body.userId).toBe(owner.id);
    expect(await isSignedIn(world, body.token)).toBe(true);
    expect(await isSignedIn(world, token)).toBe(false);
});

const newPassword = "a-new-password-7";

test.each([
    ["a reset", ({ owner }) => resetPasswordTo(world, owner, newPassword)],
    [
        "a password change",
        ({ owner }) =>
            owner.post("/auth/password", { currentPassword: owner.password, newPassword }),
    ],
    ["removing the device", ({ owner, device }) => owner.delete(`/devices/${device.id}`)],
    ["turning it off", ({ token }) => world.call("DELETE", "/auth/unlock-secret", { token })],
    ["thirty days away", () => world.advance(30 * DAY_MS)],
])("%s ends it", async (_cause, cause) => {
    const phone = await phoneWithUnlock();
    await cause(phone);
    const { status, body } = await phone.unlock();
    expect([status, body.code]).toEqual([401, "unlock_revoked"]);
});

test("a lockout suspends it", async () => {
    const { owner, unlock } = await phoneWithUnlock();
    await repeat(5, () => logIn(world, { ...owner, password: "wrong" }));
    expect((await unlock()).status).toBe(423);
    world.advance(15 * MINUTE_MS);
    expect((await unlock()).status).toBe(200);
});

test("it is off until asked for, and a device that is not remembered cannot ask", async () => {
    const owner = await givenShareholder(world);
    const { deviceToken } = await signInWithCode(world, owner);
    expect(
        (await world.call("POST", "/auth/unlock", { body: { unlockSecret: deviceToken } })).status,
    ).toBe(401);

    const { token } = await signInWithCode(world, owner, { remember: false });
    expect((await world.call("POST", "/auth/unlock-secret", { token })).body.code).toBe(
        "device_not_trusted",
    );
});
