import { expect, test } from "vitest";
import { recoverPhone, unlockShareholder } from "../../../server/shareholders/recover";
import { shareholderStanding } from "../../../server/shareholders/standing";
import { isSignedIn, logIn, mailSubjects, repeat, signInWithCode } from "../../support/codes";
import { givenShareholder } from "../../support/fixtures";
import { sharedWorld, STAFF } from "../../support/world";

const world = await sharedWorld();

const staffActionsOn = ({ id }) =>
    world.db
        .selectFrom("staffActions")
        .select(["actor", "reason"])
        .where("userId", "=", id)
        .execute();

test("unlocking clears the lock and gives back the hour’s codes", async () => {
    const owner = await givenShareholder(world);
    await repeat(5, () => logIn(world, owner));
    await repeat(5, () => logIn(world, { ...owner, password: "wrong" }));
    expect((await shareholderStanding(world.services, owner.id)).lockedUntil).toBeInstanceOf(Date);

    await unlockShareholder(world.services, owner.id, STAFF);
    expect((await logIn(world, owner)).body.mfaRequired).toBe(true);
    expect(await staffActionsOn(owner)).toEqual([STAFF]);
});

test("recovering a phone shuts the lost one out, and sends codes to the new number", async () => {
    const owner = await givenShareholder(world);
    const { token, deviceToken } = await signInWithCode(world, owner);
    const secret = (await world.call("POST", "/auth/unlock-secret", { token })).body;

    await recoverPhone(world.services, { userId: owner.id, mobile: "202.555.0144" }, STAFF);
    expect(await isSignedIn(world, token)).toBe(false);
    expect((await world.call("POST", "/auth/unlock", { body: secret })).status).toBe(401);
    expect((await logIn(world, owner, { deviceToken })).body.sentTo).toBe("••••\u00A00144");

    expect((await world.messages(owner.mobile))[0].body).toContain(
        "set your mobile number to x0144",
    );
    expect(await mailSubjects(world, owner.email)).toContain("Your mobile number was changed");
    expect(await staffActionsOn(owner)).toEqual([STAFF]);
});
