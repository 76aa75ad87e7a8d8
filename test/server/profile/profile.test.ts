import { expect, test } from "vitest";
import {
    codeSentTo,
    askForReset,
    confirmed,
    logIn,
    mailSubjects,
    otherCodeThan,
    verifyCode,
} from "../../support/codes";
import { givenShareholder } from "../../support/fixtures";
import { sharedWorld } from "../../support/world";

const world = await sharedWorld();

const ADDRESS = { line1: " 9  Elm St ", city: "Boston", state: "Mass.", zip: "021341000" };

const change = (owner, edits) =>
    confirmed(world, owner.mobile, (proof) => owner.patch("/profile", { ...edits, ...proof }));
const verify = (owner, mobile) =>
    confirmed(world, mobile, (proof) => owner.post("/profile/verify-mobile", proof));
const stored = (owner) =>
    world.db.selectFrom("users").selectAll().where("id", "=", owner.id).executeTakeFirst();

test("an address is read as people type it, and changes only with its code", async () => {
    const owner = await givenShareholder(world);
    const { challengeId } = (await owner.patch("/profile", { address: ADDRESS })).body;
    const code = await codeSentTo(world, owner.mobile);
    const send = (entered) =>
        owner.patch("/profile", { address: ADDRESS, challengeId, code: entered });

    expect((await world.messages(owner.mobile))[0].body).toContain("change your mailing address");
    expect((await send(undefined)).status).toBe(400);
    expect((await send(otherCodeThan(code))).status).toBe(422);
    expect(await stored(owner)).toMatchObject({ city: "Madison", addressChangedAt: null });

    expect((await send(code)).body.address).toEqual({
        line1: "9 Elm St",
        line2: null,
        city: "Boston",
        state: "MA",
        zip: "02134-1000",
    });
    expect((await stored(owner)).addressChangedAt).toEqual(world.services.clock.now());
    expect((await send(code)).body.code).toBe("code_ended");
});

test("bad input is named by field, and sends no code", async () => {
    const owner = await givenShareholder(world);
    const { body } = await owner.patch("/profile", {
        email: "dana@",
        mobile: "555-0123",
        address: { ...ADDRESS, state: "Ontario", zip: "2134" },
    });
    expect(Object.keys(body.fields)).toEqual(["email", "mobile", "address.state", "address.zip"]);
    expect(await world.messages(owner.mobile)).toEqual([]);
});

test("a code approves exactly the change that it was sent for", async () => {
    const owner = await givenShareholder(world);
    const { challengeId } = (await owner.patch("/profile", { email: "dana@example.org" })).body;
    const proof = { challengeId, code: await codeSentTo(world, owner.mobile) };

    for (const edits of [
        { email: "dodger@example.org" },
        { email: "dana@example.org", address: ADDRESS },
        {},
    ]) {
        expect((await owner.patch("/profile", { ...edits, ...proof })).body.code).toBe(
            "code_mismatch",
        );
    }
    expect(
        (await owner.patch("/profile", { email: " Dana@Example.org", ...proof })).body.email,
    ).toBe("dana@example.org");
});

test("fields sent back as they were are no change, and start no hold", async () => {
    const owner = await givenShareholder(world);
    const { address, mobile } = (await owner.get("/profile")).body;
    expect((await owner.patch("/profile", { address, mobile })).body.code).toBe("no_change");

    await change(owner, { address, mobile, email: "same-house@example.org" });
    expect(await stored(owner)).toMatchObject({ addressChangedAt: null, mobileVerified: true });
});

test("a replaced e-mail address is told too, and its reset codes stop working", async () => {
    const owner = await givenShareholder(world);
    const { challengeId } = (await askForReset(world, owner, "email")).body;
    const code = await codeSentTo(world, owner.email);
    await change(owner, { email: "moved@example.org" });

    for (const address of [owner.email, "moved@example.org"]) {
        expect(await mailSubjects(world, address)).toContain("Your contact details were changed");
    }
    const reset = await world.call("POST", "/auth/reset", {
        body: { challengeId, code, newPassword: "a-new-password-7" },
    });
    expect(reset.body.code).toBe("code_ended");
});

test("a phone change alerts the old number, which keeps the texts until the new one is verified", async () => {
    const owner = await givenShareholder(world);
    const mobile = "+12025550188";
    expect((await change(owner, { mobile: "(202) 555-0188" })).body).toMatchObject({
        mobile,
        mobileVerified: false,
    });

    expect((await world.messages(owner.mobile))[0].body).toBe(
        "Fourbell: Your mobile number was changed to x0188.",
    );
    expect((await owner.get("/audit-events")).body.items[0]).toMatchObject({
        category: "profile",
        smsSent: true,
    });
    const { challengeId } = (await logIn(world, owner)).body;
    const code = await codeSentTo(world, owner.mobile);
    expect(await world.messages(mobile)).toEqual([]);

    expect((await verify(owner, mobile)).body.mobileVerified).toBe(true);
    expect((await verifyCode(world, { challengeId, code })).body.code).toBe("code_ended");
    expect((await logIn(world, owner)).body.sentTo).toBe("••••\u00A00188");
});

test("a code sent to one number does not verify the next", async () => {
    const owner = await givenShareholder(world);
    await change(owner, { mobile: "+12025550171" });
    const { challengeId } = (await owner.post("/profile/verify-mobile")).body;
    const code = await codeSentTo(world, "+12025550171");
    await change(owner, { mobile: "+12025550172" });

    expect((await owner.post("/profile/verify-mobile", { challengeId, code })).body.code).toBe(
        "code_mismatch",
    );
});

test("codes go by e-mail if there has never been a verified number", async () => {
    const owner = await givenShareholder(world);
    await world.db
        .updateTable("users")
        .set({ verifiedMobileE164: null })
        .where("id", "=", owner.id)
        .execute();

    expect((await logIn(world, owner)).body.sentTo).toBe("o•••@example.com");
    await askForReset(world, owner, "sms");
    expect(await mailSubjects(world, owner.email)).toEqual([
        "Your Fourbell code",
        "Your Fourbell code",
    ]);
    expect(await world.messages(owner.mobile)).toEqual([]);
});

test("the server alone sets the name and the verified flag", async () => {
    const owner = await givenShareholder(world);
    const { body } = await change(owner, {
        mobile: "+12025550173",
        mobileVerified: true,
        name: "Someone Else",
    });
    expect(body).toMatchObject({ name: owner.name, mobileVerified: false });
});
